import {DAY, MINUTE} from '@kithbell/contract/time';
import {addRecord} from '../../../dev/samples/load';
import {
  BANK_NUMBER,
  FEW_REPORTS_NUMBER,
  SCAM_NUMBER,
  SUSPICIOUS_NUMBER,
  UNKNOWN_NUMBER,
} from '../../../dev/samples/records';
import {numberSubject} from '../../../src/domain/subjects';
import {eventually} from '../../support/eventually';
import {startFamily} from '../../support/family';
import {startPhone, type TestPhone} from '../../support/phone';
import type {TestServer} from '../../support/server';
import {
  effectsOf,
  reportWidely,
  startServerWithSamples,
  syncWatchList,
} from './household';

let server: TestServer;
let admin: TestPhone;
let phone: TestPhone;

beforeAll(async () => {
  server = await startServerWithSamples();
  [admin, phone] = await startFamily(server, ['Ana', 'Gran']);
});
afterEach(() => {
  jest.restoreAllMocks();
  phone.faults.network = undefined;
  phone.setAirplaneMode(false);
});
afterAll(() => server.stop());

const automaticBlocks = () =>
  phone.services.lists.state
    .getState()
    .entries.filter(({source}) => source === 'auto')
    .map(({subject}) => subject.value);

test('a scam call is blocked, the family hears of it, and a restart keeps it', async () => {
  expect(
    await effectsOf(phone, () => phone.ring('(202) 555-0112')),
  ).toMatchObject({
    answer: 'blocked',
    events: [
      {
        displaySubject: SCAM_NUMBER,
        action: 'blocked',
        result: {sources: ['community'], offline: false},
      },
    ],
    notices: [
      {category: 'blockedCalls', body: expect.stringContaining('12 families')},
    ],
    lookups: [{prefix: expect.stringMatching(/^[0-9a-f]{5}$/)}],
    alerts: ['scam'],
  });
  await eventually(() =>
    expect(admin.services.alerts.state.getState().alerts).toMatchObject([
      {details: {target: {value: SCAM_NUMBER}}},
    ]),
  );
  expect(phone.system.getState().callTable?.block).toEqual([SCAM_NUMBER]);

  await phone.restart();
  expect(await phone.services.activity.history()).toHaveLength(1);
  expect(phone.services.activity.state.getState().today.blockedCalls).toBe(1);
  expect(automaticBlocks()).toEqual([SCAM_NUMBER]);
});

test.each([
  [SUSPICIOUS_NUMBER, {}, 'warned', ['5 families reported']],
  [FEW_REPORTS_NUMBER, {}, 'allowed', ['3 families reported']],
  [BANK_NUMBER, {}, 'allowed', []],
  [BANK_NUMBER, {forgedCallerId: true}, 'allowed', ['faking this number']],
  [SCAM_NUMBER, {emergency: true}, 'allowed', []],
  [
    SCAM_NUMBER,
    {settled: 'allow' as const},
    'warned',
    ['12 families reported'],
  ],
  [
    SCAM_NUMBER,
    {budgetMs: -1, ifLate: 'allow' as const},
    'warned',
    ['12 families reported'],
  ],
])(
  '%s with %j rings and is recorded as %s',
  async (number, details, action, bodies) => {
    expect(
      await effectsOf(phone, () => phone.ring(number, details)),
    ).toMatchObject({
      answer: 'rang',
      events: [{action}],
      notices: bodies.map(words => ({
        category: 'warnings',
        body: expect.stringContaining(words),
      })),
    });
  },
);

test('an answer in time overrules the call table', async () => {
  expect(
    await effectsOf(phone, () =>
      phone.ring(SCAM_NUMBER, {budgetMs: MINUTE, ifLate: 'allow'}),
    ),
  ).toMatchObject({answer: 'blocked', events: [{action: 'blocked'}]});
});

