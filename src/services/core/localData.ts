import {Refusal} from '@kithbell/contract/errors';
import {SECOND} from '@kithbell/contract/time';
import {createStore} from 'zustand/vanilla';
import type {KeyValueStorage} from '../../ports/storage';
import {isObject} from './guards';
import type {Guard, Lifetime, LocalData} from './types';

const FORMAT_VERSION = 1;
const TRIES_AT_ONCE = 3;
const RETRY_AFTER = 5 * SECOND;

export interface LocalDataControls extends LocalData {
  /** Saves what is waiting and takes no more. */
  close(): Promise<void>;
}

function decode<Value>(
  stored: string | null | undefined,
  isValid: Guard<Value>,
): Value | undefined {
  try {
    const parsed: unknown = JSON.parse(stored ?? 'null');
    return isObject(parsed) &&
      parsed.format === FORMAT_VERSION &&
      isValid(parsed.value)
      ? parsed.value
      : undefined;
  } catch {
    return undefined;
  }
}

export function createLocalData(
  storage: KeyValueStorage,
  lifetime: Lifetime,
): LocalDataControls {
  const state = createStore(() => ({saveFailing: false}));
  /** Null stands for a removal. */
  const unsaved = new Map<string, string | null>();
  let lastSave = Promise.resolve(true);
  let cancelRetry: (() => void) | undefined;

  async function saveUnsaved(): Promise<void> {
    const batch = [...unsaved];
    const kept = batch.filter(
      (pair): pair is [string, string] => pair[1] !== null,
    );
    const removed = batch.filter(pair => pair[1] === null).map(pair => pair[0]);
    if (kept.length > 0) {
      await storage.setMany(Object.fromEntries(kept));
    }
    if (removed.length > 0) {
      await storage.removeMany(removed);
    }
    for (const [key, text] of batch) {
      if (unsaved.get(key) === text) {
        unsaved.delete(key);
      }
    }
  }

  async function trySaving(triesLeft: number): Promise<boolean> {
    try {
      await saveUnsaved();
      return true;
    } catch {
      return triesLeft > 1 && trySaving(triesLeft - 1);
    }
  }

  function save(): Promise<boolean> {
    lastSave = lastSave.then(async () => {
      const saved = await trySaving(TRIES_AT_ONCE);
      cancelRetry?.();
      cancelRetry = saved ? undefined : lifetime.after(RETRY_AFTER, save);
      if (state.getState().saveFailing === saved) {
        state.setState({saveFailing: !saved});
      }
      return saved;
    });
    return lastSave;
  }

  async function readMany<Value>(
    keys: string[],
    isValid: Guard<Value>,
    prefixLength: number,
  ): Promise<Map<string, Value>> {
    const stored = await storage.getMany(keys);
    const values = new Map<string, Value>();
    for (const key of keys) {
      const text = unsaved.has(key) ? unsaved.get(key) : stored[key];
      const value = decode(text, isValid);
      if (value !== undefined) {
        values.set(key.slice(prefixLength), value);
      }
    }
    return values;
  }

  return {
    state,
    async read(key, isValid) {
      await lastSave;
      return (await readMany([key], isValid, 0)).get(key);
    },
    async readAll(prefix, isValid) {
      await lastSave;
      const keys = [...(await storage.getAllKeys()), ...unsaved.keys()];
      const matching = new Set(keys.filter(key => key.startsWith(prefix)));
      return readMany([...matching], isValid, prefix.length);
    },
    async write(changes) {
      // Late work of a wiped account must not put its data back.
      if (lifetime.ended) {
        throw new Refusal('saveFailed');
      }
      for (const [key, value] of Object.entries(changes)) {
        unsaved.set(
          key,
          value === undefined
            ? null
            : JSON.stringify({format: FORMAT_VERSION, value}),
        );
      }
      if (!(await save())) {
        throw new Refusal('saveFailed');
      }
    },
    async close() {
      await save();
    },
  };
}
