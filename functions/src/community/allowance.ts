import {DAILY_REPORT_LIMIT} from '@kithbell/contract/community';
import {Refusal} from '@kithbell/contract/errors';
import {FieldValue} from 'firebase-admin/firestore';
import {deleteMatching} from '../core/deleteMatching';
import type {ServerContext} from '../core/types';
import {ALLOWANCES, dayOf} from './documents';
import {anonymousId} from './hashes';

/**
 * Takes one of the family's subjects for the day; the same subject again is
 * free. It is a commit of its own, and its ids lead to no family or report.
 */
export async function spendAllowance(
  context: ServerContext,
  familyId: string,
  subjectHash: string,
): Promise<void> {
  const day = dayOf(context.now());
  const allowance = context.db
    .collection(ALLOWANCES)
    .doc(anonymousId(context, 'allowance', familyId, day));
  const token = anonymousId(context, 'spent', familyId, day, subjectHash);

  async function holdsPlace(): Promise<boolean> {
    const spent: string[] = (await allowance.get()).get('spent') ?? [];
    const held = spent.slice(0, DAILY_REPORT_LIMIT).includes(token);
    if (!held && spent.length >= DAILY_REPORT_LIMIT) {
      throw new Refusal('dailyReportLimit');
    }
    return held;
  }

  // Simultaneous reports join one line without a lock, and only its head is let in.
  if (!(await holdsPlace())) {
    await allowance.set(
      {day, spent: FieldValue.arrayUnion(token)},
      {merge: true},
    );
    await holdsPlace();
  }
}

export async function deleteOldAllowances({
  db,
  now,
}: ServerContext): Promise<void> {
  await deleteMatching(
    db.collection(ALLOWANCES).where('day', '<', dayOf(now())),
  );
}
