import type {Instant} from '@kithbell/contract/vocabulary';
import {createStore} from 'zustand/vanilla';
import {isNumber, recordOf} from '../core/guards';
import type {Needs} from '../Services';
import type {TipProgress} from './types';

const KEY = 'tipProgress';

export function createTipProgress({core}: Needs): TipProgress {
  const state = createStore<{doneAt: Record<string, Instant>}>(() => ({
    doneAt: {},
  }));
  return {
    state,
    async load() {
      const doneAt = await core.data.read(KEY, recordOf(isNumber));
      state.setState({doneAt: doneAt ?? {}});
    },
    markDone(tipId) {
      const doneAt = {[tipId]: core.now(), ...state.getState().doneAt};
      state.setState({doneAt});
      return core.data.write({[KEY]: doneAt});
    },
  };
}
