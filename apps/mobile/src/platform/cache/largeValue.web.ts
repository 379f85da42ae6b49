import { del, get, set } from 'idb-keyval'
import type { LargeValue } from './types'

// In IndexedDB, since localStorage has only 5 MB for drafts, unsent messages and everything else.
export const largeValue = <Value>(name: string): LargeValue<Value> => ({
  read: async () => get<Value>(name),
  write: async (value) => set(name, value),
  remove: async () => del(name),
})
