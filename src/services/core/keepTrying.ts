import {MINUTE, SECOND} from '@kithbell/contract/time';
import {oneAtATime} from './oneAtATime';
import type {Lifetime} from './types';

type Work = (madeProgress: () => void) => Promise<void>;

/**
 * Returns a function that runs `work`, never twice at once. A failed run
 * rejects, and is also repeated by itself, ever less often until it makes progress.
 */
export function untilDone(lifetime: Lifetime, work: Work): () => Promise<void> {
  let retryDelay = SECOND;
  let cancelRetry: (() => void) | undefined;

  function madeProgress(): void {
    retryDelay = SECOND;
  }

  function retry(): Promise<void> {
    retryDelay = Math.min(retryDelay * 2, MINUTE);
    return attempt();
  }

  const attempt = oneAtATime(async () => {
    cancelRetry?.();
    if (lifetime.ended) {
      return;
    }
    try {
      await work(madeProgress);
      madeProgress();
    } catch (error) {
      cancelRetry = lifetime.after(retryDelay, retry);
      throw error;
    }
  });
  return attempt;
}

/** Like `untilDone`, for callers who need not hear of a failure. */
export function keepTrying(
  lifetime: Lifetime,
  work: Work,
): () => Promise<void> {
  const attempt = untilDone(lifetime, work);
  return () =>
    attempt().catch((error: unknown) =>
      lifetime.run(() => Promise.reject(error)),
    );
}
