import {Refusal} from '@kithbell/contract/errors';
import {
  keyPaths,
  type KeyGrant,
  type KeyNotice,
  type Link,
} from '@kithbell/contract/keys';
import {SECOND} from '@kithbell/contract/time';
import {collection, doc, query, where} from 'firebase/firestore';
import {createStore} from 'zustand/vanilla';
import type {Core, Watched} from '../core/types';
import {watchQuery} from '../core/watchQuery';
import type {Place} from '../family/listenWhileActive';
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
  listen(place: Place): () => void;
  /** Resolves once every part has been heard, or rejects with `unavailable`. */
  heard(): Promise<void>;
}

const PATIENCE = 15 * SECOND;

export function createRelay({ports, lifetime, identity}: Core): Relay {
  const state = createStore<Relayed>(() => ({}));

  function listen({familyId, userId}: Place): () => void {
    const db = ports.backend.firestore();
    const notice = doc(db, keyPaths.notice(familyId));
    const ownGrants = query(
      collection(db, keyPaths.grants(familyId)),
      where('userId', '==', userId),
      where('deviceId', '==', identity.deviceId()),
    );
    const stops = [
      watchQuery<KeyGrant>(lifetime, ownGrants, grants =>
        state.setState({grants}),
      ),
      watchQuery<Link>(
        lifetime,
        collection(db, keyPaths.links(familyId)),
        links => state.setState({links}),
      ),
      watchQuery(lifetime, notice.parent, notices => {
        // It is stored with the keyring, which a malformed one would make unreadable.
        const current = notices.get(notice.id);
        state.setState({notice: isKeyNotice(current) ? current : null});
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
