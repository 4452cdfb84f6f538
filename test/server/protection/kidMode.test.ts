import {DAY, MINUTE} from '@kithbell/contract/time';
import {setKidMode} from '../../../dev/familySteps';
import {
  BANK_NUMBER,
  SCAM_LINK,
  UNKNOWN_NUMBER,
} from '../../../dev/samples/records';
import {eventually} from '../../support/eventually';
import {startFamily} from '../../support/family';
import type {TestPhone} from '../../support/phone';
import type {TestServer} from '../../support/server';
import {effectsOf, startServerWithSamples} from './household';

const MUM = '+12025550140';
const KEPT_OUT = {notices: [], alerts: ['kidBlock']};

let server: TestServer;
let admin: TestPhone;
let child: TestPhone;

beforeAll(async () => {
  server = await startServerWithSamples();
  [admin, child] = await startFamily(server, ['Ana', 'Leo']);
  await setKidMode(admin.services, child.services, {Mum: MUM});
});
afterAll(() => server.stop());

test('only trusted and emergency numbers ring', async () => {
  expect([await child.ring('12025550140'), await child.ring('911')]).toEqual([
    'rang',
    'rang',
  ]);
  expect(await effectsOf(child, () => child.ring(BANK_NUMBER))).toMatchObject({
    answer: 'blocked',
    ...KEPT_OUT,
  });
  expect(child.system.getState().callTable).toMatchObject({
    allow: [MUM],
    others: 'block',
  });
});

test('fc-33: hidden callers ring for an adult and are all blocked for a child', async () => {
  const hidden = {
    subjectHash: '',
    displaySubject: '',
    result: {verdict: 'unknown', target: null},
  };
  for (const [phone, outcome] of [
    [admin, 'rang'],
    [child, 'blocked'],
  ] as const) {
    const effects = await effectsOf(phone, () =>
      Promise.all([null, '', 'Anonymous'].map(from => phone.ring(from))),
    );
    expect(effects).toMatchObject({
      answer: [outcome, outcome, outcome],
      events: [hidden, hidden, hidden],
      lookups: [],
    });
  }
});

test("a stranger's text is dismissed, and recorded as flagged", async () => {
  expect(
    await effectsOf(child, () => child.text(UNKNOWN_NUMBER, 'Hi there')),
  ).toMatchObject({
    answer: 'dismissed',
    events: [{action: 'warned'}],
    ...KEPT_OUT,
  });
});

describe('a notification that shows a name', () => {
  const shownAs = (name: string, words: string, contactNumbers?: string[]) =>
    child.text(name, words, {via: 'notification', contactNumbers});

  test("follows its SMS's number, whatever the name", async () => {
    await Promise.all([
      child.text(MUM, 'Dinner at six'),
      child.text(UNKNOWN_NUMBER, 'Meet me'),
    ]);
    expect([
      await shownAs('Mummy', 'Dinner at six'),
      await shownAs('Mum', 'Meet me'),
    ]).toEqual(['delivered', 'dismissed']);
  });

  test("follows the numbers on the contact's card", async () => {
    const parent = await effectsOf(child, () =>
      shownAs('Mummy', 'Home soon', ['2025550141', '202-555-0140']),
    );
    expect(parent).toMatchObject({answer: 'delivered', alerts: []});
    const other = await effectsOf(child, () =>
      shownAs('Mum', 'Come out', ['2025550141', '2025550142']),
    );
    expect(other).toMatchObject({answer: 'dismissed', ...KEPT_OUT});
  });

  test('alone earns no trust: the admin is told, and it is dismissed if it warns', async () => {
    expect(
      await effectsOf(child, () => shownAs('Mum', 'Where are you?')),
    ).toMatchObject({
      answer: 'delivered',
      events: [{result: {verdict: 'unknown', target: null}}],
      ...KEPT_OUT,
    });
    expect(await shownAs('Mum', `Tap ${SCAM_LINK}`)).toBe('dismissed');
  });
});

test('fc-35: after an emergency call anyone can ring back for a day, even across a restart', async () => {
  await child.callOut(MUM);
  expect(await child.ring(UNKNOWN_NUMBER)).toBe('blocked');

  await effectsOf(child, () => child.callOut('911'));
  await eventually(() =>
    expect(
      admin.services.alerts.state.getState().alerts.map(({kind}) => kind),
    ).toContain('emergencyCall'),
  );
  expect(child.system.getState().callTable?.emergencyUntil).toBeGreaterThan(
    server.clock.now(),
  );
  await child.restart(() => server.clock.advance(6 * MINUTE));
  expect(
    await effectsOf(child, () => child.ring(UNKNOWN_NUMBER)),
  ).toMatchObject({
    answer: 'rang',
    events: [
      {
        action: 'allowed',
        result: {reasons: expect.arrayContaining(['emergencyWindow'])},
      },
    ],
  });

  server.clock.advance(DAY);
  expect(
    (await effectsOf(child, () => child.ring(UNKNOWN_NUMBER))).answer,
  ).toBe('blocked');
  expect(child.system.getState().callTable?.emergencyUntil).toBe(0);
});
