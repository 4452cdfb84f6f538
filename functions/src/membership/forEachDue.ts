import type {Instant} from '@kithbell/contract/vocabulary';
import type {Query, QueryDocumentSnapshot} from 'firebase-admin/firestore';

const PAGE_SIZE = 200;

/**
 * Works through the documents whose `field` has come due. One that fails holds
 * up no other: it is left for the next run, and this run then fails too.
 */
export async function forEachDue(
  documents: Query,
  field: string,
  now: Instant,
  work: (document: QueryDocumentSnapshot) => Promise<void>,
): Promise<void> {
  const due = documents.where(field, '<=', now).orderBy(field).limit(PAGE_SIZE);
  const failures: unknown[] = [];
  let {docs} = await due.get();
  while (docs.length > 0) {
    for (const document of docs) {
      await work(document).catch((failure: unknown) => failures.push(failure));
    }
    ({docs} = await due.startAfter(docs.at(-1)).get());
  }
  if (failures.length > 0) {
    throw failures[0];
  }
}
