import type {Roster} from '@kithbell/contract/roster';
import {createStore} from 'zustand/vanilla';
import type {Watched} from '../core/types';
import type {Needs} from '../Services';
import {unansweredDeparture} from '../session/departure';
import {isRoster} from './storedRoster';
import type {FamilyState, Household} from './types';

const KEY = 'household';

export interface HouseholdStore {
  state: Watched<FamilyState>;
  load(): Promise<void>;
  /** Takes the server's word, never a guess: a phone that it no longer lists is wiped. */
  accept(roster: Roster | null): Promise<void>;
  /** Has no effect once the server has answered. */
  showWaiting(phase: 'loading' | 'unreachable'): void;
}

/** Keeps the old object when nothing in it changed, so that a heartbeat wakes only those who watch the phones. */
function reusing<Value>(old: Value | undefined, next: Value): Value {
  return old && JSON.stringify(old) === JSON.stringify(next) ? old : next;
}

export function createHouseholdStore({
  core,
  session,
}: Needs<'session'>): HouseholdStore {
  const state = createStore<FamilyState>(() => ({
    phase: 'signedOut',
    household: null,
  }));

  function stateFor(roster: Roster | null): FamilyState {
    const thisPhone = roster?.devices.find(
      ({id}) => id === core.identity.deviceId(),
    );
    const userId =
      session.state.getState().account?.userId ?? thisPhone?.userId;
    const me = roster?.members.find(member => member.userId === userId);
    if (!roster || !me) {
      return {phase: 'noFamily', household: null};
    }
    const old = state.getState().household;
    const household: Household = {
      family: reusing(old?.family, roster.family),
      members: reusing(old?.members, roster.members),
      devices: reusing(old?.devices, roster.devices),
      me: reusing(old?.me, me),
    };
    const registered = thisPhone?.memberId === me.id;
    return {phase: registered ? 'active' : 'newPhone', household};
  }

  return {
    state,
    async load() {
      const stored = stateFor((await core.data.read(KEY, isRoster)) ?? null);
      if (stored.phase === 'active') {
        state.setState(stored, true);
      } else if (session.state.getState().account) {
        state.setState({phase: 'loading', household: null}, true);
      }
    },
    async accept(roster) {
      if (core.lifetime.ended) {
        return;
      }
      const next = stateFor(roster);
      if (next.phase === 'active') {
        state.setState(next, true);
        // The server has the change, and a failed save is retried and shown by itself.
        await core.data.write({[KEY]: roster}).catch(() => undefined);
      } else if (state.getState().phase === 'active') {
        await core.wipe((await unansweredDeparture(core)) ?? 'removed');
      } else {
        state.setState(next, true);
      }
    },
    showWaiting(phase) {
      const current = state.getState();
      if (
        session.state.getState().account &&
        !current.household &&
        current.phase !== 'noFamily'
      ) {
        state.setState({phase, household: null}, true);
      }
    },
  };
}
