import {MINUTE} from '@kithbell/contract/time';
import type {Instant} from '@kithbell/contract/vocabulary';

export type RateLimiter = (
  key: string,
  perMinute: number,
  now: Instant,
) => boolean;

/** Counts in memory, so that refusing costs no database read. Returns whether the call may go on. */
export function createRateLimiter(): RateLimiter {
  const counts = new Map<string, number>();
  let countedMinute = 0;
  return (key, perMinute, now) => {
    const minute = Math.floor(now / MINUTE);
    if (minute !== countedMinute) {
      countedMinute = minute;
      counts.clear();
    }
    const count = (counts.get(key) ?? 0) + 1;
    counts.set(key, count);
    return count <= perMinute;
  };
}
