import {MINUTE, SECOND} from '@kithbell/contract/time';
import {oneAtATime} from '../core/oneAtATime';
import type {Lifetime} from '../core/types';

/**
 * Returns a function that runs `work`, never twice at once, and never rejects.
 * After a failure the work runs again by itself, ever less often.
 */
export function keepTrying(
  lifetime: Lifetime,
  work: () => Promise<void>,
): () => Promise<void> {
  let retryDelay = SECOND;
  let cancelRetry: (() => void) | undefined;

  const attempt = oneAtATime(async () => {
    cancelRetry?.();
    try {
      await work();
      retryDelay = SECOND;
    } catch (error) {
      cancelRetry = lifetime.after(retryDelay, attempt);
      retryDelay = Math.min(retryDelay * 2, MINUTE);
      lifetime.run(() => Promise.reject(error));
    }
  });
  return attempt;
}
