import {
  listPaths,
  REMEMBERED_CHANGES,
  type ListChanges,
  type ListHead,
} from '@kithbell/contract/lists';
import type {Firestore} from 'firebase-admin/firestore';
import {deleteMatching} from '../core/deleteMatching';
import {readDocument} from '../core/reading';

export async function deleteOldTombstones(
  db: Firestore,
  familyId: string,
  revision: number,
): Promise<void> {
  if (revision > REMEMBERED_CHANGES) {
    await deleteMatching(
      db
        .collection(listPaths.entries(familyId))
        .where('removed', '==', true)
        .where('revision', '<=', revision - REMEMBERED_CHANGES),
    );
  }
}

/** Null when every tombstone after `knownThrough` is still there. Call it after reading the changes. */
export async function censusIfNeeded(
  db: Firestore,
  familyId: string,
  knownThrough: number,
): Promise<ListChanges['census']> {
  const head = await readDocument<ListHead>(db, listPaths.head(familyId));
  if (!head || head.revision - knownThrough <= REMEMBERED_CHANGES) {
    return null;
  }
  const {docs} = await db
    .collection(listPaths.entries(familyId))
    .where('removed', '==', false)
    .select()
    .get();
  return {ids: docs.map(({id}) => id), revision: head.revision};
}
