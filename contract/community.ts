import {DAY} from './time';
import type {Instant} from './vocabulary';

export const PREFIX_LENGTH = 5;
export const SCAM_FROM = 0.8;
export const SUSPICIOUS_FROM = 0.5;
export const MIN_REPORTS = 5;
/** Subjects that one family may report in a UTC day. */
export const DAILY_REPORT_LIMIT = 20;
export const REPORT_LIFETIME = 90 * DAY;

export interface ReportCounts {
  scamReports: number;
  safeReports: number;
}

export interface ReputationEntry extends ReportCounts {
  subjectHash: string;
  verifiedOrg: string | null;
  /** Where the verified record came from, and when. */
  verifiedSource?: string;
  verifiedAt?: Instant;
}

/** A verified organisation that scammers often pose as. */
export interface Organisation {
  name: string;
  /** Other names that it goes by, such as its initials. */
  aliases: string[];
  /** Registrable domains, the main site first. */
  domains: string[];
  /** E.164. */
  phone: string | null;
}

export interface Directory {
  checksum: string;
  organisations: Organisation[];
}

export function communityScore({
  scamReports,
  safeReports,
}: ReportCounts): number {
  const reports = scamReports + safeReports;
  return reports >= MIN_REPORTS ? scamReports / (reports + 2) : 0;
}

export function prefixOf(subjectHash: string): string {
  return subjectHash.slice(0, PREFIX_LENGTH);
}

/** A verified record outweighs any number of reports. */
export function isRatedScam(entry: ReputationEntry): boolean {
  return entry.verifiedOrg === null && communityScore(entry) >= SCAM_FROM;
}
