import {Refusal} from '@kithbell/contract/errors';
import type {Member} from '@kithbell/contract/family';
import {whyMustStay, type Roster} from '@kithbell/contract/roster';
import type {Instant} from '@kithbell/contract/vocabulary';
import type {Transaction} from 'firebase-admin/firestore';
import {raiseHealthAlert} from '../../alerts/healthAlert';
import {hasPhone, requireAdult} from '../../core/access';
import type {Handler, ServerContext} from '../../core/types';
import {changeRoster, readPlace, saveRoster, type Place} from '../roster';
import {withMemberChanged, withoutMember, withoutPhones} from '../rosterRules';
import {canSignInAgain, requireStanding} from '../signIns';
import {commitAndErase, oweErasure, type Erasure} from './erasures';

function afterLeaving(roster: Roster, me: Member, now: Instant): Roster {
  const reason = whyMustStay(roster, me, now);
  if (reason) {
    throw new Refusal(reason);
  }
  return withoutMember(roster, me.id);
}

function deleteAccount(
  context: ServerContext,
  transaction: Transaction,
  userId: string,
  place: Place | null,
): {erasure: Erasure | null} {
  if (!place) {
    const remains = {userId, family: null};
    return {erasure: oweErasure(context, transaction, remains, true)};
  }
  const after = afterLeaving(place.roster, place.me, context.now());
  return saveRoster(context, transaction, place.roster, after, {
    deleteSignIn: true,
  });
}

export const leaveFamily: Handler<'leaveFamily'> = async (
  _input,
  caller,
  context,
) => {
  await changeRoster(context, caller, (roster, me) =>
    afterLeaving(roster, me, context.now()),
  );
};

/** Works from any phone: the right to be forgotten must not wait on a free slot. */
export const requestDeletion: Handler<'requestDeletion'> = async (
  _input,
  caller,
  context,
) => {
  const {userId} = caller;
  await commitAndErase(context, async transaction => {
    const place = await readPlace(context.db, userId, transaction);
    if (place) {
      requireStanding(place, caller);
    }
    return deleteAccount(context, transaction, userId, place);
  });
};

export const signOut: Handler<'signOut'> = async (_input, caller, context) => {
  const {userId, deviceId} = caller;
  const canReturn = await canSignInAgain(context, userId);
  await commitAndErase(context, async transaction => {
    const place = await readPlace(context.db, userId, transaction);
    if (place && !hasPhone(place.roster, caller)) {
      throw new Refusal('unknownPhone');
    }
    // The admin can bring anyone else back by invite. These accounts are gone for good.
    if (!canReturn && (!place || place.me.role === 'admin')) {
      return deleteAccount(context, transaction, userId, place);
    }
    if (!place) {
      return {erasure: null};
    }
    const {roster, me} = place;
    requireAdult(me);
    raiseHealthAlert(transaction, context, roster, {
      kind: 'signedOut',
      memberId: me.id,
      deviceId,
    });
    const after = withoutPhones(
      withMemberChanged(roster, me.id, {signedOutAt: context.now()}),
      ({id}) => id === deviceId,
    );
    return saveRoster(context, transaction, roster, after);
  });
};
