import type {Roster} from '@kithbell/contract/roster';
import {disableNetwork, enableNetwork} from 'firebase/firestore';
import {createTurns} from '../core/createTurns';
import {keepTrying} from '../core/keepTrying';
import {keepListening} from '../core/keepListening';
import {oneAtATime} from '../core/oneAtATime';
import type {Needs} from '../Services';
import {forgetDeparture, unansweredDeparture} from '../session/departure';
import type {SessionState} from '../session/types';
import {hasPhoneGone} from './hasPhoneGone';
import type {HouseholdStore} from './householdStore';
import {listenToRoster} from './listenToRoster';
import {listenWhileActive, type Place} from './listenWhileActive';

export interface HouseholdSync {
  start(): void;
  refresh(): Promise<void>;
  /** Refreshes in the background, for as long as that takes. */
  retry(): void;
  /** Sends a request, and takes in the roster that it answers with. */
  apply(request: () => Promise<Roster | null>): Promise<void>;
}

export function createHouseholdSync(
  {core, session}: Needs<'session'>,
  store: HouseholdStore,
): HouseholdSync {
  const {lifetime, server} = core;
  const {backend, network} = core.ports;
  const inTurn = createTurns();
  let snapshots = 0;

  function revisionsAhead({family}: Roster): number {
    return (
      family.revision - (store.state.getState().household?.family.revision ?? 0)
    );
  }

  async function send(request: () => Promise<Roster | null>): Promise<void> {
    const snapshotsBefore = snapshots;
    const roster = await request();
    // A snapshot that came meanwhile may be the newer, and then none would follow to put this right.
    if (
      !roster ||
      snapshots === snapshotsBefore ||
      revisionsAhead(roster) > 0
    ) {
      await store.accept(roster);
    }
  }

  /** In turn, so that a slow "no family" cannot arrive after a join and read as a removal. */
  function apply(request: () => Promise<Roster | null>): Promise<void> {
    return inTurn(() => send(request));
  }

  const refresh = oneAtATime(async () => {
    if (!session.state.getState().account) {
      return;
    }
    try {
      const departure = await unansweredDeparture(core);
      await apply(() => server.call('getRoster', {}));
      if (departure && store.state.getState().phase === 'active') {
        await forgetDeparture(core);
      }
    } finally {
      store.showWaiting('unreachable');
    }
  });

  /** A password reset or a deletion can end the sign-in before this phone hears of its removal. */
  async function wipeIfRemoved(): Promise<void> {
    const {household} = store.state.getState();
    if (household && (await hasPhoneGone(core, household.family.id))) {
      await store.accept(null);
    }
  }

  // Reconnecting and signing in each start this again, so neither is waited for here.
  const catchUp = keepTrying(lifetime, async () => {
    if (!network.isOnline()) {
      store.showWaiting('unreachable');
    } else if (session.state.getState().signInLost) {
      await wipeIfRemoved();
    } else {
      await refresh();
    }
  });

  function retry(): void {
    store.showWaiting('loading');
    lifetime.run(catchUp);
  }

  function listen(place: Place): () => void {
    return keepListening(lifetime, reopen =>
      listenToRoster(backend.firestore(), place, {
        onRoster(roster) {
          if (!roster || revisionsAhead(roster) >= 0) {
            snapshots += 1;
            lifetime.run(() => store.accept(roster));
          }
        },
        // A removal and an expired token look alike from here, so ask which it is.
        onError() {
          reopen();
          lifetime.run(catchUp);
        },
      }),
    );
  }

  /** Firestore cannot see a phone's connectivity, and would wait up to a minute before trying again. */
  async function reconnect(): Promise<void> {
    if (network.isOnline() && store.state.getState().phase === 'active') {
      const db = backend.firestore();
      // Queued as a pair: two enables in a row make the SDK open a second stream and stall.
      await Promise.all([disableNetwork(db), enableNetwork(db)]);
    }
  }

  function onSessionChange(now: SessionState, before: SessionState): void {
    // Adding an email is a new sign-in too, which the rules refuse until the server has seen it.
    if (!now.signInLost && now.account !== before.account) {
      retry();
    }
    // With no family to protect there is nothing to keep, and Welcome is the way back in.
    if (now.signInLost && store.state.getState().phase !== 'active') {
      lifetime.run(async () =>
        core.wipe((await unansweredDeparture(core)) ?? 'signedOut'),
      );
    }
  }

  return {
    apply,
    refresh,
    retry,
    start() {
      lifetime.onWake(catchUp);
      lifetime.onEnd(session.state.subscribe(onSessionChange));
      lifetime.onEnd(network.onChange(() => lifetime.run(reconnect)));
      listenWhileActive(lifetime, store.state, listen);
    },
  };
}
