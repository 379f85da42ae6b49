import { InProcessBus } from '../infra/bus'
import type { Closers } from '../infra/closers'
import {
  markBucket,
  marketIdOf,
  requireMarkedBucket,
  requireNoBucket,
  requireSameValkey,
} from '../infra/cluster/oneMarket'
import type { PostgresLock } from '../infra/cluster/postgresLock'
import { sharedRateLimiter } from '../infra/cluster/sharedRateLimit'
import { ValkeyBus } from '../infra/cluster/valkeyBus'
import { ValkeyLink } from '../infra/cluster/valkeyLink'
import { localRateLimiter } from '../infra/rateLimit'
import type { MarketEvent } from '../records/events'
import type { Context } from '../services/context'
import { LocalPresence } from '../services/presence/localPresence'
import { SharedPresence } from '../services/presence/shared/sharedPresence'

/** State that the database does not hold. One server keeps it in memory; several share it through Valkey. */
export type LiveState = Pick<Context, 'bus' | 'presence' | 'rateLimiter'>

type Sources = Pick<Context, 'settings' | 'log' | 'clock' | 'db' | 'storage' | 'readiness'>

export async function keepLiveState({ settings, log, clock, db, storage }: Sources): Promise<LiveState> {
  if (settings.S3_URL) await markBucket({ db, storage }, await marketIdOf(db))
  else await requireNoBucket(db)
  const bus = new InProcessBus<MarketEvent>(log)
  return { bus, presence: new LocalPresence({ db, bus, clock }), rateLimiter: localRateLimiter }
}

export async function shareLiveState(
  { log, clock, db, storage, readiness }: Sources,
  { url, serverLock, closers }: { url: string; serverLock: PostgresLock; closers: Closers },
): Promise<LiveState> {
  const marketId = await marketIdOf(db)
  const link = await ValkeyLink.open(url, `cargo:${marketId.slice(0, 8)}:`, log)
  closers.add(() => link.close())
  const bus = new ValkeyBus<MarketEvent>(link, log)
  closers.add(() => bus.stop())
  await bus.start()
  await serverLock.join(async () => {
    await ((await serverLock.countOthers('joined')) === 0 ? markBucket : requireMarkedBucket)({ db, storage }, marketId)
    await requireSameValkey(bus, () => serverLock.countOthers('joined'))
  })
  await serverLock.raiseWhile('hearing', () => link.isUp)
  // If every server stepped aside when Valkey went, no order could be placed, though orders do not need it.
  readiness.require('valkey', async () => {
    if (!link.isUp && (await serverLock.countOthers('hearing')) > 0) throw new Error('Other servers still reach Valkey')
  })
  return {
    bus,
    presence: new SharedPresence({ db, bus, clock }, link),
    rateLimiter: (allowance) => sharedRateLimiter(link, allowance),
  }
}
