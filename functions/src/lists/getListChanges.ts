import {listPaths, type ListDocument} from '@kithbell/contract/lists';
import {requireMember} from '../core/access';
import type {Handler} from '../core/types';

const PAGE_SIZE = 500;

export const getListChanges: Handler<'getListChanges'> = async (
  {since},
  caller,
  {db},
) => {
  const {familyId, memberId} = await requireMember(db, caller);
  const {docs} = await db
    .collection(listPaths.entries(familyId))
    .where('revision', '>', since)
    .orderBy('revision')
    .limit(PAGE_SIZE)
    .get();
  const changes = docs.map(document => document.data() as ListDocument);
  return {
    changes: changes.filter(
      change => change.removed || !change.personal || change.owner === memberId,
    ),
    through: changes.at(-1)?.revision ?? since,
    hasMore: changes.length === PAGE_SIZE,
  };
};
