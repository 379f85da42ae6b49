import { setImmediate as nextTurn } from 'node:timers/promises'

const MOST_KEYS = 256

/** Turns the look-ups of one turn of the event loop into one. */
export function gathered<Key, Value>(
  loadAll: (keys: Key[]) => Promise<Map<Key, Value>>,
): (key: Key) => Promise<Value | undefined> {
  let open: { keys: Key[]; values: Promise<Map<Key, Value>> } | undefined
  return async (key) => {
    if (!open || open.keys.length === MOST_KEYS) {
      const keys: Key[] = []
      const values = nextTurn().then(() => {
        if (open?.keys === keys) open = undefined
        return loadAll(keys)
      })
      open = { keys, values }
    }
    open.keys.push(key)
    return (await open.values).get(key)
  }
}
