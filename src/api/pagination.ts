const LAST_PAGE_NUMBER = 500;

/** The `infiniteQueryOptions` of every `{items, hasMore}` list. */
export const infiniteQueryOptions = {
  initialPageParam: 1,
  getNextPageParam: (page: {hasMore: boolean}, _pages: unknown, pageNumber: number) =>
    page.hasMore && pageNumber < LAST_PAGE_NUMBER ? pageNumber + 1 : undefined,
};

type Pages<Item> = {pages: {items: Item[]}[]} | undefined;

/** Joins pages without duplicates: a row inserted between two requests shifts an item onto both. */
export function flattenPagesBy<Item>(data: Pages<Item>, getId: (item: Item) => string): Item[] {
  const items = data?.pages.flatMap(page => page.items) ?? [];
  return [...new Map(items.map(item => [getId(item), item])).values()];
}

export function flattenPages<Item extends {id: string}>(data: Pages<Item>): Item[] {
  return flattenPagesBy(data, item => item.id);
}
