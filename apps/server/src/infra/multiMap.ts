const NOTHING: ReadonlySet<never> = new Set()

/** Sets of values by key, which keeps no empty set. */
export class MultiMap<Key, Value> {
  private readonly sets = new Map<Key, Set<Value>>()

  get(key: Key): ReadonlySet<Value> {
    return this.sets.get(key) ?? NOTHING
  }

  keys(): Iterable<Key> {
    return this.sets.keys()
  }

  *values(): Generator<Value> {
    for (const values of this.sets.values()) yield* values
  }

  add(key: Key, value: Value): void {
    this.sets.set(key, (this.sets.get(key) ?? new Set<Value>()).add(value))
  }

  delete(key: Key, value: Value): void {
    const values = this.sets.get(key)
    if (values?.delete(value) && values.size === 0) this.sets.delete(key)
  }
}
