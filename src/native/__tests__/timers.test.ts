import type {DueEvent, Spec} from '../specs/NativeTimersAndroid';
import {createTimers} from '../timers';

function startTimers() {
  const started = new Map<number, number>();
  let listener: (event: DueEvent) => void;
  const native = {
    onDue: (next: typeof listener) => (listener = next),
    start: (timerId: number, delayMs: number) => started.set(timerId, delayMs),
    cancel: (timerId: number) => started.delete(timerId),
  };
  const clearEarlier = jest.fn();
  function fire(timerId: number) {
    started.delete(timerId);
    listener({timerId});
  }
  const timers = createTimers(native as unknown as Spec, clearEarlier);
  return {timers, started, fire, clearEarlier, run: jest.fn()};
}

test('a time-out runs once, with its arguments', () => {
  const {timers, started, fire, run} = startTimers();
  const id = timers.setTimeout(run, 30, 'a', 2);
  expect([...started]).toEqual([[id, 30]]);
  fire(id);
  fire(id);
  expect(run.mock.calls).toEqual([['a', 2]]);
  expect(started.size).toBe(0);
});

test.each([
  [undefined, 0],
  [-5, 0],
  [NaN, 0],
  [1.2, 2],
])('a delay of %p waits %p ms', (wanted, waited) => {
  const {timers, started, run} = startTimers();
  expect(started.get(timers.setTimeout(run, wanted))).toBe(waited);
});

test('a cleared timer does not run, even if it was already on its way', () => {
  const {timers, started, fire, run} = startTimers();
  const id = timers.setTimeout(run, 30);
  timers.clearTimeout(id);
  expect(started.size).toBe(0);
  fire(id);
  expect(run).not.toHaveBeenCalled();
});

test('an interval repeats until it clears itself', () => {
  const {timers, started, fire, run} = startTimers();
  const id = timers.setInterval(run, 0);
  fire(id);
  expect([...started]).toEqual([[id, 0]]);
  run.mockImplementation(() => timers.clearInterval(id));
  fire(id);
  expect([run.mock.calls.length, started.size]).toEqual([2, 0]);
});

test('only a timer that React Native set is handed back to it', () => {
  const {timers, fire, clearEarlier, run} = startTimers();
  const id = timers.setTimeout(run);
  fire(id);
  [id, 7].forEach(timers.clearTimeout);
  expect(clearEarlier.mock.calls).toEqual([[7]]);
});
