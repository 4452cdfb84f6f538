import type {Clock} from '../../ports/Clock';

/**
 * Firebase is slow to start, so work that needs it waits for this: a call that
 * woke the app is answered first.
 */
export function nextTick(clock: Clock): Promise<void> {
  return new Promise(resolve => clock.after(0, resolve));
}
