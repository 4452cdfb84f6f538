import {Refusal} from '@kithbell/contract/errors';
import {
  familyPaths,
  type Device,
  type Membership,
} from '@kithbell/contract/family';
import type {Roster} from '@kithbell/contract/roster';
import type {Firestore, Transaction} from 'firebase-admin/firestore';
import {readDocument, readMembership} from './reading';
import type {Caller} from './types';

export interface Actor extends Membership {
  device: Device;
}

/** A removed phone keeps its sign-in and knows the ids of its member's other phones, but not their secrets. */
export function isCallersPhone(device: Device, caller: Caller): boolean {
  return (
    device.id === caller.deviceId &&
    device.userId === caller.userId &&
    device.secretHash === caller.secretHash
  );
}

export function hasPhone({devices}: Roster, caller: Caller): boolean {
  return devices.some(device => isCallersPhone(device, caller));
}

/** The caller must be in a family, on one of their own registered phones. */
export async function requireMember(
  db: Firestore,
  caller: Caller,
  transaction?: Transaction,
): Promise<Actor> {
  const membership = await readMembership(db, caller.userId, transaction);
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

export function requireVouched({vouched}: Pick<Membership, 'vouched'>): void {
  if (!vouched) {
    throw new Refusal('notLinked');
  }
}

export function requireAdmin({role}: Pick<Membership, 'role'>): void {
  if (role !== 'admin') {
    throw new Refusal('adminOnly');
  }
}
