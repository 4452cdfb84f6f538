import type {Platform} from '@kithbell/contract/vocabulary';
import type {StoreApi} from 'zustand/vanilla';
import type {CallTable, ProtectionSnapshot} from '../../../src/domain/snapshot';
import type {Notice} from '../../../src/ports/Notifier';
import type {
  PermissionKind,
  WebFilterState,
} from '../../../src/ports/Permissions';
import type {BackgroundWork, StoppedPage} from '../../../src/ports/Screening';

/** What a phone's operating system remembers. It outlives a restart of the app. */
export interface SystemState {
  platform: Platform;
  locale: string;
  simRegions: string[];
  airplaneMode: boolean;
  answers: Partial<Record<PermissionKind, 'granted' | 'denied'>>;
  /** What keeps the web filter from working although the app asked for it. */
  webFilterFault: Exclude<WebFilterState, 'running'> | null;
  notices: Notice[];
  clipboard: string;
  /** What the app passed to other apps, oldest first. */
  handoffs: Array<{to: 'share' | 'dial' | 'browser'; text: string}>;
  work: BackgroundWork | null;
  callTable: CallTable | null;
  snapshot: ProtectionSnapshot | null;
  shards: Record<number, string>;
  stoppedPages: StoppedPage[];
}

export type System = StoreApi<SystemState>;

export const NOTHING_PUBLISHED = {
  work: null,
  callTable: null,
  snapshot: null,
  shards: {},
  stoppedPages: [],
} satisfies Partial<SystemState>;

export const NEW_PHONE: SystemState = {
  platform: 'android',
  locale: 'en-US',
  simRegions: ['US'],
  airplaneMode: false,
  answers: {},
  webFilterFault: null,
  notices: [],
  clipboard: '',
  handoffs: [],
  ...NOTHING_PUBLISHED,
};

export const ALL_GRANTED: Required<SystemState['answers']> = {
  call: 'granted',
  sms: 'granted',
  web: 'granted',
  notify: 'granted',
  contacts: 'granted',
  chatMessages: 'granted',
  background: 'granted',
};

export function isGranted(system: System, kind: PermissionKind): boolean {
  return system.getState().answers[kind] === 'granted';
}

export function webFilterState(system: System): WebFilterState {
  const {platform, snapshot, work, webFilterFault} = system.getState();
  if (platform === 'ios') {
    // Safari's extension goes by the snapshot, and no VPN or DNS setting gets round it.
    return snapshot?.webFilter &&
      isGranted(system, 'web') &&
      webFilterFault !== 'stopped'
      ? 'running'
      : 'stopped';
  }
  return work?.webFilter && isGranted(system, 'web')
    ? (webFilterFault ?? 'running')
    : 'stopped';
}
