import {alertsPath, type Alert} from '@kithbell/contract/alerts';
import {Filter} from 'firebase-admin/firestore';
import type {Store} from '../core/types';
import {updateAlert} from './alertDocument';

const BATCH_SIZE = 400;

/** Deletes a member's alerts and takes their id out of everyone else's. Safe to repeat. */
export async function eraseMemberAlerts(
  store: Store,
  familyId: string,
  memberId: string,
): Promise<void> {
  const namingMember = store.db
    .collection(alertsPath(familyId))
    .where(
      Filter.or(
        Filter.where('memberId', '==', memberId),
        Filter.where('resolvedBy', '==', memberId),
        Filter.where('recipientIds', 'array-contains', memberId),
      ),
    )
    .limit(BATCH_SIZE);

  let erased: number;
  do {
    erased = await store.db.runTransaction(async transaction => {
      const {docs} = await transaction.get(namingMember);
      for (const document of docs) {
        const alert = document.data() as Alert;
        if (alert.memberId === memberId) {
          transaction.delete(document.ref);
        } else {
          updateAlert(transaction, store, alert, {
            recipientIds: alert.recipientIds.filter(id => id !== memberId),
            ...(alert.resolvedBy === memberId && {
              resolvedBy: null,
              note: null,
              noteKeyVersion: 0,
            }),
          });
        }
      }
      return docs.length;
    });
  } while (erased === BATCH_SIZE);
}
