import { SECOND } from '@cargo/domain'
import { eraseDeletedUsers } from './accounts/erasure'
import { forgetOldSessions } from './accounts/sessions'
import { forgetOldSignIns } from './accounts/signInLimits'
import type { Context } from './context'
import { removeUnusedFiles } from './files/attachments'
import { forgetOldKeys } from './infra/idempotency'
import { type Recurring, recurring } from './infra/recurring'
import { sweepOversight } from './moderation/upkeep'
import { startPushDelivery } from './notifications/pushDelivery'
import { checkPushReceipts } from './notifications/pushReceipts'
import { sendAlertWaves } from './orders/alertWaves'
import { expireOrders, remindOfBookings, warnOfOverruns } from './orders/sweeps'
import { forgetOldPositions, savePositions } from './presence/persistence'
import type { Hub } from './realtime/hub'
import { MAP_TURN_MS } from './realtime/regionWatchers'

export interface Chores {
  /** Does everything that is due, without waiting for the timers. */
  runAll(): Promise<void>
  stop(): Promise<void>
}

/** Each works on whatever rows are due, so a restart misses nothing. Positions are saved before erasure looks for them. */
const SWEEPS = [
  expireOrders,
  remindOfBookings,
  warnOfOverruns,
  savePositions,
  forgetOldPositions,
  sweepOversight,
  eraseDeletedUsers,
  removeUnusedFiles,
  forgetOldKeys,
  forgetOldSignIns,
  forgetOldSessions,
]

export function startChores(context: Context, hub: Hub): Chores {
  const { log, presence, bus, claim } = context
  let isBehind = false
  /** Tries until the database answers. */
  async function catchUp(): Promise<void> {
    if (!isBehind || !bus.isHearing()) return
    isBehind = false
    let hasRun = false
    try {
      hasRun = await claim.alone('catching up', () => presence.catchUp())
    } finally {
      isBehind ||= !hasRun
    }
  }
  const onOneServer = (name: string, everyMs: number, job: () => Promise<void>): Recurring =>
    recurring(name, everyMs, async () => void (await claim.alone(name, job)), log)
  async function sweep(): Promise<void> {
    for (const step of SWEEPS)
      await context.metrics
        .timeSweep(step.name, () => step(context))
        .catch((error: unknown) => log.error({ err: error }, `${step.name} failed`))
  }
  const alerts = recurring('alert waves', 5 * SECOND, () => sendAlertWaves(context), log)
  const pushes = startPushDelivery(context)
  const chores = [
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
      for (const chore of chores) await chore.run()
      hub.regions.flush()
    },
    async stop() {
      await Promise.all(chores.map((chore) => chore.stop()))
      await claim
        .alone('sweep', () => savePositions(context, true))
        .catch((error: unknown) => log.error({ err: error }, 'could not save positions'))
    },
  }
}
