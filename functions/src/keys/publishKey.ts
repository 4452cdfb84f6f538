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
    const {current, departures} = await readKeyStanding(
      db,
      admin.familyId,
      transaction,
    );
    const phones = await readPhones(db, admin.familyId, transaction);
    const received = await transaction.get(
      db
        .collection(keyPaths.grants(admin.familyId))
        .where('deviceId', '==', admin.device.id)
        .select('revision'),
    );
    const {notice, goneDeviceIds, grants, grantsRead} = input;
    // A phone's last grant may name its successor, and is ignored once that phone is struck off.
    const hasUnread = received.docs.some(
      grant => grantsRead[grant.id] !== grant.get('revision'),
    );
    if (
      notice.version <= (current?.version ?? 0) ||
      notice.departures !== departures ||
      (goneDeviceIds.length > 0 && hasUnread) ||
      goneDeviceIds.some(deviceId => phones.has(deviceId)) ||
      grants.some(({deviceId}) => !phones.has(deviceId))
    ) {
      throw new Refusal('conflict');
    }
    await storeGrants(db, transaction, admin, phones, input);
    transaction.set(db.doc(keyPaths.notice(admin.familyId)), notice);
  });
