import type {Clock} from '../../src/ports/Clock';

export interface TestClock extends Clock {
  /** Jumps ahead. Each timer that has come due fires once. */
  advance(ms: number): void;
}

/** Runs at real speed, so that real requests can time out, and can also be moved. */
export function createTestClock(): TestClock {
  let ahead = 0;
  const timers = new Set<{
    due: number;
    fire(): void;
    timeout?: NodeJS.Timeout;
  }>();
  const now = () => Date.now() + ahead;

  return {
    now,
    after(delayMs, run) {
      const cancel = () => {
        clearTimeout(timer.timeout);
        return timers.delete(timer);
      };
      const fire = () => cancel() && run();
      const timer = {
        due: now() + delayMs,
        fire,
        timeout: setTimeout(fire, delayMs).unref(),
      };
      timers.add(timer);
      return cancel;
    },
    advance(ms) {
      ahead += ms;
      for (const timer of [...timers].sort((a, b) => a.due - b.due)) {
        if (timer.due <= now()) {
          timer.fire();
        } else {
          clearTimeout(timer.timeout);
          timer.timeout = setTimeout(timer.fire, timer.due - now()).unref();
        }
      }
    },
  };
}
