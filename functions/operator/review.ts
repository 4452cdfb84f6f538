import {MIN_REPORTS} from '@kithbell/contract/community';
import type {Firestore} from 'firebase-admin/firestore';
import {
  REPORTS,
  TALLIES,
  type Report,
  type Tally,
} from '../src/community/documents';

export interface Counted {
  subjectHash: string;
  scam: number;
  safe: number;
}

/** Enough to score, most reported first. */
function worthALook(subjects: Counted[]): Counted[] {
  return subjects
    .filter(({scam, safe}) => scam + safe >= MIN_REPORTS)
    .sort((a, b) => b.scam + b.safe - (a.scam + a.safe));
}

/** Subjects that some families call a scam and others call safe. */
export async function findDisputes(db: Firestore): Promise<Counted[]> {
  const {docs} = await db
    .collection(TALLIES)
    .where('safeReports', '>', 0)
    .get();
  const vouchedFor = docs.map(stored => {
    const {scamReports, safeReports} = stored.data() as Tally;
    return {subjectHash: stored.id, scam: scamReports, safe: safeReports};
  });
  return worthALook(vouchedFor.filter(({scam}) => scam > 0));
}

/** Subjects that new families alone are about to give a score. */
export async function findBursts(db: Firestore): Promise<Counted[]> {
  const waiting = await db
    .collection(REPORTS)
    .where('countsFrom', '>', 0)
    .select('subjectHash', 'label')
    .get();
  const subjects = new Map<string, Counted>();
  waiting.forEach(stored => {
    const {subjectHash, label} = stored.data() as Report;
    const counted = subjects.get(subjectHash) ?? {
      subjectHash,
      scam: 0,
      safe: 0,
    };
    counted[label]++;
    subjects.set(subjectHash, counted);
  });
  return worthALook([...subjects.values()]);
}

export async function countReports(
  db: Firestore,
  subjectHash: string,
): Promise<Counted & {waiting: number}> {
  const [tally, all] = await Promise.all([
    db.collection(TALLIES).doc(subjectHash).get(),
    db
      .collection(REPORTS)
      .where('subjectHash', '==', subjectHash)
      .count()
      .get(),
  ]);
  const scam: number = tally.get('scamReports') ?? 0;
  const safe: number = tally.get('safeReports') ?? 0;
  return {subjectHash, scam, safe, waiting: all.data().count - scam - safe};
}
