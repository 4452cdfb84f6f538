import {setTimeout as pause} from 'node:timers/promises';

/** Repeats `check` until it stops throwing, and returns what it returned. */
export async function eventually<Value>(
  check: () => Value | Promise<Value>,
  limitMs = 45_000,
): Promise<Value> {
  const giveUpAt = Date.now() + limitMs;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > giveUpAt) {
        throw error;
      }
      await pause(40);
    }
  }
}
