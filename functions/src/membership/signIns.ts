import {Refusal} from '@kithbell/contract/errors';
import {hasPhone} from '../core/access';
import type {Caller, ServerContext} from '../core/types';
import type {Place} from './roster';

// Firebase cannot end one phone's sign-in without ending all of the account's,
// so the server tells them apart by when each was made.

/** One of the member's phones, or a sign-in later than any that a removed phone held. */
export function hasStanding({roster, me}: Place, caller: Caller): boolean {
  return hasPhone(roster, caller) || caller.signedInAt > me.signInsEndedThrough;
}

export function requireStanding(place: Place, caller: Caller): void {
  if (!hasStanding(place, caller)) {
    throw new Refusal('unauthenticated');
  }
}

export async function canSignInAgain(
  {auth}: ServerContext,
  userId: string,
): Promise<boolean> {
  return Boolean((await auth.getUsers([{uid: userId}])).users[0]?.email);
}
