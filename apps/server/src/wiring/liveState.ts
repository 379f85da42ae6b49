import { InProcessBus } from '../infra/bus'
import type { Closers } from '../infra/closers'
import {
  markBucket,
  marketIdOf,
  requireMarkedBucket,
  requireNoBucket,
  requireSameValkey,
} from '../infra/cluster/oneMarket'
import type { PostgresClaim } from '../infra/cluster/postgresLock'
import { sharedRateLimiter } from '../infra/cluster/sharedRateLimit'
import { ValkeyBus } from '../infra/cluster/valkeyBus'
import { ValkeyLink } from '../infra/cluster/valkeyLink'
import { localRateLimiter } from '../infra/rateLimit'
import type { Context } from '../services/context'
import { LocalPresence } from '../services/presence/localPresence'
import { SharedPresence } from '../services/presence/shared/sharedPresence'

/** What is not in the database: in this process on one machine, and in Valkey on several. */
export type LiveState = Pick<Context, 'bus' | 'presence' | 'rateLimiter'>

type Sources = Pick<Context, 'settings' | 'log' | 'clock' | 'db' | 'storage' | 'readiness'>

export async function keepLiveState({ settings, log, clock, db, storage }: Sources): Promise<LiveState> {
  if (settings.S3_URL) await markBucket({ db, storage }, await marketIdOf(db))
  else await requireNoBucket(db)
  const bus = new InProcessBus(log)
  return { bus, presence: new LocalPresence({ db, bus, clock }), rateLimiter: localRateLimiter }
}

export async function shareLiveState(
  { log, clock, db, storage, readiness }: Sources,
  { url, claim, closers }: { url: string; claim: PostgresClaim; closers: Closers },
): Promise<LiveState> {
  const marketId = await marketIdOf(db)
  const link = await ValkeyLink.open(url, `cargo:${marketId.slice(0, 8)}:`, log)
  closers.add(() => link.close())
  const bus = new ValkeyBus(link, log)
  closers.add(() => bus.stop())
  await bus.start()
  await claim.join(async () => {
    await ((await claim.countOthers('joined')) === 0 ? markBucket : requireMarkedBucket)({ db, storage }, marketId)
    await requireSameValkey(bus, () => claim.countOthers('joined'))
  })
  await claim.raiseWhile('hearing', () => link.isUp)
  // If every server stepped aside when Valkey went, no order could be placed, though orders do not need it.
  readiness.require('valkey', async () => {
    if (!link.isUp && (await claim.countOthers('hearing')) > 0) throw new Error('Other servers still reach Valkey')
  })
  return {
    bus,
    presence: new SharedPresence({ db, bus, clock }, link),
    rateLimiter: (allowance) => sharedRateLimiter(link, allowance),
  }
}
