import { join } from 'node:path'
import {
  type Dialect,
  type DialectAdapter,
  PostgresDialect,
  type SelectQueryBuilder,
  SqliteAdapter,
  type SqliteDatabase,
  SqliteDialect,
  type SqliteStatement,
  sql,
} from 'kysely'
import Libsql from 'libsql'
import { LRUCache } from 'lru-cache'
import pg from 'pg'
import type { Logger } from 'pino'
import type { Settings } from '../settings'
import type { Database } from './tables'

/** Everything that differs between SQLite and PostgreSQL. */
export interface Engine {
  dialect: Dialect
  /** Holds the selected rows until the transaction ends. */
  lockRows<Tables, Name extends keyof Tables, Row>(
    query: SelectQueryBuilder<Tables, Name, Row>,
  ): SelectQueryBuilder<Tables, Name, Row>
  /** Holds a name until the transaction ends, where there is no row to lock. */
  lockName(db: Database, name: string): Promise<void>
  isDeadlock(error: unknown): boolean
  /** Leaves no copy of deleted rows in the data folder. */
  scrub(db: Database): Promise<void>
}

/** The default of 2 MB does not hold the indexes that one page of a long history touches. */
const CACHE_KB = 64 * 1024

function checked(parameters: readonly unknown[]): unknown[] {
  for (const value of parameters) {
    // libsql aborts the whole process on a boolean.
    if (value !== null && typeof value !== 'string' && !Number.isFinite(value)) {
      throw new TypeError(`SQLite cannot store this ${typeof value}`)
    }
  }
  return [...parameters]
}

function openSqlite(path: string): SqliteDatabase {
  const database = new Libsql(path)
  database.exec(`
    pragma busy_timeout = 5000; pragma journal_mode = wal; pragma synchronous = full;
    pragma secure_delete = on; pragma foreign_keys = on; pragma cache_size = -${CACHE_KB}`)
  const statements = new LRUCache<string, SqliteStatement>({
    max: 500,
    memoMethod(text) {
      const statement = database.prepare(text)
      return {
        reader: statement.reader,
        all: (parameters) => statement.all(checked(parameters)),
        run: (parameters) => statement.run(checked(parameters)),
        iterate: (parameters) => statement.iterate(checked(parameters)),
      }
    },
  })
  return {
    prepare: (text) => statements.memo(text),
    close: () => void database.close(),
    // A full disk rolls a transaction back. Not knowing, Kysely would roll back again and report that failure instead.
    get inTransaction() {
      return database.inTransaction
    },
  }
}

/** SQLite can roll a schema change back, though Kysely assumes not. Without this, a crash could leave half of one. */
class AtomicSqliteAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true
  }
}

class AtomicSqliteDialect extends SqliteDialect {
  override createAdapter(): DialectAdapter {
    return new AtomicSqliteAdapter()
  }
}

/** One connection runs one transaction at a time, so there is nothing to lock. */
const sqliteEngine = (dataDir: string): Engine => ({
  dialect: new AtomicSqliteDialect({ database: openSqlite(join(dataDir, 'cargo.sqlite')) }),
  lockRows: (query) => query,
  lockName: async () => {},
  isDeadlock: () => false,
  scrub: async (db) => void (await sql`pragma wal_checkpoint(truncate)`.execute(db)),
})

function postgresEngine(connectionString: string, log: Logger): Engine {
  const types = new pg.TypeOverrides()
  for (const type of [pg.types.builtins.INT8, pg.types.builtins.NUMERIC]) types.setTypeParser(type, Number)
  const pool = new pg.Pool({ connectionString, types, connectionTimeoutMillis: 10_000 })
  // Unheard, a dropped connection would end the process. The pool replaces it.
  pool.on('error', (error) => log.warn({ reason: error.message }, 'lost a database connection'))
  pool.on('connect', (client) => client.on('error', () => {}))
  return {
    dialect: new PostgresDialect({ pool }),
    lockRows: (query) => query.forNoKeyUpdate(),
    lockName: async (db, name) => void (await sql`select pg_advisory_xact_lock(hashtext(${name}))`.execute(db)),
    isDeadlock: (error) => error instanceof pg.DatabaseError && error.code === '40P01',
    // PostgreSQL's own vacuum reclaims deleted rows.
    scrub: async () => {},
  }
}

export const openEngine = (settings: Settings, log: Logger): Engine =>
  settings.DATABASE_URL ? postgresEngine(settings.DATABASE_URL, log) : sqliteEngine(settings.DATA_DIR)
