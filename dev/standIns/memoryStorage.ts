import type {KeyValueStorage, SecretStorage} from '../../src/ports/storage';

export function createMemoryStorage(
  values = new Map<string, string>(),
): KeyValueStorage {
  return {
    getAllKeys: async () => [...values.keys()],
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
    setMany: async entries =>
      Object.entries(entries).forEach(([key, value]) => values.set(key, value)),
    removeMany: async keys => keys.forEach(key => values.delete(key)),
  };
}

/** Stands in for the Keystore and the Keychain, with none of their protection. */
export function secretsIn(storage: KeyValueStorage): SecretStorage {
  return {
    get: async name => (await storage.getMany([name]))[name] ?? null,
    set: (name, value) => storage.setMany({[name]: value}),
    clear: async () => storage.removeMany(await storage.getAllKeys()),
  };
}
