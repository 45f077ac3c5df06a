import type { InfiniteData } from '@tanstack/react-query';

/** Returns the cached pages of a list, with `updatedItem` in place of the item that has its id. */
export function replacePagedItem<Page extends { items: { id: string }[] }>(
  list: InfiniteData<Page> | undefined,
  updatedItem: Page['items'][number],
): InfiniteData<Page> | undefined {
  if (!list) return undefined;
  const pages = list.pages.map((page) => ({
    ...page,
    items: page.items.map((item) => (item.id === updatedItem.id ? updatedItem : item)),
  }));
  return { ...list, pages };
}
