import { SECOND } from '@cargo/domain'
import { alertOfOverdueJobs } from '../crossCutting/moderation/overdueAlerts'
import { sweepOversight } from '../crossCutting/moderation/upkeep'
import { eraseDeletedUsers } from '../crossCutting/privacy/erasure'
import type { Hub } from '../crossCutting/sockets/hub'
import { MAP_TURN_MS } from '../crossCutting/sockets/regionWatchers'
import { type Recurring, recurring } from '../infra/recurring'
import { forgetOldSessions } from '../market/accounts/sessions'
import { forgetOldSignIns } from '../market/accounts/signInLimits'
import { sendAlertWaves } from '../market/orders/alertWaves'
import { closeLapsedWindows, expireOrders, remindOfBookings, warnOfOverruns } from '../market/orders/sweeps'
import { forgetOldKeys } from '../records/idempotency'
import type { Context } from '../services/context'
import { removeUnusedFiles } from '../services/files/attachments'
import { startPushDelivery } from '../services/notifications/pushDelivery'
import { checkPushReceipts } from '../services/notifications/pushReceipts'
import { forgetOldPositions, savePositions } from '../services/presence/persistence'

export interface BackgroundJobs {
  /** Does everything that is due, without waiting for the timers. */
  runAll(): Promise<void>
  stop(): Promise<void>
}

/** Each handles the rows that are due, so a restart misses nothing. Positions are saved before erasure runs. */
const SWEEPS = [
  expireOrders,
  remindOfBookings,
  warnOfOverruns,
  closeLapsedWindows,
  alertOfOverdueJobs,
  savePositions,
  forgetOldPositions,
  sweepOversight,
  eraseDeletedUsers,
  removeUnusedFiles,
  forgetOldKeys,
  forgetOldSignIns,
  forgetOldSessions,
]

export function startBackgroundJobs(context: Context, hub: Hub): BackgroundJobs {
  const { log, presence, bus, serverLock } = context
  let isBehind = false
  /** Tries until the database answers. */
  async function catchUp(): Promise<void> {
    if (!isBehind || !bus.isHearing()) return
    isBehind = false
    let hasRun = false
    try {
      hasRun = await serverLock.runAlone('catching up', () => presence.catchUp())
    } finally {
      isBehind ||= !hasRun
    }
  }
  const onOneServer = (name: string, everyMs: number, job: () => Promise<void>): Recurring =>
    recurring(name, everyMs, async () => void (await serverLock.runAlone(name, job)), log)
  async function sweep(): Promise<void> {
    for (const step of SWEEPS)
      await context.metrics
        .timeSweep(step.name, () => step(context))
        .catch((error: unknown) => log.error({ err: error }, `${step.name} failed`))
  }
  const alerts = recurring('alert waves', 5 * SECOND, () => sendAlertWaves(context), log)
  const pushes = startPushDelivery(context)
  const jobs = [
    recurring('catching up', SECOND, catchUp, log),
    onOneServer('sweep', 30 * SECOND, sweep),
    recurring('stale markers', 5 * SECOND, () => presence.hideStaleMarkers(), log),
    recurring('live map', MAP_TURN_MS, () => hub.regions.serveDue(), log),
    alerts,
    pushes,
    onOneServer('push receipts', 60 * SECOND, () => checkPushReceipts(context)),
  ]
  bus.subscribe((event) => {
    if (event.type === 'alertsQueued') void alerts.run()
    if (event.type === 'pushQueued') pushes.wake()
    if (event.type === 'gap') isBehind = true
  })
  return {
    async runAll() {
      for (const job of jobs) await job.run()
      hub.regions.flush()
    },
    async stop() {
      await Promise.all(jobs.map((job) => job.stop()))
      await serverLock
        .runAlone('sweep', () => savePositions(context, true))
        .catch((error: unknown) => log.error({ err: error }, 'could not save positions'))
    },
  }
}
