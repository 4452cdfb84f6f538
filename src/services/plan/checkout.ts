import {isRefusal, Refusal} from '@kithbell/contract/errors';
import type {Billing, StoreSubscription} from '../../ports/Billing';
import type {Needs} from '../Services';
import type {Receipts} from './receipts';
import type {Plan} from './types';

const liveReceipt = ({status, receipt}: StoreSubscription): string | null =>
  status === 'active' ? receipt : null;

export function createCheckout(
  {core, family}: Needs<'family'>,
  receipts: Receipts,
): Pick<Plan, 'upgrade' | 'restore'> {
  function store(): Billing {
    if (!core.ports.billing) {
      throw new Refusal('notOnSale');
    }
    return core.ports.billing;
  }

  /** The locked action runs next and should find the new plan. Failing this, the listener brings it. */
  async function upgraded(): Promise<'upgraded'> {
    await family.refresh().catch(() => undefined);
    return 'upgraded';
  }

  /** False when the store holds no purchase, or one that has since run out. */
  async function redeemEarlier(
    receipt: string | null,
    code: string | undefined,
  ): Promise<boolean> {
    if (!receipt) {
      return false;
    }
    try {
      await receipts.redeem({receipt, code});
      return true;
    } catch (error) {
      if (isRefusal(error, 'purchaseRefused')) {
        return false;
      }
      throw error;
    }
  }

  return {
    async upgrade(code) {
      const billing = store();
      // Nobody pays for a plan that the family has, or that they have paid for already.
      const {planId} = await core.server.call('checkUpgrade', {code});
      const earlier = await billing.getStatus().then(liveReceipt, () => null);
      if (planId === 'premium' || (await redeemEarlier(earlier, code))) {
        return upgraded();
      }
      const bought = await billing.purchase('premium').catch(() => null);
      const receipt = bought && liveReceipt(bought);
      if (!receipt) {
        return bought ? 'cancelled' : 'failed';
      }
      await receipts.redeem({receipt, code});
      return upgraded();
    },
    async restore(code) {
      const earlier = await store()
        .restore()
        .then(liveReceipt, () => Promise.reject(new Refusal('unavailable')));
      return (await redeemEarlier(earlier, code))
        ? upgraded()
        : 'nothingToRestore';
    },
  };
}
