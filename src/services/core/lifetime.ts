import {isRefusal} from '@kithbell/contract/errors';
import {shallow} from 'zustand/vanilla/shallow';
import type {Clock} from '../../ports/Clock';
import type {Lifetime} from './types';

export interface LifetimeControls extends Lifetime {
  wake(): Promise<void>;
  end(): void;
}

export function createLifetime(clock: Clock): LifetimeControls {
  const cleanUps = new Set<() => void>();
  const wakeWork = new Set<() => unknown>();
  const running = new Set<Promise<void>>();
  let ended = false;

  async function attempt(work: () => unknown): Promise<void> {
    try {
      await work();
    } catch (error) {
      if (!ended && !isRefusal(error)) {
        console.error('Background work failed', error);
      }
    }
  }

  function run(work: () => unknown): void {
    if (!ended) {
      const task = attempt(work).then(() => {
        running.delete(task);
      });
      running.add(task);
    }
  }

  function onEnd(cleanUp: () => void): void {
    if (ended) {
      cleanUp();
    } else {
      cleanUps.add(cleanUp);
    }
  }

  function after(delayMs: number, work: () => unknown): () => void {
    const cancel = (): void => {
      cleanUps.delete(cancel);
      cancelTimer();
    };
    const cancelTimer = clock.after(delayMs, () => {
      cleanUps.delete(cancel);
      run(work);
    });
    onEnd(cancel);
    return cancel;
  }

  function every(intervalMs: number, work: () => unknown): void {
    after(intervalMs, () => {
      every(intervalMs, work);
      return work();
    });
  }

  async function settled(): Promise<void> {
    while (running.size > 0) {
      await Promise.all(running);
    }
  }

  const follow: Lifetime['follow'] = (store, select, effect) => {
    let selected = select(store.getState());
    let undo: (() => void) | void;
    const unsubscribe = store.subscribe(() => {
      const next = select(store.getState());
      if (!shallow(next, selected)) {
        selected = next;
        undo?.();
        undo = effect(next);
      }
    });
    undo = effect(selected);
    onEnd(() => {
      unsubscribe();
      undo?.();
    });
  };

  return {
    get ended() {
      return ended;
    },
    onEnd,
    after,
    every,
    run,
    settled,
    follow,
    onWake(work) {
      wakeWork.add(work);
      return () => wakeWork.delete(work);
    },
    wake() {
      [...wakeWork].forEach(run);
      return settled();
    },
    end() {
      ended = true;
      cleanUps.forEach(cleanUp => cleanUp());
      cleanUps.clear();
    },
  };
}
