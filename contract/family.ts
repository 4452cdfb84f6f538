import {HOUR} from './time';
import type {
  Instant,
  Mode,
  PlanId,
  Platform,
  ProtectedChannel,
  Role,
  Subscription,
} from './vocabulary';

export const SILENT_AFTER = 48 * HOUR;

export const familyPaths = {
  user: (userId: string): string => `users/${userId}`,
  membership: (userId: string): string => `memberships/${userId}`,
  family: (familyId: string): string => `families/${familyId}`,
  members: (familyId: string): string => `families/${familyId}/members`,
  devices: (familyId: string): string => `families/${familyId}/devices`,
  subscription: (familyId: string): string => `subscriptions/${familyId}`,
};

export interface User {
  id: string;
  authSubject: string;
  displayName: string;
  locale: string;
  createdAt: Instant;
}

/** Leads from an account to its family. The security rules read it, so it mirrors the member's standing. */
export interface Membership {
  familyId: string;
  memberId: string;
  role: Role;
  mode: Mode;
  vouched: boolean;
  /** The `signedInAt` of each of the member's phones. No other sign-in may read the family's data. */
  signIns: Instant[];
}

export interface Family {
  id: string;
  name: string;
  adminUserId: string;
  planId: PlanId;
  deviceLimit: number;
  /** Counts the phones that have gone. A family key made at a lower count is due for replacement. */
  departures: number;
  /** Rises with each change of members, phones or plan, so that a phone can tell the newer of two copies. */
  revision: number;
  createdAt: Instant;
}

export interface Member {
  id: string;
  familyId: string;
  userId: string;
  displayName: string;
  role: Role;
  mode: Mode;
  /** They founded the family, or a linked phone has confirmed the digits with one of theirs. Until then they have shown only a code. */
  vouched: boolean;
  /** The member who last chose the mode. */
  modeSetBy: string | null;
  trustedRecipientIds: string[];
  trustedNumberCount: number;
  joinedAt: Instant;
  /** When they last signed out of a phone. */
  signedOutAt: Instant | null;
  /** A sign-in up to this time may be a removed phone's, so it cannot bring a new phone in. */
  signInsEndedThrough: Instant;
}

export const CHANNEL_STATUSES = [
  'on',
  'needsPermission',
  'needsPremium',
  'notInMode',
  // Switched on, but something else on the phone gets round it or stopped it.
  'interrupted',
  // The platform gives no way to tell.
  'unconfirmed',
] as const;

export type ChannelStatus = (typeof CHANNEL_STATUSES)[number];

/** Off because of something on the phone, rather than by the mode or the plan. */
export const isFaulty = (
  status: ChannelStatus,
): status is 'needsPermission' | 'interrupted' =>
  status === 'needsPermission' || status === 'interrupted';

/** The fields of a device that its own phone reports. */
export interface DeviceHealth {
  pushToken: string;
  lastSeenAt: Instant;
  permissions: Record<ProtectedChannel | 'notify', boolean>;
  channels: Record<ProtectedChannel, ChannelStatus>;
  /** Whether a family alert reaches this phone promptly while the app is closed. */
  alertsWhileClosed: boolean;
  /** The mode that the phone really enforces, or null before its first report. */
  appliedMode: Mode | null;
  /** The family's list changes that the phone has taken in. */
  appliedListRevision: number;
}

/** The server dates a report, since a phone's clock may be wrong. */
export type HealthReport = Omit<DeviceHealth, 'lastSeenAt'>;

export interface Device extends DeviceHealth {
  id: string;
  memberId: string;
  userId: string;
  platform: Platform;
  model: string;
  addedAt: Instant;
  /** The SHA-256 of a secret that only this phone knows. */
  secretHash: string;
  /** Of the latest sign-in that it has shown the server. */
  signedInAt: Instant;
  /** When its silence is due to be announced; null once it has been. */
  silenceDueAt: Instant | null;
}

export interface FamilySubscription extends Subscription {
  familyId: string;
}
