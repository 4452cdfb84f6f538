import type {Channel, Mode} from '@kithbell/contract/vocabulary';
import {
  decide,
  mayReachChild,
  type Decision,
  type Situation,
} from '../../domain/actions';
import {notChecked} from '../../domain/judge';
import type {Sender} from '../../domain/senders';
import type {CheckEvent, CheckResult, Subject} from '../../domain/types';
import {
  communitySaysScam,
  namingParts,
  worstFirst,
} from '../../domain/verdicts';
import type {Needs} from '../Services';
import {createTurns} from '../core/createTurns';
import {nextTick} from '../core/nextTick';
import type {Checker} from './checker';
import {noticeFor} from './notices';

/** Every part counts toward the verdict, and the worst are kept to be shown. */
const MAX_KEPT_PARTS = 12;

export interface Outcome extends Decision {
  channel: Channel;
  mode: Mode;
  at: CheckEvent['at'];
}

type Circumstances = Partial<
  Pick<Situation, 'inEmergencyWindow' | 'settled'> & {sender: Sender}
>;

/** The last steps of every check: the action for the mode, then the event, the notification and the alert. */
export interface Outcomes {
  decide(
    channel: Channel,
    result: CheckResult,
    circumstances?: Circumstances,
  ): Outcome;
  /** Lets the item through, with a result that says it wasn't checked. */
  unchecked(channel: 'call' | 'sms', error: unknown): Outcome;
  /** Resolves once the event is in Activity. Nothing that fails afterwards stops the rest. */
  record(outcome: Outcome): Promise<CheckEvent>;
  /** Records once the platform has had its answer, in order, since an outcome replaces an earlier one with its id. */
  recordAfterAnswer(outcome: Outcome, eventId?: string): void;
}

function shownSubject({channel, result}: Outcome): Subject | null {
  const [first] =
    channel === 'manual'
      ? namingParts(result).filter(part => part.subject)
      : result.parts;
  return first?.subject ?? null;
}

function keptPartsOf(result: CheckResult): CheckResult {
  const kept = new Set(worstFirst(result.parts).slice(0, MAX_KEPT_PARTS));
  return {
    ...result,
    parts: result.parts.filter(
      part =>
        kept.has(part) || part.role === 'sender' || part.role === 'wording',
    ),
  };
}

export function createOutcomes(
  services: Needs<'settings' | 'lists' | 'alerts' | 'activity'>,
  checker: Checker,
): Outcomes {
  const {core, settings, lists, alerts, activity} = services;
  const {lifetime} = core;
  const inTurn = createTurns();

  function begin(channel: Channel): Omit<Outcome, keyof Decision> {
    const mode = lists.state.getState().activeMode;
    return {channel, mode, at: core.now()};
  }

  async function record(
    outcome: Outcome,
    id: string = core.newId(),
  ): Promise<CheckEvent> {
    const {silent, alert, result, ...happened} = outcome;
    const subject = shownSubject(outcome);
    const event: CheckEvent = {
      ...happened,
      id,
      subjectHash: subject ? await checker.hashOf(subject) : '',
      displaySubject: subject?.value ?? '',
      result: keptPartsOf(result),
      userOverride: 'none',
    };
    lifetime.run(() => activity.save(event));
    lifetime.run(() => {
      const notice = silent ? null : noticeFor(services, event);
      return notice && settings.notify(notice);
    });
    if (alert) {
      lifetime.run(() => alerts.raise(alert, event));
    }
    const [blocked] = event.action === 'blocked' ? result.parts : [];
    if (
      subject &&
      blocked?.reportable &&
      blocked.sources.includes('community') &&
      communitySaysScam(blocked.reputation)
    ) {
      lifetime.run(() => lists.recordAutoBlock(subject));
    }
    return event;
  }

  return {
    record,
    decide(channel, result, {sender, inEmergencyWindow = false, settled} = {}) {
      const begun = begin(channel);
      const decision = decide(result, {
        channel,
        mode: begun.mode,
        platform: core.ports.phone.platform,
        senderAllowed: mayReachChild(sender ?? null, lists),
        inEmergencyWindow,
        settled,
      });
      return {...begun, ...decision};
    },
    unchecked(channel, error) {
      console.error('A check failed', error);
      return {
        ...begin(channel),
        result: notChecked(channel === 'call' ? 'number' : 'text'),
        action: 'allowed',
        silent: false,
        alert: null,
      };
    },
    recordAfterAnswer(outcome, eventId) {
      const answered = nextTick(core.ports.clock);
      lifetime.run(() =>
        inTurn(() => answered.then(() => record(outcome, eventId))),
      );
    },
  };
}
