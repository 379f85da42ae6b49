import { DAY, HOUR, MINUTE, type Order, toIso, type VehicleKind } from '@cargo/domain'
import { cycle } from '../chance'
import { inventOrder, inventPlainOrder } from '../town/orderForms'
import { roundPrice } from '../town/prices'
import { type Deal, playJob, strike } from './deals'
import { PastTrade } from './PastTrade'
import type { Provider } from './Provider'
import { type ReadyMade, VISITORS_KIND } from './ReadyMade'
import type { Person } from './Switchboard'
import type { World } from './World'

export const HISTORY_STARTS = 35 * DAY

/** The ready-made provider has a job on each of these days, and the ready-made client an order where a kind is named. */
const PAST_DAYS: [ago: number, ordered?: VehicleKind][] = [
  [33 * DAY],
  [26 * DAY + 2 * HOUR, 'towTruck'],
  [19 * DAY],
  [18 * DAY + HOUR],
  [12 * DAY + 3 * HOUR, 'van'],
  [5 * DAY],
]
/** The hours worked on each day of the ready-made client's excavator hire. */
const HIRE_HOURS = [8, 9.5, 10]
const HIRE_TASK = 1

async function playRatedJob(deal: Deal): Promise<void> {
  const { id } = await playJob(deal)
  await deal.provider.api.rateClient({ params: { id }, body: { stars: 5 } })
}

/** Three days with overtime and a refused price change. The last day is left for a visitor to confirm. */
async function playHire({ clock, town }: World, trade: PastTrade, client: Person, provider: Person): Promise<Order> {
  await trade.playUntil(HIRE_HOURS.length * DAY)
  const order = await strike({ client, provider, form: inventOrder(town, 'excavator', HIRE_TASK) })
  const params = { id: order.id }
  for (const status of ['enRoute', 'loading'] as const) await provider.api.setStatus({ params, body: { status } })
  const body = { price: roundPrice((order.clientPrice ?? 0) * 1.3), reason: 'The clay is harder than I expected.' }
  await client.api.refuseAmendment({ params: await provider.api.proposeAmendment({ params, body }) })
  const began = Math.ceil(clock.now() / MINUTE) * MINUTE
  await trade.playUntil(12 * HOUR)
  for (const [index, hours] of HIRE_HOURS.entries()) {
    const at = (hour: number): string => toIso(began + index * DAY + hour * HOUR)
    const day = { ...params, day: index + 1 }
    const times = { startedAt: at(0), breaks: [{ from: at(4), to: at(5) }], endedAt: at(hours + 1) }
    const { revision } = await provider.api.saveShift({ params: day, body: times })
    if (day.day < HIRE_HOURS.length) await client.api.confirmShift({ params: day, body: { revision } })
  }
  await provider.api.setStatus({ params, body: { status: 'completed' } })
  return order
}

/** Brings the clock forward day by day, and ends with a booking each. Returns the hire whose sheet is still open. */
export async function giveHistory(
  world: World,
  readyMade: ReadyMade,
  fleet: Provider[],
  clients: Person[],
): Promise<{ orderId: string; provider: Provider }> {
  const { town, clock } = world
  const client = await readyMade.signIn('client')
  const provider = await readyMade.signIn('provider')
  const firstOf = (wanted: VehicleKind): Provider =>
    cycle(
      fleet.filter(({ kind }) => kind === wanted),
      0,
    )
  const hiring = (kind: VehicleKind): Deal => ({
    client,
    provider: firstOf(kind),
    form: inventPlainOrder(town, kind, 0),
  })
  const working = (task: number): Deal => ({
    client: cycle(clients, task),
    provider,
    form: inventPlainOrder(town, VISITORS_KIND, task),
  })
  await provider.api.setOnline({ body: { online: true } })
  const trade = new PastTrade(world, fleet)
  for (const [task, [ago, ordered]] of PAST_DAYS.entries()) {
    await trade.playUntil(ago)
    await playRatedJob(working(task))
    if (ordered) await playRatedJob(hiring(ordered))
  }
  const hire = await playHire(world, trade, client, firstOf('excavator'))
  clock.catchUp(2 * HOUR)
  await playRatedJob(working(PAST_DAYS.length))
  const scheduledAt = toIso(Math.ceil(clock.now() / HOUR) * HOUR + 5 * DAY)
  for (const deal of [hiring('crane'), working(0)]) await strike({ ...deal, form: { ...deal.form, scheduledAt } })
  await client.api.savePlace({ body: { label: 'Warehouse', ...town.anyAddress() } })
  await client.api.addFavourite({ body: { providerId: firstOf('van').user.id } })
  // Leaving the last session takes the provider offline.
  await Promise.all([client.api.signOut(), provider.api.signOut()])
  return { orderId: hire.id, provider: firstOf('excavator') }
}
