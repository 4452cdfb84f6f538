import {HOUR, SECOND} from '@kithbell/contract/time';
import {keepListening} from '../keepListening';
import {createLifetime} from '../lifetime';
import {systemClock} from '../systemClock';

jest.useFakeTimers();

function listen() {
  const lifetime = createLifetime(systemClock);
  const open = new Set<{fail(): void}>();
  const stop = keepListening(lifetime, fail => {
    const listener = {fail};
    open.add(listener);
    return () => open.delete(listener);
  });
  const fail = () => [...open][0].fail();

  function secondsToReopen() {
    fail();
    let seconds = 0;
    for (; open.size === 0 && seconds < 100; seconds++) {
      jest.advanceTimersByTime(SECOND);
    }
    return seconds;
  }

  return {lifetime, open, stop, fail, secondsToReopen};
}

test('a failing listener reopens ever less often, and promptly again once it has recovered', () => {
  const {secondsToReopen} = listen();
  expect(Array.from({length: 8}, secondsToReopen)).toEqual([
    1, 2, 4, 8, 16, 32, 60, 60,
  ]);
  jest.advanceTimersByTime(HOUR);
  expect(secondsToReopen()).toBe(1);
});

test('waking reopens it at once, and never twice', async () => {
  const {lifetime, open, fail} = listen();
  fail();
  await lifetime.wake();
  expect(open.size).toBe(1);
  await lifetime.wake();
  jest.advanceTimersByTime(HOUR);
  expect(open.size).toBe(1);
});

test('once stopped it stays closed', async () => {
  const {lifetime, open, stop, fail} = listen();
  fail();
  stop();
  await lifetime.wake();
  jest.advanceTimersByTime(HOUR);
  expect(open.size).toBe(0);
});
