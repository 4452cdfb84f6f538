import type {Service, Watched} from '../core/types';

export interface Account {
  userId: string;
  /** Null until one is added. Without it the account cannot be recovered. */
  email: string | null;
}

export interface SessionState {
  account: Account | null;
  /**
   * Firebase ended the sign-in, as it does after a password reset. The phone
   * still protects, and reaches the family again after `signInWithEmail`.
   */
  signInLost: boolean;
}

export interface Session extends Service {
  /** Read from storage first, so a phone that starts offline is still signed in. */
  state: Watched<SessionState>;
  signIn(): Promise<void>;
  signInWithEmail(email: string, password: string): Promise<void>;
  addEmail(email: string, password: string): Promise<void>;
  sendPasswordReset(email: string): Promise<void>;
  /** Both end by wiping the phone, after which the runtime holds new services. */
  signOut(): Promise<void>;
  deleteAccount(): Promise<void>;
}
