import {watchKeyOf} from '@kithbell/contract/watchList';
import type {Firestore} from 'firebase-admin/firestore';
import {sha256} from '../../../functions/src/community/hashes';
import {
  HEAD,
  headOf,
} from '../../../functions/src/community/watchList/documents';
import {writeNextVersion} from '../../../functions/src/community/watchList/versions';

export const madeUpHashes = (from: number, length: number) =>
  Array.from({length}, (_, index) => sha256(`listed-${from + index}.example`));

/** Writes one version as a build does, without the eight reports that each subject would take. */
export async function changeList(
  db: Firestore,
  added: string[],
  removed: string[] = [],
) {
  const isListed = new Map<string, boolean>();
  added.forEach(hash => isListed.set(watchKeyOf(hash), true));
  removed.forEach(hash => isListed.set(watchKeyOf(hash), false));
  const batch = db.batch();
  const head = headOf(await db.doc(HEAD).get());
  batch.set(db.doc(HEAD), await writeNextVersion(db, batch, head, isListed));
  await batch.commit();
}
