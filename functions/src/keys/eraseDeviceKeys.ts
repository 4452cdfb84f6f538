import {keyPaths} from '@kithbell/contract/keys';
import {FieldValue} from 'firebase-admin/firestore';
import type {ServerContext} from '../core/types';

/**
 * Call it once the device's document has gone; it is safe to repeat. The
 * grants that the phone sent stay: they do not name it, and a phone that is
 * offline needs them to learn whom to trust next.
 */
export function eraseDeviceKeys(
  {db}: Pick<ServerContext, 'db'>,
  familyId: string,
  deviceId: string,
): Promise<void> {
  const links = db.collection(keyPaths.links(familyId));
  const grants = db.collection(keyPaths.grants(familyId));
  return db.runTransaction(async transaction => {
    const received = await transaction.get(
      grants.where('deviceId', '==', deviceId),
    );
    const sponsored = await transaction.get(
      links.where('sponsor.deviceId', '==', deviceId),
    );
    received.forEach(({ref}) => transaction.delete(ref));
    sponsored.forEach(({ref}) =>
      transaction.update(ref, {sponsor: FieldValue.delete()}),
    );
    transaction.delete(links.doc(deviceId));
  });
}
