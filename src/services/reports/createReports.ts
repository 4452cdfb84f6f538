import {Refusal} from '@kithbell/contract/errors';
import {SECOND} from '@kithbell/contract/time';
import {
  REPORT_LABELS,
  type Instant,
  type ReportLabel,
} from '@kithbell/contract/vocabulary';
import {createStore} from 'zustand/vanilla';
import {isEmergency} from '../../domain/emergency';
import {isSharedHost} from '../../domain/sharedHosts';
import type {Subject} from '../../domain/types';
import {isNumber, nullOr, oneOf, shapeOf} from '../core/guards';
import {createOutbox} from '../core/outbox';
import {isSubject} from '../lists/subjectGuard';
import type {Needs} from '../Services';
import {
  hasExpired,
  isSentReport,
  ownReportOf,
  type SentReport,
} from './sentReport';
import type {OwnReport, Reports} from './types';

const KEY_PREFIX = 'reports/';
/** After this long a button stops waiting, and the vote shows as queued. */
const PATIENCE = 5 * SECOND;

interface Vote {
  subject: Subject;
  /** Null takes the report back. */
  label: ReportLabel | null;
  at: Instant;
}

const isVote = shapeOf<Vote>({
  subject: isSubject,
  label: nullOr(oneOf(REPORT_LABELS)),
  at: isNumber,
});

export function createReports({
  core,
  settings,
  reputation,
}: Needs<'settings' | 'reputation'>): Reports {
  const {data, lifetime, ports, server} = core;
  const state = createStore(() => ({reports: new Map<string, OwnReport>()}));
  const refusals = new WeakMap<Vote, Refusal>();
  const outbox = createOutbox(core, {
    name: 'reports',
    isValid: isVote,
    send,
    onRefused,
  });
  let sent = new Map<string, SentReport>();

  /** What the server has, overlaid with what is still on its way. */
  function publish(): void {
    const now = core.now();
    const reports = new Map<string, OwnReport>();
    sent.forEach((report, value) =>
      reports.set(value, ownReportOf(report, now)),
    );
    for (const {subject, label, at} of outbox.state.getState().items) {
      if (label) {
        reports.set(subject.value, {
          label,
          at,
          status: 'queued',
          refusal: null,
        });
      } else {
        reports.delete(subject.value);
      }
    }
    state.setState({reports});
  }

  function remember(value: string, report: SentReport | undefined): void {
    if (report) {
      sent.set(value, report);
    } else {
      sent.delete(value);
    }
    lifetime.run(() => data.write({[KEY_PREFIX + value]: report}));
  }

  async function send({subject: {kind, value}, label}: Vote): Promise<void> {
    const subjectHash = await ports.cryptography.sha256(value);
    if (label) {
      const {countsFrom} = await server.call('report', {
        subjectHash,
        kind,
        label,
      });
      remember(value, {label, at: core.now(), countsFrom, refusal: null});
    } else {
      await server.call('withdrawReport', {subjectHash});
      remember(value, undefined);
    }
    // The cached totals no longer hold.
    await reputation.refresh([subjectHash], {maxAgeMs: 0, timeoutMs: PATIENCE});
  }

  function onRefused(vote: Vote, refusal: Refusal): void {
    const {subject, label, at} = vote;
    refusals.set(vote, refusal);
    // A refused change leaves the earlier report standing, to be seen and taken back.
    if (label && sent.get(subject.value)?.refusal !== null) {
      remember(subject.value, {
        label,
        at,
        countsFrom: null,
        refusal: refusal.code,
      });
    }
  }

  async function cast(subject: Subject, label: Vote['label']): Promise<void> {
    const vote = {subject, label, at: core.now()};
    await outbox.add(vote);
    await new Promise<void>(resolve => {
      const cancelTimer = ports.clock.after(PATIENCE, resolve);
      void outbox.flush().then(resolve).finally(cancelTimer);
    });
    const refusal = refusals.get(vote);
    if (refusal) {
      throw refusal;
    }
  }

  function forgetExpired(): void {
    sent.forEach((report, value) => {
      if (hasExpired(report, core.now())) {
        remember(value, undefined);
      }
    });
    publish();
  }

  return {
    state,
    async report(subject, label) {
      // The server sees only a hash, so it cannot refuse these itself.
      if (isEmergency(subject, settings.state.getState().region)) {
        throw new Refusal('emergencyNumber');
      }
      if (subject.kind === 'domain' && isSharedHost(subject.value)) {
        throw new Refusal('sharedHost');
      }
      await cast(subject, label);
    },
    async withdraw(subject) {
      // The server never took it, and the family's vote may be another member's.
      if (state.getState().reports.get(subject.value)?.status === 'refused') {
        remember(subject.value, undefined);
        publish();
      } else {
        await cast(subject, null);
      }
    },
    async load() {
      [sent] = await Promise.all([
        data.readAll(KEY_PREFIX, isSentReport),
        outbox.load(),
      ]);
      forgetExpired();
    },
    start() {
      lifetime.onEnd(outbox.state.subscribe(publish));
      lifetime.onWake(forgetExpired);
      outbox.start();
    },
  };
}