test('an answer is reused for fifteen minutes', async () => {
  const lookups = async () =>
    (await effectsOf(phone, () => phone.ring(UNKNOWN_NUMBER))).lookups;
  expect(await lookups()).toHaveLength(1);
  expect(await lookups()).toHaveLength(0);
  server.clock.advance(15 * MINUTE);
  expect(await lookups()).toHaveLength(1);
});

test('family and emergency numbers are never looked up', async () => {
  await phone.services.lists.setOwnNumber('+12025550120');
  const {lookups, events} = await effectsOf(phone, () =>
    Promise.all([phone.ring('2025550120'), phone.ring('911')]),
  );
  expect(lookups).toEqual([]);
  expect(events.map(({result}) => [result.verdict, result.target])).toEqual([
    ['safe', null],
    ['safe', null],
  ]);
});

test("a lookup gets only the call's time, and the watch list then decides", async () => {
  const number = numberSubject('+12025550121');
  await reportWidely(server, number);
  await syncWatchList(server, phone);
  phone.faults.network = call => (call === 'lookup' ? 'hang' : undefined);
  const refresh = jest.spyOn(phone.services.reputation, 'refresh');

  expect(
    await effectsOf(phone, () => phone.ring(number.value, {budgetMs: 400})),
  ).toMatchObject({
    answer: 'blocked',
    events: [{result: {offline: true, reasons: ['onWatchList']}}],
  });
  expect(refresh.mock.calls[0][1].timeoutMs).toBeLessThan(400);
});

test('an automatic block lifts once its number is verified, and one made by hand stays', async () => {
  const [pharmacy, byHand] = ['+12025550122', '+12025550123'].map(
    numberSubject,
  );
  await reportWidely(server, pharmacy);
  await phone.services.lists.block(byHand);
  await effectsOf(phone, () => phone.ring(pharmacy.value));
  expect(automaticBlocks()).toContain(pharmacy.value);

  await addRecord(server.context, pharmacy, 'Elm Pharmacy');
  await addRecord(server.context, byHand, 'Elm Pharmacy');
  server.clock.advance(5 * MINUTE);
  await syncWatchList(server, phone);

  expect(automaticBlocks()).not.toContain(pharmacy.value);
  expect(phone.system.getState().callTable?.block).not.toContain(
    pharmacy.value,
  );
  expect(phone.system.getState().callTable?.alwaysBlock).toEqual([
    byHand.value,
  ]);
  expect([
    await phone.ring(pharmacy.value),
    await phone.ring(byHand.value),
  ]).toEqual(['rang', 'blocked']);
});

test("when a check fails, the call rings and Activity says that it wasn't checked", async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  const effects = await effectsOf(phone, () => {
    jest
      .spyOn(phone.services.reputation, 'refresh')
      .mockRejectedValueOnce(new Error('broken'));
    return phone.ring(SCAM_NUMBER);
  });
  expect(effects).toMatchObject({
    answer: 'rang',
    events: [{action: 'allowed', result: {reasons: ['notChecked']}}],
  });
  expect(logged).toHaveBeenCalledTimes(1);
});

test('a phone that is signed out keeps no history', async () => {
  const fresh = await startPhone(server);
  expect(await effectsOf(fresh, () => fresh.ring(SCAM_NUMBER))).toMatchObject({
    answer: 'rang',
    events: [],
  });
});

test('offline, an answer over a week old is used and marked stale', async () => {
  await phone.ring(SUSPICIOUS_NUMBER);
  phone.setAirplaneMode(true);
  await phone.settled();
  server.clock.advance(8 * DAY);
  const {events} = await effectsOf(phone, () => phone.ring(SUSPICIOUS_NUMBER));
  expect(events[0].result).toMatchObject({
    verdict: 'suspicious',
    offline: true,
    parts: [{reputation: {stale: true}}],
  });
  expect(phone.services.activity.state.getState().today.blockedCalls).toBe(0);
});
