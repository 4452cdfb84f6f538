import {initializeApp, type FirebaseOptions} from 'firebase/app';
import {initializeAuth, type Auth, type Persistence} from 'firebase/auth';
import {getFirestore, type Firestore} from 'firebase/firestore';
import type {Backend} from '../../ports/Backend';

export interface BackendSettings {
  options: FirebaseOptions;
  functionsUrl: string;
  /** Where the sign-in is kept. */
  persistence(): Persistence;
  appName?: string;
  /** Each runs once, before first use. */
  prepareAuth?(auth: Auth): void;
  prepareFirestore?(firestore: Firestore): void;
}

function once<Value>(
  make: () => Value,
  prepare?: (made: Value) => void,
): () => Value {
  let made: Value | undefined;
  return () => {
    if (made === undefined) {
      made = make();
      prepare?.(made);
    }
    return made;
  };
}

export function createBackend(settings: BackendSettings): Backend {
  const app = once(() => initializeApp(settings.options, settings.appName));
  const auth = once(
    () => initializeAuth(app(), {persistence: settings.persistence()}),
    settings.prepareAuth,
  );
  return {
    auth,
    // Auth starts first, or Firestore would begin signed out.
    firestore: once(() => getFirestore(auth().app), settings.prepareFirestore),
    functionsUrl: settings.functionsUrl,
    fetch: (url, init) => fetch(url, init),
  };
}
