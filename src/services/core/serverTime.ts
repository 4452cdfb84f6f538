import {MINUTE} from '@kithbell/contract/time';
import type {Instant} from '@kithbell/contract/vocabulary';
import type {Clock} from '../../ports/Clock';
import {isNumber} from './guards';
import type {Lifetime, LocalData} from './types';

const KEY = 'clockOffset';
/** A smaller difference may be only the reply's time in transit. */
const TOLERANCE = MINUTE;

export interface ServerTime {
  load(): Promise<void>;
  now(): Instant;
  observe(serverTime: Instant): void;
}

export function createServerTime(
  clock: Clock,
  data: LocalData,
  lifetime: Lifetime,
): ServerTime {
  let offset = 0;
  return {
    async load() {
      offset = (await data.read(KEY, isNumber)) ?? 0;
    },
    now: () => clock.now() + offset,
    observe(serverTime) {
      const measured = serverTime - clock.now();
      if (Math.abs(measured - offset) > TOLERANCE) {
        offset = measured;
        lifetime.run(() => data.write({[KEY]: offset}));
      }
    },
  };
}
