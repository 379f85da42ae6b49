import { existsSync } from 'node:fs'
import { statfs } from 'node:fs/promises'
import { sql } from 'kysely'
import { refuseStrandedData } from '../../../infra/cluster/serverLock'
import { connectValkey } from '../../../infra/cluster/valkey'
import { MIGRATION_NAMES } from '../../../infra/database/migrate'
import { describeDatabase } from '../../../infra/database/unusableDatabase'
import { checkDataFolder } from '../../../infra/dataFolder'
import type { Settings } from '../../../infra/settings'
import { openStorage } from '../../../infra/storage'
import { formatOf, silentLog, withStore } from '../store'
import { type Finding, fault, note, ok, reasonOf } from './finding'

const LOW_GB = 1

export async function checkFolder(settings: Settings): Promise<Finding> {
  const { DATA_DIR } = settings
  checkDataFolder(DATA_DIR)
  refuseStrandedData(settings)
  if (!existsSync(DATA_DIR)) return ok(`${DATA_DIR} will be made at the first start`)
  const { bavail, bsize } = await statfs(DATA_DIR)
  const freeGb = (bavail * bsize) / 1e9
  const text = `${DATA_DIR}, with ${freeGb.toFixed(1)} GB free`
  return freeGb < LOW_GB ? note(text, 'Make room: a full disk refuses orders and uploads.') : ok(text)
}

async function faultInside(settings: Settings): Promise<Finding | undefined> {
  return withStore(settings, async ({ db }) => {
    if (settings.DATABASE_URL) {
      const { rows } = await sql`select 1 where has_schema_privilege(current_schema(), 'create')
        and current_setting('transaction_read_only') = 'off'`.execute(db)
      if (rows.length > 0) return undefined
      return fault(
        'DATABASE_URL: this user cannot make tables here',
        "Make it the database's owner, and name the primary.",
      )
    }
    const verdict = await sql<{ quick_check: string }>`pragma quick_check(1)`
      .execute(db)
      .then(({ rows }) => rows[0]?.quick_check, reasonOf)
    if (verdict === 'ok') return undefined
    return fault(`DATA_DIR: the database is damaged (${verdict})`, 'Restore the last backup into a new folder.')
  })
}

export async function checkDatabase(settings: Settings): Promise<Finding> {
  const { length } = await formatOf(settings)
  const trouble = length > 0 || settings.DATABASE_URL ? await faultInside(settings) : undefined
  if (trouble) return trouble
  const name = describeDatabase(settings)
  if (length === 0) return ok(`${name}; the first start makes its tables`)
  if (length === MIGRATION_NAMES.length) return ok(name)
  return note(`${name} is from an older release`, 'The next start upgrades it, which cannot be undone. Back up first.')
}

export async function checkValkey({ VALKEY_URL }: Settings): Promise<Finding> {
  if (!VALKEY_URL) return ok('not set, so this server runs alone')
  const valkey = await connectValkey(VALKEY_URL, silentLog)
  try {
    await valkey.subscribe('doctor')
    return ok(`${new URL(VALKEY_URL).host} answers`)
  } finally {
    valkey.disconnect()
  }
}

/** Finds one upload that the database lists, if the database can be reached. */
async function someUpload(settings: Settings): Promise<string | undefined> {
  if ((await formatOf(settings).catch(() => [])).length === 0) return undefined
  return withStore(settings, async ({ db }) => {
    return (await db.selectFrom('documents').select('fileId').limit(1).executeTakeFirst())?.fileId
  })
}

export async function checkFiles(settings: Settings): Promise<Finding> {
  const { S3_URL } = settings
  const storage = openStorage(settings)
  const [setting, place] = S3_URL
    ? ['S3_URL', `the bucket at ${new URL(S3_URL).host}`]
    : ['DATA_DIR', 'the data folder']
  try {
    for await (const _key of storage.keys()) break
  } catch (error) {
    return fault(`${setting}: cannot list ${place} (${reasonOf(error)})`, 'Check the address, the key and its rights.')
  }
  const key = await someUpload(settings)
  try {
    if (key) (await storage.get(key)).destroy()
    return ok(`in ${place}`)
  } catch (error) {
    const advice = 'Name the place where this market keeps its files, or restore a backup.'
    return fault(`${setting}: a document that the database names is not in ${place} (${reasonOf(error)})`, advice)
  }
}
