import { existsSync } from 'node:fs'
import { mkdir, open, opendir, rm } from 'node:fs/promises'
import { dirname, join } from 'node:path'
import type { Readable } from 'node:stream'
import { s3Storage } from './s3Storage'
import type { Settings } from './settings'

export interface Storage {
  put(key: string, bytes: Buffer): Promise<void>
  get(key: string): Promise<Readable>
  /** Succeeds when the key is already gone. */
  remove(key: string): Promise<void>
  /** Lists the key of every uploaded file. A key that starts with a dot is the server's own, and is left out. */
  keys(): AsyncIterable<string>
}

function folderStorage(folder: string): Storage {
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
    async *keys() {
      if (!existsSync(folder)) return
      for await (const subfolder of await opendir(folder)) {
        if (!subfolder.isDirectory()) continue
        for await (const { name } of await opendir(join(folder, subfolder.name))) if (!name.startsWith('.')) yield name
      }
    },
  }
}

export const filesFolderIn = (dataDir: string): string => join(dataDir, 'files')

export const openStorage = ({ S3_URL, DATA_DIR }: Pick<Settings, 'S3_URL' | 'DATA_DIR'>): Storage =>
  S3_URL ? s3Storage(S3_URL) : folderStorage(filesFolderIn(DATA_DIR))
