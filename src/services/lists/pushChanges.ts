import type {RefusalCode} from '@kithbell/contract/errors';
import {ENTRIES_PER_CALL, type ListOutcome} from '@kithbell/contract/lists';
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

  function settleAddition(id: string, {added, refused}: ListOutcome): void {
    const [entry, revision, refusal] = [
      replica.find(id),
      added[id],
      refused[id],
    ];
    if (refusal && refusal !== 'listFull') {
      onRefused(id, refusal);
      replica.forget(id);
    } else if (revision === undefined) {
      noRoomFor.add(id);
    } else if (entry) {
      replica.put({...entry, revision});
    }
  }

  function settleRemoval(id: string, {refused}: ListOutcome): void {
    const [entry, refusal] = [replica.find(id), refused[id]];
    replica.forget(id);
    noRoomFor.clear();
    if (entry && refusal) {
      onRefused(id, refusal);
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
    const outcome = await core.server.call('changeLists', {add, remove});
    additions.forEach(({id}) => settleAddition(id, outcome));
    remove.forEach(id => settleRemoval(id, outcome));
    core.lifetime.run(replica.save);
  }
}
