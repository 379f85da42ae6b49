import type { Logger } from 'pino'
import { type Settings, SetupError } from '../settings'
import { type Engine, openEngine, sqliteFileIn } from './engines'

type Place = Pick<Settings, 'DATABASE_URL' | 'DATA_DIR'>

/** Names the database without the password that its address may hold. */
export function describeDatabase({ DATABASE_URL, DATA_DIR }: Place): string {
  if (!DATABASE_URL) return `SQLite in ${sqliteFileIn(DATA_DIR)}`
  const [, hostAndName] = /^\w+:\/\/(?:[^/?#]*@)?([^?#]*)/.exec(DATABASE_URL) ?? []
  return `PostgreSQL at ${hostAndName}`
}

/** Turns a database driver's error into a message that names the setting to fix. */
export function unusableDatabase(place: Place, error: unknown): SetupError {
  if (error instanceof SetupError) return error
  const { message, code } = error as NodeJS.ErrnoException
  const setting = place.DATABASE_URL ? 'DATABASE_URL' : 'DATA_DIR'
  return new SetupError(`${setting}: cannot use ${describeDatabase(place)} (${message || code})`, { cause: error })
}

/** SQLite fails at once on a file that it cannot read. PostgreSQL fails at the first query. */
export function openUsableEngine(settings: Settings, log: Logger): Engine {
  try {
    return openEngine(settings, log)
  } catch (error) {
    throw unusableDatabase(settings, error)
  }
}
