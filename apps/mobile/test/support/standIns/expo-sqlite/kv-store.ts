import { openDatabaseSync } from 'expo-sqlite'

const database = openDatabaseSync('ExpoSQLiteStorage')
database.execSync('CREATE TABLE IF NOT EXISTS storage (key TEXT PRIMARY KEY NOT NULL, value TEXT)')

export const Storage = {
  getItemSync: (key) => database.getFirstSync('SELECT value FROM storage WHERE key = ?', key)?.value ?? null,
  setItemSync: (key, value) => void database.runSync('REPLACE INTO storage VALUES (?, ?)', key, value),
  removeItemSync: (key) => database.runSync('DELETE FROM storage WHERE key = ?', key).changes > 0,
  getAllKeysSync: () => database.getAllSync('SELECT key FROM storage').map(({ key }) => key),
}
