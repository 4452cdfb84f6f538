import {
  ENTRIES_PER_CALL,
  listPaths,
  type SealedEntry,
} from '@kithbell/contract/lists';
import {requireAdmin, requireMember} from '../core/access';
import {readMatching} from '../core/reading';
import type {Handler} from '../core/types';
import {requireCurrentKey} from '../keys/requireCurrentKey';
import {listTransaction} from './listTransaction';
import {openLists} from './listWriter';

export const resealLists: Handler<'resealLists'> = async (
  {keyVersion, entries},
  caller,
  {db},
) => {
  const admin = await requireMember(db, caller);
  requireAdmin(admin);
  const {familyId} = admin;

  if (entries.length > 0) {
    await listTransaction(db, async transaction => {
      await requireCurrentKey(db, familyId, keyVersion, transaction);
      const ids = entries.map(({id}) => id);
      const lists = await openLists(db, transaction, familyId, ids);
      for (const {id, ciphertext} of entries) {
        const stored = lists.stored(id);
        if (stored?.removed !== false || stored.keyVersion >= keyVersion) {
          continue;
        }
        if (ciphertext) {
          lists.reseal(stored, {ciphertext, keyVersion});
        } else {
          lists.strand(stored);
        }
      }
      lists.save();
    });
  }

  return readMatching<SealedEntry>(
    db
      .collection(listPaths.entries(familyId))
      .where('stranded', '==', false)
      .where('keyVersion', '<', keyVersion)
      .limit(ENTRIES_PER_CALL),
  );
};
