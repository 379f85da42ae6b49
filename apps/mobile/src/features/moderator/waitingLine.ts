import { i18n } from '../../i18n'
import type { PagedItems } from '../../ui'

/** How long a queue is, for its header. */
export function waitingLine({ items, hasMore }: PagedItems<unknown>): string | undefined {
  if (hasMore) return i18n.t('moderation.queue.waitingMore', { shown: items.length })
  return items.length > 0 ? i18n.t('moderation.queue.waiting', { count: items.length }) : undefined
}
