/** Builds on first use, so that loading the model costs nothing. */
export function lazy<T>(build: () => T): () => T {
  let built: T | undefined;
  return () => (built ??= build());
}

export function entriesOf(list: string): string[] {
  return list.trim().split(/\s+/);
}

export function lazySet(list: string): () => ReadonlySet<string> {
  return lazy(() => new Set(entriesOf(list)));
}
