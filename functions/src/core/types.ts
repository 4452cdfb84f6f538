import type {CallInput, CallName, CallReply} from '@kithbell/contract/calls';
import type {Instant, Subscription} from '@kithbell/contract/vocabulary';
import type {Auth} from 'firebase-admin/auth';
import type {Firestore} from 'firebase-admin/firestore';

export interface VerifiedPurchase extends Subscription {
  /** The same across renewals, so that one purchase serves one family. */
  purchaseId: string;
}

export interface PurchaseVerifier {
  /** Null when the receipt is not genuine. Rejects when the store cannot be reached. */
  verify(receipt: string): Promise<VerifiedPurchase | null>;
}

export interface ServerOptions {
  /** Without one, every purchase is refused. */
  purchaseVerifier?: PurchaseVerifier;
  /** A report from a family younger than this waits as long before it counts. */
  newFamilyWaitMs?: number;
}

export interface ServerContext extends ServerOptions {
  db: Firestore;
  auth: Auth;
  now(): Instant;
  reportSecret(): string;
}

/** Enough for what the operator's command shares with the handlers and jobs. */
export type Store = Pick<ServerContext, 'db' | 'now'>;

export interface Caller {
  /** From the verified ID token. */
  userId: string;
  /** The token's `auth_time`, which tells one phone's sign-in from a later one. */
  signedInAt: Instant;
  /** The phone's own claim; `requireMember` checks it by the secret. */
  deviceId: string;
  secretHash: string;
}

export type Handler<Name extends CallName> = (
  input: CallInput<Name>,
  caller: Caller,
  context: ServerContext,
) => Promise<CallReply<Name>>;

export type Handlers<Names extends CallName = CallName> = {
  [Name in Names]: Handler<Name>;
};

/** Must be safe to interrupt, and to run twice at once. */
export interface Job {
  everyMinutes: number;
  run(context: ServerContext): Promise<void>;
}
