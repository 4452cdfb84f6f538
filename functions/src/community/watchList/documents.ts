import type {Instant} from '@kithbell/contract/vocabulary';
import {EMPTY_SHARDS} from '@kithbell/contract/watchList';
import type {DocumentSnapshot} from 'firebase-admin/firestore';
import {checksumOf} from '../hashes';

export const HEAD = 'watchList/head';
/** `{keys}` by index. */
export const SHARDS = 'watchListShards';
/** The changes that led to a version, by that version. */
export const DELTAS = 'watchListDeltas';
/** `{subjectHash}` for each change that the next build must take in. */
export const QUEUE = 'watchListQueue';
/** By key. */
export const CANDIDATES = 'watchListCandidates';

/** Two days of builds. A phone that is further behind downloads shards. */
export const KEPT_DELTAS = 600;

export interface Head {
  version: number;
  builtAt: Instant;
  checksums: string[];
  /** Keys in each shard. */
  sizes: number[];
  directoryChecksum: string;
}

/** A key that is rated Scam. It is listed unless the list is full of more recent ones. */
export interface Candidate {
  key: string;
  listed: boolean;
  reportedAt: Instant;
}

const EMPTY_HEAD: Head = {
  version: 0,
  builtAt: 0,
  checksums: EMPTY_SHARDS.map(checksumOf),
  sizes: EMPTY_SHARDS.map(() => 0),
  directoryChecksum: '',
};

export function headOf(stored: DocumentSnapshot | undefined): Head {
  return {...EMPTY_HEAD, ...stored?.data()};
}
