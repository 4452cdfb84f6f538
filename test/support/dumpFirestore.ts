import type {DocumentReference, Firestore} from 'firebase-admin/firestore';

/** Every document by its path, those under a deleted parent included. */
export async function dumpFirestore(
  parent: Firestore | DocumentReference,
): Promise<Record<string, Record<string, unknown>>> {
  const collections = await parent.listCollections();
  const references = await Promise.all(
    collections.map(each => each.listDocuments()),
  );
  const parts = await Promise.all(
    references.flat().map(async reference => {
      const data = (await reference.get()).data();
      return {
        ...(data && {[reference.path]: data}),
        ...(await dumpFirestore(reference)),
      };
    }),
  );
  return Object.assign({}, ...parts);
}
