import type {ChannelStatus} from '@kithbell/contract/family';
import {PLAN_LIMITS} from '@kithbell/contract/plans';
import type {
  Mode,
  PlanId,
  Platform,
  ProtectedChannel,
} from '@kithbell/contract/vocabulary';
import {CAPABILITIES} from '../../domain/capabilities';
import type {PermissionKind, PhoneStatus} from '../../ports/Permissions';
import {unique} from '../../domain/unique';
import type {CoverageState, PermissionStep} from './types';

/** What a phone is meant to do. */
export interface Duty {
  platform: Platform;
  mode: Mode;
  planId: PlanId;
}

/** Why the web filter is not meant to run; null when it is. */
export function webFilterLock({
  mode,
  planId,
}: Duty): 'notInMode' | 'needsPremium' | null {
  if (mode === 'essentials') {
    return 'notInMode';
  }
  return PLAN_LIMITS[planId].webFilter ? null : 'needsPremium';
}

export function permissionsNeeded(
  channel: ProtectedChannel,
  {platform, mode}: Pick<Duty, 'platform' | 'mode'>,
): PermissionKind[] {
  const {channels, kid} = CAPABILITIES[platform];
  const forChild =
    mode === 'kid' && channel !== 'web' ? kid[channel].needs : [];
  return unique([...channels[channel].needs, ...forChild]);
}

function channelStatus(
  channel: ProtectedChannel,
  duty: Duty,
  {permissions, webFilter}: PhoneStatus,
): ChannelStatus {
  const lock = channel === 'web' ? webFilterLock(duty) : null;
  if (lock === 'notInMode') {
    return lock;
  }
  const answers = permissionsNeeded(channel, duty).map(
    kind => permissions[kind],
  );
  if (answers.some(answer => answer !== 'granted' && answer !== 'unknown')) {
    return 'needsPermission';
  }
  if (lock) {
    return lock;
  }
  if (answers.includes('unknown')) {
    return 'unconfirmed';
  }
  return channel === 'web' && webFilter !== 'running' ? 'interrupted' : 'on';
}

function stepsOf(
  platform: Platform,
  {permissions}: PhoneStatus,
  skipped: readonly string[],
): PermissionStep[] {
  return CAPABILITIES[platform].permissions.flatMap(kind => {
    const status = permissions[kind];
    if (status === 'unavailable') {
      return [];
    }
    const undecided = status === 'notAsked' || status === 'unknown';
    return {
      kind,
      status: undecided && skipped.includes(kind) ? 'skipped' : status,
    };
  });
}

export function coverageOf(
  duty: Duty,
  status: PhoneStatus,
  skipped: readonly string[],
  hasPush: boolean,
): CoverageState {
  const {possible, needs} = CAPABILITIES[duty.platform].alertsWhileClosed;
  const granted = (kind: PermissionKind): boolean =>
    status.permissions[kind] === 'granted';
  return {
    steps: stepsOf(duty.platform, status, skipped),
    channels: {
      call: channelStatus('call', duty, status),
      sms: channelStatus('sms', duty, status),
      web: channelStatus('web', duty, status),
    },
    webFilter: status.webFilter,
    alertsWhileClosed: hasPush
      ? granted('notify')
      : possible && status.staysAwake && needs.every(granted),
  };
}
