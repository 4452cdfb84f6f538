export interface Signal<Value> {
  listen(listener: (value: Value) => unknown): () => void;
  /** Returns what each listener returned. */
  emit(value: Value): unknown[];
}

export function createSignal<Value = void>(): Signal<Value> {
  const listeners = new Set<(value: Value) => unknown>();
  return {
    listen(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit: value => [...listeners].map(listener => listener(value)),
  };
}

/** Keeps a value for the first listener, as a phone keeps whatever opened an app. */
export function createLaunchSignal<Value>(): Signal<Value> {
  const signal = createSignal<Value>();
  const unheard: Value[] = [];
  return {
    listen(listener) {
      unheard.splice(0).forEach(value => listener(value));
      return signal.listen(listener);
    },
    emit(value) {
      const results = signal.emit(value);
      if (results.length === 0) {
        unheard.push(value);
      }
      return results;
    },
  };
}
