/** Keeps the first item for each key, in order. */
export function uniqueBy<Item>(
  items: readonly Item[],
  keyOf: (item: Item) => string,
): Item[] {
  const seen = new Set<string>();
  return items.filter(item => seen.size < seen.add(keyOf(item)).size);
}

export function unique<Item>(items: readonly Item[]): Item[] {
  return [...new Set(items)];
}
