import type {Roster} from '@kithbell/contract/roster';
import {isCallersPhone} from '../core/access';
import type {Caller, Handler} from '../core/types';
import {changeRoster, readPlace} from './roster';
import {hasStanding} from './signIns';

function withSignIn(roster: Roster, {deviceId, signedInAt}: Caller): Roster {
  return {
    ...roster,
    devices: roster.devices.map(phone =>
      phone.id === deviceId
        ? {...phone, signedInAt: Math.max(phone.signedInAt, signedInAt)}
        : phone,
    ),
  };
}

/**
 * Also answers a phone that is not registered yet, which must choose the phone
 * to replace. A phone asks whenever the rules turn it away, so this is where
 * they learn that it has signed in again, as adding an email does.
 */
export const getRoster: Handler<'getRoster'> = async (
  _input,
  caller,
  context,
) => {
  const {db} = context;
  const place = await db.runTransaction(
    transaction => readPlace(db, caller.userId, transaction),
    {readOnly: true},
  );
  if (!place || !hasStanding(place, caller)) {
    return null;
  }
  const phone = place.roster.devices.find(each => isCallersPhone(each, caller));
  return phone && phone.signedInAt < caller.signedInAt
    ? changeRoster(context, caller, roster => withSignIn(roster, caller))
    : place.roster;
};
