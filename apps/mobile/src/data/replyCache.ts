import type { Cache, State } from 'swr'
import { REPLIES, saved } from '../platform/cache/saved'
import { getUser } from '../session'

/** Change it with the shape of a reply, so that a new app never reads an old copy. */
const SHAPE = 2
const KEPT_REPLIES = 150

/** SWR's memory for one person. It falls back on saved replies, and saves those whose key is in `worthSaving`. */
export function createReplyCache(userId: string, worthSaving: (key: string) => boolean): Cache {
  const prefix = `${REPLIES}${SHAPE}/${userId}/`
  const indexKey = `${prefix}index`
  const memory = new Map<string, State | undefined>()

  function save(key: string, data: unknown): void {
    const recent = [key, ...(saved.read<string[]>(indexKey) ?? []).filter((other) => other !== key)]
    for (const oldest of recent.splice(KEPT_REPLIES)) saved.remove(prefix + oldest)
    saved.write(indexKey, recent)
    saved.write(prefix + key, data)
  }

  function get(key: string): State | undefined {
    if (!memory.has(key)) {
      const data = saved.read(prefix + key)
      memory.set(key, data === undefined ? undefined : { data })
    }
    return memory.get(key)
  }

  return {
    get,
    set(key, state) {
      const changed = state.data !== undefined && state.data !== get(key)?.data
      memory.set(key, state)
      // A reply can arrive after its owner has signed out.
      if (changed && worthSaving(key) && getUser()?.id === userId) save(key, state.data)
    },
    delete(key) {
      memory.delete(key)
      saved.remove(prefix + key)
    },
    *keys() {
      for (const [key, state] of memory) if (state) yield key
    },
  }
}
