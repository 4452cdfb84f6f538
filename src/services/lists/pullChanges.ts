import type {ListDocument} from '@kithbell/contract/lists';
import {shallow} from 'zustand/vanilla/shallow';
import type {Needs} from '../Services';
import type {Replica} from './replica';
import {restoreEntries} from './resealEntries';
import {isPersonal, openEntry} from './sealedEntry';
import {appliesTo} from './standing';
import type {ListEntry} from './types';

/**
 * Takes in the family's changes since the last that this phone applied. It
 * stops at an entry whose key has yet to arrive, and passes over one that it
 * cannot open, which comes round again when it is resealed.
 */
export async function pullChanges(
  {core, family, keys}: Needs<'family' | 'keys'>,
  replica: Replica,
): Promise<void> {
  const {progress} = replica;
  const me = family.state.getState().household?.me;

  async function read(change: ListDocument): Promise<ListEntry | undefined> {
    return change.removed
      ? undefined
      : (replica.find(change.id) ?? openEntry(keys, change));
  }

  function apply(change: ListDocument, entry: ListEntry | undefined): void {
    if (change.removed) {
      replica.forget(change.id);
      return;
    }
    const revision = change.addedRevision;
    const isAnothers = entry && isPersonal(entry) && entry.owner !== me?.id;
    if (!entry || isAnothers || replica.find(entry.id)?.revision === revision) {
      return;
    }
    replica.put({...entry, revision});
    if (appliesTo(entry, me?.id)) {
      replica
        .about(entry.subject)
        .filter(({source}) => source === 'auto')
        .forEach(replica.withdraw);
    }
  }

  let censusRevision = 0;
  for (let more = true; more;) {
    const {changes, through, hasMore, census} = await core.server.call(
      'getListChanges',
      {since: progress.appliedRevision, censusRevision},
    );
    const {linked, keyVersion} = keys.state.getState();
    const tooNew = changes.find(
      change => !change.removed && (!linked || change.keyVersion > keyVersion),
    );
    const reached = tooNew ? tooNew.revision - 1 : through;
    const usable = changes.filter(({revision}) => revision <= reached);
    const entries = await Promise.all(usable.map(read));
    await restoreEntries(
      {core, keys},
      usable.flatMap((change, index) =>
        !change.removed && change.stranded ? (entries[index] ?? []) : [],
      ),
    );

    usable.forEach((change, index) => apply(change, entries[index]));
    if (census) {
      replica.keepOnly(census.ids);
      censusRevision = census.revision;
    }
    const before = {...progress};
    progress.appliedRevision = reached;
    if (!tooNew && !hasMore) {
      progress.holdsKidList = me?.mode === 'kid';
    }
    if (census || !shallow(before, progress)) {
      core.lifetime.run(replica.save);
    }
    more = hasMore && !tooNew;
  }
}
