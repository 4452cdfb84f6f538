import type {Subscription} from '@kithbell/contract/vocabulary';
import type {Service, Watched} from '../core/types';

export type PurchaseOutcome = 'upgraded' | 'cancelled' | 'failed';

/** The plan and its device limit are on the household's family. */
export interface Plan extends Service {
  onSale: boolean;
  /** `lapsed`: the family had premium, is now on the free plan, and this member has not dismissed that. */
  state: Watched<{subscription: Subscription; lapsed: boolean}>;
  /** For this phone, until premium next ends. */
  dismissLapse(): Promise<void>;
  /** A refused joiner passes their live invite code to upgrade that family. */
  upgrade(inviteCode?: string): Promise<PurchaseOutcome>;
  restore(inviteCode?: string): Promise<'upgraded' | 'nothingToRestore'>;
}
