import {DAY} from '@kithbell/contract/time';
import type {Instant} from '@kithbell/contract/vocabulary';
import {createStore} from 'zustand/vanilla';
import {parseSender} from '../../domain/senders';
import type {ScreeningHandlers} from '../../ports/Screening';
import {isNumber} from '../core/guards';
import type {Service} from '../core/types';
import type {Needs} from '../Services';
import type {Protection} from './types';

const KEY = 'emergencyUntil';
const CALL_BACK_WINDOW = DAY;

/** The day after an emergency call, when help may ring back from any number. */
export interface EmergencyWindow
  extends
    Required<Service>,
    Pick<ScreeningHandlers, 'onOutgoingCall'>,
    Pick<Protection, 'state'> {
  isOpen(): boolean;
}

export function createEmergencyWindow({
  core,
  settings,
  alerts,
}: Needs<'settings' | 'alerts'>): EmergencyWindow {
  const {data, lifetime, ports} = core;
  const state = createStore<{emergencyUntil: Instant}>(() => ({
    emergencyUntil: 0,
  }));

  function closeAt(until: Instant): (() => void) | undefined {
    return until > 0
      ? lifetime.after(Math.max(0, until - core.now()), () =>
          state.setState({emergencyUntil: 0}),
        )
      : undefined;
  }

  return {
    state,
    isOpen: () => core.now() < state.getState().emergencyUntil,
    async load() {
      const stored = (await data.read(KEY, isNumber)) ?? 0;
      // A clock that was put back must not stretch the window.
      const emergencyUntil = Math.min(stored, core.now() + CALL_BACK_WINDOW);
      state.setState({emergencyUntil});
    },
    start() {
      lifetime.follow(state, ({emergencyUntil}) => emergencyUntil, closeAt);
    },
    async onOutgoingCall(number, emergency) {
      const regions = [
        ...ports.phone.simRegions(),
        settings.state.getState().region,
      ];
      if (emergency || parseSender(number, regions).is === 'emergency') {
        const emergencyUntil = core.now() + CALL_BACK_WINDOW;
        state.setState({emergencyUntil});
        lifetime.run(() => data.write({[KEY]: emergencyUntil}));
        lifetime.run(() => alerts.signal('emergencyCall'));
      }
    },
  };
}
