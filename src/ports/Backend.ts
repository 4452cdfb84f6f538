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
  onChange(listener: (online: boolean) => void): () => void;
}
