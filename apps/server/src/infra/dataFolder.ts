import { accessSync, constants, existsSync, readdirSync, statSync } from 'node:fs'
import { mkdir } from 'node:fs/promises'
import { dirname, join } from 'node:path'
import { SetupError } from './settings'

/** What the server writes. Geography and legal texts are only read, and may belong to someone else. */
const WRITTEN = /^(cargo\.sqlite(-wal|-shm)?|server\.lock|files)$/

const nearestExisting = (path: string): string => (existsSync(path) ? path : nearestExisting(dirname(path)))

const unwritable = (path: string, reason: string | undefined): SetupError =>
  new SetupError(`DATA_DIR: cannot write to ${path} (${reason}). Give it to this user, or name another folder.`)

/** Tells whether the folder can be used, or made, without touching it. */
export function checkDataFolder(dataDir: string): void {
  const folder = nearestExisting(dataDir)
  if (!statSync(folder).isDirectory()) throw new SetupError(`DATA_DIR: ${folder} is not a folder`)
  function demand(path: string): void {
    try {
      accessSync(path, constants.R_OK | constants.W_OK)
    } catch (error) {
      throw unwritable(path, (error as NodeJS.ErrnoException).code)
    }
  }
  demand(folder)
  if (folder === dataDir) for (const name of readdirSync(folder)) if (WRITTEN.test(name)) demand(join(folder, name))
}

export async function makeDataFolder(dataDir: string): Promise<void> {
  checkDataFolder(dataDir)
  await mkdir(dataDir, { recursive: true, mode: 0o700 }).catch((error: NodeJS.ErrnoException) => {
    throw unwritable(dataDir, error.code)
  })
}
