import type {Instant} from '@kithbell/contract/vocabulary';
import type {Service, Watched} from '../core/types';

export interface TipProgress extends Service {
  state: Watched<{doneAt: Record<string, Instant>}>;
  markDone(tipId: string): Promise<void>;
}
