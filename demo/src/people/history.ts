import { DAY, HOUR, jobSteps, type VehicleKind } from '@cargo/domain'
import { cycle } from '../chance'
import { inventOrder } from '../town/orderForms'
import type { Provider } from './Driver'
import { inventReview } from './phrases'
import { type ReadyMade, VISITORS_KIND } from './ReadyMade'
import type { Person } from './Switchboard'
import type { World } from './World'

export const HISTORY_STARTS = 14 * DAY

/** The ready-made provider has a job on each of these days, and the ready-made client an order where a kind is named. */
const PAST_DAYS: [ago: number, ordered?: VehicleKind][] = [
  [12 * DAY + 2 * HOUR, 'towTruck'],
  [9 * DAY],
  [5 * DAY + HOUR, 'crane'],
  [2 * DAY + 3 * HOUR, 'van'],
  [2 * HOUR],
]

interface PastJob {
  client: Person
  provider: Person
  kind: VehicleKind
  task: number
}

/** A whole job, from posting to review, with no waiting. The provider has to be online. */
async function playJob({ town }: World, { client, provider, kind, task }: PastJob): Promise<void> {
  const order = await client.api.createOrder({ body: inventOrder(town, kind, task) })
  const params = { id: order.id }
  const offer = await provider.api.makeOffer({ params, body: { isClientPrice: true } })
  await client.api.acceptOffer({ params: { id: offer.id } })
  for (const status of jobSteps(order).slice(1)) await provider.api.setStatus({ params, body: { status } })
  await client.api.saveReview({ params, body: inventReview() })
}

/** Few jobs each, since the demo is not ready until they are done. Some providers stay new, with no rating. */
export async function earnRating(world: World, provider: Provider, client: Person, number: number): Promise<void> {
  for (let task = 0; task < cycle([2, 1, 3, 1, 2, 1, 0], number); task++) {
    await playJob(world, { client, provider, kind: provider.kind, task })
  }
}

/** Brings the clock forward day by day. */
export async function giveHistory(
  world: World,
  readyMade: ReadyMade,
  fleet: Provider[],
  clients: Person[],
): Promise<void> {
  const client = await readyMade.signIn('client')
  const provider = await readyMade.signIn('provider')
  await provider.api.setOnline({ body: { online: true } })
  for (const [task, [ago, ordered]] of PAST_DAYS.entries()) {
    world.clock.catchUp(ago)
    await playJob(world, { client: cycle(clients, task), provider, kind: VISITORS_KIND, task })
    const hired = fleet.find(({ kind }) => kind === ordered)
    if (hired) await playJob(world, { client, provider: hired, kind: hired.kind, task })
  }
  // Leaving the last session takes the provider offline.
  await Promise.all([client.api.signOut(), provider.api.signOut()])
}
