import {Refusal} from '@kithbell/contract/errors';
import {hasPhone, requireAdmin, requireAdult} from '../core/access';
import type {Handler} from '../core/types';
import {commitAndErase} from './deletion/erasures';
import {newPhone} from './newcomers';
import {changeRoster, readPlace, saveRoster} from './roster';
import {withMemberChanged, withoutPhones, withPhone} from './rosterRules';
import {canSignInAgain, requireStanding} from './signIns';

const FOR_GOOD = Number.MAX_SAFE_INTEGER;

/** For a member who has signed in by email on a phone that is not yet theirs. */
export const addPhone: Handler<'addPhone'> = async (
  {phone, replaceDeviceId},
  caller,
  context,
) => {
  const {db, now} = context;
  const {roster} = await commitAndErase(context, async transaction => {
    const place = await readPlace(db, caller.userId, transaction);
    if (!place) {
      throw new Refusal('notMember');
    }
    requireStanding(place, caller);
    const {roster: before, me} = place;
    // A child could otherwise shed Kid mode by replacing the phone that they carry.
    requireAdult(me);
    if (hasPhone(before, caller)) {
      return {roster: before, erasure: null};
    }
    const replaced = before.devices.find(({id}) => id === replaceDeviceId);
    if (replaced && replaced.memberId !== me.id) {
      throw new Refusal('notAllowed');
    }
    const after = withoutPhones(
      withPhone(before, newPhone(phone, me.id, caller, now())),
      device => device === replaced,
    );
    return saveRoster(context, transaction, before, after);
  });
  return roster;
};

export const removePhone: Handler<'removePhone'> = (
  {deviceId},
  caller,
  context,
) =>
  changeRoster(context, caller, async (roster, me) => {
    requireAdult(me);
    // That is signing out, which tells the recipients.
    if (deviceId === caller.deviceId) {
      throw new Refusal('notAllowed');
    }
    const phone = roster.devices.find(({id}) => id === deviceId);
    if (phone && phone.memberId !== me.id) {
      requireAdmin(me);
    }
    const after = withoutPhones(roster, device => device === phone);
    // Whoever holds the phone could add an email of their own and sign in afresh.
    return phone && !(await canSignInAgain(context, phone.userId))
      ? withMemberChanged(after, phone.memberId, {
          signInsEndedThrough: FOR_GOOD,
        })
      : after;
  });
