import {MINUTE, SECOND} from '@kithbell/contract/time';
import type {Lifetime} from './types';

/**
 * Firestore ends a listener for good on an error such as an expired token.
 * This opens it again, ever less often, and at once on waking. Returns a
 * function that stops it.
 */
export function keepListening(
  lifetime: Lifetime,
  open: (onError: () => void) => () => void,
): () => void {
  let retryDelay = SECOND;
  let waiting = false;
  let stop = open(reopenLater);

  function reopen(): void {
    if (waiting) {
      waiting = false;
      stop();
      stop = open(reopenLater);
    }
  }

  function reopenLater(): void {
    waiting = true;
    stop = lifetime.after(retryDelay, reopen);
    retryDelay = Math.min(retryDelay * 2, MINUTE);
  }

  const stopWaking = lifetime.onWake(reopen);
  return () => {
    waiting = false;
    stopWaking();
    stop();
  };
}
