import {DAY} from '@kithbell/contract/time';
import type {Instant} from '@kithbell/contract/vocabulary';
import type {Billing, StoreSubscription} from '../../src/ports/Billing';

export const CHECKOUT_OUTCOMES = ['succeeds', 'fails', 'cancelled'] as const;
export type CheckoutOutcome = (typeof CHECKOUT_OUTCOMES)[number];

export const TEST_TERM = 30 * DAY;

export interface LocalBilling extends Billing {
  setOutcome(outcome: CheckoutOutcome): void;
}

export function createLocalBilling(
  now: () => Instant = Date.now,
): LocalBilling {
  let outcome: CheckoutOutcome = 'succeeds';
  let owned: StoreSubscription = {
    status: 'none',
    renewsAt: null,
    receipt: null,
  };

  const current = async (): Promise<StoreSubscription> =>
    owned.renewsAt !== null && owned.renewsAt <= now()
      ? {...owned, status: 'canceled'}
      : owned;

  return {
    getStatus: current,
    restore: current,
    setOutcome(next) {
      outcome = next;
    },
    async purchase() {
      if (outcome === 'fails') {
        throw new Error('The test payment was declined.');
      }
      if (outcome === 'succeeds') {
        const renewsAt = now() + TEST_TERM;
        const id = Math.random().toString(36).slice(2);
        owned = {
          status: 'active',
          renewsAt,
          receipt: `test-purchase:${id}:${renewsAt}`,
        };
      }
      return current();
    },
  };
}
