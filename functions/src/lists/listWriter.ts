import {
  listPaths,
  type ListDocument,
  type ListHead,
  type ListName,
  type SealedEntry,
} from '@kithbell/contract/lists';
import type {Firestore, Transaction} from 'firebase-admin/firestore';

export type NewEntry = Pick<
  SealedEntry,
  'id' | 'list' | 'owner' | 'personal' | 'ciphertext' | 'keyVersion'
>;

type Seal = Pick<SealedEntry, 'ciphertext' | 'keyVersion'>;

/** One transaction's changes to a family's lists, each under its own revision. */
export interface ListWriter {
  stored(id: string): ListDocument | undefined;
  count(list: ListName): number;
  /** Both return the entry's `addedRevision`. */
  add(entry: NewEntry): number;
  restore(entry: SealedEntry, seal: Seal): number;
  reseal(entry: SealedEntry, seal: Seal): void;
  strand(entry: SealedEntry): void;
  remove(id: string): void;
  /** Hands the changes to the transaction, which can read nothing afterwards. Returns the latest revision. */
  save(): number;
}

const emptyHead = (): ListHead => ({
  revision: 0,
  counts: {blocked: 0, safe: 0, trusted: 0, ownNumber: 0},
});

/** Reads the family's head and the entries that may change, taking no lock. Use it in a `listTransaction`. */
export async function openLists(
  db: Firestore,
  transaction: Transaction,
  familyId: string,
  entryIds: readonly string[],
): Promise<ListWriter> {
  const headReference = db.doc(listPaths.head(familyId));
  const entries = db.collection(listPaths.entries(familyId));
  const [headSnapshot, ...snapshots] = await db.getAll(
    headReference,
    ...entryIds.map(id => entries.doc(id)),
  );
  const head = (headSnapshot?.data() as ListHead | undefined) ?? emptyHead();
  const read = new Map(
    snapshots.map(snapshot => [
      snapshot.id,
      snapshot.data() as ListDocument | undefined,
    ]),
  );
  const changed = new Map<string, ListDocument>();

  const stored = (id: string): ListDocument | undefined =>
    changed.get(id) ?? read.get(id);

  function put(entry: Omit<SealedEntry, 'revision'>): number {
    changed.set(entry.id, {...entry, revision: ++head.revision});
    return entry.addedRevision;
  }

  function putAsNew(entry: NewEntry): number {
    const addedRevision = head.revision + 1;
    return put({...entry, addedRevision, stranded: false, removed: false});
  }

  return {
    stored,
    count: list => head.counts[list],
    add(entry) {
      head.counts[entry.list] += 1;
      return putAsNew(entry);
    },
    restore: (entry, {ciphertext, keyVersion}) =>
      putAsNew({...entry, ciphertext, keyVersion}),
    reseal(entry, {ciphertext, keyVersion}) {
      put({...entry, ciphertext, keyVersion, stranded: false});
    },
    strand(entry) {
      put({...entry, stranded: true});
    },
    remove(id) {
      const entry = stored(id);
      if (entry?.removed) {
        return;
      }
      if (entry) {
        head.counts[entry.list] -= 1;
      }
      changed.set(id, {id, removed: true, revision: ++head.revision});
    },
    save() {
      changed.forEach((entry, id) => transaction.set(entries.doc(id), entry));
      const lastUpdateTime = headSnapshot?.updateTime;
      if (changed.size > 0 && lastUpdateTime) {
        transaction.update(headReference, {...head}, {lastUpdateTime});
      } else if (changed.size > 0) {
        transaction.create(headReference, head);
      }
      return head.revision;
    },
  };
}
