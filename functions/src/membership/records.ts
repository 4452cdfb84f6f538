import type {OpenInvite} from '@kithbell/contract/invites';
import type {Instant, Subscription} from '@kithbell/contract/vocabulary';

// No phone reads these collections.

export const INVITES = 'invites';
export const CODE_GUESSES = 'codeGuesses';
export const PURCHASES = 'purchases';
export const ERASURES = 'erasures';

export const invitePath = (code: string): string => `${INVITES}/${code}`;

export const guessesPath = (userId: string): string =>
  `${CODE_GUESSES}/${userId}`;

export interface Invite extends OpenInvite {
  familyId: string;
  /** These two are user ids. */
  createdBy: string;
  usedBy: string | null;
  requestId: string;
}

export interface CodeGuesses {
  wrongAt: Instant[];
  expiresAt: Instant;
}

/** Binds a store purchase, or the operator's grant, to one family. */
export interface Purchase extends Subscription {
  id: string;
  familyId: string;
  /** Null for the operator's grant. */
  receipt: string | null;
  recheckAt: Instant | null;
}
