import type {Platform, ProtectedChannel} from '@kithbell/contract/vocabulary';
import type {PermissionKind} from '../ports/Permissions';

/** Something that a platform does not let the app do. Screens translate it. */
export type LimitCode =
  /** Android may not pass a call with no number to the app. */
  | 'hiddenCallsMayRing'
  /** Only the default messaging app can remove a text. */
  | 'textsStayInMessages'
  /** The filter sees site names, and Private DNS or another VPN gets round it. */
  | 'siteNamesOnly'
  /** iOS blocks from a list: the numbers that the family has checked or blocked. */
  | 'knownNumbersOnly'
  /** iOS filters unknown senders' SMS, and never iMessage. */
  | 'unknownSendersOnly'
  /** iOS tells the app nothing of these, so there is no event, count or alert. */
  | 'callsNotReported'
  | 'textsNotReported'
  | 'safariOnly'
  /** iOS has no allow-list for calls; Screen Time's Communication Limits do that job. */
  | 'kidCallsNeedScreenTime'
  | 'alertsOnlyWhileOpen';

export interface Capability {
  possible: boolean;
  /** It is off unless all of these are granted. */
  needs: readonly PermissionKind[];
  /** It works without these, and misses some cases. */
  betterWith: readonly PermissionKind[];
  limits: readonly LimitCode[];
}

export interface ChannelCapability extends Capability {
  /** It can keep an item from the user, and not only warn. */
  canBlock: boolean;
  /** The app hears of each item, for Activity, counts and alerts. */
  observed: boolean;
}

export interface PlatformCapabilities {
  /** In the order to ask. */
  permissions: readonly PermissionKind[];
  channels: Record<ProtectedChannel, ChannelCapability>;
  /** Limiting a child's calls and texts to trusted numbers. */
  kid: Record<'call' | 'sms', Capability>;
  alertsWhileClosed: Capability;
  /** Extensions do the checking, from a snapshot that the app publishes. */
  checksInExtensions: boolean;
}

const can = (
  needs: PermissionKind[],
  limits: LimitCode[],
  betterWith: PermissionKind[] = [],
): Capability => ({possible: true, needs, betterWith, limits});

const cannot = (limit: LimitCode): Capability => ({
  ...can([], [limit]),
  possible: false,
});

export const CAPABILITIES: Record<Platform, PlatformCapabilities> = {
  android: {
    permissions: [
      'call',
      'contacts',
      'sms',
      'chatMessages',
      'web',
      'notify',
      'background',
    ],
    channels: {
      call: {
        ...can(['call'], ['hiddenCallsMayRing'], ['contacts']),
        canBlock: true,
        observed: true,
      },
      sms: {
        ...can(['sms'], ['textsStayInMessages'], ['chatMessages']),
        canBlock: false,
        observed: true,
      },
      web: {...can(['web'], ['siteNamesOnly']), canBlock: true, observed: true},
    },
    kid: {
      call: can(['call', 'contacts'], ['hiddenCallsMayRing']),
      sms: can(['sms', 'chatMessages'], ['textsStayInMessages']),
    },
    alertsWhileClosed: can(['notify', 'background'], []),
    checksInExtensions: false,
  },
  ios: {
    permissions: ['call', 'sms', 'web', 'notify', 'background'],
    channels: {
      call: {
        ...can(['call'], ['knownNumbersOnly', 'callsNotReported']),
        canBlock: true,
        observed: false,
      },
      sms: {
        ...can(['sms'], ['unknownSendersOnly', 'textsNotReported']),
        canBlock: true,
        observed: false,
      },
      web: {...can(['web'], ['safariOnly']), canBlock: true, observed: true},
    },
    kid: {
      call: cannot('kidCallsNeedScreenTime'),
      sms: can(['sms'], ['unknownSendersOnly', 'textsNotReported']),
    },
    alertsWhileClosed: cannot('alertsOnlyWhileOpen'),
    checksInExtensions: true,
  },
};
