import {MINUTE, SECOND} from '@kithbell/contract/time';
import type {Lifetime} from './types';

export interface BackOff {
  /** Each retry waits twice as long as the last, from a second up to a minute. */
  retryLater(work: () => unknown): void;
  cancel(): void;
  reset(): void;
}

export function createBackOff(lifetime: Lifetime): BackOff {
  let delay = SECOND;
  let cancelTimer: (() => void) | undefined;
  return {
    retryLater(work) {
      cancelTimer = lifetime.after(delay, () => {
        delay = Math.min(delay * 2, MINUTE);
        return work();
      });
    },
    cancel: () => cancelTimer?.(),
    reset() {
      delay = SECOND;
    },
  };
}
