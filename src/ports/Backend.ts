import type {Auth} from 'firebase/auth';
import type {Firestore} from 'firebase/firestore';

/** The getters start Firebase on first use, so that a ringing call need not wait for it. */
export interface Backend {
  auth(): Auth;
  firestore(): Firestore;
  /** Without a trailing slash. */
  functionsUrl: string;
  fetch(url: string, init: RequestInit): Promise<Response>;
}

export interface Network {
  isOnline(): boolean;
  /** Also fires, with true, on moving from one network straight to another. */
  onChange(listener: (online: boolean) => void): () => void;
}
