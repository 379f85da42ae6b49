import { mkdirSync } from 'node:fs'
import { join } from 'node:path'
import { Directory } from 'expo-file-system'

/** A real SQLite file, by default among the documents as on a phone, so that tests can see what a backup would hold. */
export function openDatabaseSync(name, _options, directory = join(host.documentDir, 'SQLite')) {
  const { path } = new Directory(directory)
  mkdirSync(path, { recursive: true })
  const database = new host.Sqlite(join(path, name))
  database.exec('PRAGMA synchronous = OFF; PRAGMA journal_mode = MEMORY')
  const getAllSync = (sql, ...values) => database.prepare(sql).all(values)
  return {
    getAllSync,
    getFirstSync: (sql, ...values) => getAllSync(sql, ...values)[0] ?? null,
    runSync: (sql, ...values) => database.prepare(sql).run(values),
    execSync: (sql) => void database.exec(sql),
    closeSync: () => database.close(),
  }
}
