import {HOUR} from '@kithbell/contract/time';
import {createMemoryStorage} from '../../../../dev/standIns/memoryStorage';
import {createTestClock} from '../../../../test/support/testClock';
import {notChecked} from '../../../domain/judge';
import type {CheckEvent} from '../../../domain/types';
import {createLifetime} from '../../core/lifetime';
import {createLocalData} from '../../core/localData';
import type {Core} from '../../core/types';
import {MAX_EVENTS, createActivity} from '../createActivity';

function open(values = new Map<string, string>()) {
  const clock = createTestClock();
  const lifetime = createLifetime(clock);
  const storage = createMemoryStorage(values);
  const core = {
    lifetime,
    now: clock.now,
    data: createLocalData(storage, lifetime),
  } as unknown as Core;
  return {values, clock, lifetime, storage, activity: createActivity({core})};
}

const eventAt = (at: number, displaySubject = ''): CheckEvent => ({
  id: `event-${at}`,
  channel: 'call',
  subjectHash: '',
  displaySubject,
  result: notChecked('number'),
  mode: 'full',
  action: 'blocked',
  userOverride: 'none',
  at,
});

const timesIn = (events: readonly CheckEvent[]) => events.map(({at}) => at);

test('saving writes one key and reads none, and joins the history once that is read', async () => {
  const first = open();
  await Promise.all([1, 3].map(at => first.activity.save(eventAt(at))));
  const {activity, storage} = open(first.values);
  const [reads, writes] = [
    jest.spyOn(storage, 'getMany'),
    jest.spyOn(storage, 'setMany'),
  ];

  await activity.save(eventAt(2));
  expect(reads).not.toHaveBeenCalled();
  expect(
    writes.mock.calls.flatMap(([entries]) => Object.keys(entries)),
  ).toHaveLength(1);
  expect(timesIn(await activity.history())).toEqual([3, 2, 1]);
});

test.each([0, 5000])(
  'the oldest events make room, with %d more characters each',
  async extra => {
    const {activity, values} = open();
    await Promise.all(
      Array.from({length: 2 * MAX_EVENTS}, (_, at) =>
        activity.save(eventAt(at, 'a'.repeat(extra))),
      ),
    );
    const kept = await open(values).activity.history();
    expect(kept[0].at).toBe(2 * MAX_EVENTS - 1);
    expect(values.size).toBeLessThanOrEqual(MAX_EVENTS);
    expect([...values].flat().join('').length).toBeLessThan(1_000_000);
  },
);

test('a damaged event loses only itself', async () => {
  const {activity, values} = open();
  await Promise.all([1, 2, 3].map(at => activity.save(eventAt(at))));
  values.set('activity/event-2', '{"format":1,"value":{"id":"event-2"}}');
  expect(timesIn(await open(values).activity.history())).toEqual([3, 1]);
});

test('a failed read is shown and can be tried again', async () => {
  const {activity, storage} = open();
  jest.spyOn(storage, 'getAllKeys').mockRejectedValueOnce(new Error('busy'));
  await activity.history();
  expect(activity.state.getState().status).toBe('error');
  await activity.reload();
  expect(activity.state.getState().status).toBe('ready');
});

test("today's counts start again at midnight", async () => {
  const {activity, clock, lifetime} = open();
  activity.start?.();
  await lifetime.wake();
  await activity.save(eventAt(clock.now()));
  expect(activity.state.getState().today.blockedCalls).toBe(1);
  clock.advance(25 * HOUR);
  expect(activity.state.getState().today.blockedCalls).toBe(0);
  lifetime.end();
});
