import type {ReportCounts, ReputationEntry} from '@kithbell/contract/community';
import {DAY} from '@kithbell/contract/time';
import type {
  Instant,
  ReportLabel,
  SubjectKind,
} from '@kithbell/contract/vocabulary';

// Only the server reads or writes these collections.
export const REPORTS = 'reports';
export const ALLOWANCES = 'reportAllowances';
export const TALLIES = 'tallies';
export const RECORDS = 'verifiedRecords';
export const PREFIXES = 'reputation';

/** One family's vote. Its id is a keyed hash of the family and the subject. */
export interface Report {
  subjectHash: string;
  kind: SubjectKind;
  label: ReportLabel;
  /** Both dates are whole days. */
  at: Instant;
  /** Null once the report counts. */
  countsFrom: Instant | null;
}

/** The counted reports of one subject, by its hash. */
export interface Tally extends ReportCounts {
  prefix: string;
  reports: number;
  lastReportedAt: Instant;
}

/** By its subject's hash. */
export interface VerifiedRecord {
  kind: SubjectKind;
  value: string;
  organisation: string;
  source: string;
  verifiedAt: Instant;
}

/** What a lookup reads: a bounded copy of one prefix's tallies and records. */
export interface PrefixDocument {
  entries: ReputationEntry[];
}

export function dayOf(time: Instant): Instant {
  return Math.floor(time / DAY) * DAY;
}
