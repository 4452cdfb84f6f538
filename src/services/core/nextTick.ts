import type {Clock} from '../../ports/Clock';
import {pause} from './pause';

/** Work that follows a check waits for this, so that the platform has its answer first. */
export function nextTick(clock: Clock): Promise<void> {
  return pause(clock, 0);
}
