import type {CallRequest} from '@kithbell/contract/calls';
import {LIST_NAMES, type SealedEntry} from '@kithbell/contract/lists';
import {isNumber, isString, oneOf, shapeOf} from '../core/guards';
import type {FamilyKeys} from '../keys/types';
import {isSubject} from './subjectGuard';
import type {ListEntry} from './types';

type Addition = NonNullable<CallRequest<'changeLists'>['add']>[number];
type Contents = Omit<ListEntry, 'id' | 'source' | 'revision'>;

const areContents = shapeOf<Contents>({
  list: oneOf(LIST_NAMES),
  owner: isString,
  subject: isSubject,
  label: isString,
  addedBy: isString,
  createdAt: isNumber,
});

const addressOf = (entryId: string): string => `entry/${entryId}`;

function contentsOf(entry: Contents): Contents {
  const {list, owner, subject, label, addedBy, createdAt} = entry;
  return {list, owner, subject, label, addedBy, createdAt};
}

/** What a member blocks or marks safe for themselves is nobody else's business. */
export function isPersonal({list, owner, addedBy}: ListEntry): boolean {
  return (list === 'blocked' || list === 'safe') && owner === addedBy;
}

export async function sealEntry(
  keys: FamilyKeys,
  entry: ListEntry,
): Promise<Addition> {
  const {id, list, owner} = entry;
  const sealed = await keys.seal(addressOf(id), contentsOf(entry));
  return {id, list, owner, personal: isPersonal(entry), ...sealed};
}

/**
 * The server decides who may write from the list and owner in the clear, and
 * could alter them. An entry counts only when its sealed ones agree.
 */
export async function openEntry(
  keys: FamilyKeys,
  sealed: SealedEntry,
): Promise<ListEntry | undefined> {
  const {id, list, owner, addedRevision} = sealed;
  const contents = await keys.open(addressOf(id), sealed);
  return areContents(contents) &&
    contents.list === list &&
    contents.owner === owner
    ? {...contentsOf(contents), id, source: 'user', revision: addedRevision}
    : undefined;
}
