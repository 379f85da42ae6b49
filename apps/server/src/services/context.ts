import type { Logger } from 'pino'
import type { ServerLock } from '../infra/cluster/serverLock'
import type { PushService } from '../infra/expoPush'
import type { Metrics } from '../infra/monitoring/metrics'
import type { Readiness } from '../infra/monitoring/readiness'
import type { RateLimiterFactory } from '../infra/rateLimit'
import type { SmsSender } from '../infra/sms'
import type { Storage } from '../infra/storage'
import type { WebPushService } from '../infra/webPush'
import type { RecordsContext } from '../records/transaction'
import type { Geography } from './geo/geography'
import type { Presence } from './presence/presence'

/** What one running server is made of. */
export interface Context extends RecordsContext {
  log: Logger
  metrics: Metrics
  readiness: Readiness
  serverLock: ServerLock
  rateLimiter: RateLimiterFactory
  storage: Storage
  sendSms: SmsSender
  push: PushService
  webPush: WebPushService
  geography: Geography
  presence: Presence
}
