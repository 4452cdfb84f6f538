import {DAY, HOUR} from '@kithbell/contract/time';
import {ALL_GRANTED} from '../../../dev/standIns/phone/systemState';
import {healthProblems} from '../../../src/services/coverage/health';
import {eventually} from '../../support/eventually';
import {startFamily} from '../../support/family';
import type {TestPhone} from '../../support/phone';
import {startServer, type TestServer} from '../../support/server';
import {failOnce, homeOf} from '../membership/phones';

let server: TestServer;
beforeEach(async () => {
  server = await startServer();
});
afterEach(() => server.stop());

const coverageOf = (phone: TestPhone) =>
  phone.services.coverage.state.getState();
const inboxOf = (phone: TestPhone) =>
  phone.services.alerts.state.getState().alerts;
const reportsFrom = (phone: TestPhone) =>
  phone.sent.filter(({name}) => name === 'reportHealth').length;

function expectProblems(viewer: TestPhone, name: string, problems: object[]) {
  return eventually(() => {
    const home = homeOf(viewer);
    const member = home.members.find(({displayName}) => displayName === name)!;
    expect(healthProblems(home, member, server.clock.now())).toMatchObject(
      problems,
    );
  });
}

async function protectedPair() {
  const pair = await startFamily(server, ['Ana', 'Dad']);
  await eventually(() => {
    for (const phone of pair) {
      expect(homeOf(phone).devices).toMatchObject(
        Array(2).fill({
          channels: {web: 'on'},
          alertsWhileClosed: true,
          pushToken: expect.stringMatching(/./),
        }),
      );
    }
  });
  return pair;
}

describe('fc-36: after a restart overnight', () => {
  test('the web filter is started again, and a slow start alarms nobody', async () => {
    const [ana, dad] = await protectedPair();
    await dad.restart(() =>
      dad.system.setState({work: null, webFilterFault: 'stopped'}),
    );
    await eventually(() =>
      expect(coverageOf(dad).channels.web).toBe('interrupted'),
    );
    dad.system.setState({webFilterFault: null});

    await dad.settled();
    await ana.wake();
    expect(coverageOf(dad).channels.web).toBe('on');
    expect(inboxOf(ana)).toEqual([]);
  });

  test('a filter that does not start is not On, and the admin hears of it once', async () => {
    const [ana, dad] = await protectedPair();
    failOnce(dad, 'reportHealth', 'loseReply');
    await dad.restart(() =>
      dad.system.setState({work: null, webFilterFault: 'stopped'}),
    );

    await expectProblems(ana, 'Dad', [{kind: 'channelOff', channel: 'web'}]);
    expect(coverageOf(dad).channels.web).toBe('interrupted');
    await server.pass(2 * HOUR, HOUR);
    await eventually(() =>
      expect(inboxOf(ana)).toMatchObject([
        {kind: 'channelOff', channel: 'web'},
      ]),
    );
  });

  test('a phone that never comes back is silent after 48 hours, and one that beats is not', async () => {
    const [ana, dad] = await protectedPair();
    await dad.stop();
    await server.pass(50 * HOUR, 10 * HOUR);

    await expectProblems(ana, 'Dad', [{kind: 'silent'}]);
    await expectProblems(ana, 'Ana', []);
    await eventually(() =>
      expect(inboxOf(ana)).toMatchObject([{kind: 'phoneSilent'}]),
    );
  });

  test('a phone whose filter stays broken still beats in its background time', async () => {
    const [ana, dad] = await protectedPair();
    dad.system.setState({webFilterFault: 'stopped'});
    await expectProblems(ana, 'Dad', [{kind: 'channelOff'}]);
    await dad.restart(() => server.clock.advance(2 * HOUR));
    const before = reportsFrom(dad);
    await dad.wake();

    expect(reportsFrom(dad)).toBeGreaterThan(before);
  });
});

test('a permission taken away reaches the family, although the first report is lost', async () => {
  const [ana, dad] = await protectedPair();
  failOnce(dad, 'reportHealth', 'loseRequest');
  dad.system.setState({
    answers: {...ALL_GRANTED, call: 'denied', notify: 'denied'},
  });
  await expectProblems(ana, 'Dad', [
    {kind: 'channelOff', channel: 'call'},
    {kind: 'notificationsOff'},
  ]);

  dad.system.setState({answers: ALL_GRANTED});
  await expectProblems(ana, 'Dad', []);
});

test('a mode set from afar is pending until the phone applies it', async () => {
  const [ana, dad] = await protectedPair();
  dad.setAirplaneMode(true);
  await dad.settled();
  await ana.services.family.setMode(homeOf(dad).me.id, 'essentials');
  await expectProblems(ana, 'Dad', [{kind: 'modePending'}]);

  dad.setAirplaneMode(false);
  await expectProblems(ana, 'Dad', []);
  expect(dad.system.getState().work?.webFilter).toBe(false);
});

test('a phone with nothing new to say stays quiet, even with a wrong clock', async () => {
  const [, dad] = await protectedPair();
  dad.faults.clockErrorMs = -3 * DAY;
  await dad.services.family.refresh();
  await dad.settled();
  const before = reportsFrom(dad);
  await dad.restart();
  await dad.wake();

  expect(reportsFrom(dad)).toBe(before);
});

test('without push, an iPhone recipient is shown as slow to get alerts', async () => {
  const [ana] = await startFamily(server, ['Ana', 'Dad'], {
    system: {platform: 'ios'},
    ports: {push: undefined},
  });
  await expectProblems(ana, 'Ana', [{kind: 'slowAlerts'}]);
  expect(coverageOf(ana).channels.sms).toBe('unconfirmed');
});

test('a recipient who switches family alerts off is no longer counted on', async () => {
  const [ana, dad] = await protectedPair();
  const {settings} = ana.services;
  const {notifications} = settings.state.getState();
  await settings.update({
    notifications: {...notifications, familyAlerts: false},
  });
  await expectProblems(dad, 'Ana', [{kind: 'slowAlerts'}]);
});

test('each permission step is remembered as granted, denied or skipped', async () => {
  const [ana] = await startFamily(server, ['Ana'], {
    free: true,
    system: {answers: {}},
  });
  const {coverage} = ana.services;
  for (const [kind, allow] of [
    ['call', true],
    ['sms', false],
  ] as const) {
    const asking = coverage.request(kind);
    ana.prompts.getState().permission!.answer(allow);
    await asking;
  }
  await coverage.skip('web');
  await ana.restart();
  await ana.settled();

  const {steps, channels} = coverageOf(ana);
  expect(
    Object.fromEntries(steps.map(({kind, status}) => [kind, status])),
  ).toMatchObject({
    call: 'granted',
    sms: 'denied',
    web: 'skipped',
    notify: 'notAsked',
  });
  expect(channels).toEqual({
    call: 'on',
    sms: 'needsPermission',
    web: 'needsPermission',
  });
});
