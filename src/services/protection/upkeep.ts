import {pause} from '../core/pause';
import {oneAtATime} from '../core/oneAtATime';
import type {Core} from '../core/types';

const GATHER_CHANGES_MS = 100;

/**
 * Returns a trigger for work that follows changes. It runs a moment later and
 * once for a burst, so that a ringing call never waits for it.
 */
export function upkeep(
  {lifetime, ports}: Core,
  work: () => Promise<void>,
): () => void {
  const run = oneAtATime(async () => (lifetime.ended ? undefined : work()));
  let gathering = false;
  return () => {
    if (!gathering) {
      gathering = true;
      lifetime.run(async () => {
        await pause(ports.clock, GATHER_CHANGES_MS);
        gathering = false;
        await run();
      });
    }
  };
}
