import type { Logger } from 'pino'
import type { Bus } from '../infra/bus'
import type { Clock } from '../infra/clock'
import type { Claim } from '../infra/cluster/serverLock'
import type { Engine } from '../infra/database/engines'
import type { Database } from '../infra/database/tables'
import type { PushService } from '../infra/expoPush'
import type { Metrics } from '../infra/monitoring/metrics'
import type { Readiness } from '../infra/monitoring/readiness'
import type { Allowance, RateLimiter } from '../infra/rateLimit'
import type { KeyedHash } from '../infra/secret'
import type { Settings } from '../infra/settings'
import type { SmsSender } from '../infra/sms'
import type { Storage } from '../infra/storage'
import type { WebPushService } from '../infra/webPush'
import type { Geography } from './geo/geography'
import type { Presence } from './presence/presence'

/** What one running server is made of. */
export interface Context {
  settings: Settings
  log: Logger
  metrics: Metrics
  readiness: Readiness
  clock: Clock
  db: Database
  engine: Engine
  hash: KeyedHash
  claim: Claim
  bus: Bus
  rateLimiter(allowance: Allowance): RateLimiter
  storage: Storage
  sendSms: SmsSender
  push: PushService
  webPush: WebPushService
  geography: Geography
  presence: Presence
}

/** Who is asking. Other roles can change, so use cases read them from the database. */
export interface Caller {
  id: string
  sessionId: string
  isModerator: boolean
}
