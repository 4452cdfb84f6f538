import {withAnyNumberOfKeys} from '../storage';

function onOldSqlite() {
  const rows = new Map<string, string>();
  const statements: number[] = [];
  function bind(keys: string[]): string[] {
    if (keys.length > 999) {
      throw new Error('too many SQL variables');
    }
    statements.push(keys.length);
    return keys;
  }
  const storage = withAnyNumberOfKeys({
    getMany: async keys =>
      Object.fromEntries(bind(keys).map(key => [key, rows.get(key) ?? null])),
    setMany: async entries =>
      bind(Object.keys(entries)).forEach(key => rows.set(key, entries[key]!)),
    removeMany: async keys => bind(keys).forEach(key => rows.delete(key)),
    getAllKeys: async () => [...rows.keys()],
  });
  return {storage, statements};
}

const entriesOf = (count: number) =>
  Object.fromEntries(
    Array.from({length: count}, (_, at) => [`event/${at}`, `${at}`]),
  );

test.each([0, 999, 1000, 30_000])(
  '%i keys are written, read and erased',
  async count => {
    const {storage} = onOldSqlite();
    const entries = entriesOf(count);
    await storage.setMany(entries);
    expect(await storage.getMany(Object.keys(entries))).toEqual(entries);
    await storage.removeMany(Object.keys(entries));
    expect(await storage.getAllKeys()).toEqual([]);
  },
);

test('a write that fits stays one statement', async () => {
  const {storage, statements} = onOldSqlite();
  await storage.setMany(entriesOf(999));
  expect(statements).toEqual([999]);
});
