import type {Instant} from './vocabulary';

export const PREFIX_LENGTH = 5;
export const SCAM_FROM = 0.8;
export const SUSPICIOUS_FROM = 0.5;
const MIN_REPORTS = 5;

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

export function communityScore({
  scamReports,
  safeReports,
}: ReportCounts): number {
  const reports = scamReports + safeReports;
  return reports >= MIN_REPORTS ? scamReports / (reports + 2) : 0;
}
