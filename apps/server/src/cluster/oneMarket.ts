import { randomUUID } from 'node:crypto'
import { text } from 'node:stream/consumers'
import { setTimeout as delay } from 'node:timers/promises'
import { SECOND } from '@cargo/domain'
import type { Database } from '../infra/database/tables'
import { S3Error } from '../infra/s3Storage'
import { storedSecret } from '../infra/secret'
import { SetupError } from '../infra/settings'
import type { Storage } from '../infra/storage'
import type { ValkeyBus } from './valkeyBus'

const MARK = '.market'
/** Long enough for a server that has just lost Valkey to come back to it. */
const PATIENCE_MS = 5 * SECOND
const ASK_EVERY_MS = 200

export const marketIdOf = (db: Database): Promise<string> => storedSecret(db, 'marketId', randomUUID)

function blameStore(error: unknown): never {
  throw error instanceof S3Error ? new SetupError(`S3_URL: ${error.message}`) : error
}

/** Tries the keys, and leaves a mark by which later servers know the bucket. */
export const markBucket = (storage: Storage, marketId: string): Promise<void> =>
  storage.put(MARK, Buffer.from(marketId)).catch(blameStore)

export async function requireMarkedBucket(storage: Storage, marketId: string): Promise<void> {
  const mark = await storage
    .get(MARK)
    .then(text, (error: unknown) => (error instanceof S3Error && error.status === 404 ? null : blameStore(error)))
  if (mark !== marketId) throw new SetupError('S3_URL: the other servers on this database keep their files elsewhere')
}

export async function requireSameValkey(bus: ValkeyBus, countOthers: () => Promise<number>): Promise<void> {
  const deadline = performance.now() + PATIENCE_MS
  while ((await bus.countListeners()) <= (await countOthers())) {
    if (performance.now() > deadline) {
      throw new SetupError('VALKEY_URL: another server on this database does not use this Valkey')
    }
    await delay(ASK_EVERY_MS)
  }
}
