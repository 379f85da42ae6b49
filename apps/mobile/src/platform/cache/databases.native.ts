import { Directory, Paths } from 'expo-file-system'
import { openDatabaseSync, type SQLiteDatabase } from 'expo-sqlite'
import { Storage } from 'expo-sqlite/kv-store'
import type { Cache } from './types'

/** Kept until the app is removed, and backed up on iOS. */
export const inDocuments: Cache = {
  get: (key) => Storage.getItemSync(key),
  set: (key, value) => Storage.setItemSync(key, value),
  remove: (key) => void Storage.removeItemSync(key),
  keys: () => Storage.getAllKeysSync(),
}

/** The text of a deleted row stays in the file until it is rewritten. */
export function compactDocuments(): void {
  const database = openDatabaseSync('ExpoSQLiteStorage', { useNewConnection: true })
  try {
    database.execSync('VACUUM')
  } finally {
    database.closeSync()
  }
}

let opened: SQLiteDatabase | undefined

// The library's key-value store cannot be given a folder.
function copies(): SQLiteDatabase {
  if (opened) return opened
  const database = openDatabaseSync('copies', {}, new Directory(Paths.cache, 'SQLite').uri)
  database.execSync('CREATE TABLE IF NOT EXISTS copies (key TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL)')
  opened = database
  return database
}

/** Never backed up. The system may empty it when the disk is nearly full. */
export const inCaches: Cache = {
  get: (key) => copies().getFirstSync<{ value: string }>('SELECT value FROM copies WHERE key = ?', key)?.value ?? null,
  set: (key, value) => void copies().runSync('REPLACE INTO copies (key, value) VALUES (?, ?)', key, value),
  remove: (key) => void copies().runSync('DELETE FROM copies WHERE key = ?', key),
  keys: () =>
    copies()
      .getAllSync<{ key: string }>('SELECT key FROM copies')
      .map(({ key }) => key),
}
