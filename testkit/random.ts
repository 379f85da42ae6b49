export interface Random {
  /** From 0 up to 1. */
  next(): number
  below(limit: number): number
  pick<Item>(items: readonly Item[]): Item
}

/** A linear congruential generator: plenty for choosing queries, and the same on every machine. */
export function seeded(seed: number): Random {
  let state = Math.imul(seed + 1, 0x9e3779b1) >>> 0
  const next = (): number => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0
    return state / 2 ** 32
  }
  const below = (limit: number): number => Math.floor(next() * limit)
  return { next, below, pick: <Item>(items: readonly Item[]) => items[below(items.length)] as Item }
}
