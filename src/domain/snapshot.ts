import type {Organisation, ReputationEntry} from '@kithbell/contract/community';
import type {Instant, Language, Mode} from '@kithbell/contract/vocabulary';
import type {Subject} from './types';

export const SNAPSHOT_VERSION = 1;

/** The server's whole answer for one five-character prefix. */
export interface CachedAnswer {
  fetchedAt: Instant;
  entries: ReputationEntry[];
}

/** All that a check needs where the app is not running. The watch list's shards travel beside it. */
export interface ProtectionSnapshot {
  version: typeof SNAPSHOT_VERSION;
  mode: Mode;
  region: string;
  language: Language;
  webFilter: boolean;
  blocked: Subject[];
  markedSafe: Subject[];
  trustedNumbers: string[];
  familyNumbers: string[];
  answers: Record<string, CachedAnswer>;
  watchListUpdatedAt: Instant | null;
  directory: Organisation[];
}

/** What native code does with a call when it cannot ask. Numbers are E.164. */
export interface CallTable {
  version: typeof SNAPSHOT_VERSION;
  region: string;
  /** Blocked by a person, so blocked even after an emergency call. */
  alwaysBlock: string[];
  block: string[];
  allow: string[];
  /** Warnings in the member's language, by number. */
  labels: Record<string, string>;
  others: 'allow' | 'block';
  /** Until then only `alwaysBlock` applies. */
  emergencyUntil: Instant;
}
