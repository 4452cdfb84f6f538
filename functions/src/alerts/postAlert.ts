import {alertsPath, REPEAT_WINDOW, type Alert} from '@kithbell/contract/alerts';
import {Refusal} from '@kithbell/contract/errors';
import {requireMember} from '../core/access';
import {
  readDocument,
  readFamily,
  readMatching,
  readMembers,
} from '../core/reading';
import type {Handler} from '../core/types';
import {requireCurrentKey} from '../keys/requireCurrentKey';
import {alertPath, createAlert, updateAlert} from './alertDocument';
import {dateAlert} from './dateAlert';

/** Keeps an alert small. The next repeat starts another. */
const MAX_COUNT = 200;

export const postAlert: Handler<'postAlert'> = async (
  {id, kind, channel, verdict, details, repeatOf, ...timing},
  caller,
  context,
) => {
  const {db} = context;
  const {familyId, memberId, device} = await requireMember(db, caller);
  const createdAt = dateAlert(timing, context.now());

  const countingThis = db
    .collection(alertsPath(familyId))
    .where('repeatIds', 'array-contains', id);

  const takesRepeat = (alert: Alert): boolean =>
    alert.deviceId === device.id &&
    alert.kind === kind &&
    alert.state === 'new' &&
    alert.count < MAX_COUNT &&
    createdAt - alert.createdAt < REPEAT_WINDOW;

  return db.runTransaction(async transaction => {
    const readAlert = (alertId: string): Promise<Alert | undefined> =>
      readDocument<Alert>(db, alertPath(familyId, alertId), transaction);
    const [posted, [counted], earlier, family, members] = await Promise.all([
      readAlert(id),
      // A retry after a restart may name another alert than the first try did.
      readMatching<Alert>(countingThis),
      repeatOf === null ? undefined : readAlert(repeatOf),
      readFamily(db, familyId, transaction),
      readMembers(db, familyId, transaction),
    ]);
    if (!family || !members.some(member => member.id === memberId)) {
      throw new Refusal('notMember');
    }

    const holder = earlier?.repeatIds.includes(id)
      ? earlier
      : (posted ?? counted);
    if (holder && holder.deviceId !== device.id) {
      throw new Refusal('notAllowed');
    }
    if (holder) {
      return holder;
    }
    if (earlier && takesRepeat(earlier)) {
      return updateAlert(transaction, context, earlier, {
        count: earlier.count + 1,
        repeatIds: [...earlier.repeatIds, id],
      });
    }
    if (details) {
      await requireCurrentKey(db, familyId, details.keyVersion, transaction);
    }
    return createAlert(
      transaction,
      context,
      {family, members},
      {
        id,
        memberId,
        deviceId: device.id,
        kind,
        channel,
        verdict,
        createdAt,
        ...details,
      },
    );
  });
};
