import {ENTRIES_PER_CALL, listPaths} from '@kithbell/contract/lists';
import type {ServerContext} from '../core/types';
import {listTransaction} from './listTransaction';
import {openLists} from './listWriter';

/**
 * Replaces a member's lists with tombstones, which name nobody. What they
 * blocked for others stays. Safe to repeat.
 */
export async function eraseMemberEntries(
  {db}: Pick<ServerContext, 'db'>,
  familyId: string,
  memberId: string,
): Promise<void> {
  const owned = db
    .collection(listPaths.entries(familyId))
    .where('owner', '==', memberId)
    .select()
    .limit(ENTRIES_PER_CALL);

  for (let page = await owned.get(); !page.empty; page = await owned.get()) {
    const ids = page.docs.map(({id}) => id);
    await listTransaction(db, async transaction => {
      const lists = await openLists(db, transaction, familyId, ids);
      ids.forEach(lists.remove);
      lists.save();
    });
  }
}
