export const between = (low: number, high: number): number => low + Math.random() * (high - low)

export const chance = (share: number): boolean => Math.random() < share

/** The item at an index, going round the list as often as it takes. */
export const cycle = <Item>(items: readonly Item[], index: number): Item => items[index % items.length] as Item

export const oneOf = <Item>(items: readonly Item[]): Item => cycle(items, Math.floor(between(0, items.length)))
