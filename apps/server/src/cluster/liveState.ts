import type { Context } from '../context'
import { InProcessBus } from '../infra/bus'
import type { Closers } from '../infra/closers'
import { localRateLimiter } from '../infra/rateLimit'
import { LocalPresence } from '../presence/localPresence'
import { SharedPresence } from '../presence/shared/sharedPresence'
import { markBucket, marketIdOf, requireMarkedBucket, requireSameValkey } from './oneMarket'
import type { PostgresClaim } from './postgresClaim'
import { sharedRateLimiter } from './sharedRateLimit'
import { ValkeyBus } from './valkeyBus'
import { ValkeyLink } from './valkeyLink'

/** What is not in the database: in this process on one machine, and in Valkey on several. */
export type LiveState = Pick<Context, 'bus' | 'presence' | 'rateLimiter'>

type Sources = Pick<Context, 'settings' | 'log' | 'clock' | 'db' | 'storage' | 'readiness'>

export async function keepLiveState({ settings, log, clock, db, storage }: Sources): Promise<LiveState> {
  if (settings.S3_URL) await markBucket(storage, await marketIdOf(db))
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
    await ((await claim.countJoined()) === 0 ? markBucket : requireMarkedBucket)(storage, marketId)
    await requireSameValkey(bus, () => claim.countJoined())
  })
  readiness.require('valkey', () => link.run((valkey) => valkey.ping()))
  return {
    bus,
    presence: new SharedPresence({ db, bus, clock }, link),
    rateLimiter: (allowance) => sharedRateLimiter(link, allowance),
  }
}
