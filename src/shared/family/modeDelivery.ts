import type {Member} from '@kithbell/contract/family';
import {phonesOf, type Roster} from '@kithbell/contract/roster';

/** Applied once every one of the member's phones says that it enforces the mode. */
export function modeDelivery(
  roster: Roster,
  {id, mode}: Member,
): 'pending' | 'applied' {
  const phones = phonesOf(roster, id);
  return phones.length > 0 && phones.every(phone => phone.appliedMode === mode)
    ? 'applied'
    : 'pending';
}
