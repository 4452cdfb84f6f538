export const MODES = ['essentials', 'full', 'kid'] as const;
export const PLATFORMS = ['android', 'ios'] as const;
export const VERDICTS = ['safe', 'unknown', 'suspicious', 'scam'] as const;
export const CHANNELS = ['call', 'sms', 'web', 'manual'] as const;
export const SUBJECT_KINDS = ['number', 'domain', 'sender'] as const;
export const REPORT_LABELS = ['scam', 'safe'] as const;
export const LANGUAGES = ['en', 'es'] as const;

export type Mode = (typeof MODES)[number];
export type Platform = (typeof PLATFORMS)[number];
export type Verdict = (typeof VERDICTS)[number];
export type Channel = (typeof CHANNELS)[number];
export type ProtectedChannel = Exclude<Channel, 'manual'>;
export type SubjectKind = (typeof SUBJECT_KINDS)[number];
export type ReportLabel = (typeof REPORT_LABELS)[number];
export type Language = (typeof LANGUAGES)[number];
export type Role = 'admin' | 'member';
export type PlanId = 'free' | 'premium';

/** Milliseconds since 1970, UTC. */
export type Instant = number;

export interface Subscription {
  status: 'active' | 'past_due' | 'canceled' | 'none';
  renewsAt: Instant | null;
}
