import {SCAM_DOMAIN, SCAM_LINK} from '../../../dev/samples/records';
import {numberSubject} from '../../../src/domain/subjects';
import {eventually} from '../../support/eventually';
import {startFamily} from '../../support/family';
import type {TestPhone} from '../../support/phone';
import type {TestServer} from '../../support/server';
import {effectsOf, reportWidely, startServerWithSamples} from './household';

const SENDER = '+12025550130';
const NOTIFICATION = {via: 'notification'} as const;
const FLAGGED_ONCE = {
  events: [
    {
      channel: 'sms',
      displaySubject: SENDER,
      action: 'warned',
      result: {verdict: 'scam', target: {value: SCAM_DOMAIN}},
    },
  ],
  notices: [{title: 'Scam text'}],
  alerts: ['scam'],
};

let server: TestServer;
let admin: TestPhone;
let phone: TestPhone;

beforeAll(async () => {
  server = await startServerWithSamples();
  [admin, phone] = await startFamily(server, ['Ana', 'Gran']);
});
afterAll(() => server.stop());

test('a listed link flags a text, whose words are neither sent nor stored', async () => {
  expect(
    await effectsOf(phone, () =>
      phone.text(SENDER, `Marigold fee due: ${SCAM_LINK}/tulip`),
    ),
  ).toMatchObject(FLAGGED_ONCE);
  expect(phone.services.activity.state.getState().today.flaggedTexts).toBe(1);
  expect(JSON.stringify(phone.sent)).not.toMatch(
    /Marigold|tulip|parcel-fees|5550130/,
  );
  expect([...phone.storage.values()].join()).not.toMatch(/Marigold|tulip/);
});

test('fc-34: the parts of a long text are joined before it is checked', async () => {
  const parts = ['Pay at https://parcel-fe', 'es.example/due by Friday'];
  expect(await effectsOf(phone, () => phone.text(SENDER, parts))).toMatchObject(
    FLAGGED_ONCE,
  );
});

describe('a message that arrives as an SMS and as a notification is one event', () => {
  const orders = {
    'SMS first': async (sms, shown) => [await sms(), await shown()],
    'notification first': async (sms, shown) => [await shown(), await sms()],
    together: (sms, shown) => Promise.all([shown(), sms()]),
  } satisfies Record<
    string,
    (...routes: Array<() => Promise<string>>) => Promise<string[]>
  >;

  for (const [order, deliver] of Object.entries(orders)) {
    test.each(['(202) 555-0130', 'Old Friend'])(
      `${order}, shown as %s`,
      async name => {
        const words = `${order} ${name.length} ${SCAM_LINK}`;
        const effects = await effectsOf(phone, () =>
          deliver(
            () => phone.text(SENDER, words),
            () => phone.text(name, words, NOTIFICATION),
          ),
        );
        expect(effects).toMatchObject(FLAGGED_ONCE);
      },
    );
  }
});

test('the same words sent twice, or by someone else, are separate events', async () => {
  const {events} = await effectsOf(phone, async () => {
    await phone.text(SENDER, 'On my way');
    await phone.text(SENDER, 'On my way');
    await phone.text('+12025550131', 'On my way', NOTIFICATION);
  });
  expect(events).toHaveLength(3);
});

test('fc-37: a text from a blocked sender is recorded as flagged, since Android still delivers it', async () => {
  const sender = numberSubject('+12025550132');
  await phone.services.lists.block(sender);
  expect(
    await effectsOf(phone, () => phone.text(sender.value, 'Hello again')),
  ).toMatchObject({
    answer: 'delivered',
    events: [
      {action: 'warned', result: {verdict: 'scam', sources: ['blocklist']}},
    ],
    lookups: [],
  });
  await eventually(() =>
    expect(
      admin.services.alerts.state.getState().alerts[0].details,
    ).toMatchObject({sender, action: 'warned'}),
  );
});

test('a scam link after a hundred others is found, and the event stays small', async () => {
  await reportWidely(server, {kind: 'domain', value: 'last.example'});
  const filler = Array.from(
    {length: 100},
    (_, n) => `Look at https://site${n}.example/a today.`,
  );
  // On a slow machine the lookups can outlast one check, and the next has their answers.
  const event = await eventually(async () => {
    const {events} = await effectsOf(phone, () =>
      phone.text(SENDER, `${filler.join(' ')} last.example`),
    );
    expect(events[0].result).toMatchObject({
      verdict: 'scam',
      target: {value: 'last.example'},
    });
    return events[0];
  });
  expect(JSON.stringify(event).length).toBeLessThan(6000);
});
