import {createStore} from 'zustand/vanilla';
import {shallow} from 'zustand/vanilla/shallow';
import type {CheckEvent} from '../../domain/types';
import type {Needs} from '../Services';
import {countsOn, nextMidnight} from './dayCounts';
import {isEvent} from './eventGuard';
import type {Activity, ActivityState} from './types';

/** Each event has a key of its own, so saving one rewrites no other. */
const KEY_PREFIX = 'activity/';
export const MAX_EVENTS = 1000;
/** With the keys, this keeps the stored history under 1 MB. */
const MAX_CHARACTERS = 850_000;
/** Lets a call that woke the app be answered first. */
const READ_AFTER_MS = 100;

const sizeOf = (event: CheckEvent): number => JSON.stringify(event).length;

export function createActivity({core}: Needs): Activity {
  const {data, lifetime} = core;
  const state = createStore<ActivityState>(() => ({
    status: 'loading',
    events: [],
    today: countsOn(0, []),
  }));
  let characters = 0;
  let reading: Promise<void> | undefined;
  let cancelMidnight: (() => void) | undefined;

  function publish(changes: Partial<ActivityState>): void {
    const next = {...state.getState(), ...changes};
    const today = countsOn(core.now(), next.events);
    state.setState(shallow(today, next.today) ? next : {...next, today});
  }

  /** Drops the oldest events that don't fit, and returns their removal from storage. */
  function trim(events: CheckEvent[]): Record<string, undefined> {
    const removals: Record<string, undefined> = {};
    while (events.length > MAX_EVENTS || characters > MAX_CHARACTERS) {
      const oldest = events.pop() as CheckEvent;
      characters -= sizeOf(oldest);
      removals[KEY_PREFIX + oldest.id] = undefined;
    }
    return removals;
  }

  async function read(): Promise<void> {
    const stored = await data.readAll(KEY_PREFIX, isEvent).catch(() => null);
    if (!stored) {
      publish({status: 'error'});
      return;
    }
    state.getState().events.forEach(event => stored.set(event.id, event));
    const events = [...stored.values()].sort((a, b) => b.at - a.at);
    characters = events.reduce((sum, event) => sum + sizeOf(event), 0);
    const removals = trim(events);
    publish({status: 'ready', events});
    lifetime.run(() => data.write(removals));
  }

  async function history(): Promise<readonly CheckEvent[]> {
    await (reading ??= read());
    return state.getState().events;
  }

  function countToday(): void {
    publish({});
    cancelMidnight?.();
    cancelMidnight = lifetime.after(
      nextMidnight(core.now()) - core.now(),
      countToday,
    );
  }

  return {
    state,
    history,
    start() {
      lifetime.after(READ_AFTER_MS, history);
      lifetime.onWake(countToday);
    },
    reload() {
      publish({status: 'loading'});
      return (reading = read());
    },
    save(event) {
      const before = state.getState().events;
      const replaced = before.find(({id}) => id === event.id);
      const events = before.map(each => (each === replaced ? event : each));
      if (!replaced) {
        const place = events.findIndex(({at}) => at <= event.at);
        events.splice(place < 0 ? events.length : place, 0, event);
      }
      characters += sizeOf(event) - (replaced ? sizeOf(replaced) : 0);
      const removals = trim(events);
      publish({events});
      return data.write({[KEY_PREFIX + event.id]: event, ...removals});
    },
  };
}
