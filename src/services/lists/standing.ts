import {WHOLE_FAMILY} from '@kithbell/contract/lists';
import type {ListStanding} from '../../domain/types';
import type {ListEntry} from './types';

export function appliesTo(
  {owner}: Pick<ListEntry, 'owner'>,
  memberId: string | undefined,
): boolean {
  return owner === WHOLE_FAMILY || owner === memberId;
}

/** From every entry about one subject. A person's block outweighs a safe mark. */
export function standingFrom(
  entries: readonly ListEntry[],
  memberId: string | undefined,
): ListStanding {
  const isOn = (list: ListEntry['list']): boolean =>
    entries.some(
      entry =>
        entry.list === list &&
        entry.source === 'user' &&
        appliesTo(entry, memberId),
    );
  const blocked = isOn('blocked');
  return {
    blocked,
    markedSafe: !blocked && isOn('safe'),
    trusted: isOn('trusted'),
    family: entries.some(({list}) => list === 'ownNumber'),
  };
}
