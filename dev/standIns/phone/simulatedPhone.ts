import {createStore} from 'zustand/vanilla';
import type {NoticeTarget} from '../../../src/ports/Notifier';
import type {Ports} from '../../../src/ports/Ports';
import {systemClock} from '../../../src/services/core/systemClock';
import {createRulesScorer} from '../rulesScorer';
import {createLaunchSignal, createSignal} from '../signal';
import {iphoneArrivals, type ExtensionParts} from './iphoneArrivals';
import {createPrompts, type Prompts} from './prompts';
import {simulatePermissions} from './simulatedPermissions';
import {simulateScreening, type Arrivals} from './simulatedScreening';
import {
  isGranted,
  NEW_PHONE,
  type System,
  type SystemState,
} from './systemState';

export interface SimulatedPhone extends Arrivals {
  system: System;
  prompts: Prompts;
  ports: Pick<
    Ports,
    | 'network'
    | 'phone'
    | 'handoff'
    | 'wakeups'
    | 'notifier'
    | 'permissions'
    | 'screening'
  >;
  setAirplaneMode(on: boolean): void;
  /** Brings the app to the front. */
  wake(): Promise<void>;
  pressNotice(id: string): void;
  shareToApp(text: string): void;
  openAppLink(url: string): void;
}

/** A phone's operating system, for the preview and the tests. */
export function createSimulatedPhone(
  saved: Partial<SystemState> = {},
  {
    scorer = createRulesScorer(),
    clock = systemClock,
  }: Partial<ExtensionParts> = {},
): SimulatedPhone {
  const system = createStore<SystemState>(() => ({...NEW_PHONE, ...saved}));
  const prompts = createPrompts();
  const wakes = createSignal();
  const presses = createLaunchSignal<NoticeTarget>();
  const sharedTexts = createLaunchSignal<string>();
  const appLinks = createLaunchSignal<string>();
  const {screening, androidArrivals} = simulateScreening(system);
  const {platform, locale} = system.getState();

  const handOff =
    (to: SystemState['handoffs'][number]['to']) =>
    async (text: string): Promise<void> =>
      system.setState(({handoffs}) => ({handoffs: [...handoffs, {to, text}]}));

  const noticesWithout = (id: string): SystemState['notices'] =>
    system.getState().notices.filter(notice => notice.id !== id);

  return {
    ...(platform === 'ios'
      ? iphoneArrivals(system, {scorer, clock})
      : androidArrivals),
    system,
    prompts,
    setAirplaneMode: airplaneMode => system.setState({airplaneMode}),
    shareToApp: sharedTexts.emit,
    openAppLink: appLinks.emit,
    async wake() {
      await Promise.all(wakes.emit());
    },
    pressNotice(id) {
      const pressed = system
        .getState()
        .notices.find(notice => notice.id === id);
      system.setState({notices: noticesWithout(id)});
      if (pressed) {
        presses.emit(pressed.target);
      }
    },
    ports: {
      screening,
      permissions: simulatePermissions(system, prompts),
      wakeups: {onWake: wakes.listen},
      phone: {
        platform,
        locale,
        ...(platform === 'ios'
          ? {model: 'iPhone 15', manufacturer: 'Apple'}
          : {model: 'Galaxy A55', manufacturer: 'samsung'}),
        // iOS does not say where a SIM is from.
        simRegions: () =>
          platform === 'ios' ? [] : system.getState().simRegions,
      },
      network: {
        isOnline: () => !system.getState().airplaneMode,
        onChange: listener =>
          system.subscribe((now, before) => {
            if (now.airplaneMode !== before.airplaneMode) {
              listener(!now.airplaneMode);
            }
          }),
      },
      notifier: {
        onPress: presses.listen,
        clearAll: async () => system.setState({notices: []}),
        async show(notice) {
          if (isGranted(system, 'notify')) {
            system.setState({notices: [notice, ...noticesWithout(notice.id)]});
          }
        },
      },
      handoff: {
        share: handOff('share'),
        dial: handOff('dial'),
        openSite: handOff('browser'),
        copy: async clipboard => system.setState({clipboard}),
        paste: async () => system.getState().clipboard,
        onSharedText: sharedTexts.listen,
        onAppLink: appLinks.listen,
        pickContact: () =>
          new Promise(resolve =>
            prompts.setState({
              contact: {
                answer(contact) {
                  prompts.setState({contact: null});
                  resolve(contact);
                },
              },
            }),
          ),
      },
    },
  };
}
