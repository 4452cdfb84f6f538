import {HOUR} from '@kithbell/contract/time';
import type {Instant} from '@kithbell/contract/vocabulary';
import type {CheckEvent} from '../../domain/types';
import {startOfDay} from '../../shared/format/dateWords';
import type {DayCounts} from './types';

/** Noon tomorrow is in tomorrow, even when the clocks change. */
export function nextMidnight(now: Instant): Instant {
  return startOfDay(startOfDay(now) + 36 * HOUR);
}

export function countsOn(
  now: Instant,
  events: readonly CheckEvent[],
): DayCounts {
  const from = startOfDay(now);
  const until = nextMidnight(now);
  const counts = {blockedCalls: 0, flaggedTexts: 0, stoppedPages: 0};
  for (const {at, channel, action} of events) {
    if (at >= from && at < until) {
      counts.blockedCalls += Number(channel === 'call' && action === 'blocked');
      counts.flaggedTexts += Number(channel === 'sms' && action !== 'allowed');
      counts.stoppedPages += Number(channel === 'web' && action === 'blocked');
    }
  }
  return counts;
}
