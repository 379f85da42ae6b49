/** Keeps a statement under both databases' limits on parameters. */
const ROWS_PER_STATEMENT = 1000

export function* inBatches<Item>(items: Item[]): Generator<Item[]> {
  for (let start = 0; start < items.length; start += ROWS_PER_STATEMENT) {
    yield items.slice(start, start + ROWS_PER_STATEMENT)
  }
}
