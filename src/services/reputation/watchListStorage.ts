import type {Directory, Organisation} from '@kithbell/contract/community';
import type {Instant} from '@kithbell/contract/vocabulary';
import {EMPTY_SHARDS} from '@kithbell/contract/watchList';
import {
  NO_CHANGES,
  applyChanges,
  countChanges,
  mergeChanges,
  type WatchListChanges,
} from '@kithbell/contract/watchListChanges';
import {arrayOf, isNumber, isString, nullOr, shapeOf} from '../core/guards';
import type {LocalData} from '../core/types';

const HEAD = 'watchList/head';
const SHARDS = 'watchList/shard/';
const DIRECTORY = 'watchList/directory';
/** Few enough to replay while a call rings. */
const MAX_JOURNAL_KEYS = 500;

export interface HeldWatchList {
  /** Both are null before the first download. */
  version: number | null;
  updatedAt: Instant | null;
  shards: readonly string[];
  directory: Directory;
}

export const NO_WATCH_LIST: HeldWatchList = {
  version: null,
  updatedAt: null,
  shards: EMPTY_SHARDS,
  directory: {checksum: '', organisations: []},
};

interface Head extends Pick<HeldWatchList, 'version' | 'updatedAt'> {
  /** What the stored shards lack. */
  journal: WatchListChanges;
}

export const areChanges = shapeOf<WatchListChanges>({
  added: isString,
  removed: isString,
});

export const isDirectory = shapeOf<Directory>({
  checksum: isString,
  organisations: arrayOf(
    shapeOf<Organisation>({
      name: isString,
      aliases: arrayOf(isString),
      domains: arrayOf(isString),
      phone: nullOr(isString),
    }),
  ),
});

const isHead = shapeOf<Head>({
  version: nullOr(isNumber),
  updatedAt: nullOr(isNumber),
  journal: areChanges,
});

export interface WatchListStorage {
  load(): Promise<HeldWatchList>;
  /** `changes` lead from the last list to this one; null when shards were replaced. */
  save(list: HeldWatchList, changes: WatchListChanges | null): Promise<void>;
}

/**
 * A handful of new keys touches most shards. Rewriting 1.8 MB every few minutes
 * would wear the phone's flash, so small changes gather in a journal.
 */
export function createWatchListStorage(data: LocalData): WatchListStorage {
  let journal = NO_CHANGES;
  let {directory} = NO_WATCH_LIST;

  return {
    async load() {
      const [head, stored, storedDirectory] = await Promise.all([
        data.read(HEAD, isHead),
        data.readAll(SHARDS, isString),
        data.read(DIRECTORY, isDirectory),
      ]);
      journal = head?.journal ?? journal;
      directory = storedDirectory ?? directory;
      const shards = EMPTY_SHARDS.map((_, at) => stored.get(String(at)) ?? '');
      return {
        version: head?.version ?? null,
        updatedAt: head?.updatedAt ?? null,
        shards: applyChanges(shards, journal),
        directory,
      };
    },
    save(list, changes) {
      const merged = changes && mergeChanges([journal, changes]);
      const fits = merged !== null && countChanges(merged) <= MAX_JOURNAL_KEYS;
      journal = fits ? merged : NO_CHANGES;
      const {version, updatedAt} = list;
      const values: Record<string, unknown> = {
        [HEAD]: {version, updatedAt, journal} satisfies Head,
      };
      if (!fits) {
        list.shards.forEach((shard, at) => (values[SHARDS + at] = shard));
      }
      if (list.directory !== directory) {
        directory = list.directory;
        values[DIRECTORY] = directory;
      }
      return data.write(values);
    },
  };
}
