import type {Member} from './family';
import {DAY, HOUR} from './time';
import type {Channel, Instant, Verdict} from './vocabulary';

export const MAX_NOTE_LENGTH = 280;
export const ALERT_LIFETIME = 30 * DAY;
/** For this long, a repeat adds to a New alert's count instead of making another. */
export const REPEAT_WINDOW = HOUR;

export const alertsPath = (familyId: string): string =>
  `families/${familyId}/alerts`;

/** These describe a checked item, and so carry sealed details. */
export const EVENT_ALERT_KINDS = [
  'scam',
  'kidBlock',
  'followUp',
  'question',
  'flagged',
] as const;

export const PHONE_ALERT_KINDS = [
  ...EVENT_ALERT_KINDS,
  'help',
  'emergencyCall',
  'test',
] as const;

/** Only the server raises these. */
export const HEALTH_ALERT_KINDS = [
  'channelOff',
  'phoneSilent',
  'signedOut',
] as const;

export type PhoneAlertKind = (typeof PHONE_ALERT_KINDS)[number];
export type HealthAlertKind = (typeof HEALTH_ALERT_KINDS)[number];
export type AlertKind = PhoneAlertKind | HealthAlertKind;

export interface Alert {
  id: string;
  familyId: string;
  memberId: string;
  deviceId: string;
  kind: AlertKind;
  channel: Channel;
  verdict: Verdict;
  /** Empty when there are no details, or they have yet to follow. */
  ciphertext: string;
  keyVersion: number;
  /** The members to notify, chosen by the server. */
  recipientIds: string[];
  count: number;
  /** The repeats that are in `count`, so that a retried one is not counted again. */
  repeatIds: string[];
  state: 'new' | 'seen' | 'resolved';
  resolvedBy: string | null;
  /** Sealed. */
  note: string | null;
  noteKeyVersion: number;
  /** When it happened, which for an offline phone is before the server heard. */
  createdAt: Instant;
  /** Rises with every change. */
  updatedAt: Instant;
  expiresAt: Instant;
}

/** When the alert reached the server. */
export const arrivedAt = ({expiresAt}: Alert): Instant =>
  expiresAt - ALERT_LIFETIME;

/** `addressed`: their own, and those that name them as a recipient. */
export type AlertReach = 'own' | 'addressed' | 'all';

/** Which alerts a member may read. The security rules say the same. */
export function alertReach({
  mode,
  vouched,
}: Pick<Member, 'mode' | 'vouched'>): AlertReach {
  if (mode === 'kid') {
    return 'own';
  }
  return vouched ? 'all' : 'addressed';
}

export type AlertCursor = Pick<Alert, 'expiresAt' | 'id'>;

export interface AlertPage {
  /** The last to arrive comes first. */
  alerts: Alert[];
  next: AlertCursor | null;
  /** With the first page: the New alerts about other members, on any page. */
  unreadIds: string[];
}
