import { changeOwnThings, joinAndLeave } from './accounts'
import { endCrowdedOrders } from './crowds'
import { moderate, oversee } from './moderating'
import { readAsOrdinaryPeople, readLists, readPagesAndMaps } from './reading'
import type { Round } from './round'
import { doWholeJob } from './wholeJob'

const PARTS = [
  readAsOrdinaryPeople,
  readLists,
  readPagesAndMaps,
  doWholeJob,
  endCrowdedOrders,
  joinAndLeave,
  changeOwnThings,
  moderate,
  oversee,
]

/** Calls every route but the downloads, one call at a time. */
export async function playRound(round: Round): Promise<void> {
  for (const part of PARTS) await part(round)
}
