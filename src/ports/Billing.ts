import type {PlanId, Subscription} from '@kithbell/contract/vocabulary';

export interface StoreSubscription extends Subscription {
  /** Opaque proof of purchase, for the server to verify. */
  receipt: string | null;
}

export interface Billing {
  getStatus(): Promise<StoreSubscription>;
  /** Rejects when payment fails. A checkout that the user left resolves to a status other than `active`. */
  purchase(planId: PlanId): Promise<StoreSubscription>;
  restore(): Promise<StoreSubscription>;
}
