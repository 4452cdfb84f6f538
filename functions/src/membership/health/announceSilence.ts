import type {Device} from '@kithbell/contract/family';
import type {DocumentReference} from 'firebase-admin/firestore';
import {raiseHealthAlert} from '../../alerts/healthAlert';
import {readDocument} from '../../core/reading';
import type {Job, ServerContext} from '../../core/types';
import {forEachDue} from '../forEachDue';
import {readPlace} from '../roster';

function announce(
  context: ServerContext,
  reference: DocumentReference,
): Promise<void> {
  const {db, now} = context;
  return db.runTransaction(async transaction => {
    // Read again: the phone may have spoken, or another run got here first.
    const device = await readDocument<Device>(db, reference.path, transaction);
    if (!device?.silenceDueAt || device.silenceDueAt > now()) {
      return;
    }
    const place = await readPlace(db, device.userId, transaction);
    transaction.update(reference, {silenceDueAt: null});
    if (place) {
      raiseHealthAlert(transaction, context, place.roster, {
        kind: 'phoneSilent',
        memberId: device.memberId,
        deviceId: device.id,
      });
    }
  });
}

export const announceSilence: Job = {
  everyMinutes: 30,
  run: context =>
    forEachDue(
      context.db.collectionGroup('devices'),
      'silenceDueAt',
      context.now(),
      ({ref}) => announce(context, ref),
    ),
};
