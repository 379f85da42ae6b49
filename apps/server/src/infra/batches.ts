import { setImmediate as nextTurn } from 'node:timers/promises'

/** Keeps a statement under both databases' limits on parameters. */
const ROWS_PER_STATEMENT = 1000

export function* inBatches<Item>(items: Item[], size = ROWS_PER_STATEMENT): Generator<Item[]> {
  for (let start = 0; start < items.length; start += size) {
    yield items.slice(start, start + size)
  }
}

/** Lets other work in between batches. Awaiting a query does not: SQLite answers without leaving the thread. */
export async function* inTurns<Item>(items: Item[], size: number): AsyncGenerator<Item[]> {
  let isFirst = true
  for (const batch of inBatches(items, size)) {
    if (!isFirst) await nextTurn()
    isFirst = false
    yield batch
  }
}
