import type {ScreeningHandlers} from '../../ports/Screening';
import {createScreening} from '../screening';
import type {Spec} from '../specs/NativeScreening';

const call = {
  from: null,
  regions: ['US'],
  forgedCallerId: false,
  emergency: false,
};

function attach(handlers: Partial<ScreeningHandlers>) {
  const listeners = new Map<string, (event: object) => Promise<void>>();
  const emitter =
    (name: string) => (listener: (event: object) => Promise<void>) => {
      listeners.set(name, listener);
      return {remove: () => listeners.delete(name)};
    };
  const listening: Array<[boolean, number]> = [];
  const native = {
    onCall: emitter('call'),
    onText: emitter('text'),
    onHost: emitter('host'),
    onOutgoingCall: emitter('outgoing'),
    answer: jest.fn(),
    setListening: (on: boolean) => listening.push([on, listeners.size]),
  };
  const detach = createScreening(native as unknown as Spec).attach(
    handlers as ScreeningHandlers,
  );
  const emit = (name: string, event: object) => listeners.get(name)!(event);
  return {answer: native.answer, detach, emit, listeners, listening};
}

test('queued events are released only while every handler is in place', () => {
  const {detach, listeners, listening} = attach({});
  detach();
  expect(listening).toEqual([
    [true, 4],
    [false, 4],
  ]);
  expect(listeners.size).toBe(0);
});

test('each event is answered under its own id', async () => {
  const {answer, emit} = attach({
    onText: async ({via}) => (via === 'notification' ? 'dismiss' : 'allow'),
    onHost: async host => (host === 'example.net' ? 'block' : 'allow'),
    onOutgoingCall: async () => {},
  });
  await emit('text', {eventId: 1, fromNotification: true});
  await emit('text', {eventId: 2, fromNotification: false});
  await emit('host', {eventId: 3, host: 'example.net'});
  await emit('outgoing', {eventId: 4, to: '911', emergency: true});
  expect(answer.mock.calls).toEqual([
    [1, 'dismiss'],
    [2, 'allow'],
    [3, 'block'],
    [4, 'allow'],
  ]);
});

test('a call says whether the call table has answered it already', async () => {
  const onCall = jest.fn(async () => 'block' as const);
  const {emit} = attach({onCall});
  await emit('call', {...call, eventId: 1, settled: null});
  await emit('call', {...call, eventId: 2, settled: 'allow'});
  expect(onCall.mock.calls).toMatchObject([
    [{...call, settled: undefined}],
    [{...call, settled: 'allow'}],
  ]);
});

test("a call's wait for JavaScript comes out of its time", async () => {
  const clock = jest.spyOn(Date, 'now').mockReturnValue(5_600);
  const onCall = jest.fn(async () => 'block' as const);
  const {emit} = attach({onCall});
  await emit('call', {...call, eventId: 1, answerBy: 6_000, ifLate: 'allow'});
  expect(onCall.mock.calls).toEqual([
    [{...call, budgetMs: 400, ifLate: 'allow'}],
  ]);
  clock.mockRestore();
});

test('a call rings when its check throws', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation();
  const {answer, emit} = attach({
    onCall: () => Promise.reject(new Error('broken')),
  });
  await emit('call', {...call, eventId: 7, settled: null});
  expect(answer.mock.calls).toEqual([[7, 'allow']]);
  logged.mockRestore();
});
