import { setImmediate as yieldToRequests } from 'node:timers/promises'
import { indexMissedPeople } from '../../records/people/searchIndex'
import { transact } from '../../records/transaction'
import type { Context } from '../../services/context'
import { tallyOrders, tallyTexts } from './figures/tally'
import { dropOldDemand } from './figures/unmetDemand'

/** Spreads a long history over many sweeps, so that it holds up neither the other sweeps nor a stop. */
const BATCHES_PER_SWEEP = 50

/** Brings the charts' totals and the search index up to date, a short transaction at a time. */
export async function catchUpOversight(context: Context, mostBatches = Number.POSITIVE_INFINITY): Promise<void> {
  for (const step of [tallyOrders, tallyTexts, dropOldDemand, indexMissedPeople]) {
    for (let batch = 0, hasMore = true; hasMore && batch < mostBatches; batch++) {
      hasMore = await transact(context, async (tx) => {
        await tx.engine.lockName(tx.db, 'oversight')
        return step(tx)
      })
      await yieldToRequests()
    }
  }
}

export const sweepOversight = (context: Context): Promise<void> => catchUpOversight(context, BATCHES_PER_SWEEP)
