import { Kysely, sql } from 'kysely'
import type { Logger } from 'pino'
import { type Clock, systemClock } from '../infra/clock'
import type { Closers } from '../infra/closers'
import { PostgresLock } from '../infra/cluster/postgresLock'
import { lockData, refuseStrandedData } from '../infra/cluster/serverLock'
import { migrate } from '../infra/database/migrate'
import type { Tables } from '../infra/database/tables'
import { openUsableEngine, unusableDatabase } from '../infra/database/unusableDatabase'
import { makeDataFolder } from '../infra/dataFolder'
import { expoPushService, type PushService } from '../infra/expoPush'
import { createLog } from '../infra/monitoring/log'
import { Metrics } from '../infra/monitoring/metrics'
import { Readiness } from '../infra/monitoring/readiness'
import { openKeyedHash } from '../infra/secret'
import type { Settings } from '../infra/settings'
import { type SmsSender, smsSenderFor } from '../infra/sms'
import { openStorage } from '../infra/storage'
import { openWebPush } from '../infra/webPush'
import type { Context } from '../services/context'
import { openGeography } from '../services/geo/geography'
import { keepLiveState, shareLiveState } from './liveState'

export interface ContextOptions {
  clock?: Clock
  sendSms?: SmsSender
  push?: PushService
  log?: Logger
  /** Sends Web Pushes to a stand-in instead of their own hosts. */
  webPushOrigin?: string
}

export async function openContext(settings: Settings, options: ContextOptions, closers: Closers): Promise<Context> {
  const { clock = systemClock, sendSms = smsSenderFor(settings), log = createLog(settings.LOG_LEVEL) } = options
  const { DATA_DIR, DATABASE_URL, VALKEY_URL } = settings
  await makeDataFolder(DATA_DIR)
  refuseStrandedData(settings)
  const sharing =
    DATABASE_URL && VALKEY_URL
      ? { url: VALKEY_URL, serverLock: await PostgresLock.take(DATABASE_URL, 'shared', log), closers }
      : null
  const serverLock = sharing?.serverLock ?? (await lockData(settings, log))
  closers.add(() => serverLock.release())

  const engine = openUsableEngine(settings, log)
  const db = new Kysely<Tables>({ dialect: engine.dialect })
  closers.add(() => db.destroy())
  await migrate(db, engine).catch((error: unknown) => {
    throw unusableDatabase(settings, error)
  })
  const readiness = new Readiness()
  readiness.require('database', () => (serverLock.isHeld() ? sql`select 1`.execute(db) : Promise.reject(new Error())))

  const stores = { settings, log, clock, db, readiness, storage: openStorage(settings) }
  const liveState = await (sharing ? shareLiveState(stores, sharing) : keepLiveState(stores))
  const geography = await openGeography({ dataDir: DATA_DIR, log })
  closers.add(() => geography.close())
  const metrics = new Metrics(settings.METRICS_PORT !== undefined)
  return {
    ...stores,
    ...liveState,
    serverLock,
    engine,
    geography,
    metrics,
    sendSms: metrics.countingTexts(sendSms),
    hash: await openKeyedHash(db),
    push: options.push ?? expoPushService(settings),
    webPush: await openWebPush(db, settings.CONTACT_EMAIL, options.webPushOrigin),
  }
}
