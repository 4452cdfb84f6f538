import type {QueryDocumentSnapshot} from 'firebase-admin/firestore';
import {raiseHealthAlert} from '../../alerts/healthAlert';
import type {Job, ServerContext} from '../../core/types';
import {forEachDue} from '../forEachDue';
import {readPlace} from '../roster';

function announce(
  context: ServerContext,
  due: QueryDocumentSnapshot,
): Promise<void> {
  const {db, now} = context;
  return db.runTransaction(async transaction => {
    // Read again: the phone may have spoken, or another run got here first.
    const place = await readPlace(db, due.get('userId'), transaction);
    const device = place?.roster.devices.find(({id}) => id === due.id);
    if (!place || !device?.silenceDueAt || device.silenceDueAt > now()) {
      return;
    }
    transaction.update(due.ref, {silenceDueAt: null});
    raiseHealthAlert(transaction, context, place.roster, {
      kind: 'phoneSilent',
      memberId: device.memberId,
      deviceId: device.id,
    });
  });
}

export const announceSilence: Job = {
  everyMinutes: 30,
  run: context =>
    forEachDue(
      context.db.collectionGroup('devices'),
      'silenceDueAt',
      context.now(),
      due => announce(context, due),
    ),
};
