import { SECOND } from '@cargo/domain'
import { eraseDeletedUsers } from './accounts/erasure'
import { forgetOldSessions } from './accounts/sessions'
import { forgetOldSignIns } from './accounts/signInLimits'
import type { Context } from './context'
import { removeUnusedFiles } from './files/attachments'
import { forgetOldKeys } from './infra/idempotency'
import { recurring } from './infra/recurring'
import { startPushDelivery } from './notifications/pushDelivery'
import { checkPushReceipts } from './notifications/pushReceipts'
import { expireOrders, remindOfBookings, warnOfOverruns } from './orders/sweeps'
import { savePositions } from './presence/persistence'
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
  eraseDeletedUsers,
  removeUnusedFiles,
  forgetOldKeys,
  forgetOldSignIns,
  forgetOldSessions,
]

export function startChores(context: Context, hub: Hub): Chores {
  const { log, presence, bus } = context
  async function sweep(): Promise<void> {
    for (const step of SWEEPS)
      await context.metrics
        .timeSweep(step.name, () => step(context))
        .catch((error: unknown) => log.error({ err: error }, `${step.name} failed`))
  }
  const pushes = startPushDelivery(context)
  const chores = [
    recurring('sweep', 30 * SECOND, sweep, log),
    recurring('stale markers', 5 * SECOND, () => presence.hideStaleMarkers(), log),
    recurring('live map', MAP_TURN_MS, () => hub.regions.serveDue(), log),
    pushes,
    recurring('push receipts', 60 * SECOND, () => checkPushReceipts(context), log),
  ]
  bus.subscribe((event) => {
    if (event.type === 'pushQueued') pushes.wake()
  })
  return {
    async runAll() {
      for (const chore of chores) await chore.run()
      hub.regions.flush()
    },
    async stop() {
      await Promise.all(chores.map((chore) => chore.stop()))
      await savePositions(context).catch((error: unknown) => log.error({ err: error }, 'could not save positions'))
    },
  }
}
