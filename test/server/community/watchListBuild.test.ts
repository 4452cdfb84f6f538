import {DAY} from '@kithbell/contract/time';
import {
  EMPTY_SHARDS,
  isOnWatchList,
  watchKeyOf,
} from '@kithbell/contract/watchList';
import {addRecord} from '../../../dev/samples/load';
import {checksumOf, sha256} from '../../../functions/src/community/hashes';
import {
  revokeRecord,
  saveRecords,
} from '../../../functions/src/community/records';
import {clearReports} from '../../../functions/src/community/sweeps';
import {buildWatchList} from '../../../functions/src/community/watchList/build';
import {syncWatchList} from '../../../functions/src/community/watchList/sync';
import {startServer, type TestServer} from '../../support/server';
import {countReads} from './countReads';
import {changeList, madeUpHashes} from './madeUpList';
import {ANYONE, domain, times, totalsOf, voteScam} from './support';

const SITE = 'a.example';
const [A, B, C, D] = [SITE, 'b', 'c', 'd'].map(sha256);
let server: TestServer;

beforeEach(async () => {
  server = await startServer();
});
afterEach(() => server.stop());

const updateFor = (version: number | null, shards = EMPTY_SHARDS) =>
  syncWatchList(
    {version, checksums: shards.map(checksumOf), directoryChecksum: ''},
    ANYONE,
    server.context,
  );

async function currentShards() {
  const {shards} = await updateFor(null);
  return EMPTY_SHARDS.map((_, index) => shards?.[index] ?? '');
}

async function listedAfterBuild(capacity?: number) {
  await buildWatchList(server.context, capacity);
  const shards = await currentShards();
  return [A, B, C, D].filter(hash => isOnWatchList(shards, hash));
}

const verifyMany = (count: number) =>
  saveRecords(
    server.db,
    times(count, index => ({
      ...domain(`shop-${index}.example`),
      organisation: 'Shop',
      source: 'Test',
      verifiedAt: 0,
    })),
  );

test('a subject is listed from a score of 0.8, until its reports expire', async () => {
  await voteScam(server, A, 8);
  await voteScam(server, B, 7);
  expect(await listedAfterBuild()).toEqual([A]);

  server.clock.advance(90 * DAY);
  await server.runJobs();
  expect(await listedAfterBuild()).toEqual([]);
});

test('a verified or cleared subject leaves the list, and a revoked one returns', async () => {
  await Promise.all([A, B, C].map(hash => voteScam(server, hash)));
  expect(await listedAfterBuild()).toEqual([A, B, C]);

  await addRecord(server.context, domain(SITE), 'A Shop');
  await clearReports(server.context, B);
  expect(await listedAfterBuild()).toEqual([C]);
  expect(await totalsOf(server, A)).toEqual([8, 0]);

  await revokeRecord(server.db, SITE);
  expect(await listedAfterBuild()).toEqual([A, C]);
});

test('a shared key stays while one subject is Scam, unless another is verified', async () => {
  await voteScam(server, A);
  await voteScam(server, A.slice(0, 9).padEnd(64, '0'));
  await listedAfterBuild();
  await clearReports(server.context, A);
  expect(await listedAfterBuild()).toEqual([A]);

  await addRecord(server.context, domain(SITE), 'A Shop');
  expect(await listedAfterBuild()).toEqual([]);
});

test('a full list keeps the most recently reported, and refills when there is room', async () => {
  const reportNextDay = (hash: string, families?: number) => {
    server.clock.advance(DAY);
    return voteScam(server, hash, families);
  };
  for (const hash of [A, B, C]) {
    await reportNextDay(hash);
  }
  expect(await listedAfterBuild(2)).toEqual([B, C]);
  await reportNextDay(D);
  expect(await listedAfterBuild(2)).toEqual([C, D]);
  await reportNextDay(A, 1);
  expect(await listedAfterBuild(2)).toEqual([A, D]);
  await clearReports(server.context, D);
  expect(await listedAfterBuild(2)).toEqual([A, C]);
});

test("a build's reads follow the changes, not the size of the database", async () => {
  const readsToList = async (hash: string) => {
    await voteScam(server, hash, 7);
    await buildWatchList(server.context);
    await voteScam(server, hash, 8);
    return countReads(server.db, () => buildWatchList(server.context));
  };
  const whenEmpty = await readsToList(A);
  await verifyMany(200);
  await changeList(server.db, madeUpHashes(0, 20_000));

  expect(await readsToList(B)).toBe(whenEmpty);
  expect(whenEmpty).toBe(7);
  expect(
    await countReads(server.db, () => buildWatchList(server.context)),
  ).toBe(2);
});

test('two builds at once take in a queue of several pages exactly once', async () => {
  await Promise.all([
    verifyMany(520),
    ...[A, B, C].map(hash => voteScam(server, hash)),
  ]);
  await Promise.all(times(2, () => buildWatchList(server.context)));

  expect((await currentShards()).join('')).toBe(
    [A, B, C].map(watchKeyOf).sort().join(''),
  );
  expect((await server.db.collection('watchListQueue').get()).size).toBe(0);
});

test('a build repairs a lookup document that an interrupted report left behind', async () => {
  await voteScam(server, A, 3);
  await server.db.doc(`reputation/${A.slice(0, 5)}`).delete();
  await buildWatchList(server.context);
  expect(await totalsOf(server, A)).toEqual([3, 0]);
});

test('a phone gets nothing, merged deltas or shards, as its version allows', async () => {
  await changeList(server.db, [A]);
  const held = await currentShards();
  expect(await countReads(server.db, () => updateFor(1, held))).toBe(1);

  await changeList(server.db, [B]);
  await changeList(server.db, [], [A]);
  expect(await updateFor(1, held)).toMatchObject({
    version: 3,
    changes: {added: watchKeyOf(B), removed: watchKeyOf(A)},
    shards: undefined,
  });

  const replacements = {
    [parseInt(A[0], 16)]: '',
    [parseInt(B[0], 16)]: watchKeyOf(B),
  };
  expect((await updateFor(99, held)).shards).toEqual(replacements);
  await server.db.doc('watchListDeltas/2').delete();
  expect((await updateFor(1, held)).shards).toEqual(replacements);
});
