import {DAY, HOUR, MINUTE} from '@kithbell/contract/time';
import {eventually} from '../../support/eventually';
import {startFamily} from '../../support/family';
import type {TestPhone} from '../../support/phone';
import {startServer, type TestServer} from '../../support/server';
import {
  familyNotices,
  fictionalNumber,
  inbox,
  raiseScam,
  seeAlert,
  storedAlerts,
} from './helpers';

let server: TestServer;
beforeEach(async () => {
  server = await startServer();
});
afterEach(() => server.stop());

const counts = async (phone: TestPhone) =>
  (await storedAlerts(server, phone))
    .sort((a, b) => a.expiresAt - b.expiresAt)
    .map(({count}) => count);

function loseReplies(phone: TestPhone, every: number) {
  let posts = 0;
  phone.faults.network = name =>
    name === 'postAlert' && ++posts % every === 0 ? 'loseReply' : undefined;
}

describe('sending alerts', () => {
  it('delivers 100 alerts raised offline exactly once, through restarts and lost replies', async () => {
    const [ana, dad] = await startFamily(server, ['Ana', 'Dad']);
    const ids: string[] = [];
    dad.setAirplaneMode(true);
    for (let index = 0; index < 100; index++) {
      ids.push(await raiseScam(dad, index));
      if (index % 23 === 0) {
        await dad.restart();
      }
    }
    await dad.settled();
    expect(inbox(dad).alerts.filter(({unsent}) => unsent)).toHaveLength(100);

    loseReplies(dad, 7);
    dad.setAirplaneMode(false);
    for (const arrived of [5, 20, 41, 60, 83, 100]) {
      await eventually(() => {
        void dad.wake();
        expect(inbox(ana).alerts.length).toBeGreaterThanOrEqual(arrived);
      });
      await dad.restart();
    }
    await dad.wake();
    await ana.settled();

    expect(await counts(ana)).toEqual(ids.map(() => 1));
    const senderOf = (id: string) =>
      inbox(ana).alerts.find(alert => alert.id === id)?.details?.sender;
    expect(ids.map(senderOf)).toEqual(
      ids.map((_, index) => fictionalNumber(index)),
    );
    expect(
      familyNotices(ana)
        .map(({target}) => target.id)
        .sort(),
    ).toEqual([...ids].sort());
  });

  it('dates an alert by when it happened, whatever the phone’s clock says', async () => {
    const [ana, dad] = await startFamily(server, ['Ana', 'Dad']);
    await dad.settled();
    dad.setAirplaneMode(true);
    dad.faults.clockErrorMs = -400 * DAY;
    const happenedAt = server.clock.now();
    const id = await raiseScam(dad, 1);

    await server.pass(5 * HOUR, 5 * HOUR);
    dad.setAirplaneMode(false);
    const {createdAt} = await seeAlert(ana, id);
    expect(Math.abs(createdAt - happenedAt)).toBeLessThan(MINUTE);
  });

  it.each([
    ['jumps ahead before it is sent', 0, 20 * DAY, 0],
    ['gains an hour before it is sent', 0, HOUR, 0],
    ['was reset, and is put right on reconnecting', -20 * DAY, 0, 5 * HOUR],
  ])(
    'never dates an alert early when the clock %s',
    async (_, errorAtFirst, errorLater, lateBy) => {
      const [ana, dad] = await startFamily(server, ['Ana', 'Dad']);
      await dad.settled();
      dad.setAirplaneMode(true);
      await server.pass(3 * HOUR, 3 * HOUR);
      dad.faults.clockErrorMs = errorAtFirst;
      const happenedAt = server.clock.now();
      const id = await raiseScam(dad, 1);

      await server.pass(5 * HOUR, 5 * HOUR);
      dad.faults.clockErrorMs = errorLater;
      dad.setAirplaneMode(false);
      const {createdAt} = await seeAlert(ana, id);
      expect(Math.abs(createdAt - happenedAt - lateBy)).toBeLessThan(MINUTE);
    },
  );

  it('still tells the family when the phone cannot save', async () => {
    const [ana, dad] = await startFamily(server, ['Ana', 'Dad']);
    dad.faults.storageWriteFails = () => true;
    await expect(dad.services.alerts.signal('help')).rejects.toThrow(
      'saveFailed',
    );
    await eventually(() =>
      expect(inbox(ana).alerts).toMatchObject([{kind: 'help'}]),
    );
  });
});

describe('repeats of one subject', () => {
  it('add to one alert, once each, through lost replies and restarts', async () => {
    const [ana, dad] = await startFamily(server, ['Ana', 'Dad']);
    dad.setAirplaneMode(true);
    for (let repeat = 0; repeat < 6; repeat++) {
      await raiseScam(dad, 1);
    }
    const last = await raiseScam(dad, 2);
    expect(
      inbox(dad)
        .alerts.map(({count}) => count)
        .sort(),
    ).toEqual([1, 6]);

    loseReplies(dad, 2);
    dad.setAirplaneMode(false);
    await eventually(async () => {
      await dad.wake();
      await dad.restart();
      expect(await counts(ana)).toHaveLength(2);
    });

    expect(await counts(ana)).toEqual([6, 1]);
    await seeAlert(ana, last);
    await eventually(() => expect(familyNotices(ana)).toHaveLength(2));
  });

  it('start another alert once the first is seen, or after an hour', async () => {
    const [ana, dad] = await startFamily(server, ['Ana', 'Dad']);
    const first = await raiseScam(dad, 1);
    await seeAlert(ana, first);
    await ana.services.alerts.markSeen(first);

    const second = await raiseScam(dad, 1);
    await server.pass(50 * MINUTE, 50 * MINUTE);
    await raiseScam(dad, 1);
    await seeAlert(ana, second, {count: 2});
    await server.pass(11 * MINUTE, 11 * MINUTE);
    await seeAlert(ana, await raiseScam(dad, 1));

    expect(await counts(ana)).toEqual([1, 2, 1]);
  });
});
