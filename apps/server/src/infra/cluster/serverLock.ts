import { existsSync } from 'node:fs'
import { join } from 'node:path'
import Libsql from 'libsql'
import type { Logger } from 'pino'
import { sqliteFileIn } from '../database/engines'
import { type Settings, SetupError } from '../settings'
import { filesFolderIn } from '../storage'
import { PostgresLock } from './postgresLock'

/** The lock that a server holds on a market's data. It ends with the process, however that ends. */
export interface ServerLock {
  /** False while the database cannot confirm it. */
  isHeld(): boolean
  /** Runs a job unless another server is running the one of that name. Says whether it ran. */
  runAlone(name: string, job: () => Promise<void>): Promise<boolean>
  release(): Promise<void>
}

/** SQLite's own lock is the operating system's, on every platform, so a killed server leaves nothing to clear up. */
function lockFolder(dataDir: string): ServerLock {
  const lock = new Libsql(join(dataDir, 'server.lock'))
  try {
    lock.exec('pragma busy_timeout = 0; pragma journal_mode = off; begin exclusive')
  } catch (error) {
    lock.close()
    if ((error as { code?: string }).code !== 'SQLITE_BUSY') throw error
    throw new SetupError(
      `DATA_DIR: a server is already running on ${dataDir}. Several servers need DATABASE_URL, VALKEY_URL and S3_URL.`,
    )
  }
  return {
    isHeld: () => true,
    runAlone: (_name, job) => job().then(() => true),
    async release() {
      lock.exec('rollback')
      lock.close()
    },
  }
}

/** Locks the data for this process alone. */
export async function lockData(
  settings: Pick<Settings, 'DATABASE_URL' | 'DATA_DIR'>,
  log: Logger,
): Promise<ServerLock> {
  const { DATABASE_URL, DATA_DIR } = settings
  return DATABASE_URL ? PostgresLock.take(DATABASE_URL, 'sole', log) : lockFolder(DATA_DIR)
}

/** Serving from elsewhere would start a second, empty market beside the one in the folder. */
export function refuseStrandedData({ DATA_DIR, DATABASE_URL, S3_URL }: Settings): void {
  const advice = 'Run "cargo-booking move" to carry it over, or name another DATA_DIR.'
  if (DATABASE_URL && existsSync(sqliteFileIn(DATA_DIR))) {
    throw new SetupError(`DATABASE_URL: ${DATA_DIR} holds a market in SQLite, which would be left behind. ${advice}`)
  }
  if (S3_URL && existsSync(filesFolderIn(DATA_DIR))) {
    throw new SetupError(`S3_URL: ${DATA_DIR} holds a folder of uploads, which would be left behind. ${advice}`)
  }
}
