import type {TFunction} from 'i18next';
import type {CheckEvent} from '../../domain/types';
import {describeEventSubject, describeVerdict} from '../i18n/describeVerdict';

/** For the share sheet. Dots are bracketed, so that no chat app makes a link of a scam site. */
export function shareMessage(
  t: TFunction,
  event: CheckEvent,
  region: string,
): string {
  return t('check.share.message', {
    subject: describeEventSubject(t, event, region).replaceAll('.', '[.]'),
    verdict: describeVerdict(t, event.result.verdict),
  });
}
