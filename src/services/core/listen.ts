import {MINUTE, SECOND} from '@kithbell/contract/time';
import type {Lifetime} from './types';

/**
 * Firestore ends a listener for good on an error such as an expired token.
 * This opens it again, ever less often. Returns a function that stops it.
 */
export function keepListening(
  lifetime: Lifetime,
  open: (onError: () => void) => () => void,
): () => void {
  let retryDelay = SECOND;
  let stop = open(reopenLater);

  function reopenLater(): void {
    stop = lifetime.after(retryDelay, () => {
      stop = open(reopenLater);
    });
    retryDelay = Math.min(retryDelay * 2, MINUTE);
  }

  return () => stop();
}
