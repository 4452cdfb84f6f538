import {HOUR} from '@kithbell/contract/time';
import type {Instant} from '@kithbell/contract/vocabulary';
import type {CheckEvent} from '../../domain/types';
import {startOfDay} from '../../shared/format/dateWords';
import type {DayCounts} from './types';

/** Noon tomorrow is in tomorrow, even when the clocks change. */
export function nextMidnight(now: Instant): Instant {
  return startOfDay(startOfDay(now) + 36 * HOUR);
}

/** The count that an event adds to, if any. */
export function countFor({
  channel,
  action,
}: CheckEvent): keyof DayCounts | null {
  switch (channel) {
    case 'call':
      return action === 'blocked' ? 'blockedCalls' : null;
    case 'sms':
      return action === 'allowed' ? null : 'flaggedTexts';
    case 'web':
      return action === 'blocked' ? 'stoppedPages' : null;
    case 'manual':
      return null;
  }
}

/** `events` are newest first. */
export function countsOn(
  now: Instant,
  events: readonly CheckEvent[],
): DayCounts {
  const from = startOfDay(now);
  const until = nextMidnight(now);
  const counts = {blockedCalls: 0, flaggedTexts: 0, stoppedPages: 0};
  for (const event of events) {
    if (event.at < from) {
      break;
    }
    const count = event.at < until && countFor(event);
    if (count) {
      counts[count] += 1;
    }
  }
  return counts;
}
