import { VEHICLE_KINDS, type VehicleKind } from '@cargo/domain'
import { translate } from '@cargo/domain/translate'
import { cycle } from '../chance'
import { applyAsProvider, type Papers } from '../enrolment'
import { drawTokenPapers } from '../papers/papers'
import { TRADES } from '../town/trades'
import type { Actor } from './Actor'
import { approve, inventProfile } from './applying'
import { Customer } from './Customer'
import { Driver } from './Driver'
import { giveHistory } from './history'
import type { Provider } from './Provider'
import { type ReadyMade, VISITORS_KIND } from './ReadyMade'
import { Recruiter } from './Recruiter'
import { leaveTrouble } from './trouble'
import type { World } from './World'

const MARKUPS = [1, 1.14, 0.9, 1.25, 0.95, 1.07]
const HABITS: Provider['habit'][] = [undefined, 'asks', 'haggles']
/** The number of a client's first task, where it is not 0. */
const FIRST_TASK: Partial<Record<VehicleKind, number>> = { van: 1, excavator: 1 }
/**
 * A client for each kind. Three more show the ready-made provider a code, a shift and a move with a stop. A hasty
 * client's first order goes to the first bidder, so that moderators soon have jobs to look at.
 */
const CLIENTS = [
  ...VEHICLE_KINDS.map((kind, index) => ({ kind, task: FIRST_TASK[kind] ?? 0, isHasty: index % 3 === 2 })),
  { kind: VISITORS_KIND, task: 5, isHasty: false },
  { kind: VISITORS_KIND, task: 2, isHasty: true },
  { kind: VISITORS_KIND, task: 0, isHasty: false },
]

async function hire(world: World, kind: VehicleKind, index: number, papers: Papers): Promise<Provider> {
  const person = await world.enrol(`Demo ${translate('en', `vehicle.${kind}`)} ${index + 1}`, 'provider')
  const markup = cycle(MARKUPS, index)
  await applyAsProvider(person.api, inventProfile(world.town, kind, index, markup), papers)
  await approve(world.backOffice, person)
  await person.api.setOnline({ body: { online: true } })
  return { ...person, kind, markup, habit: HABITS[index] }
}

async function hireFleet(world: World, kind: VehicleKind): Promise<Provider[]> {
  const papers = await drawTokenPapers(kind)
  return Promise.all(Array.from({ length: TRADES[kind].fleetSize }, (_, index) => hire(world, kind, index, papers)))
}

/** Signs everyone up and plays their past. It ends in the present, with vehicles on the map and orders open. */
export async function populate(world: World, readyMade: ReadyMade): Promise<Actor[]> {
  const clients = await Promise.all(CLIENTS.map((_, index) => world.enrol(`Demo Client ${index + 1}`, 'client')))
  const fleet = (await Promise.all(VEHICLE_KINDS.map((kind) => hireFleet(world, kind)))).flat()
  const openSheet = await giveHistory(world, readyMade, fleet, clients)
  await leaveTrouble(world)
  world.clock.catchUp()

  const drivers = fleet.map((provider, index) => new Driver(provider, world, index % 3 !== 2))
  drivers[fleet.indexOf(openSheet.provider)]?.follow(openSheet.orderId)
  const customers = clients.map((client, index) => {
    const { kind, task } = cycle(CLIENTS, index)
    return new Customer(client, world, kind, task)
  })
  await Promise.all([
    ...drivers.map((driver) => driver.appear()),
    ...customers.map((customer, index) => customer.post(cycle(CLIENTS, index).isHasty ? 0 : undefined)),
  ])
  return [...drivers, ...customers, new Recruiter(world)]
}
