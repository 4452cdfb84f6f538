import type {Instant} from '@kithbell/contract/vocabulary';
import type {PurchaseVerifier} from '../../functions/src/core/types';

/** Accepts the local billing's receipts, which run for one term and are not renewed. */
export function createTestPurchaseVerifier(
  now: () => Instant = Date.now,
): PurchaseVerifier {
  return {
    async verify(receipt) {
      const [, purchaseId, end] =
        /^test-purchase:(\w+):(\d+)$/.exec(receipt) ?? [];
      if (!purchaseId) {
        return null;
      }
      return Number(end) > now()
        ? {purchaseId, status: 'active', renewsAt: Number(end)}
        : {purchaseId, status: 'canceled', renewsAt: null};
    },
  };
}
