import type {TFunction} from 'i18next';
import {formatSubject} from '../../domain/subjects';
import type {CheckEvent, PartResult, Subject} from '../../domain/types';
import {warns} from '../../domain/verdicts';
import type {Notice} from '../../ports/Notifier';
import {dateWords} from '../../shared/format/dateWords';
import {translatorFor} from '../../shared/i18n/createI18n';
import {
  describeEventSubject,
  describeNextStep,
  describeReasons,
} from '../../shared/i18n/describeVerdict';
import type {Needs} from '../Services';

/** The warning for a caller who rings, or null when there is nothing to say. */
export function callLabel(t: TFunction, caller: PartResult): string | null {
  if (warns(caller)) {
    const key = caller.verdict === 'scam' ? 'scamCall' : 'suspiciousCall';
    return t(`protectionNotices.${key}`);
  }
  // Most scam numbers never collect the five reports that give a score.
  const hasFewReports =
    caller.verdict === 'unknown' && caller.reputation?.entry?.scamReports;
  return hasFewReports || caller.reasons.includes('forgedCallerId')
    ? t('protectionNotices.doubtfulCall')
    : null;
}

function titleOf(
  t: TFunction,
  {channel, action, result}: CheckEvent,
): string | null {
  const [caller] = result.parts;
  if (channel === 'call') {
    const label = caller ? callLabel(t, caller) : null;
    return action === 'blocked' ? t('protectionNotices.blockedCall') : label;
  }
  if (channel === 'sms' && warns(result)) {
    const key = result.verdict === 'scam' ? 'scamText' : 'suspiciousText';
    return t(`protectionNotices.${key}`);
  }
  return channel === 'web' ? t('protectionNotices.stoppedPage') : null;
}

export function noticeFor(
  {core, settings}: Needs<'settings'>,
  event: CheckEvent,
): Notice | null {
  const t = translatorFor(core.i18n, event.mode);
  const title = titleOf(t, event);
  if (!title) {
    return null;
  }
  const {id, channel, action, result} = event;
  const {region} = settings.state.getState();
  const name = describeEventSubject(t, event, region);
  const dates = dateWords(t, core.i18n.language, core.now());
  const subject =
    channel === 'web' ? name : t('protectionNotices.from', {name});
  const [reason = ''] = describeReasons(t, result, dates, region);
  const isBlockedCall = channel === 'call' && action === 'blocked';
  return {
    id,
    title,
    category: isBlockedCall ? 'blockedCalls' : 'warnings',
    body: [
      ...(reason.startsWith(name) ? [] : [`${subject}.`]),
      reason,
      describeNextStep(t, result),
    ].join(' '),
    target: {screen: 'event', id},
  };
}

export function followUpNotice(
  {core, settings}: Needs<'settings'>,
  {id, at, mode}: CheckEvent,
  subject: Subject,
): Notice {
  const t = translatorFor(core.i18n, mode);
  return {
    id,
    category: 'warnings',
    title: t('protectionNotices.followUp.title'),
    body: t('protectionNotices.followUp.body', {
      name: formatSubject(subject, settings.state.getState().region),
      when: dateWords(t, core.i18n.language, core.now()).ago(at),
    }),
    target: {screen: 'event', id},
  };
}
