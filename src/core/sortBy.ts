/** A sorted copy. Each key is worked out once, and equal items keep their order. */
export function sortBy<Item>(
  items: readonly Item[],
  keyOf: (item: Item) => number | string,
): Item[] {
  return items
    .map((item) => ({ item, key: keyOf(item) }))
    .sort((a, b) => (a.key < b.key ? -1 : a.key > b.key ? 1 : 0))
    .map(({ item }) => item);
}
