import {
  HEALTH_ALERT_KINDS,
  type Alert,
  type AlertKind,
} from '@kithbell/contract/alerts';
import type {TFunction} from 'i18next';
import type {Notice} from '../../ports/Notifier';
import {oneOf} from '../core/guards';
import type {Household} from '../family/types';
import {alertHeadline, nameOf} from './alertHeadline';
import type {OpenedAlert} from './sealedParts';

const SENT_BY_HAND: AlertKind[] = ['question', 'flagged', 'help'];
const isAboutHealth = oneOf(HEALTH_ALERT_KINDS);

export const asksForAnswer = ({kind}: Pick<Alert, 'kind'>): boolean =>
  SENT_BY_HAND.includes(kind);

export interface News {
  /** The same for as long as there is nothing more to tell. */
  key: string;
  notice: Notice;
}

// Neither kind names the number or the site: it would show on the lock screen,
// and Android would offer to open it.

function alertNews(
  t: TFunction,
  {alert, details}: OpenedAlert,
  household: Household,
): News {
  const {id, kind} = alert;
  return {
    key: id,
    notice: {
      id: `alert-${id}`,
      category: isAboutHealth(kind) ? 'familyHealth' : 'familyAlerts',
      title: alertHeadline(t, {...alert, details}, household),
      body: t(`alertNotices.advice.${kind}`),
      target: {screen: 'alert', id},
    },
  };
}

function answerNews(
  t: TFunction,
  {alert: {id, resolvedBy}, reply}: OpenedAlert,
  household: Household,
): News {
  const audience = household.me.mode === 'kid' ? 'kid' : 'adult';
  return {
    // An answer that was sealed late is news even after the bare resolution.
    key: `${id} ${reply ? 'answered' : 'resolved'}`,
    notice: {
      id: `answer-${id}`,
      category: 'familyAlerts',
      title: t(`alertNotices.answer.${reply?.answer ?? 'none'}`, {
        name: nameOf(t, resolvedBy, household),
      }),
      body: reply?.note || t(`alertNotices.openForMore.${audience}`),
      target: {screen: 'alert', id},
    },
  };
}

/** What this member should hear about the alert as it now stands. */
export function newsOf(
  t: TFunction,
  opened: OpenedAlert,
  household: Household,
): News | null {
  const {alert} = opened;
  const myId = household.me.id;
  if (alert.state !== 'resolved') {
    return alert.recipientIds.includes(myId)
      ? alertNews(t, opened, household)
      : null;
  }
  const answersMe =
    alert.memberId === myId &&
    asksForAnswer(alert) &&
    ![myId, null].includes(alert.resolvedBy);
  return answersMe ? answerNews(t, opened, household) : null;
}
