import {Refusal} from '@kithbell/contract/errors';
import {
  keyPaths,
  type KeyGrant,
  type KeyNotice,
  type Link,
} from '@kithbell/contract/keys';
import {SECOND} from '@kithbell/contract/time';
import {
  collection,
  doc,
  onSnapshot,
  query,
  where,
  type Query,
} from 'firebase/firestore';
import {createStore} from 'zustand/vanilla';
import {keepListening} from '../core/listen';
import type {Core, Watched} from '../core/types';
import {isKeyNotice} from './vault';

/** What the server holds for this phone, none of it trusted. Each part is missing until heard. */
export interface Relayed {
  notice?: KeyNotice | null;
  grants?: Map<string, KeyGrant>;
  links?: Map<string, Link>;
}

export interface Relay {
  state: Watched<Relayed>;
  /** Returns a function that stops listening. */
  listen(familyId: string, userId: string): () => void;
  /** Resolves once every part has been heard, or rejects with `unavailable`. */
  heard(): Promise<void>;
}

const PATIENCE = 15 * SECOND;

// Offline, Firestore answers "nothing" from its empty cache. This option also
// reports the server's answer when that turns out to be the same.
const WITH_SOURCE = {includeMetadataChanges: true};

export function createRelay({ports, lifetime, identity}: Core): Relay {
  const state = createStore<Relayed>(() => ({}));

  function watch<Stored>(
    source: Query,
    read: (documents: Map<string, Stored>) => Relayed,
  ): () => void {
    return keepListening(lifetime, onError =>
      onSnapshot(
        source,
        WITH_SOURCE,
        ({docs, metadata}) => {
          if (!metadata.fromCache) {
            state.setState(
              read(new Map(docs.map(each => [each.id, each.data() as Stored]))),
            );
          }
        },
        onError,
      ),
    );
  }

  function listen(familyId: string, userId: string): () => void {
    const db = ports.backend.firestore();
    const notice = doc(db, keyPaths.notice(familyId));
    const ownGrants = query(
      collection(db, keyPaths.grants(familyId)),
      where('userId', '==', userId),
      where('deviceId', '==', identity.deviceId()),
    );
    const stops = [
      watch<KeyGrant>(ownGrants, grants => ({grants})),
      watch<Link>(collection(db, keyPaths.links(familyId)), links => ({links})),
      watch<unknown>(notice.parent, notices => {
        // It is stored with the keyring, which a malformed one would make unreadable.
        const current = notices.get(notice.id);
        return {notice: isKeyNotice(current) ? current : null};
      }),
    ];
    return () => stops.forEach(stop => stop());
  }

  function heard(): Promise<void> {
    return new Promise((resolve, reject) => {
      const unsubscribe = state.subscribe(check);
      const cancelTimer = lifetime.after(
        ports.network.isOnline() ? PATIENCE : 0,
        () => {
          unsubscribe();
          reject(new Refusal('unavailable'));
        },
      );
      function check({notice, grants, links}: Relayed): void {
        if (notice !== undefined && grants && links) {
          unsubscribe();
          cancelTimer();
          resolve();
        }
      }
      check(state.getState());
    });
  }

  return {state, listen, heard};
}
