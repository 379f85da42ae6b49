import { clear, createStore, del, get, set, type UseStore } from 'idb-keyval'
import { toLocalFile } from './files.web'
import type { LocalFile, UnsentFiles } from './types'

const inMemory = new Map<string, LocalFile>()
let database: UseStore | undefined

/** Where IndexedDB is full or blocked, a file can still be sent for as long as the page is open. */
async function attempt<Result>(action: (store: UseStore) => Promise<Result>): Promise<Result | undefined> {
  try {
    database ??= createStore('unsent', 'files')
    return await action(database)
  } catch {
    return undefined
  }
}

export const unsentFiles: UnsentFiles = {
  async put(name, file) {
    inMemory.set(name, file)
    await attempt((store) => set(name, file.blob, store))
  },

  async get(name) {
    const blob = inMemory.has(name) ? undefined : await attempt((store) => get<Blob>(name, store))
    if (blob) inMemory.set(name, toLocalFile(blob))
    return inMemory.get(name) ?? null
  },

  remove(name) {
    inMemory.delete(name)
    void attempt((store) => del(name, store))
  },

  clear() {
    inMemory.clear()
    void attempt(clear)
  },
}
