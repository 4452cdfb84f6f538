import type {TFunction} from 'i18next';
import {formatSubject} from '../../domain/subjects';
import type {InboxAlert} from '../../services/alerts/types';
import {isAboutAnItem} from '../../shared/verdict/alertLook';

export function describeFacts(
  t: TFunction,
  {kind, channel, count}: InboxAlert,
  when: string,
): string {
  const facts = [
    isAboutAnItem(kind) && t(`common.channel.${channel}`),
    when,
    count > 1 && t('inbox.repeats', {count}),
  ];
  return facts.filter(Boolean).join(' · ');
}

/** The sender, or else the worst site. */
export function describeSource(
  {details}: InboxAlert,
  region: string,
): string | undefined {
  return details?.sender
    ? formatSubject(details.sender, region)
    : details?.domains[0];
}

/** The notification's advice, except where that says to open the app. */
export function describeAdvice(
  t: TFunction,
  {kind}: InboxAlert,
  isAdmin: boolean,
): string {
  if (kind === 'kidBlock') {
    return t(`inbox.advice.kidBlock.${isAdmin ? 'admin' : 'member'}`);
  }
  return kind === 'question' || kind === 'flagged'
    ? t(`inbox.advice.${kind}`)
    : t(`alertNotices.advice.${kind}`);
}

export function describeResolution(
  t: TFunction,
  {answer}: InboxAlert,
  name: string,
): string {
  return t(answer ? `alertNotices.answer.${answer}` : 'inbox.resolve.by', {
    name,
  });
}
