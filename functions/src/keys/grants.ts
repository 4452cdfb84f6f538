import type {CallInput} from '@kithbell/contract/calls';
import {type Device} from '@kithbell/contract/family';
import {grantAddress, keyPaths, type KeyGrant} from '@kithbell/contract/keys';
import type {Firestore, Transaction} from 'firebase-admin/firestore';
import {
  requireAdult,
  requireMember,
  requireVouched,
  type Actor,
} from '../core/access';
import {readDevices} from '../core/reading';
import {sha256} from '../core/sha256';
import type {Handler} from '../core/types';

export async function readPhones(
  db: Firestore,
  familyId: string,
  transaction: Transaction,
): Promise<Map<string, Device>> {
  const phones = await readDevices(db, familyId, transaction);
  return new Map(phones.map(phone => [phone.id, phone]));
}

/** The id comes from the verified sender, so that no phone can overwrite another's grant. */
export async function storeGrants(
  db: Firestore,
  transaction: Transaction,
  sender: Actor,
  phones: Map<string, Device>,
  {revision, grants}: CallInput<'sendKeyGrants'>,
): Promise<void> {
  const stored = db.collection(keyPaths.grants(sender.familyId));
  const addressed = grants.map(grant => ({
    ...grant,
    reference: stored.doc(
      sha256(grantAddress(sender.device.id, grant.deviceId)),
    ),
  }));
  const earlier = await transaction.getAll(
    ...addressed.map(({reference}) => reference),
  );
  addressed.forEach(({reference, deviceId, wrapped}, index) => {
    const userId = phones.get(deviceId)?.userId;
    const before = earlier[index]?.data() as KeyGrant | undefined;
    if (userId && revision >= (before?.revision ?? 0)) {
      const grant: KeyGrant = {deviceId, userId, revision, wrapped};
      transaction.set(reference, grant);
    }
  });
}

export const sendKeyGrants: Handler<'sendKeyGrants'> = (input, caller, {db}) =>
  db.runTransaction(async transaction => {
    const sender = await requireMember(db, caller, transaction);
    requireAdult(sender);
    requireVouched(sender);
    const phones = await readPhones(db, sender.familyId, transaction);
    await storeGrants(db, transaction, sender, phones, input);
  });
