import {DAY} from '@kithbell/contract/time';
import {disableNetwork} from 'firebase/firestore';
import type {PushPayload} from '../../../src/ports/PushGateway';
import {householdOf} from '../../../dev/familySteps';
import {eventually} from '../../support/eventually';
import {startFamily} from '../../support/family';
import type {TestPhone} from '../../support/phone';
import {startServer, type TestServer} from '../../support/server';
import {addSecondPhone} from '../lists/helpers';
import {memberIdOf} from '../membership/phones';
import {familyNotices, inbox, raiseScam, seeAlert} from './helpers';

let server: TestServer;
beforeEach(async () => {
  server = await startServer();
});
afterEach(() => server.stop());

async function noticedIds(phone: TestPhone) {
  await phone.wake();
  return familyNotices(phone).map(({target}) => target.id);
}

describe('notifying recipients', () => {
  it.each([
    ['with push', {}],
    ['without push', {ports: {push: undefined}}],
  ])(
    'happens once %s, also across restarts and time switched off',
    async (_, options) => {
      const [ana, dad, ben] = await startFamily(
        server,
        ['Ana', 'Dad', 'Ben'],
        options,
      );
      const live = await raiseScam(dad, 1);
      await eventually(() =>
        expect(familyNotices(ana)).toMatchObject([
          {category: 'familyAlerts', title: 'A scam call to Dad was blocked'},
        ]),
      );
      await ana.settled();

      let missed = '';
      await ana.restart(async () => {
        missed = await raiseScam(dad, 2);
        await seeAlert(ben, missed);
        await server.pass(DAY, DAY);
      });
      await seeAlert(ana, missed);
      await ana.settled();
      await ana.restart();
      await seeAlert(ana, live);

      expect(await noticedIds(ana)).toEqual([live, missed]);
      expect(await noticedIds(ben)).toEqual([]);
      expect(await noticedIds(dad)).toEqual([]);
    },
  );

  it('reaches a phone with no listener by a push that holds only the id', async () => {
    const [ana, dad] = await startFamily(server, ['Ana', 'Dad']);
    const token = await eventually(() => {
      const {pushToken} = householdOf(dad.services).devices.find(
        device => device.memberId === memberIdOf(ana),
      )!;
      expect(pushToken).not.toBe('');
      return pushToken;
    });
    const payloads: PushPayload[] = [];
    server.push.gatewayFor(token).onMessage(payload => payloads.push(payload));
    await ana.settled();
    await disableNetwork(ana.runtime.ports.backend.firestore());

    const alertId = await raiseScam(dad, 1);

    await eventually(() => expect(familyNotices(ana)).toHaveLength(1));
    expect(payloads).toEqual([{alertId}]);
  });

  it('tries again on waking when the system could not show it', async () => {
    const [ana, dad] = await startFamily(server, ['Ana', 'Dad']);
    const logged = jest.spyOn(console, 'error').mockImplementation();
    const show = jest
      .spyOn(ana.runtime.ports.notifier, 'show')
      .mockRejectedValue(new Error('The system is busy.'));
    const id = await raiseScam(dad, 1);
    await seeAlert(ana, id);
    await ana.settled();
    [show, logged].forEach(spy => spy.mockRestore());

    expect(await noticedIds(ana)).toEqual([id]);
  });

  it('spares a newly added phone the alerts from before it', async () => {
    const [ana, dad] = await startFamily(server, ['Ana', 'Dad']);
    const old = await raiseScam(dad, 1);
    await seeAlert(ana, old);

    const tablet = await addSecondPhone(server, ana);
    const fresh = await raiseScam(dad, 2);
    await seeAlert(tablet, old, {detailsLocked: false});
    await seeAlert(tablet, fresh);

    expect(await noticedIds(tablet)).toEqual([fresh]);
    expect(inbox(tablet).unread).toBe(2);
  });

  it('follows the recipient’s language and preferences', async () => {
    const [ana, dad] = await startFamily(server, ['Ana', 'Dad']);
    const {settings} = ana.services;
    await settings.update({language: 'es'});
    await seeAlert(ana, await dad.services.alerts.signal('help'));
    const {notifications} = settings.state.getState();
    await settings.update({
      notifications: {...notifications, familyAlerts: false},
    });
    await seeAlert(ana, await raiseScam(dad, 1));
    await ana.settled();

    expect(familyNotices(ana)).toMatchObject([{title: 'Dad pide ayuda'}]);
  });
});
