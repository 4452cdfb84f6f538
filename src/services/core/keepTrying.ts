import {createBackOff} from './backOff';
import {oneAtATime} from './oneAtATime';
import type {Lifetime} from './types';

type Work = (madeProgress: () => void) => Promise<void>;

/**
 * Returns a function that runs `work`, never twice at once. A failed run
 * rejects, and is also repeated by itself, ever less often until it makes progress.
 */
export function untilDone(lifetime: Lifetime, work: Work): () => Promise<void> {
  const backOff = createBackOff(lifetime);
  const attempt = oneAtATime(async () => {
    backOff.cancel();
    if (lifetime.ended) {
      return;
    }
    try {
      await work(backOff.reset);
      backOff.reset();
    } catch (error) {
      backOff.retryLater(attempt);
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
