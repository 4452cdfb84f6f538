import type {RefusalCode} from './errors';
import type {Member} from './family';

export const LIST_NAMES = ['blocked', 'safe', 'trusted', 'ownNumber'] as const;

export type ListName = (typeof LIST_NAMES)[number];

/** The owner of the Blocklist that applies to every member. */
export const WHOLE_FAMILY = 'family';

/** The most entries of each list that a family can hold, over all its members. */
export const LIST_LIMITS: Record<ListName, number> = {
  blocked: 12_000,
  safe: 2_000,
  trusted: 1_000,
  ownNumber: 100,
};

export const MAX_LABEL_LENGTH = 100;
/** The longest email address, which is longer than any domain. */
export const MAX_SUBJECT_LENGTH = 320;
export const ENTRIES_PER_CALL = 200;

/** A tombstone is deleted once the family's lists have changed this many times since. */
export const REMEMBERED_CHANGES = 20_000;

export const listPaths = {
  entries: (familyId: string): string => `families/${familyId}/listEntries`,
  head: (familyId: string): string => `families/${familyId}/listState/head`,
};

/** Phones watch this document to hear that the lists have changed. */
export interface ListHead {
  /** Every change to an entry takes the next number. */
  revision: number;
  counts: Record<ListName, number>;
}

export interface ListAddress {
  list: ListName;
  /** A member's id, or `WHOLE_FAMILY`. */
  owner: string;
}

/** What an entry says never changes: an edit removes it and adds another. */
export interface SealedEntry extends ListAddress {
  /** Random, so that it tells the server nothing. */
  id: string;
  /** Goes only to its owner's phones. */
  personal: boolean;
  ciphertext: string;
  keyVersion: number;
  /** The admin's phone could not open it, so a phone that can should send it again. */
  stranded: boolean;
  /** A phone that has applied this revision holds the entry. */
  addedRevision: number;
  revision: number;
  removed: false;
}

/** Tells the other phones of a removal. */
export interface Tombstone {
  id: string;
  revision: number;
  removed: true;
}

export type ListDocument = SealedEntry | Tombstone;

export interface ListChanges {
  /** Oldest first. */
  changes: ListDocument[];
  /** The revision to ask from next. */
  through: number;
  hasMore: boolean;
  /** Every entry that exists, for a phone so far behind that tombstones it needs may have gone. */
  census: {ids: string[]; revision: number} | null;
}

export interface ListOutcome {
  /** Each accepted addition's `addedRevision`, by entry id. */
  added: Record<string, number>;
  refused: Record<string, RefusalCode>;
}

export type ListEditor = Pick<Member, 'id' | 'role' | 'mode'>;

/** Why this member may not change that list, or null when they may. */
export function editRefusal(
  {id: memberId, role, mode}: ListEditor,
  {list, owner}: ListAddress,
): RefusalCode | null {
  if (list !== 'ownNumber' && mode === 'kid') {
    return 'adultsOnly';
  }
  switch (list) {
    case 'blocked':
      return null;
    case 'trusted':
      if (role !== 'admin') {
        return 'adminOnly';
      }
      return owner === WHOLE_FAMILY ? 'notAllowed' : null;
    case 'safe':
    case 'ownNumber':
      return owner === memberId ? null : 'notAllowed';
  }
}
