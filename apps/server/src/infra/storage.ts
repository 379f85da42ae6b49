import { mkdir, open, rm } from 'node:fs/promises'
import { dirname, join } from 'node:path'
import type { Readable } from 'node:stream'

export interface Storage {
  put(key: string, bytes: Buffer): Promise<void>
  get(key: string): Promise<Readable>
  /** Succeeds when the key is already gone. */
  remove(key: string): Promise<void>
}

export function folderStorage(folder: string): Storage {
  // Subfolders keep any one of them small enough to list.
  const pathOf = (key: string): string => join(folder, key.slice(0, 2), key)
  return {
    async put(key, bytes) {
      await mkdir(dirname(pathOf(key)), { recursive: true })
      const file = await open(pathOf(key), 'w', 0o600)
      try {
        await file.writeFile(bytes)
        await file.sync()
      } finally {
        await file.close()
      }
    },
    get: async (key) => (await open(pathOf(key))).createReadStream(),
    remove: (key) => rm(pathOf(key), { force: true }),
  }
}
