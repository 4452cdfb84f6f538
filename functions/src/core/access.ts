import {Refusal} from '@kithbell/contract/errors';
import {
  familyPaths,
  type Device,
  type Membership,
} from '@kithbell/contract/family';
import type {Firestore, Transaction} from 'firebase-admin/firestore';
import type {Caller} from './types';

export interface Actor extends Membership {
  device: Device;
}

export async function readDocument<Shape>(
  db: Firestore,
  path: string,
  transaction?: Transaction,
): Promise<Shape | undefined> {
  const reference = db.doc(path);
  const snapshot = await (transaction?.get(reference) ?? reference.get());
  return snapshot.data() as Shape | undefined;
}

/** A replaced phone keeps its sign-in and can learn its successor's id, but it signed in earlier. */
export function isCallersPhone(device: Device, caller: Caller): boolean {
  return (
    device.id === caller.deviceId &&
    device.userId === caller.userId &&
    device.signedInAt <= caller.signedInAt
  );
}

/** The caller must be in a family, on one of their own registered phones. */
export async function requireMember(
  db: Firestore,
  caller: Caller,
  transaction?: Transaction,
): Promise<Actor> {
  const membership = await readDocument<Membership>(
    db,
    familyPaths.membership(caller.userId),
    transaction,
  );
  if (!membership) {
    throw new Refusal('notMember');
  }
  const device = await readDocument<Device>(
    db,
    `${familyPaths.devices(membership.familyId)}/${caller.deviceId}`,
    transaction,
  );
  if (!device || !isCallersPhone(device, caller)) {
    throw new Refusal('unknownPhone');
  }
  return {...membership, device};
}

export function requireAdult({mode}: Pick<Membership, 'mode'>): void {
  if (mode === 'kid') {
    throw new Refusal('adultsOnly');
  }
}

export function requireAdmin({role}: Pick<Membership, 'role'>): void {
  if (role !== 'admin') {
    throw new Refusal('adminOnly');
  }
}
