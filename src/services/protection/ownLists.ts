import type {ProtectionSnapshot} from '../../domain/snapshot';
import type {Subject} from '../../domain/types';
import {appliesTo} from '../lists/standing';
import type {ListName} from '../lists/types';
import type {Needs} from '../Services';

export type OwnLists = Pick<
  ProtectionSnapshot,
  'blocked' | 'markedSafe' | 'trustedNumbers' | 'familyNumbers'
>;

export function numbersAmong(subjects: readonly Subject[]): string[] {
  return subjects.filter(({kind}) => kind === 'number').map(({value}) => value);
}

/** The entries made by people that apply to this phone's member. */
export function ownLists({family, lists}: Needs<'family' | 'lists'>): OwnLists {
  const memberId = family.state.getState().household?.me.id;
  const on: Record<ListName, Subject[]> = {
    blocked: [],
    safe: [],
    trusted: [],
    ownNumber: [],
  };
  for (const entry of lists.state.getState().entries) {
    if (
      entry.source === 'user' &&
      (entry.list === 'ownNumber' || appliesTo(entry, memberId))
    ) {
      on[entry.list].push(entry.subject);
    }
  }
  return {
    blocked: on.blocked,
    markedSafe: on.safe,
    trustedNumbers: numbersAmong(on.trusted),
    familyNumbers: numbersAmong(on.ownNumber),
  };
}
