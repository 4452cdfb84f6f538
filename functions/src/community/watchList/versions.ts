import {
  EMPTY_SHARDS,
  KEY_LENGTH,
  shardIndexOf,
} from '@kithbell/contract/watchList';
import {applyChanges, changesFrom} from '@kithbell/contract/watchListChanges';
import type {Firestore, WriteBatch} from 'firebase-admin/firestore';
import {checksumOf} from '../hashes';
import {DELTAS, KEPT_DELTAS, SHARDS, type Head} from './documents';

/** Writes the shards that the keys touch and a delta, and resolves to the head that goes with them. */
export async function writeNextVersion(
  db: Firestore,
  batch: WriteBatch,
  head: Head,
  isListed: ReadonlyMap<string, boolean>,
): Promise<Head> {
  if (isListed.size === 0) {
    return head;
  }
  const touched = new Set([...isListed.keys()].map(shardIndexOf));
  const stored = await db.getAll(
    ...[...touched].map(index => db.doc(`${SHARDS}/${index}`)),
  );
  const before = [...EMPTY_SHARDS];
  stored.forEach(shard => (before[Number(shard.id)] = shard.get('keys') ?? ''));

  const changes = changesFrom(isListed);
  const next = {
    ...head,
    version: head.version + 1,
    checksums: [...head.checksums],
    sizes: [...head.sizes],
  };
  applyChanges(before, changes).forEach((keys, index) => {
    if (touched.has(index)) {
      batch.set(db.doc(`${SHARDS}/${index}`), {keys});
      next.checksums[index] = checksumOf(keys);
      next.sizes[index] = keys.length / KEY_LENGTH;
    }
  });
  batch.set(db.doc(`${DELTAS}/${next.version}`), changes);
  batch.delete(db.doc(`${DELTAS}/${next.version - KEPT_DELTAS}`));
  return next;
}
