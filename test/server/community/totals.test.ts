import {communityScore} from '@kithbell/contract/community';
import {DAY, HOUR} from '@kithbell/contract/time';
import {EMPTY_SHARDS, isOnWatchList} from '@kithbell/contract/watchList';
import fc from 'fast-check';
import {communityJobs} from '../../../functions/src/community';
import {sha256} from '../../../functions/src/community/hashes';
import {
  clearReports,
  expireReports,
} from '../../../functions/src/community/sweeps';
import {castVote, withdrawVote} from '../../../functions/src/community/votes';
import {startServer, type TestServer} from '../../support/server';
import {newFamily, times, totalsOf, voteScam} from './support';

const subjectHash = sha256('+12025550112');
let server: TestServer;

beforeEach(async () => {
  server = await startServer();
  server.clock.advance(DAY - (server.clock.now() % DAY) + HOUR);
});
afterEach(() => server.stop());

test('200 simultaneous reports on one subject total exactly 200', async () => {
  const families = [];
  while (families.length < 200) {
    families.push(...(await Promise.all(times(20, () => newFamily(server)))));
  }
  await Promise.all(families.map(family => family.report(subjectHash)));
  expect(await totalsOf(server, subjectHash)).toEqual([200, 0]);
});

test('expiry lowers the totals after 90 days, in pages, even when run twice at once', async () => {
  await voteScam(server, subjectHash, 170);
  server.clock.advance(89 * DAY);
  // Reporting again renews a report.
  await voteScam(server, subjectHash, 3);
  expect(await expireReports(server.context)).toBe(0);
  expect(await totalsOf(server, subjectHash)).toEqual([170, 0]);

  server.clock.advance(DAY);
  const [first, second] = await Promise.all(
    times(2, () => expireReports(server.context)),
  );
  expect(first + second).toBe(167);
  expect(await totalsOf(server, subjectHash)).toEqual([3, 0]);
});

/** Two share a prefix, and so a document. */
const HASHES = ['aaaaa1', 'aaaaa2', 'bbbbb1'].map(start =>
  start.padEnd(64, '0'),
);

const step = fc.record({
  action: fc.oneof(
    {weight: 28, arbitrary: fc.constant('scam' as const)},
    {
      weight: 12,
      arbitrary: fc.constantFrom('safe', 'wait', 'withdraw', 'jobs'),
    },
    {weight: 1, arbitrary: fc.constant('clear' as const)},
  ),
  family: fc.constantFrom(...times(16, index => `family-${index}`)),
  hash: fc.constantFrom(...HASHES),
});

async function recount(hash: string) {
  const {docs} = await server.db
    .collection('reports')
    .where('subjectHash', '==', hash)
    .get();
  const counted = docs.filter(each => each.get('countsFrom') === null);
  return ['scam', 'safe'].map(
    label => counted.filter(each => each.get('label') === label).length,
  );
}

test.each([1, 2, 3])(
  'totals and the watch list equal a recount after overlapping votes, withdrawals, clears and expiry (seed %i)',
  async seed => {
    const {context, db} = server;
    const runJobs = () => server.runJobs(Object.values(communityJobs));
    const rounds = fc.sample(fc.array(step, {minLength: 24, maxLength: 24}), {
      seed,
      numRuns: 6,
      unbiased: true,
    });

    const listings = new Set<boolean>();
    for (const steps of rounds) {
      server.clock.advance(31 * DAY);
      await Promise.all(
        steps.map(({action, family, hash}) => {
          const vote = {
            subjectHash: hash,
            kind: 'number',
            label: 'scam',
          } as const;
          return {
            scam: () => castVote(context, family, vote),
            safe: () => castVote(context, family, {...vote, label: 'safe'}),
            wait: () => castVote(context, family, vote, 3 * DAY),
            withdraw: () => withdrawVote(context, family, hash),
            clear: () => clearReports(context, hash),
            jobs: runJobs,
          }[action]();
        }),
      );
      for (const hash of HASHES) {
        expect(await totalsOf(server, hash)).toEqual(await recount(hash));
      }

      await runJobs();
      const shards = [...EMPTY_SHARDS];
      (await db.collection('watchListShards').get()).forEach(
        shard => (shards[Number(shard.id)] = shard.get('keys')),
      );
      for (const hash of HASHES) {
        const [scamReports, safeReports] = await recount(hash);
        expect(await totalsOf(server, hash)).toEqual([
          scamReports,
          safeReports,
        ]);
        listings.add(isOnWatchList(shards, hash));
        expect(isOnWatchList(shards, hash)).toBe(
          communityScore({scamReports, safeReports}) >= 0.8,
        );
      }
    }
    // A mix that never crossed 0.8 would prove nothing about the list.
    expect(listings).toEqual(new Set([false, true]));
  },
);
