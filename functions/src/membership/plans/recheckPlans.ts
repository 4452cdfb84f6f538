import type {Subscription} from '@kithbell/contract/vocabulary';
import type {Job, ServerContext} from '../../core/types';
import {forEachDue} from '../forEachDue';
import {PURCHASES, type Purchase} from '../records';
import {changePurchases, nextCheck} from './purchases';

const ENDED: Subscription = {status: 'canceled', renewsAt: null};

/** A store that cannot be reached rejects here, so nobody loses their plan to an outage. */
async function recheck(
  {db, now, purchaseVerifier}: ServerContext,
  purchase: Purchase,
): Promise<void> {
  const {status, renewsAt} =
    (await purchaseVerifier?.verify(purchase.receipt ?? '')) ?? ENDED;
  const recheckAt = nextCheck({status, renewsAt}, now());
  await db.runTransaction(transaction =>
    changePurchases(db, transaction, purchase.familyId, held =>
      held
        // One that was redeemed again meanwhile is newer than this answer.
        .filter(
          old => old.id === purchase.id && old.recheckAt === purchase.recheckAt,
        )
        .map(old => ({...old, status, renewsAt, recheckAt})),
    ),
  );
}

export const recheckPlans: Job = {
  everyMinutes: 60,
  run: context =>
    forEachDue(
      context.db.collection(PURCHASES),
      'recheckAt',
      context.now(),
      due => recheck(context, due.data() as Purchase),
    ),
};
