import type {CallRequest} from '@kithbell/contract/calls';
import {Refusal} from '@kithbell/contract/errors';
import {isString, optional, shapeOf} from '../core/guards';
import {createOutbox} from '../core/outbox';
import type {Core, Service} from '../core/types';

type Redemption = CallRequest<'redeemPurchase'>;

export interface Receipts extends Required<Service> {
  /** After `unavailable` the receipt stays queued, so that a payment is never lost. */
  redeem(redemption: Redemption): Promise<void>;
}

export function createReceipts(core: Core): Receipts {
  const refusals = new WeakMap<Redemption, Refusal>();
  const outbox = createOutbox(core, {
    name: 'receipts',
    isValid: shapeOf<Redemption>({receipt: isString, code: optional(isString)}),
    send: redemption => core.server.call('redeemPurchase', redemption),
    onRefused: (redemption, refusal) => refusals.set(redemption, refusal),
  });

  return {
    load: outbox.load,
    start: outbox.start,
    async redeem(redemption) {
      // A full disk must not hold back a receipt that can be sent now.
      await outbox.add(redemption).catch(() => undefined);
      await outbox.flush();
      const refusal = outbox.state.getState().items.includes(redemption)
        ? new Refusal('unavailable')
        : refusals.get(redemption);
      if (refusal) {
        throw refusal;
      }
    },
  };
}
