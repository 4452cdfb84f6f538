import {KEY_LENGTH, offsetOf, shardIndexOf} from './watchList';

/** Each is sorted keys, run together. No key is in both. */
export interface WatchListChanges {
  added: string;
  removed: string;
}

export const NO_CHANGES: WatchListChanges = {added: '', removed: ''};

function keysIn(run: string): string[] {
  return Array.from({length: Math.floor(run.length / KEY_LENGTH)}, (_, index) =>
    run.slice(index * KEY_LENGTH, (index + 1) * KEY_LENGTH),
  );
}

/** Whether each key is listed after the last step that names it. */
function outcomesOf(steps: readonly WatchListChanges[]): Map<string, boolean> {
  const outcomes = new Map<string, boolean>();
  for (const {added, removed} of steps) {
    keysIn(added).forEach(key => outcomes.set(key, true));
    keysIn(removed).forEach(key => outcomes.set(key, false));
  }
  return outcomes;
}

export function changesFrom(
  isListed: ReadonlyMap<string, boolean>,
): WatchListChanges {
  const keys = [...isListed.keys()].sort();
  return {
    added: keys.filter(key => isListed.get(key)).join(''),
    removed: keys.filter(key => !isListed.get(key)).join(''),
  };
}

/** One change with the effect of all the steps, oldest first. */
export function mergeChanges(
  steps: readonly WatchListChanges[],
): WatchListChanges {
  return changesFrom(outcomesOf(steps));
}

export function countChanges({added, removed}: WatchListChanges): number {
  return (added.length + removed.length) / KEY_LENGTH;
}

/** Copies the runs between changed keys, so no shard is ever split into keys. Safe to repeat. */
export function applyChanges(
  shards: readonly string[],
  changes: WatchListChanges,
): string[] {
  const outcomes = outcomesOf([changes]);
  const keysByShard = shards.map((): string[] => []);
  for (const key of [...outcomes.keys()].sort()) {
    keysByShard[shardIndexOf(key)]?.push(key);
  }
  return shards.map((shard, index) => {
    const pieces: string[] = [];
    let copiedTo = 0;
    for (const key of keysByShard[index] ?? []) {
      const at = offsetOf(shard, key);
      pieces.push(shard.slice(copiedTo, at), outcomes.get(key) ? key : '');
      copiedTo = shard.startsWith(key, at) ? at + KEY_LENGTH : at;
    }
    return [...pieces, shard.slice(copiedTo)].join('');
  });
}
