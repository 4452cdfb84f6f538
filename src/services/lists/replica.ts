import {arrayOf, isBoolean, isNumber, isString, shapeOf} from '../core/guards';
import type {LocalData} from '../core/types';
import {createEntryTable, type EntryTable} from './entryTable';
import {isShard, packShard, shardOf, unpackRow} from './shardFormat';
import type {ListEntry} from './types';

const SHARDS = 'lists/shard/';
const PROGRESS = 'lists/progress';

export interface Progress {
  appliedRevision: number;
  /** The phone has caught up since its member entered Kid mode. */
  holdsKidList: boolean;
}

/** Saved with every change, so that a damaged shard shows as a wrong count. */
interface Summary extends Progress {
  entryCount: number;
  removalIds: string[];
}

/** This phone's copy of the lists, with the changes that the server has yet to take. */
export interface Replica extends Omit<EntryTable, 'add' | 'delete'> {
  readonly progress: Progress;
  readonly unsent: ReadonlyMap<string, ListEntry>;
  /** Out of force, but kept in case the server refuses the removal. */
  readonly removals: ReadonlyMap<string, ListEntry>;
  readonly automatic: ReadonlyMap<string, ListEntry>;
  find(entryId: string): ListEntry | undefined;
  /** Adds or replaces an entry. One that awaits removal stays out of force. */
  put(entry: ListEntry): void;
  withdraw(entry: ListEntry): void;
  forget(entryId: string): void;
  /** Forgets what the server once took and no longer has. */
  keepOnly(entryIds: readonly string[]): void;
  load(): Promise<void>;
  /** Writes the shards that changed, together with the progress. */
  save(): Promise<void>;
}

const isSummary = shapeOf<Summary>({
  appliedRevision: isNumber,
  holdsKidList: isBoolean,
  entryCount: isNumber,
  removalIds: arrayOf(isString),
});

export function createReplica(
  data: LocalData,
  onSave: (entriesChanged: boolean) => void,
): Replica {
  const table = createEntryTable();
  const progress: Progress = {appliedRevision: 0, holdsKidList: false};
  const shards = new Map<string, Map<string, ListEntry>>();
  const changedShards = new Set<string>();
  const unsent = new Map<string, ListEntry>();
  const removals = new Map<string, ListEntry>();
  const automatic = new Map<string, ListEntry>();
  let entryCount = 0;

  function shardNamed(name: string): Map<string, ListEntry> {
    const shard = shards.get(name) ?? new Map<string, ListEntry>();
    shards.set(name, shard);
    return shard;
  }

  const find = (entryId: string): ListEntry | undefined =>
    shards.get(shardOf(entryId))?.get(entryId);

  function hold(
    shard: Map<string, ListEntry>,
    entry: ListEntry,
    withdrawn: boolean,
  ): void {
    shard.set(entry.id, entry);
    entryCount += 1;
    if (withdrawn) {
      removals.set(entry.id, entry);
      return;
    }
    table.add(entry);
    if (entry.revision === null) {
      (entry.source === 'auto' ? automatic : unsent).set(entry.id, entry);
    }
  }

  function forget(entryId: string): void {
    const entry = find(entryId);
    if (entry) {
      shardNamed(shardOf(entryId)).delete(entryId);
      changedShards.add(shardOf(entryId));
      entryCount -= 1;
      table.delete(entry);
      [unsent, removals, automatic].forEach(group => group.delete(entryId));
    }
  }

  function replace(entry: ListEntry, withdrawn: boolean): void {
    forget(entry.id);
    hold(shardNamed(shardOf(entry.id)), entry, withdrawn);
    changedShards.add(shardOf(entry.id));
  }

  return {
    about: table.about,
    rows: table.rows,
    allRows: table.allRows,
    progress,
    unsent,
    removals,
    automatic,
    find,
    forget,
    put: entry => replace(entry, removals.has(entry.id)),
    // Even an unsent entry needs a removal: its reply may be all that was lost.
    withdraw: entry =>
      entry.source === 'auto' ? forget(entry.id) : replace(entry, true),
    keepOnly(entryIds) {
      const kept = new Set(entryIds);
      [...shards.values()]
        .flatMap(shard => [...shard.values()])
        .filter(({id, revision}) => revision !== null && !kept.has(id))
        .forEach(({id}) => forget(id));
    },
    async load() {
      const [summary, stored] = await Promise.all([
        data.read(PROGRESS, isSummary),
        data.readAll(SHARDS, isShard),
      ]);
      const removalIds = new Set(summary?.removalIds);
      stored.forEach(({rows, people}, name) => {
        const shard = shardNamed(name);
        rows.forEach(row => {
          const entry = unpackRow(row, people);
          if (entry) {
            hold(shard, entry, removalIds.has(entry.id));
          }
        });
      });
      // Otherwise something was lost, and syncing from the start brings it back.
      if (summary?.entryCount === entryCount) {
        progress.appliedRevision = summary.appliedRevision;
        progress.holdsKidList = summary.holdsKidList;
      }
    },
    save() {
      const removalIds = [...removals.keys()];
      const summary: Summary = {...progress, entryCount, removalIds};
      const changes: Record<string, unknown> = {[PROGRESS]: summary};
      const entriesChanged = changedShards.size > 0;
      for (const name of changedShards) {
        changes[SHARDS + name] = packShard([...shardNamed(name).values()]);
      }
      changedShards.clear();
      const saving = data.write(changes);
      onSave(entriesChanged);
      return saving;
    },
  };
}
