import fc from 'fast-check';
import {
  EMPTY_SHARDS,
  isOnWatchList,
  shardIndexOf,
  watchKeyOf,
} from '../watchList';
import {applyChanges, changesFrom, mergeChanges} from '../watchListChanges';

const seeded = {seed: 4, numRuns: 200};
const hashOf = (bits: number) =>
  bits.toString(16).padStart(9, '0').padEnd(64, '0');
const hash = fc.integer({min: 0, max: 2 ** 36 - 1}).map(hashOf);
/** Few enough that steps often undo each other. */
const POOL = Array.from({length: 60}, (_, at) => hashOf(at * 1_145_324_612));
const steps = fc.array(
  fc.array(fc.tuple(fc.constantFrom(...POOL), fc.boolean())),
);

const changesOf = (step: Array<[string, boolean]>) =>
  changesFrom(new Map(step.map(([each, on]) => [watchKeyOf(each), on])));

test('keys sort as their hashes do, and the first hex digit picks the shard', () => {
  fc.assert(
    fc.property(hash, hash, (a, b) => {
      expect(watchKeyOf(a)).toHaveLength(6);
      expect(watchKeyOf(a) < watchKeyOf(b)).toBe(a < b);
      expect(shardIndexOf(watchKeyOf(a))).toBe(parseInt(a.charAt(0), 16));
    }),
    seeded,
  );
});

test('a key holds the first 36 bits and no more', () => {
  const shards = applyChanges(EMPTY_SHARDS, changesOf([['123456789a', true]]));
  expect(isOnWatchList(shards, '123456789f')).toBe(true);
  expect(isOnWatchList(shards, '123456788a')).toBe(false);
});

test('the halves of two neighbouring keys are not a key', () => {
  const listed: Array<[string, boolean]> = [
    ['000000001', true],
    ['002003004', true],
  ];
  const shards = applyChanges(EMPTY_SHARDS, changesOf(listed));
  expect(shards[0]).toContain(watchKeyOf('001002003'));
  expect(isOnWatchList(shards, '001002003')).toBe(false);
});

test('changes give what a set would hold, step by step, merged or repeated', () => {
  fc.assert(
    fc.property(steps, all => {
      const expected = new Map(all.flat());
      const changes = all.map(changesOf);
      const shards = changes.reduce(applyChanges, EMPTY_SHARDS);

      expect(POOL.filter(each => isOnWatchList(shards, each))).toEqual(
        POOL.filter(each => expected.get(each)),
      );
      expect(applyChanges(EMPTY_SHARDS, mergeChanges(changes))).toEqual(shards);
      expect(applyChanges(shards, mergeChanges(changes))).toEqual(shards);
    }),
    seeded,
  );
});
