import {DAY, MINUTE} from '@kithbell/contract/time';
import {sha256} from '../../../functions/src/community/hashes';
import {createAnswerCache} from '../../../src/services/reputation/answerCache';
import {startPhone, type TestPhone} from '../../support/phone';
import {startServer, type TestServer} from '../../support/server';
import {times, voteScam} from './support';

const HASH = sha256('+12025550103');
const LIMITS = {maxAgeMs: 15 * MINUTE, timeoutMs: MINUTE};
let server: TestServer;
let phone: TestPhone;

beforeEach(async () => {
  server = await startServer();
  await voteScam(server, HASH, 3);
  phone = await startPhone(server);
  await phone.services.session.signIn();
  await phone.settled();
});
afterEach(() => server.stop());

const refresh = (hashes = [HASH], limits = LIMITS) =>
  phone.services.reputation.refresh(hashes, limits);
const lookups = () => phone.sent.filter(({name}) => name === 'lookup');

test('lookups of one prefix share a request, which holds only the prefix', async () => {
  const prefix = HASH.slice(0, 5);
  const neighbour = prefix.padEnd(64, '0');
  expect(await Promise.all([refresh([HASH, neighbour]), refresh()])).toEqual([
    true,
    true,
  ]);

  expect(lookups().map(({body}) => JSON.parse(body))).toEqual([{prefix}]);
  expect(phone.services.reputation.known(HASH).entry?.scamReports).toBe(3);
  expect(phone.services.reputation.known(neighbour).entry).toBeNull();
});

test('an answer is reused until it is older than the caller allows', async () => {
  await refresh();
  server.clock.advance(10 * MINUTE);
  await refresh();
  expect(lookups()).toHaveLength(1);
  server.clock.advance(6 * MINUTE);
  await refresh();
  await refresh([HASH], {...LIMITS, maxAgeMs: 0});
  expect(lookups()).toHaveLength(3);
});

test('after a restart and eight days offline, an answer is stale and still there', async () => {
  await refresh();
  await phone.settled();
  phone.setAirplaneMode(true);
  await phone.restart(() => server.clock.advance(8 * DAY));

  expect(await refresh()).toBe(false);
  expect(phone.services.reputation.known(HASH)).toMatchObject({
    stale: true,
    entry: {scamReports: 3},
  });
});

test.each(['hang', 'loseRequest', 'loseReply'] as const)(
  'a lookup that meets "%s" gives up, and the next one asks afresh',
  async fault => {
    phone.faults.network = () => fault;
    expect(await refresh([HASH], {...LIMITS, timeoutMs: 200})).toBe(false);
    expect(phone.services.reputation.known(HASH).fetchedAt).toBeNull();

    phone.faults.network = undefined;
    expect(await refresh()).toBe(true);
  },
);

test.each([0, 4])(
  'with %i entries an answer, the cache drops its oldest, stays under 0.5 MB and saves in small parts',
  async entryCount => {
    const cache = createAnswerCache(phone.services.core);
    const prefixes = times(6001, index => sha256(String(index)).slice(0, 5));
    const keep = (prefix: string) =>
      cache.keep(prefix, {
        fetchedAt: server.clock.now(),
        entries: times(entryCount, () => ({
          subjectHash: HASH,
          scamReports: 1,
          safeReports: 0,
          verifiedOrg: 'Clínica Sol',
        })),
      });
    prefixes.slice(0, 6000).forEach(keep);
    await phone.settled();
    const before = new Map(phone.storage);
    keep(prefixes[6000]);
    await phone.settled();

    const bytesOf = (pairs: string[][]) => Buffer.byteLength(pairs.join());
    expect(bytesOf([...phone.storage])).toBeLessThan(500_000);
    expect(
      bytesOf(
        [...phone.storage].filter(([key, text]) => before.get(key) !== text),
      ),
    ).toBeLessThan(15_000);
    await phone.restart();
    const kept = Object.keys(phone.services.reputation.cachedAnswers());
    expect(kept.sort()).toEqual([...cache.answers.keys()].sort());
    expect(kept).toContain(prefixes[6000]);
    expect(kept).not.toContain(prefixes[0]);
  },
);
