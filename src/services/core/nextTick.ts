import type {Clock} from '../../ports/Clock';
import {pause} from './pause';

/**
 * Firebase is slow to start, so work that needs it waits for this: a call that
 * woke the app is answered first.
 */
export function nextTick(clock: Clock): Promise<void> {
  return pause(clock, 0);
}
