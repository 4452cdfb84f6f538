import {createStore} from 'zustand/vanilla';
import {shallow} from 'zustand/vanilla/shallow';
import type {CheckEvent} from '../../domain/types';
import type {Needs} from '../Services';
import {countFor, countsOn, nextMidnight} from './dayCounts';
import {isEvent} from './eventGuard';
import type {Activity, ActivityState} from './types';

/** Each event has a key of its own, so saving one rewrites no other. */
const KEY_PREFIX = 'activity/';
export const MAX_EVENTS = 1000;
/** With the keys, this keeps the stored history under 1 MB. */
const MAX_CHARACTERS = 850_000;
/** Lets a call that woke the app be answered first. */
const READ_AFTER_MS = 100;

export function createActivity({core}: Needs): Activity {
  const {data, lifetime} = core;
  const state = createStore<ActivityState>(() => ({
    status: 'loading',
    events: [],
    today: countsOn(0, []),
  }));
  const sizes = new Map<string, number>();
  let characters = 0;
  let reading: Promise<void> | undefined;
  let cancelMidnight: (() => void) | undefined;

  function publish(changes: Partial<ActivityState>): void {
    const next = {...state.getState(), ...changes};
    const today = countsOn(core.now(), next.events);
    state.setState(shallow(today, next.today) ? next : {...next, today});
  }

  function weigh(event: CheckEvent): void {
    const size = JSON.stringify(event).length;
    characters += size - (sizes.get(event.id) ?? 0);
    sizes.set(event.id, size);
  }

  /** Drops the oldest events that don't fit, and returns their removal from storage. */
  function trim(events: CheckEvent[]): Record<string, undefined> {
    const removals: Record<string, undefined> = {};
    while (events.length > MAX_EVENTS || characters > MAX_CHARACTERS) {
      const {id} = events.pop() as CheckEvent;
      characters -= sizes.get(id) ?? 0;
      sizes.delete(id);
      removals[KEY_PREFIX + id] = undefined;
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
    events.forEach(weigh);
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
      const events = [...state.getState().events];
      const replaces = sizes.has(event.id);
      if (replaces) {
        events[events.findIndex(({id}) => id === event.id)] = event;
      } else {
        const place = events.findIndex(({at}) => at <= event.at);
        events.splice(place < 0 ? events.length : place, 0, event);
      }
      weigh(event);
      const removals = trim(events);
      (replaces || countFor(event) ? publish : state.setState)({events});
      return data.write({[KEY_PREFIX + event.id]: event, ...removals});
    },
  };
}
