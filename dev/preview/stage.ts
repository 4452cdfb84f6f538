import {createStore, type StoreApi} from 'zustand/vanilla';
import {createEmulatorCatchUp, type EmulatorCatchUp} from '../emulatorCatchUp';
import type {CheckoutOutcome} from '../standIns/localBilling';
import {createLocalPush, type LocalPush} from '../standIns/localPush';
import {loadReadyFamily} from './readyFamily';
import {createSlot, type Slot} from './slot';

export interface StageState {
  width: number;
  height: number;
  textScale: number;
  purchase: CheckoutOutcome;
  readyFamily: 'none' | 'loading' | 'loaded' | 'failed';
}

/** The world outside the phones. */
export interface Stage {
  state: StoreApi<StageState>;
  slots: Slot[];
  push: LocalPush;
  catchUp: EmulatorCatchUp;
  loadReadyFamily(): Promise<void>;
}

export function createStage(query: URLSearchParams): Stage {
  const figure = (name: string, usual: number): number =>
    Number(query.get(name)) || usual;
  const slots = Array.from({length: figure('phones', 3)}, (_, index) =>
    createSlot(index, query.get('locale') ?? 'en-US'),
  );
  const state = createStore<StageState>(() => ({
    width: figure('width', 375),
    height: figure('height', 760),
    textScale: figure('textScale', 1),
    purchase: 'succeeds',
    readyFamily: 'none',
  }));
  state.subscribe(({purchase}) =>
    slots.forEach(slot => slot.billing.setOutcome(purchase)),
  );

  return {
    state,
    slots,
    push: createLocalPush(),
    catchUp: createEmulatorCatchUp(),
    async loadReadyFamily() {
      state.setState({readyFamily: 'loading', purchase: 'succeeds'});
      try {
        await loadReadyFamily(slots.slice(0, 3));
        state.setState({readyFamily: 'loaded'});
      } catch (error) {
        console.error(error);
        state.setState({readyFamily: 'failed'});
      }
    },
  };
}
