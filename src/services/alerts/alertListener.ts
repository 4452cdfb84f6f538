import {
  alertsPath,
  type Alert,
  type AlertReach,
} from '@kithbell/contract/alerts';
import {MINUTE} from '@kithbell/contract/time';
import type {Instant} from '@kithbell/contract/vocabulary';
import {
  and,
  collection,
  onSnapshot,
  or,
  query,
  where,
  type QuerySnapshot,
} from 'firebase/firestore';
import {isNumber} from '../core/guards';
import {keepListening} from '../core/keepListening';
import type {Core} from '../core/types';

const HEARD_THROUGH = 'alerts/heardThrough';
/** A change is dated just before it commits, so a slow one can land behind a later one. A function has a minute at most. */
const OVERLAP = MINUTE;
/** Past this the listener starts afresh, so that reconnecting never fetches weeks of old changes. */
const MAX_OLD_CHANGES = 5;

export interface AlertScope {
  familyId: string;
  memberId: string;
  reach: AlertReach;
  phoneAddedAt: Instant;
}

export interface AlertListener {
  load(): Promise<void>;
  /** Returns a function that stops it. */
  listen(scope: AlertScope): () => void;
}

/** Hears of every alert made or changed since this phone last listened, whatever page it is on. */
export function createAlertListener(
  {data, lifetime, ports}: Core,
  onChanges: (changed: Alert[], goneIds: string[]) => Promise<void>,
): AlertListener {
  let heardThrough = 0;

  async function take(snapshot: QuerySnapshot): Promise<void> {
    const changes = snapshot.docChanges();
    const changed = changes
      .filter(({type}) => type !== 'removed')
      .map(change => change.doc.data() as Alert);
    const goneIds = changes
      .filter(({type}) => type === 'removed')
      .map(change => change.doc.id);
    await onChanges(changed, goneIds);

    const latest = changed.reduce(
      (at, each) => Math.max(at, each.updatedAt),
      0,
    );
    if (latest > heardThrough && !snapshot.metadata.fromCache) {
      heardThrough = latest;
      await data.write({[HEARD_THROUGH]: latest});
    }
  }

  function listen({
    familyId,
    memberId,
    reach,
    phoneAddedAt,
  }: AlertScope): () => void {
    const alerts = collection(ports.backend.firestore(), alertsPath(familyId));
    const own = where('memberId', '==', memberId);
    const received = where('recipientIds', 'array-contains', memberId);
    const readable = {all: [], own: [own], addressed: [or(own, received)]};
    const since = (): Instant => Math.max(heardThrough, phoneAddedAt) - OVERLAP;

    function onChange(snapshot: QuerySnapshot): void {
      lifetime.run(() => take(snapshot));
      const old = snapshot.docs.filter(
        each => each.get('updatedAt') <= since(),
      );
      if (old.length > MAX_OLD_CHANGES) {
        stop();
        stop = open();
      }
    }

    const open = (): (() => void) =>
      keepListening(lifetime, onError =>
        onSnapshot(
          query(
            alerts,
            and(...readable[reach], where('updatedAt', '>', since())),
          ),
          onChange,
          onError,
        ),
      );
    let stop = open();
    return () => stop();
  }

  return {
    listen,
    async load() {
      heardThrough = (await data.read(HEARD_THROUGH, isNumber)) ?? 0;
    },
  };
}
