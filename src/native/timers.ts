import type {Spec} from './specs/NativeTimersAndroid';

type Callback = (...args: unknown[]) => void;
type SetTimer = (run: Callback, delayMs?: number, ...args: unknown[]) => number;
type ClearTimer = (timerId: number) => void;

export interface Timers {
  setTimeout: SetTimer;
  setInterval: SetTimer;
  clearTimeout: ClearTimer;
  clearInterval: ClearTimer;
}

/** Far above the ids of the timers that React Native has already set. */
const FIRST_ID = 1_000_000;

/**
 * On Android, React Native ticks its timers with the screen's frames. Samsung
 * stops those in the background, and `fetch` and Firestore stop with them.
 */
export function createTimers(native: Spec, clearEarlier: ClearTimer): Timers {
  const pending = new Map<number, {run(): void; everyMs?: number}>();
  let nextId = FIRST_ID;

  native.onDue(({timerId}) => {
    const timer = pending.get(timerId);
    if (timer?.everyMs === undefined) {
      pending.delete(timerId);
    } else {
      native.start(timerId, timer.everyMs);
    }
    timer?.run();
  });

  function setter(repeats: boolean): SetTimer {
    return (run, wantedMs, ...args) => {
      const timerId = nextId++;
      const delayMs = Math.max(0, Math.ceil(Number(wantedMs)) || 0);
      pending.set(timerId, {
        run: () => run(...args),
        everyMs: repeats ? delayMs : undefined,
      });
      native.start(timerId, delayMs);
      return timerId;
    };
  }

  function clear(timerId: number): void {
    if (pending.delete(timerId)) {
      native.cancel(timerId);
    } else if (timerId < FIRST_ID) {
      clearEarlier(timerId);
    }
  }

  return {
    setTimeout: setter(false),
    setInterval: setter(true),
    clearTimeout: clear,
    clearInterval: clear,
  };
}
