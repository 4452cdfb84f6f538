import {Refusal} from '@kithbell/contract/errors';
import {requireAdult, requireMember} from '../core/access';
import {readFamily} from '../core/reading';
import type {Handler, ServerContext} from '../core/types';
import {spendAllowance} from './allowance';
import {castVote, withdrawVote} from './votes';

/** Accounts are free, so families made for the purpose must give the operator time to notice. */
async function waitFor(
  {db, now, newFamilyWaitMs = 0}: ServerContext,
  familyId: string,
): Promise<number> {
  const family = await readFamily(db, familyId);
  if (!family) {
    throw new Refusal('notMember');
  }
  return now() - family.createdAt < newFamilyWaitMs ? newFamilyWaitMs : 0;
}

export const report: Handler<'report'> = async (vote, caller, context) => {
  const member = await requireMember(context.db, caller);
  // A child can flag a scam, but could be talked into vouching for one.
  if (vote.label === 'safe') {
    requireAdult(member);
  }
  const waitMs = await waitFor(context, member.familyId);
  await spendAllowance(context, member.familyId, vote.subjectHash);
  return {countsFrom: await castVote(context, member.familyId, vote, waitMs)};
};

export const withdrawReport: Handler<'withdrawReport'> = async (
  {subjectHash},
  caller,
  context,
) => {
  const {familyId} = await requireMember(context.db, caller);
  await withdrawVote(context, familyId, subjectHash);
};
