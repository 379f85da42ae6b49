import { createHmac, randomBytes } from 'node:crypto'
import type { Database } from './database/tables'

/** A hash that only this installation can make. `purpose` keeps its uses apart. */
export type KeyedHash = (purpose: string, value: string) => string

/** The key is made on the first start, and lives in the database so that it moves with the data. */
export async function openKeyedHash(db: Database): Promise<KeyedHash> {
  await db
    .insertInto('secrets')
    .values({ name: 'hashKey', value: randomBytes(32).toString('hex') })
    .onConflict((conflict) => conflict.doNothing())
    .execute()
  const key = await db.selectFrom('secrets').select('value').where('name', '=', 'hashKey').executeTakeFirstOrThrow()
  return (purpose, value) => createHmac('sha256', key.value).update(`${purpose}:${value}`).digest('base64url')
}
