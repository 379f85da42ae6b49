import { createHmac, randomBytes } from 'node:crypto'
import type { Database } from './database/tables'

/** A hash that only this installation can make. `purpose` keeps its uses apart. */
export type KeyedHash = (purpose: string, value: string) => string

/** Made on the first start. It lives in the database, so that it moves with the data. */
export async function storedSecret(db: Database, name: string, generate: () => string): Promise<string> {
  await db
    .insertInto('secrets')
    .values({ name, value: generate() })
    .onConflict((conflict) => conflict.doNothing())
    .execute()
  return (await db.selectFrom('secrets').select('value').where('name', '=', name).executeTakeFirstOrThrow()).value
}

export async function openKeyedHash(db: Database): Promise<KeyedHash> {
  const key = await storedSecret(db, 'hashKey', () => randomBytes(32).toString('hex'))
  return (purpose, value) => createHmac('sha256', key).update(`${purpose}:${value}`).digest('base64url')
}
