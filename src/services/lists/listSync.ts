import {Refusal, type RefusalCode} from '@kithbell/contract/errors';
import {listPaths, type ListHead} from '@kithbell/contract/lists';
import {doc} from 'firebase/firestore';
import {keepTrying} from '../core/keepTrying';
import {watchQuery} from '../core/watchQuery';
import {listenWhileActive, type Place} from '../family/listenWhileActive';
import type {Needs} from '../Services';
import {pullChanges} from './pullChanges';
import {pushChanges} from './pushChanges';
import type {Replica} from './replica';
import {resealEntries} from './resealEntries';
import type {ListEntry} from './types';

export interface ListSync {
  start(): void;
  /** Sends what is waiting, now or when it can. */
  send(): void;
  /** Also waits for one try, and rejects if the server turned any of these changes back. */
  confirm(changed: ListEntry[]): Promise<void>;
}

export function createListSync(
  services: Needs<'family' | 'keys'>,
  replica: Replica,
): ListSync {
  const {core, family, keys} = services;
  const {lifetime} = core;
  const awaited = new Map<string, RefusalCode | null>();
  let resealedVersion = 0;

  const push = (): Promise<void> =>
    pushChanges(services, replica, (entryId, code) => {
      if (awaited.has(entryId)) {
        awaited.set(entryId, code);
      }
    });

  const isActive = (): boolean => family.state.getState().phase === 'active';

  // In turn, so that an older page of changes never undoes a newer edit.
  const exchange = keepTrying(lifetime, async () => {
    if (isActive() && keys.state.getState().linked) {
      await push().finally(() => pullChanges(services, replica));
    }
  });

  const reseal = keepTrying(lifetime, async () => {
    const {canSeal, keyVersion} = keys.state.getState();
    const isAdmin = family.state.getState().household?.me.role === 'admin';
    if (isActive() && isAdmin && canSeal && keyVersion !== resealedVersion) {
      await resealEntries(services, replica, keyVersion);
      resealedVersion = keyVersion;
    }
  });

  const syncAll = (): Promise<unknown> => Promise.all([exchange(), reseal()]);

  function watchHead({familyId}: Place): () => void {
    const head = doc(core.ports.backend.firestore(), listPaths.head(familyId));
    return watchQuery<ListHead>(lifetime, head.parent, heads => {
      const revision = heads.get(head.id)?.revision ?? 0;
      if (revision > replica.progress.appliedRevision) {
        lifetime.run(exchange);
      }
    });
  }

  return {
    start() {
      lifetime.onWake(syncAll);
      lifetime.follow(
        family.state,
        ({phase, household}) => [phase, household?.me.mode, household?.me.role],
        () => lifetime.run(syncAll),
      );
      lifetime.follow(
        keys.state,
        ({linked, keyVersion, canSeal}) => [linked, keyVersion, canSeal],
        () => lifetime.run(syncAll),
      );
      listenWhileActive(lifetime, family.state, watchHead);
    },
    send: () => lifetime.run(exchange),
    async confirm(changed) {
      changed.forEach(({id}) => awaited.set(id, null));
      await exchange();
      const refusal = changed.map(({id}) => awaited.get(id)).find(Boolean);
      changed.forEach(({id}) => awaited.delete(id));
      if (refusal) {
        throw new Refusal(refusal);
      }
    },
  };
}
