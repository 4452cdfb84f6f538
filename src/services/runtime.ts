import {createStore} from 'zustand/vanilla';
import type {Ports} from '../ports/Ports';
import {answerWaitingCall} from './core/answerWaitingCall';
import {createCore, type CoreControls} from './core/createCore';
import {erasePhone, wasEraseInterrupted} from './core/erasePhone';
import type {Service, Watched, WipeReason} from './core/types';
import {createServices} from './createServices';
import type {Services} from './Services';

export type RuntimeState =
  | {status: 'starting' | 'failed'; services: null}
  /** `wipedBecause` lets Welcome say why the phone is empty again. */
  | {status: 'ready'; services: Services; wipedBecause: WipeReason | null};

/** The running app without its screens. */
export interface Runtime {
  ports: Ports;
  state: Watched<RuntimeState>;
  /** Tries again after the phone's storage could not be read. */
  retry(): void;
  stop(): Promise<void>;
}

export function startRuntime(ports: Ports): Runtime {
  const state = createStore<RuntimeState>(() => ({
    status: 'starting',
    services: null,
  }));
  let current: CoreControls | null = null;
  let retryReason: WipeReason | null = null;
  let launching = launch(null);

  async function open(wipedBecause: WipeReason | null): Promise<void> {
    const controls = createCore(ports, wipe);
    current = controls;
    const services = createServices(controls.core);
    const {core, ...others} = services;
    const {lifetime} = core;
    const all: Service[] = Object.values(others);

    await controls.load();
    for (const service of all) {
      await service.load?.();
    }
    lifetime.run(async () => {
      // Starting loads Firebase, which would hold the answer up.
      await answerWaitingCall(core, services.protection.handlers);
      for (const service of [...all, controls]) {
        lifetime.run(() => service.start?.());
      }
    });
    state.setState({status: 'ready', services, wipedBecause}, true);
  }

  async function launch(wipedBecause: WipeReason | null): Promise<void> {
    state.setState({status: 'starting', services: null}, true);
    try {
      await current?.stop();
      if (wipedBecause || (await wasEraseInterrupted(ports))) {
        await erasePhone(ports);
      }
      await open(wipedBecause);
    } catch (error) {
      console.error('Kithbell could not start', error);
      retryReason = wipedBecause;
      state.setState({status: 'failed', services: null}, true);
    }
  }

  function wipe(reason: WipeReason): Promise<void> {
    if (state.getState().status === 'ready') {
      launching = launch(reason);
    }
    return launching;
  }

  function retry(): void {
    if (state.getState().status === 'failed') {
      launching = launch(retryReason);
    }
  }

  const stopWaking = ports.wakeups.onWake(async () => {
    retry();
    await launching;
    await current?.wake();
  });

  return {
    ports,
    state,
    retry,
    async stop() {
      stopWaking();
      await launching;
      await current?.stop();
    },
  };
}
