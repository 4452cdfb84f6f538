import type {Instant} from '@kithbell/contract/vocabulary';

export interface Clock {
  now(): Instant;
  /** Returns a function that cancels the timer. */
  after(delayMs: number, run: () => void): () => void;
}
