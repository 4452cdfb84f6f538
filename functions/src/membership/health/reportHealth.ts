import {Refusal} from '@kithbell/contract/errors';
import {
  familyPaths,
  isFaulty,
  SILENT_AFTER,
  type Device,
  type HealthReport,
} from '@kithbell/contract/family';
import type {ProtectedChannel} from '@kithbell/contract/vocabulary';
import {raiseHealthAlert} from '../../alerts/healthAlert';
import {requireMember} from '../../core/access';
import type {Handler} from '../../core/types';
import {readRoster} from '../roster';

/** An iPhone's filter is mostly unconfirmed between on and off, so the server remembers which it was last. */
type WatchedDevice = Device & {lastConfirmedOn?: ProtectedChannel[]};

function lastConfirmedOn(
  before: WatchedDevice,
  {channels}: HealthReport,
): ProtectedChannel[] {
  return (['call', 'sms', 'web'] as const).filter(channel =>
    channels[channel] === 'unconfirmed'
      ? before.lastConfirmedOn?.includes(channel)
      : channels[channel] === 'on',
  );
}

/**
 * Kid mode asks for more permissions than a channel had, which the admin sees
 * as they set it. That is no loss, unless the channel's own permission went too.
 */
function channelsLost(
  before: WatchedDevice,
  now: HealthReport,
): ProtectedChannel[] {
  const becameChild = now.appliedMode === 'kid' && before.appliedMode !== 'kid';
  return (before.lastConfirmedOn ?? []).filter(
    channel =>
      isFaulty(now.channels[channel]) &&
      !(becameChild && channel !== 'web' && now.permissions[channel]),
  );
}

export const reportHealth: Handler<'reportHealth'> = async (
  report,
  caller,
  context,
) => {
  const {db, now} = context;
  const {familyId, memberId, device} = await requireMember(db, caller);
  const path = `${familyPaths.devices(familyId)}/${device.id}`;
  const health = {
    ...report,
    lastConfirmedOn: lastConfirmedOn(device, report),
    lastSeenAt: now(),
    silenceDueAt: now() + SILENT_AFTER,
  };

  // Every phone reports right after a change, and their locks would hold up the family's next one.
  if (channelsLost(device, report).length === 0) {
    await db.doc(path).update(health);
    return;
  }
  // The alert and the new status are one write, so a repeated report finds nothing newly off.
  await db.runTransaction(async transaction => {
    const roster = await readRoster(db, familyId, transaction);
    const current = roster.devices.find(({id}) => id === device.id);
    if (!current) {
      throw new Refusal('unknownPhone');
    }
    for (const channel of channelsLost(current, report)) {
      raiseHealthAlert(transaction, context, roster, {
        kind: 'channelOff',
        memberId,
        deviceId: device.id,
        channel,
      });
    }
    transaction.update(db.doc(path), health);
  });
};
