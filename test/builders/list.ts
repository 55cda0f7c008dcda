export function buildList<Item>(items: Item[] = [], hasMore = false) {
  return {items, hasMore};
}
