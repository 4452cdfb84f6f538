import {z} from 'zod';
import {
  PREFIX_LENGTH,
  type Directory,
  type ReputationEntry,
} from '../community';
import {REPORT_LABELS, SUBJECT_KINDS, type Instant} from '../vocabulary';
import {SHARD_COUNT} from '../watchList';
import type {WatchListChanges} from '../watchListChanges';
import {defineCall} from './defineCall';
import {sha256Hex} from './fields';

export interface WatchListUpdate {
  version: number;
  /** The list reflects every report and record up to then; 0 before the first build. */
  builtAt: Instant;
  /** Of the shards' checksums run together, once the update is applied. */
  checksum: string;
  changes: WatchListChanges;
  /** Whole shards by index, for a phone that changes cannot bring up to date. */
  shards?: Record<number, string>;
  /** Left out when the phone's is current. */
  directory?: Directory;
}

const checksum = z.string().max(64);

export const communityCalls = {
  lookup: defineCall<ReputationEntry[]>()(
    z.object({
      prefix: z
        .string()
        .length(PREFIX_LENGTH)
        .regex(/^[0-9a-f]+$/),
    }),
    {perMinute: 600, maxBytes: 256},
  ),
  /** `countsFrom` is null when the report counts at once. */
  report: defineCall<{countsFrom: Instant | null}>()(
    z.object({
      subjectHash: sha256Hex,
      kind: z.enum(SUBJECT_KINDS),
      label: z.enum(REPORT_LABELS),
    }),
    {maxBytes: 512},
  ),
  withdrawReport: defineCall()(z.object({subjectHash: sha256Hex}), {
    maxBytes: 512,
  }),
  /** A null `version` asks for whole shards wherever the checksums differ. */
  syncWatchList: defineCall<WatchListUpdate>()(
    z.object({
      version: z.int().nonnegative().nullable(),
      checksums: z.array(checksum).length(SHARD_COUNT),
      directoryChecksum: checksum,
    }),
    {perMinute: 30, maxBytes: 2048},
  ),
};
