import {Refusal} from '@kithbell/contract/errors';
import {keyPaths} from '@kithbell/contract/keys';
import {requireAdmin, requireMember} from '../core/access';
import type {Handler} from '../core/types';
import {readPhones, storeGrants} from './grants';
import {readKeyStanding} from './requireCurrentKey';

/** Gives each version to one key, and refuses a key made from an outdated view of the family. */
export const publishKey: Handler<'publishKey'> = (input, caller, {db}) =>
  db.runTransaction(async transaction => {
    const admin = await requireMember(db, caller, transaction);
    requireAdmin(admin);
    const [{current, departures}, phones] = await Promise.all([
      readKeyStanding(db, admin.familyId, transaction),
      readPhones(db, admin.familyId, transaction),
    ]);
    const {notice, goneDeviceIds, grants} = input;
    if (
      notice.version <= (current?.version ?? 0) ||
      notice.departures !== departures ||
      goneDeviceIds.some(deviceId => phones.has(deviceId)) ||
      grants.some(({deviceId}) => !phones.has(deviceId))
    ) {
      throw new Refusal('conflict');
    }
    await storeGrants(db, transaction, admin, phones, input);
    transaction.set(db.doc(keyPaths.notice(admin.familyId)), notice);
  });
