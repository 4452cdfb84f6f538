import {Refusal} from '@kithbell/contract/errors';
import {familyPaths, type FamilySubscription} from '@kithbell/contract/family';
import {PLAN_LIMITS} from '@kithbell/contract/plans';
import {DAY, HOUR} from '@kithbell/contract/time';
import type {
  Instant,
  PlanId,
  Subscription,
} from '@kithbell/contract/vocabulary';
import type {Firestore, Transaction} from 'firebase-admin/firestore';
import {readFamily} from '../../core/reading';
import type {ServerContext} from '../../core/types';
import {PURCHASES, type Purchase} from '../records';

const BEST_FIRST: Subscription['status'][] = [
  'active',
  'past_due',
  'canceled',
  'none',
];

/** A late payment can still go through, so it is looked at daily. */
export function nextCheck(
  {status, renewsAt}: Subscription,
  now: Instant,
): Instant | null {
  if (status === 'active') {
    const due = renewsAt ?? now + DAY;
    return due > now ? due : now + HOUR;
  }
  return status === 'past_due' ? now + DAY : null;
}

/** Saves the purchases that `change` returns, and gives the family the plan that its best one earns. */
export async function changePurchases(
  db: Firestore,
  transaction: Transaction,
  familyId: string,
  change: (held: Purchase[]) => Purchase[],
): Promise<void> {
  const family = await readFamily(db, familyId, transaction);
  const stored = await transaction.get(
    db.collection(PURCHASES).where('familyId', '==', familyId),
  );
  if (!family) {
    throw new Refusal('notFound');
  }
  const held = stored.docs.map(purchase => purchase.data() as Purchase);
  const changed = change(held);
  const unchanged = held.filter(old => !changed.some(({id}) => id === old.id));
  const [best] = [...changed, ...unchanged].sort(
    (a, b) => BEST_FIRST.indexOf(a.status) - BEST_FIRST.indexOf(b.status),
  );
  const subscription: FamilySubscription = {
    familyId,
    status: best?.status ?? 'none',
    renewsAt: best?.renewsAt ?? null,
  };
  const planId: PlanId = subscription.status === 'active' ? 'premium' : 'free';

  for (const purchase of changed) {
    transaction.set(db.collection(PURCHASES).doc(purchase.id), purchase);
  }
  transaction.set(db.doc(familyPaths.subscription(familyId)), subscription);
  transaction.update(db.doc(familyPaths.family(familyId)), {
    planId,
    revision: family.revision + 1,
    deviceLimit: PLAN_LIMITS[planId].devices,
  });
}

/** A grant lasts until the operator ends it. Rejects with `notFound` for an unknown family. */
export function setPlanByOperator(
  {db}: Pick<ServerContext, 'db'>,
  familyId: string,
  planId: PlanId,
): Promise<void> {
  const openEnded = {renewsAt: null, recheckAt: null};
  const grant: Purchase = {
    id: `grant-${familyId}`,
    familyId,
    receipt: null,
    status: 'active',
    ...openEnded,
  };
  return db.runTransaction(transaction =>
    changePurchases(db, transaction, familyId, held =>
      planId === 'premium'
        ? [grant]
        : held.map(old => ({...old, ...openEnded, status: 'canceled'})),
    ),
  );
}
