import {ALERT_LIFETIME} from '@kithbell/contract/alerts';
import type {CallInput} from '@kithbell/contract/calls';
import type {Instant} from '@kithbell/contract/vocabulary';

type Timing = Pick<
  CallInput<'postAlert'>,
  'ageMs' | 'happenedAt' | 'notBefore'
>;

/**
 * The age is wrong if the phone's clock changed after the alert was raised, and
 * the time if it changed before. Too early a date would bury the alert, so this
 * takes the later of those that are possible, or else the time of arrival.
 */
export function dateAlert(
  {ageMs, happenedAt, notBefore}: Timing,
  now: Instant,
): Instant {
  const earliest = Math.max(notBefore, now - ALERT_LIFETIME);
  const possible = [now - ageMs, happenedAt].filter(
    time => time >= earliest && time <= now,
  );
  return possible.length > 0 ? Math.max(...possible) : now;
}
