import {Query, type Firestore} from 'firebase-admin/firestore';

/** The documents that `work` reads, counted as Firestore bills them. */
export async function countReads(db: Firestore, work: () => Promise<unknown>) {
  const {getAll} = db;
  const {get} = Query.prototype;
  let reads = 0;
  db.getAll = async (...references) => {
    const documents = await getAll.apply(db, references);
    reads += documents.length;
    return documents as never;
  };
  Query.prototype.get = async function (this: Query) {
    const found = await get.call(this);
    reads += Math.max(1, found.size);
    return found;
  };
  try {
    await work();
    return reads;
  } finally {
    db.getAll = getAll;
    Query.prototype.get = get;
  }
}
