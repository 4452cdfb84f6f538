import {MINUTE, SECOND} from '@kithbell/contract/time';
import {oneAtATime} from './oneAtATime';
import type {Lifetime} from './types';

/**
 * Returns a function that runs `work`, never twice at once, and never rejects.
 * After a failure the work runs again by itself, ever less often until it makes progress.
 */
export function keepTrying(
  lifetime: Lifetime,
  work: (madeProgress: () => void) => Promise<void>,
): () => Promise<void> {
  let retryDelay = SECOND;
  let cancelRetry: (() => void) | undefined;

  function madeProgress(): void {
    retryDelay = SECOND;
  }

  const attempt = oneAtATime(async () => {
    cancelRetry?.();
    try {
      await work(madeProgress);
      madeProgress();
    } catch (error) {
      cancelRetry = lifetime.after(retryDelay, attempt);
      retryDelay = Math.min(retryDelay * 2, MINUTE);
      lifetime.run(() => Promise.reject(error));
    }
  });
  return attempt;
}
