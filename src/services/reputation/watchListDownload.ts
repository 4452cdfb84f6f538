import type {WatchListUpdate} from '@kithbell/contract/calls/community';
import {Refusal} from '@kithbell/contract/errors';
import {MINUTE} from '@kithbell/contract/time';
import {checksumFrom} from '@kithbell/contract/watchList';
import {
  applyChanges,
  type WatchListChanges,
} from '@kithbell/contract/watchListChanges';
import {isNumber, isString, optional, recordOf, shapeOf} from '../core/guards';
import type {Core} from '../core/types';
import {areChanges, isDirectory, type HeldWatchList} from './watchListStorage';

/** Enough for a whole list over a slow connection. */
const TIME_LIMIT = 2 * MINUTE;

const isUpdate = shapeOf<WatchListUpdate>({
  version: isNumber,
  builtAt: isNumber,
  checksum: isString,
  changes: areChanges,
  shards: optional(recordOf(isString)),
  directory: optional(isDirectory),
});

export interface Download {
  /** Its shards are the same array as before unless one changed. */
  list: HeldWatchList;
  /** Null when shards were replaced. */
  changes: WatchListChanges | null;
}

/** The function that it returns rejects rather than give a list that fails its checksums. */
export function createWatchListDownload({
  ports,
  server,
}: Core): (held: HeldWatchList) => Promise<Download> {
  const lastHashed: Array<{shard: string; checksum: string}> = [];

  async function checksumOf(text: string): Promise<string> {
    return checksumFrom(await ports.cryptography.sha256(text));
  }

  async function checksumsOf(shards: readonly string[]): Promise<string[]> {
    // One at a time, so that a ringing call never waits behind all sixteen.
    for (const [index, shard] of shards.entries()) {
      if (lastHashed[index]?.shard !== shard) {
        lastHashed[index] = {shard, checksum: await checksumOf(shard)};
      }
    }
    return lastHashed.map(({checksum}) => checksum);
  }

  async function attempt(
    held: HeldWatchList,
    version: number | null,
  ): Promise<Download> {
    const update = await server.call(
      'syncWatchList',
      {
        version,
        checksums: await checksumsOf(held.shards),
        directoryChecksum: held.directory.checksum,
      },
      {timeoutMs: TIME_LIMIT},
    );
    if (!isUpdate(update)) {
      throw new Refusal('unavailable');
    }
    const shards = applyChanges(held.shards, update.changes).map(
      (shard, index) => update.shards?.[index] ?? shard,
    );
    const checksum = await checksumOf((await checksumsOf(shards)).join(''));
    if (checksum !== update.checksum) {
      if (version === null) {
        throw new Refusal('unavailable');
      }
      // The phone's own copy may be the damaged one.
      return attempt(held, null);
    }
    const same = shards.every((shard, index) => shard === held.shards[index]);
    return {
      list: {
        version: update.version,
        updatedAt: update.builtAt || null,
        shards: same ? held.shards : shards,
        directory: update.directory ?? held.directory,
      },
      changes: update.shards ? null : update.changes,
    };
  }

  return held => attempt(held, held.version);
}
