import type {Core} from '../core/types';

/**
 * Firebase is slow to start, so work that needs it waits for this: a call that
 * woke the app is answered first.
 */
export function nextTick({ports}: Core): Promise<void> {
  return new Promise(resolve => ports.clock.after(0, resolve));
}
