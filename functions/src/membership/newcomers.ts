import type {CallInput} from '@kithbell/contract/calls';
import {
  SILENT_AFTER,
  type Device,
  type Member,
} from '@kithbell/contract/family';
import type {Roster} from '@kithbell/contract/roster';
import type {Instant} from '@kithbell/contract/vocabulary';
import {randomUUID} from 'node:crypto';
import type {Caller} from '../core/types';
import {withPhone} from './rosterRules';

export type Newcomer = Omit<CallInput<'joinFamily'>, 'code'>;

/** Nothing counts as on until the phone itself says so. */
export function newPhone(
  phone: Newcomer['phone'],
  memberId: string,
  {userId, deviceId, secretHash, signedInAt}: Caller,
  now: Instant,
): Device {
  return {
    ...phone,
    id: deviceId,
    memberId,
    userId,
    addedAt: now,
    secretHash,
    signedInAt,
    lastSeenAt: now,
    silenceDueAt: now + SILENT_AFTER,
    pushToken: '',
    permissions: {call: false, sms: false, web: false, notify: false},
    channels: {
      call: 'needsPermission',
      sms: 'needsPermission',
      web: 'needsPermission',
    },
    alertsWhileClosed: false,
    appliedMode: null,
    appliedListRevision: 0,
  };
}

export function withNewcomer(
  roster: Roster,
  {displayName, phone}: Newcomer,
  caller: Caller,
  now: Instant,
): Roster {
  const isFounder = roster.family.adminUserId === caller.userId;
  const member: Member = {
    id: randomUUID(),
    familyId: roster.family.id,
    userId: caller.userId,
    displayName,
    role: isFounder ? 'admin' : 'member',
    mode: 'full',
    vouched: isFounder,
    modeSetBy: null,
    trustedRecipientIds: [],
    trustedNumberCount: 0,
    joinedAt: now,
    signedOutAt: null,
    signInsEndedThrough: 0,
  };
  return withPhone(
    {...roster, members: [...roster.members, member]},
    newPhone(phone, member.id, caller, now),
  );
}
