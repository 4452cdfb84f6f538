import type {KeyValueStorage} from '../ports/storage';

/** AsyncStorage binds a variable for each key, and SQLite takes no more on Android 10 and 11. */
const MAX_KEYS = 999;

async function inBatches<Item>(
  items: Item[],
  run: (batch: Item[]) => Promise<void>,
): Promise<void> {
  for (let start = 0; start < items.length; start += MAX_KEYS) {
    await run(items.slice(start, start + MAX_KEYS));
  }
}

/** A write too large for one statement is the only kind that can stop half-way. */
export function withAnyNumberOfKeys(storage: KeyValueStorage): KeyValueStorage {
  return {
    async getMany(keys) {
      const values: Record<string, string | null> = {};
      await inBatches(keys, async batch => {
        Object.assign(values, await storage.getMany(batch));
      });
      return values;
    },
    setMany: entries =>
      inBatches(Object.entries(entries), batch =>
        storage.setMany(Object.fromEntries(batch)),
      ),
    removeMany: keys => inBatches(keys, batch => storage.removeMany(batch)),
    getAllKeys: () => storage.getAllKeys(),
  };
}
