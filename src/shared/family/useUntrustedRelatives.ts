import type {PickedContact} from '../../ports/Phone';
import {useHousehold, useServices} from '../hooks';
import {useEntries} from '../lists/useEntries';

/** The family's own numbers that are not yet on this member's trusted list. */
export function useUntrustedRelatives(
  memberId: string,
): Array<PickedContact & {id: string}> {
  const {lists} = useServices();
  const {members} = useHousehold();
  const trusted = useEntries('trusted', memberId).map(
    ({subject}) => subject.value,
  );
  return members.flatMap(({id, displayName: name}) => {
    const number = lists.numberOf(id);
    return id !== memberId && number && !trusted.includes(number)
      ? {id, name, number}
      : [];
  });
}
