import type {Platform} from '@kithbell/contract/vocabulary';
import {createModelScorer} from '@kithbell/model';
import {createStore, type StoreApi} from 'zustand/vanilla';
import type {Runtime} from '../../src/services/runtime';
import type {Services} from '../../src/services/Services';
import {createLocalBilling, type LocalBilling} from '../standIns/localBilling';
import {
  createSimulatedPhone,
  type SimulatedPhone,
} from '../standIns/phone/simulatedPhone';
import type {SystemState} from '../standIns/phone/systemState';
import {servicesOf, until} from '../until';

interface SavedPhone {
  storageName: string;
  system: Partial<SystemState>;
}

interface SlotState {
  device: SimulatedPhone;
  storageName: string;
  /** A new one reloads the phone's frame. */
  bootId: string;
  /** Set by the phone's frame. */
  runtime: Runtime | null;
}

/** A place on the stage that holds one phone. */
export interface Slot {
  state: StoreApi<SlotState>;
  billing: LocalBilling;
  /** Waits for the app to open. */
  services(): Promise<Services>;
  restart(): Promise<void>;
  /** Swaps in a phone that is new out of its box. */
  replace(platform: Platform): Promise<void>;
}

export function createSlot(index: number, locale: string): Slot {
  const key = `phone-${index}`;

  const newPhone = (platform: Platform): SavedPhone => ({
    storageName: crypto.randomUUID(),
    system: {platform, locale},
  });

  function boot({storageName, system}: SavedPhone): SlotState {
    const device = createSimulatedPhone(system, {scorer: createModelScorer()});
    const save = (): void =>
      localStorage.setItem(
        key,
        JSON.stringify({storageName, system: device.system.getState()}),
      );
    save();
    device.system.subscribe(save);
    // The stage always shows the app, as if its owner came straight back from Safari.
    device.system.subscribe((now, before) => {
      if (now.stoppedPages.length > before.stoppedPages.length) {
        void device.wake();
      }
    });
    return {device, storageName, bootId: crypto.randomUUID(), runtime: null};
  }

  const saved: SavedPhone | null = JSON.parse(
    localStorage.getItem(key) ?? 'null',
  );
  const state = createStore(() => boot(saved ?? newPhone('android')));

  async function powerOff(): Promise<void> {
    const {runtime} = state.getState();
    state.setState({runtime: null});
    await runtime?.stop();
  }

  return {
    state,
    billing: createLocalBilling(),
    async services() {
      await until(state, ({runtime}) => runtime !== null);
      const runtime = state.getState().runtime!;
      await until(runtime.state, ({status}) => status === 'ready');
      return servicesOf(runtime);
    },
    async restart() {
      await powerOff();
      const {storageName, device} = state.getState();
      state.setState(boot({storageName, system: device.system.getState()}));
    },
    async replace(platform) {
      await powerOff();
      state.setState(boot(newPhone(platform)));
    },
  };
}
