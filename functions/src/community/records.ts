import type {Firestore} from 'firebase-admin/firestore';
import {readDocument} from '../core/reading';
import {removeContact} from './directory';
import {RECORDS, type VerifiedRecord} from './documents';
import {sha256} from './hashes';
import {publishSubjects} from './publish';
import {queueSubjects} from './tallies';

const PAGE_SIZE = 200;

/** Each replaces any record for its subject, so saving twice changes nothing. */
export async function saveRecords(
  db: Firestore,
  records: VerifiedRecord[],
  onProgress?: (saved: number) => void,
): Promise<void> {
  for (let from = 0; from < records.length; from += PAGE_SIZE) {
    const page = records.slice(from, from + PAGE_SIZE);
    const batch = db.batch();
    const hashes = page.map(record => {
      const subjectHash = sha256(record.value);
      batch.set(db.collection(RECORDS).doc(subjectHash), record);
      return subjectHash;
    });
    queueSubjects(db, batch, hashes);
    await batch.commit();
    await publishSubjects(db, hashes);
    onProgress?.(from + page.length);
  }
}

export function readRecord(
  db: Firestore,
  subjectHash: string,
): Promise<VerifiedRecord | undefined> {
  return readDocument(db, `${RECORDS}/${subjectHash}`);
}

export async function revokeRecord(
  db: Firestore,
  value: string,
): Promise<void> {
  // First, so that an interruption never leaves phones offering a revoked contact.
  await removeContact(db, value);
  const subjectHash = sha256(value);
  const batch = db.batch().delete(db.collection(RECORDS).doc(subjectHash));
  queueSubjects(db, batch, [subjectHash]);
  await batch.commit();
  await publishSubjects(db, [subjectHash]);
}
