import {DAY} from '@kithbell/contract/time';
import type {Instant} from '@kithbell/contract/vocabulary';
import type {ServerContext} from '../core/types';
import {REPORTS, dayOf, type Report} from './documents';
import {anonymousId} from './hashes';
import {publishSubjects} from './publish';
import {adjustTallies} from './tallies';

export type Vote = Pick<Report, 'subjectHash' | 'kind' | 'label'>;

async function replaceVote(
  context: ServerContext,
  familyId: string,
  subjectHash: string,
  next: (before: Report | undefined) => Report | undefined,
): Promise<Report | undefined> {
  const {db} = context;
  const vote = db
    .collection(REPORTS)
    .doc(anonymousId(context, 'report', familyId, subjectHash));
  const report = await db.runTransaction(async transaction => {
    const before = (await transaction.get(vote)).data() as Report | undefined;
    const after = next(before);
    if (after !== before) {
      adjustTallies(context, transaction, [{subjectHash, before, after}]);
      if (after) {
        transaction.set(vote, after);
      } else {
        transaction.delete(vote);
      }
    }
    return after;
  });
  await publishSubjects(db, [subjectHash]);
  return report;
}

/** Replaces the family's vote. Resolves to the day on which it will count, or null if it does now. */
export async function castVote(
  context: ServerContext,
  familyId: string,
  {subjectHash, kind, label}: Vote,
  waitMs = 0,
): Promise<Instant | null> {
  const at = dayOf(context.now());
  // Rounded up, so that it gives away no more than the report's own date.
  const countsFrom = waitMs > 0 ? dayOf(context.now() + waitMs) + DAY : null;
  const repeats = (before: Report): boolean =>
    before.label === label && (before.at === at || before.countsFrom !== null);

  const report = await replaceVote(context, familyId, subjectHash, before =>
    before && repeats(before)
      ? before
      : {subjectHash, kind, label, at, countsFrom},
  );
  return report?.countsFrom ?? null;
}

export async function withdrawVote(
  context: ServerContext,
  familyId: string,
  subjectHash: string,
): Promise<void> {
  await replaceVote(context, familyId, subjectHash, () => undefined);
}
