import type {CallInput} from '@kithbell/contract/calls';
import type {WatchListUpdate} from '@kithbell/contract/calls/community';
import {
  NO_CHANGES,
  countChanges,
  mergeChanges,
  type WatchListChanges,
} from '@kithbell/contract/watchListChanges';
import type {Firestore} from 'firebase-admin/firestore';
import type {Handler} from '../../core/types';
import {readDirectory} from '../directory';
import {checksumOf} from '../hashes';
import {
  DELTAS,
  HEAD,
  KEPT_DELTAS,
  SHARDS,
  headOf,
  type Head,
} from './documents';

/** Past this, merging key by key costs a phone more than taking whole shards. */
const MAX_DELTA_KEYS = 30_000;

type ListUpdate = Pick<WatchListUpdate, 'changes' | 'shards'> & {head: Head};

/** Null when deltas cannot lead from `version` to the head. */
async function changesSince(
  db: Firestore,
  version: number | null,
  head: Head,
): Promise<WatchListChanges | null> {
  const behind = version === null ? 0 : head.version - version;
  if (behind <= 0 || behind > KEPT_DELTAS) {
    return null;
  }
  const stored = await db.getAll(
    ...Array.from({length: behind}, (_, step) =>
      db.doc(`${DELTAS}/${head.version - behind + step + 1}`),
    ),
  );
  const deltas = stored.flatMap(
    delta => (delta.data() as WatchListChanges | undefined) ?? [],
  );
  const keys = deltas.reduce((sum, delta) => sum + countChanges(delta), 0);
  return deltas.length === behind && keys <= MAX_DELTA_KEYS
    ? mergeChanges(deltas)
    : null;
}

/** The head is read again with the shards, so that they are of one version. */
async function differingShards(
  db: Firestore,
  checksums: string[],
): Promise<ListUpdate> {
  const [storedHead, ...stored] = await db.getAll(
    db.doc(HEAD),
    ...checksums.map((_, index) => db.doc(`${SHARDS}/${index}`)),
  );
  const head = headOf(storedHead);
  const differing = stored
    .filter((_, index) => head.checksums[index] !== checksums[index])
    .map(shard => [shard.id, shard.get('keys') ?? '']);
  return {head, changes: NO_CHANGES, shards: Object.fromEntries(differing)};
}

async function listUpdateFor(
  db: Firestore,
  {version, checksums}: CallInput<'syncWatchList'>,
): Promise<ListUpdate> {
  const head = headOf(await db.doc(HEAD).get());
  if (head.checksums.join() === checksums.join()) {
    return {head, changes: NO_CHANGES};
  }
  const changes = await changesSince(db, version, head);
  return changes ? {head, changes} : differingShards(db, checksums);
}

export const syncWatchList: Handler<'syncWatchList'> = async (
  held,
  _caller,
  {db},
) => {
  const {head, changes, shards} = await listUpdateFor(db, held);
  const {version, builtAt, checksums, directoryChecksum} = head;
  const directory =
    directoryChecksum === held.directoryChecksum
      ? undefined
      : await readDirectory(db);
  const checksum = checksumOf(checksums.join(''));
  return {version, builtAt, checksum, changes, shards, directory};
};
