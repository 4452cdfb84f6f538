import {PHONE_ALERT_KINDS, type AlertKind} from '@kithbell/contract/alerts';
import type {Member} from '@kithbell/contract/family';
import {recipientsOnPlan} from '@kithbell/contract/plans';
import type {Instant} from '@kithbell/contract/vocabulary';
import type {InboxAlert} from '../../services/alerts/types';
import {oneOf} from '../../services/core/guards';
import {healthProblems} from '../../services/coverage/health';
import type {Household} from '../../services/family/types';

const GAPS = ['noPhone', 'silent', 'channelOff', 'notificationsOff'] as const;

export interface RelativeInNeed {
  member: Member;
  /** Their New alerts, the most pressing first. */
  alerts: InboxAlert[];
  /** The worst gap in their protection. */
  gap: (typeof GAPS)[number] | undefined;
}

const URGENCY: Partial<Record<AlertKind, number>> = {
  help: 2,
  emergencyCall: 2,
  question: 1,
  kidBlock: -1,
};
const urgencyOf = (alert?: InboxAlert): number =>
  (alert && URGENCY[alert.kind]) ?? 0;

// An alert about health stays New after the fault is mended, so `gap` speaks for those.
const needsAnswer = ({state, kind}: InboxAlert): boolean =>
  state === 'new' && kind !== 'test' && oneOf(PHONE_ALERT_KINDS)(kind);

/** The admin looks after everyone, and another adult after those whose alerts they get. */
export function relativesInNeed(
  household: Household,
  inbox: readonly InboxAlert[],
  now: Instant,
): RelativeInNeed[] {
  const {me, members, family} = household;
  const looksAfter = ({id, trustedRecipientIds}: Member): boolean =>
    id !== me.id &&
    (me.role === 'admin' ||
      recipientsOnPlan(trustedRecipientIds, family.planId).includes(me.id));
  return members
    .filter(looksAfter)
    .map(member => ({
      member,
      alerts: inbox
        .filter(alert => alert.memberId === member.id && needsAnswer(alert))
        .sort((a, b) => urgencyOf(b) - urgencyOf(a)),
      gap: healthProblems(household, member, now)
        .map(({kind}) => kind)
        .find(oneOf(GAPS)),
    }))
    .filter(({alerts, gap}) => alerts.length > 0 || gap)
    .sort((a, b) => urgencyOf(b.alerts[0]) - urgencyOf(a.alerts[0]));
}
