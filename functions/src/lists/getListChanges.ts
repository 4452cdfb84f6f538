import {listPaths, type ListDocument} from '@kithbell/contract/lists';
import {requireMember, requireVouched} from '../core/access';
import {readMatching} from '../core/reading';
import type {Handler} from '../core/types';
import {censusIfNeeded} from './tombstones';

const PAGE_SIZE = 500;

export const getListChanges: Handler<'getListChanges'> = async (
  {since, censusRevision},
  caller,
  {db},
) => {
  const reader = await requireMember(db, caller);
  requireVouched(reader);
  const {familyId, memberId, mode} = reader;
  const changes = await readMatching<ListDocument>(
    db
      .collection(listPaths.entries(familyId))
      .where('revision', '>', since)
      .orderBy('revision')
      .limit(PAGE_SIZE),
  );
  const isForCaller = (change: ListDocument): boolean =>
    change.removed ||
    !change.personal ||
    change.owner === memberId ||
    // Its owner may have lost the key, which this phone may still hold.
    (change.stranded && mode !== 'kid');
  return {
    changes: changes.filter(isForCaller),
    through: changes.at(-1)?.revision ?? since,
    hasMore: changes.length === PAGE_SIZE,
    census: await censusIfNeeded(db, familyId, Math.max(since, censusRevision)),
  };
};
