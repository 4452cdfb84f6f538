import {Refusal} from '@kithbell/contract/errors';
import {
  LIST_LIMITS,
  MAX_LABEL_LENGTH,
  MAX_SUBJECT_LENGTH,
} from '@kithbell/contract/lists';
import type {Household} from '../family/types';
import type {Replica} from './replica';
import {appliesTo} from './standing';
import type {ListEntry} from './types';

// An edit holds before the server hears of it, so the phone refuses what the server would.

export function requireRoom(
  {members}: Household,
  replica: Replica,
  {list, owner, subject, label}: ListEntry,
): void {
  if (!members.some(({id}) => appliesTo({owner}, id))) {
    throw new Refusal('notFound');
  }
  if (
    subject.value.length > MAX_SUBJECT_LENGTH ||
    [...label].length > MAX_LABEL_LENGTH
  ) {
    throw new Refusal('tooLarge');
  }
  const automaticCount = list === 'blocked' ? replica.automatic.size : 0;
  if (replica.rows(list).size - automaticCount >= LIST_LIMITS[list]) {
    throw new Refusal('listFull');
  }
}

export function requireAnotherTrusted(
  {members}: Household,
  replica: Replica,
  {id, owner}: ListEntry,
): void {
  const isChild = members.some(
    member => member.id === owner && member.mode === 'kid',
  );
  const numbers = [...replica.rows('trusted').values()];
  if (isChild && !numbers.some(row => row.owner === owner && row.id !== id)) {
    throw new Refusal('kidNeedsTrustedNumber');
  }
}
