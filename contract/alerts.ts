import type {Channel, Instant, Verdict} from './vocabulary';

export const MAX_NOTE_LENGTH = 280;

export const alertsPath = (familyId: string): string =>
  `families/${familyId}/alerts`;

export const PHONE_ALERT_KINDS = [
  'scam',
  'kidBlock',
  'followUp',
  'question',
  'flagged',
  'help',
  'emergencyCall',
  'test',
] as const;

export type HealthAlertKind = 'channelOff' | 'phoneSilent' | 'signedOut';

export type AlertKind = (typeof PHONE_ALERT_KINDS)[number] | HealthAlertKind;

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
  state: 'new' | 'seen' | 'resolved';
  resolvedBy: string | null;
  /** Sealed. */
  note: string | null;
  noteKeyVersion: number;
  createdAt: Instant;
  expiresAt: Instant;
}
