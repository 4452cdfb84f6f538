import type {ListName} from '@kithbell/contract/lists';
import type {Instant, Mode} from '@kithbell/contract/vocabulary';
import type {ListStanding, Subject} from '../../domain/types';
import type {Service, Watched} from '../core/types';

export type {ListName};

/** A member's id, or `family` for everyone. */
export type ListOwner = string;

export interface ListEntry {
  id: string;
  list: ListName;
  owner: ListOwner;
  subject: Subject;
  /** A trusted number's name. */
  label: string;
  /** An automatic entry records a community block and stays on this phone. */
  source: 'user' | 'auto';
  /** A member's id. */
  addedBy: string;
  createdAt: Instant;
  /** Null until the server has it. */
  revision: number | null;
}

export interface ListsState {
  /** Every entry that this member may see, unsent ones included: one for each list, owner and subject, in no order. */
  entries: readonly ListEntry[];
  /** The family's changes that this phone has taken in. */
  appliedRevision: number;
  /** The mode that this phone enforces: Kid only once it holds a trusted list. */
  activeMode: Mode;
}

/** Changes apply on this phone at once, and reach the others when it is online and linked. */
export interface Lists extends Service {
  state: Watched<ListsState>;
  /** In constant time, for this member. */
  standing(subject: Subject): ListStanding;
  /** `owner` defaults to this member. Blocking clears their safe mark. */
  block(subject: Subject, owner?: ListOwner): Promise<void>;
  /** Clears this member's own block, but not the family's or one made for them. */
  markSafe(subject: Subject): Promise<void>;
  /** When online, resolves once the server has it, so that Kid mode can be set next. */
  trust(memberId: string, e164: string, label: string): Promise<void>;
  setOwnNumber(e164: string): Promise<void>;
  /** Removing an automatic block marks its subject safe. Resolves to a function that undoes it all. */
  remove(entryId: string): Promise<() => Promise<void>>;
  recordAutoBlock(subject: Subject): Promise<void>;
  liftAutoBlock(subject: Subject): Promise<void>;
  /** The number that a member gave as their own. */
  numberOf(memberId: string): string | null;
  /** Pending until every phone that the entry is for has it. Follows the lists' and the family's state. */
  delivery(entry: ListEntry): 'pending' | 'applied';
}
