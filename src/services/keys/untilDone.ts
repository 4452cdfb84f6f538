import {MINUTE, SECOND} from '@kithbell/contract/time';
import {oneAtATime} from '../core/oneAtATime';
import type {Lifetime} from '../core/types';

/** Like `oneAtATime`. A failed run rejects, and is also tried again, ever less often. */
export function untilDone(
  lifetime: Lifetime,
  work: () => Promise<void>,
): () => Promise<void> {
  let delay = SECOND;
  let cancelRetry: (() => void) | undefined;

  const run: () => Promise<void> = oneAtATime(async () => {
    cancelRetry?.();
    if (lifetime.ended) {
      return;
    }
    try {
      await work();
      delay = SECOND;
    } catch (error) {
      cancelRetry = lifetime.after(delay, () => {
        delay = Math.min(delay * 2, MINUTE);
        return run();
      });
      throw error;
    }
  });

  return run;
}
