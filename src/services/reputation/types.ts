import type {Organisation} from '@kithbell/contract/community';
import type {Instant} from '@kithbell/contract/vocabulary';
import type {CachedAnswer} from '../../domain/snapshot';
import type {Reputation} from '../../domain/types';
import type {Service, Watched} from '../core/types';

export interface ReputationState {
  /** When the server built the watch list that the phone holds. */
  watchListUpdatedAt: Instant | null;
  /** Sixteen strings. The array is replaced only when the list changes. */
  watchListShards: readonly string[];
  directory: readonly Organisation[];
  /** Rises when a cached answer changes. */
  cacheRevision: number;
}

export interface ReputationService extends Service {
  state: Watched<ReputationState>;
  /** From the cache and the watch list, without the network. */
  known(subjectHash: string): Reputation;
  /** The bare watch-list test, whatever the cache says. */
  onWatchList(subjectHash: string): boolean;
  /**
   * Looks up each hash whose cached answer is older than `maxAgeMs`, all within
   * `timeoutMs`. Never rejects: false means that some lookup did not finish.
   */
  refresh(
    subjectHashes: readonly string[],
    limits: {maxAgeMs: number; timeoutMs: number},
  ): Promise<boolean>;
  cachedAnswers(): Record<string, CachedAnswer>;
  /** Brings the watch list and the directory up to date. It also runs on a timer. */
  sync(): Promise<void>;
}
