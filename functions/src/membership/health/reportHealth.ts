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

/**
 * Kid mode asks for more permissions than a channel had, which the admin sees
 * as they set it. That is no loss, unless the channel's own permission went too.
 */
function channelsLost(before: Device, now: HealthReport): ProtectedChannel[] {
  const becameChild = now.appliedMode === 'kid' && before.appliedMode !== 'kid';
  return (['call', 'sms', 'web'] as const).filter(
    channel =>
      before.channels[channel] === 'on' &&
      isFaulty(now.channels[channel]) &&
      !(becameChild && channel !== 'web' && now.permissions[channel]),
  );
}

/** The alert and the new status are one write, so a repeated report finds nothing newly off. */
export const reportHealth: Handler<'reportHealth'> = (
  report,
  caller,
  context,
) =>
  context.db.runTransaction(async transaction => {
    const {db, now} = context;
    const {familyId, memberId, device} = await requireMember(
      db,
      caller,
      transaction,
    );
    const lost = channelsLost(device, report);
    if (lost.length > 0) {
      const roster = await readRoster(db, familyId, transaction);
      for (const channel of lost) {
        raiseHealthAlert(transaction, context, roster, {
          kind: 'channelOff',
          memberId,
          deviceId: device.id,
          channel,
        });
      }
    }
    transaction.update(
      db.doc(`${familyPaths.devices(familyId)}/${device.id}`),
      {
        ...report,
        lastSeenAt: now(),
        silenceDueAt: now() + SILENT_AFTER,
      },
    );
  });
