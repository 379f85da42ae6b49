import { randomUUID } from 'node:crypto'
import { text } from 'node:stream/consumers'
import { setTimeout as delay } from 'node:timers/promises'
import { SECOND } from '@cargo/domain'
import type { Database } from '../database/tables'
import { S3Error } from '../s3Storage'
import { storedSecret } from '../secret'
import { SetupError } from '../settings'
import type { Storage } from '../storage'
import type { ValkeyBus } from './valkeyBus'

interface Stores {
  db: Database
  storage: Storage
}

const MARK = '.market'
/** The names of two rows in the `secrets` table. */
const MARKET_ID = 'marketId'
const HAS_BUCKET = 'hasBucket'
/** Several documents are tried, so that one lost file does not stop a restored market. */
const DOCUMENTS_TRIED = 10
/** Long enough for a server that has just lost Valkey to come back to it. */
const PATIENCE_MS = 5 * SECOND
const ASK_EVERY_MS = 200

/** Names the market in Valkey and in its bucket. */
export const marketIdOf = (db: Database): Promise<string> => storedSecret(db, MARKET_ID, randomUUID)

/** Detaches a restored copy from the original's keys in Valkey and from its bucket. */
export async function forgetServices(db: Database): Promise<void> {
  await db.deleteFrom('secrets').where('name', 'in', [MARKET_ID, HAS_BUCKET]).execute()
}

export async function requireNoBucket(db: Database): Promise<void> {
  if (await db.selectFrom('secrets').select('name').where('name', '=', HAS_BUCKET).executeTakeFirst()) {
    throw new SetupError('S3_URL: is required, since this market keeps its files in a bucket')
  }
}

function blameStore(error: unknown): never {
  throw error instanceof S3Error ? new SetupError(`S3_URL: ${error.message}`) : error
}

const nullIfAbsent = (error: unknown): null =>
  error instanceof S3Error && error.status === 404 ? null : blameStore(error)

const markOf = (storage: Storage): Promise<string | null> => storage.get(MARK).then(text, nullIfAbsent)

/** In another bucket the old uploads would be missing, and erasure would no longer reach them. */
async function requireOwnFiles({ db, storage }: Stores): Promise<void> {
  const documents = await db.selectFrom('documents').select('fileId').limit(DOCUMENTS_TRIED).execute()
  for (const { fileId } of documents) {
    if (await storage.get(fileId).then((file) => file.destroy(), nullIfAbsent)) return
  }
  if (documents.length > 0) {
    throw new SetupError('S3_URL: the uploads that the database names are not here. Name the bucket that holds them.')
  }
}

/** Writes a mark by which later servers recognise the bucket. That also tests the credentials. */
export async function markBucket(stores: Stores, marketId: string): Promise<void> {
  if ((await markOf(stores.storage)) !== marketId) await requireOwnFiles(stores)
  await stores.storage.put(MARK, Buffer.from(marketId)).catch(blameStore)
  await storedSecret(stores.db, HAS_BUCKET, () => 'yes')
}

export async function requireMarkedBucket({ storage }: Stores, marketId: string): Promise<void> {
  if ((await markOf(storage)) !== marketId) {
    throw new SetupError('S3_URL: the other servers on this database keep their files elsewhere')
  }
}

export async function requireSameValkey(
  bus: Pick<ValkeyBus<unknown>, 'countListeners'>,
  countOthers: () => Promise<number>,
): Promise<void> {
  const deadline = performance.now() + PATIENCE_MS
  while ((await bus.countListeners()) <= (await countOthers())) {
    if (performance.now() > deadline) {
      throw new SetupError('VALKEY_URL: another server on this database does not use this Valkey')
    }
    await delay(ASK_EVERY_MS)
  }
}
