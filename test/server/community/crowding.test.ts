import {DAY} from '@kithbell/contract/time';
import {addRecord} from '../../../dev/samples/load';
import {sha256} from '../../../functions/src/community/hashes';
import {lookup} from '../../../functions/src/community/lookup';
import {clearReports} from '../../../functions/src/community/sweeps';
import {startServer, type TestServer} from '../../support/server';
import {ANYONE, entryFor, number, times, totalsOf, voteScam} from './support';

const BANK = '+12025550100';
const prefix = sha256(BANK).slice(0, 5);
const REAL = prefix.padEnd(64, '0');
let server: TestServer;

const entryCount = async () =>
  (await lookup({prefix}, ANYONE, server.context)).length;

beforeAll(async () => {
  server = await startServer();
  const madeUp = times(205, index => prefix + sha256(String(index)).slice(5));
  for (const hash of madeUp) {
    await voteScam(server, hash, 1);
  }
});
afterAll(() => server.stop());

test('made-up hashes cannot grow a prefix past 200 entries', async () => {
  expect(await entryCount()).toBe(200);
});

test('a full prefix still takes a verified record', async () => {
  await addRecord(server.context, number(BANK), 'Harbor Bank');
  expect(await entryFor(server, sha256(BANK))).toMatchObject({
    verifiedOrg: 'Harbor Bank',
  });
  await voteScam(server, prefix.padEnd(64, 'f'), 3);
  expect(await entryFor(server, sha256(BANK))).toBeDefined();
  expect(await entryCount()).toBe(200);
});

test('a real subject takes the place of a made-up one, which returns when there is room', async () => {
  server.clock.advance(DAY);
  await voteScam(server, REAL, 1);
  expect(await totalsOf(server, REAL)).toEqual([1, 0]);
  await voteScam(server, REAL, 9);
  expect(await totalsOf(server, REAL)).toEqual([9, 0]);

  await clearReports(server.context, REAL);
  expect(await entryFor(server, REAL)).toBeUndefined();
  expect(await entryCount()).toBe(200);
});
