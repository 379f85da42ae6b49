import type { Page } from '@cargo/domain'

/** Puts an order in its place in pages that run newest first, or without `order`, takes it out. Ids sort by age. */
export function withOrder<Item extends { id: string }>(pages: Page<Item>[], id: string, order?: Item): Page<Item>[] {
  // An order older than all loaded pages will arrive with a later page.
  const home = pages.findIndex(({ items, next }) => !next || items.some((item) => item.id <= id))
  return pages.map((page, index) => {
    const others = page.items.filter((item) => item.id !== id)
    const items = order && index === home ? [...others, order].sort((a, b) => (a.id < b.id ? 1 : -1)) : others
    return { ...page, items }
  })
}
