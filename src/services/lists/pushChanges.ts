import type {RefusalCode} from '@kithbell/contract/errors';
import {ENTRIES_PER_CALL} from '@kithbell/contract/lists';
import type {Needs} from '../Services';
import type {Replica} from './replica';
import {sealEntry} from './sealedEntry';

/** Sends this phone's changes. Each entry has its own id, so sending one twice does no harm. */
export async function pushChanges(
  {core, keys}: Needs<'keys'>,
  replica: Replica,
  onRefused: (entryId: string, code: RefusalCode) => void,
): Promise<void> {
  // These stay in force here, and are offered again at the next sync.
  const noRoomFor = new Set<string>();

  function turnBack(entryId: string, code: RefusalCode, added: boolean): void {
    const entry = replica.find(entryId);
    onRefused(entryId, code);
    replica.forget(entryId);
    if (entry && !added) {
      replica.put(entry);
    }
  }

  for (;;) {
    const waiting = [...replica.unsent.values()].filter(
      ({id}) => !noRoomFor.has(id),
    );
    const additions = waiting.slice(0, ENTRIES_PER_CALL);
    // A removal never overtakes the addition that replaces it.
    const remove =
      waiting.length > additions.length
        ? []
        : [...replica.removals.keys()].slice(0, ENTRIES_PER_CALL);
    if (additions.length + remove.length === 0) {
      return;
    }

    const add = await Promise.all(additions.map(each => sealEntry(keys, each)));
    const {added, refused} = await core.server.call('changeLists', {
      add,
      remove,
    });

    for (const {id} of additions) {
      const [entry, revision] = [replica.find(id), added[id]];
      const refusal = refused[id];
      if (refusal && refusal !== 'listFull') {
        turnBack(id, refusal, true);
      } else if (entry && revision !== undefined) {
        replica.put({...entry, revision});
      } else {
        noRoomFor.add(id);
      }
    }
    for (const id of remove) {
      const refusal = refused[id];
      if (refusal) {
        turnBack(id, refusal, false);
      } else {
        replica.forget(id);
      }
    }
    core.lifetime.run(replica.save);
  }
}
