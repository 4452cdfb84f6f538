import {REFUSAL_STATUS, type RefusalCode} from '@kithbell/contract/errors';
import {REPORT_LIFETIME} from '@kithbell/contract/community';
import {REPORT_LABELS, type Instant} from '@kithbell/contract/vocabulary';
import {isNumber, nullOr, oneOf, shapeOf} from '../core/guards';
import type {OwnReport} from './types';

/** The server's answer to a member's report. */
export interface SentReport extends Omit<OwnReport, 'status'> {
  /** Set when the report had to wait. */
  countsFrom: Instant | null;
}

export const isSentReport = shapeOf<SentReport>({
  label: oneOf(REPORT_LABELS),
  at: isNumber,
  countsFrom: nullOr(isNumber),
  refusal: nullOr(oneOf(Object.keys(REFUSAL_STATUS) as RefusalCode[])),
});

export function hasExpired({at}: SentReport, now: Instant): boolean {
  return now - at >= REPORT_LIFETIME;
}

export function ownReportOf(
  {label, at, countsFrom, refusal}: SentReport,
  now: Instant,
): OwnReport {
  const accepted = now < (countsFrom ?? 0) ? 'waiting' : 'counted';
  return {label, at, refusal, status: refusal ? 'refused' : accepted};
}
