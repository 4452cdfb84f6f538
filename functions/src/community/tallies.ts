import {prefixOf} from '@kithbell/contract/community';
import {
  FieldValue,
  type DocumentData,
  type DocumentReference,
  type Firestore,
  type SetOptions,
} from 'firebase-admin/firestore';
import type {Store} from '../core/types';
import {TALLIES, dayOf, type Report} from './documents';
import {QUEUE} from './watchList/documents';

/** A transaction or a batch. */
interface Writer {
  set(to: DocumentReference, data: DocumentData, options: SetOptions): unknown;
}

/** A report before and after a write; a missing side means that it did not exist. */
export interface ReportChange {
  subjectHash: string;
  before?: Report;
  after?: Report;
}

/** Leaves word for the next build of the watch list. */
export function queueSubjects(
  db: Firestore,
  writer: Writer,
  subjectHashes: string[],
): void {
  for (const subjectHash of subjectHashes) {
    writer.set(db.collection(QUEUE).doc(), {subjectHash}, {});
  }
}

/**
 * Moves the totals in the same commit as the reports. It never reads them:
 * with a read lock, simultaneous reports on one subject would time out.
 */
export function adjustTallies(
  {db, now}: Store,
  writer: Writer,
  changes: ReportChange[],
): void {
  const sums = new Map<string, {scam: number; safe: number; gained: boolean}>();
  for (const {subjectHash, before, after} of changes) {
    const sum = sums.get(subjectHash) ?? {scam: 0, safe: 0, gained: false};
    if (before?.countsFrom === null) {
      sum[before.label]--;
      sums.set(subjectHash, sum);
    }
    if (after?.countsFrom === null) {
      sum[after.label]++;
      sum.gained = true;
      sums.set(subjectHash, sum);
    }
  }
  for (const [subjectHash, {scam, safe, gained}] of sums) {
    writer.set(
      db.collection(TALLIES).doc(subjectHash),
      {
        prefix: prefixOf(subjectHash),
        scamReports: FieldValue.increment(scam),
        safeReports: FieldValue.increment(safe),
        reports: FieldValue.increment(scam + safe),
        ...(gained && {lastReportedAt: dayOf(now())}),
      },
      {merge: true},
    );
  }
  queueSubjects(db, writer, [...sums.keys()]);
}
