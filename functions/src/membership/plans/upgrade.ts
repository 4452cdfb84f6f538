import {Refusal} from '@kithbell/contract/errors';
import {type Family} from '@kithbell/contract/family';
import {requireAdult} from '../../core/access';
import {readDocument, readFamily, readMembership} from '../../core/reading';
import {sha256} from '../../core/sha256';
import type {Caller, Handler, ServerContext} from '../../core/types';
import {findInvite, requireLive} from '../inviteCodes';
import {PURCHASES, type Purchase} from '../records';
import {changePurchases, nextCheck} from './purchases';

/** The buyer's phone need not be registered: it may be the very one that the plan has no room for. */
async function familyToUpgrade(
  context: ServerContext,
  {userId}: Caller,
  code: string | undefined,
): Promise<Family> {
  const {db, now} = context;
  if (code) {
    const {invite, family} = await findInvite(context, userId, code);
    requireLive(invite, now());
    return family;
  }
  const membership = await readMembership(db, userId);
  const family = membership && (await readFamily(db, membership.familyId));
  if (!membership || !family) {
    throw new Refusal('notMember');
  }
  requireAdult(membership);
  return family;
}

export const checkUpgrade: Handler<'checkUpgrade'> = async (
  {code},
  caller,
  context,
) => {
  const {planId} = await familyToUpgrade(context, caller, code);
  if (planId === 'free' && !context.purchaseVerifier) {
    throw new Refusal('notOnSale');
  }
  return {planId};
};

export const redeemPurchase: Handler<'redeemPurchase'> = async (
  {receipt, code},
  caller,
  context,
) => {
  const {db, now, purchaseVerifier} = context;
  const {id: familyId} = await familyToUpgrade(context, caller, code);
  if (!purchaseVerifier) {
    throw new Refusal('notOnSale');
  }
  const verified = await purchaseVerifier.verify(receipt);
  if (verified?.status !== 'active') {
    throw new Refusal('purchaseRefused');
  }
  const purchase: Purchase = {
    // A store's id may hold characters that a document's cannot.
    id: sha256(verified.purchaseId),
    familyId,
    receipt,
    status: verified.status,
    renewsAt: verified.renewsAt,
    recheckAt: nextCheck(verified, now()),
  };
  await db.runTransaction(async transaction => {
    const bound = await readDocument<Purchase>(
      db,
      `${PURCHASES}/${purchase.id}`,
      transaction,
    );
    if (bound && bound.familyId !== familyId) {
      throw new Refusal('purchaseInUse');
    }
    await changePurchases(db, transaction, familyId, () => [purchase]);
  });
};
