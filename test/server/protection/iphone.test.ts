import {
  BANK_DOMAIN,
  BANK_NUMBER,
  SAMPLE_TEXTS,
  SCAM_DOMAIN,
  SCAM_LINK,
  SCAM_NUMBER,
} from '../../../dev/samples/records';
import {sha256} from '../../../functions/src/community/hashes';
import {
  checkWithSnapshot,
  type SnapshotInput,
} from '../../../src/domain/checkSnapshot';
import {eventually} from '../../support/eventually';
import {startFamily} from '../../support/family';
import type {TestPhone} from '../../support/phone';
import type {TestServer} from '../../support/server';
import {
  checkByHand,
  effectsOf,
  startServerWithSamples,
  syncWatchList,
} from './household';

let server: TestServer;
let phone: TestPhone;
let relative: TestPhone;

beforeAll(async () => {
  server = await startServerWithSamples();
  [phone, relative] = await startFamily(server, ['Ana', 'Gran'], {
    system: {platform: 'ios'},
  });
  await syncWatchList(server, phone);
});
afterAll(() => server.stop());

function checkInExtension(input: SnapshotInput) {
  const {snapshot, shards} = phone.system.getState();
  const {scorer} = phone.services.core.ports;
  return checkWithSnapshot(input, JSON.parse(JSON.stringify(snapshot)), {
    sha256,
    scorer,
    readShard: index => shards[index],
  });
}

test("the published snapshot gives the app's own verdicts", async () => {
  await checkByHand(phone, `${BANK_DOMAIN} ${BANK_NUMBER}`);
  await phone.services.lists.block({kind: 'sender', value: 'prizedesk'});
  await phone.services.lists.markSafe({kind: 'domain', value: 'club.example'});
  phone.setAirplaneMode(true);
  const verdicts = new Set<string>();
  for (const from of [BANK_NUMBER, 'PrizeDesk', '2025550160']) {
    for (const text of [
      ...Object.values(SAMPLE_TEXTS),
      `See club.example and ${BANK_DOMAIN}`,
    ]) {
      const {events} = await effectsOf(phone, () =>
        phone.services.protection.handlers.onText({
          from,
          parts: [text],
          regions: ['US'],
          via: 'sms',
        }),
      );
      const [{result, action}] = events;
      expect(checkInExtension({kind: 'text', from, text})).toEqual({
        action,
        result: {...result, offline: true},
      });
      verdicts.add(result.verdict);
    }
  }
  phone.setAirplaneMode(false);
  expect([...verdicts]).toEqual(
    expect.arrayContaining(['safe', 'unknown', 'scam']),
  );
});

test('the extension stops a listed page and ignores what is no web page', () => {
  expect(checkInExtension({kind: 'page', url: SCAM_LINK})?.action).toBe(
    'blocked',
  );
  expect(
    checkInExtension({kind: 'page', url: 'https://example.org/'})?.action,
  ).toBe('allowed');
  expect(checkInExtension({kind: 'page', url: 'about:blank'})).toBeNull();
});

test('pages stopped while the app was closed are recorded when it wakes', async () => {
  const stopped = {url: SCAM_LINK, at: server.clock.now()};
  await phone.settled();
  phone.system.setState({stoppedPages: [stopped, stopped]});
  expect(await effectsOf(phone, phone.wake)).toMatchObject({
    events: [{channel: 'web', action: 'blocked', displaySubject: SCAM_DOMAIN}],
    notices: [],
    alerts: ['scam'],
  });
});

test('a scam number that a relative checked reaches the call table', async () => {
  await checkByHand(relative, SCAM_NUMBER);
  await eventually(() =>
    expect(phone.system.getState().callTable?.block).toContain(SCAM_NUMBER),
  );
});
