import {DAY} from '@kithbell/contract/time';
import {EMPTY_SHARDS, watchKeyOf} from '@kithbell/contract/watchList';
import {applyChanges} from '@kithbell/contract/watchListChanges';
import {reputationOf} from '../reputation';
import type {CachedAnswer} from '../snapshot';

const SUBJECT = 'abcde1234'.padEnd(64, '0');
const SAME_KEY = 'abcde1234'.padEnd(64, 'f');
const SAME_PREFIX = 'abcde9999'.padEnd(64, '0');
const NOW = 100 * DAY;
const SYNCED = NOW - DAY;

const entry = (subjectHash: string, scamReports: number) => ({
  subjectHash,
  scamReports,
  safeReports: 0,
  verifiedOrg: null,
});

const given = (answer?: CachedAnswer, subjectHash = SUBJECT) =>
  reputationOf(subjectHash, {
    answer,
    watchListShards: applyChanges(EMPTY_SHARDS, {
      added: watchKeyOf(SUBJECT),
      removed: '',
    }),
    watchListUpdatedAt: SYNCED,
    now: NOW,
  });

test('a subject that was never looked up has only the watch list', () => {
  expect(given()).toEqual({
    entry: null,
    fetchedAt: null,
    stale: false,
    watchListed: true,
  });
  expect(given(undefined, SAME_PREFIX).watchListed).toBe(false);
});

test("a neighbour's entry says nothing of the subject", () => {
  expect(
    given({fetchedAt: NOW, entries: [entry(SAME_PREFIX, 12)]}).entry,
  ).toBeNull();
});

test('only an answer newer than the list overrules it', () => {
  const entries = [entry(SUBJECT, 3)];
  expect(given({fetchedAt: SYNCED - 1, entries}).watchListed).toBe(true);
  expect(given({fetchedAt: SYNCED + 1, entries}).watchListed).toBe(false);
  expect(
    given({fetchedAt: NOW, entries: [entry(SUBJECT, 8)]}).watchListed,
  ).toBe(true);
});

test('an old answer still clears a subject that only shares a key with a scam', () => {
  expect(given({fetchedAt: 0, entries: [entry(SAME_KEY, 8)]}).watchListed).toBe(
    false,
  );
});

test('an answer over seven days old is stale and still used', () => {
  const entries = [entry(SUBJECT, 12)];
  expect(given({fetchedAt: NOW - 7 * DAY, entries}).stale).toBe(false);
  expect(given({fetchedAt: NOW - 7 * DAY - 1, entries})).toMatchObject({
    stale: true,
    entry: {scamReports: 12},
  });
});
