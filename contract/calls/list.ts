import {z} from 'zod';
import {
  ENTRIES_PER_CALL,
  LIST_NAMES,
  type ListChanges,
  type ListOutcome,
  type SealedEntry,
} from '../lists';
import {defineCall} from './defineCall';
import {documentId} from './fields';
import {MAX_CIPHERTEXT_LENGTH, sealed} from './sealed';

const BATCH = {
  perMinute: 300,
  maxBytes: ENTRIES_PER_CALL * (MAX_CIPHERTEXT_LENGTH + 512),
};

const entryIds = z.array(documentId).max(ENTRIES_PER_CALL).default([]);

export const listCalls = {
  /** Each entry is accepted or refused by itself, the additions first. */
  changeLists: defineCall<ListOutcome>()(
    z.strictObject({
      add: z
        .array(
          sealed.extend({
            id: documentId,
            list: z.enum(LIST_NAMES),
            owner: documentId,
            personal: z.boolean(),
          }),
        )
        .max(ENTRIES_PER_CALL)
        .default([]),
      remove: entryIds,
    }),
    BATCH,
  ),
  getListChanges: defineCall<ListChanges>()(
    z.strictObject({
      since: z.int().nonnegative(),
      /** The revision of a census that came with an earlier page. */
      censusRevision: z.int().nonnegative().default(0),
    }),
    {perMinute: 600},
  ),
  /** Answers with the next entries that are sealed under a key older than `keyVersion`. */
  resealLists: defineCall<SealedEntry[]>()(
    z.strictObject({
      keyVersion: sealed.shape.keyVersion,
      entries: z
        .array(
          z.strictObject({
            id: documentId,
            /** Null when the admin's phone cannot open the entry. */
            ciphertext: sealed.shape.ciphertext.nullable(),
          }),
        )
        .max(ENTRIES_PER_CALL),
    }),
    BATCH,
  ),
};
