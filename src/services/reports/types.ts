import type {RefusalCode} from '@kithbell/contract/errors';
import type {Instant, ReportLabel} from '@kithbell/contract/vocabulary';
import type {Subject} from '../../domain/types';
import type {Service, Watched} from '../core/types';

export interface OwnReport {
  label: ReportLabel;
  at: Instant;
  /** `queued`: in the outbox. `waiting`: a new family's report, which counts later. */
  status: 'queued' | 'waiting' | 'counted' | 'refused';
  refusal: RefusalCode | null;
}

export interface Reports extends Service {
  /** What this member has reported, by the subject's value. */
  state: Watched<{reports: ReadonlyMap<string, OwnReport>}>;
  /** Offline it queues and resolves. Online it can reject with `dailyReportLimit`. */
  report(subject: Subject, label: ReportLabel): Promise<void>;
  withdraw(subject: Subject): Promise<void>;
}
