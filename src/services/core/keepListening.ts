import {MINUTE} from '@kithbell/contract/time';
import {createBackOff} from './backOff';
import type {Lifetime} from './types';

/** A listener that lasts this long has recovered, and its next error is a new one. */
const RECOVERED_AFTER = MINUTE;

/**
 * Firestore ends a listener for good on an error such as an expired token.
 * This opens it again, ever less often, and at once on waking. Returns a
 * function that stops it.
 */
export function keepListening(
  lifetime: Lifetime,
  open: (onError: () => void) => () => void,
): () => void {
  const backOff = createBackOff(lifetime);
  const stops: Array<() => void> = [];

  function close(): void {
    backOff.cancel();
    stops.splice(0).forEach(stop => stop());
  }

  function onError(): void {
    close();
    backOff.retryLater(openIfClosed);
  }

  function openIfClosed(): void {
    if (stops.length === 0) {
      backOff.cancel();
      stops.push(open(onError), lifetime.after(RECOVERED_AFTER, backOff.reset));
    }
  }

  openIfClosed();
  const stopWaking = lifetime.onWake(openIfClosed);
  return () => {
    stopWaking();
    close();
  };
}
