import { DAY, MINUTE, type Place, type VehicleKind } from '@cargo/domain'
import { between, chance, cycle, oneOf } from '../chance'
import { inventPlainOrder } from '../town/orderForms'
import { finish, strike } from './deals'
import type { Provider } from './Provider'
import type { Person } from './Switchboard'
import type { World } from './World'

const DAYS = 30
/** Kinds whose price guide already comes from deals, so that these jobs change nothing else that a visitor sees. */
const EVERYDAY_KINDS: VehicleKind[] = ['van', 'lightVan', 'towTruck']
const SCARCE_KINDS: VehicleKind[] = ['crane', 'crane', 'crane', 'excavator', 'excavator', 'loader', 'tractor', 'van']

/** A month of a small, growing market, for the moderator's charts and map. */
export class PastTrade {
  private daysLeft = DAYS
  private customers = 0
  private readonly buildingSite: Place

  constructor(
    private readonly world: World,
    private readonly fleet: Provider[],
  ) {
    this.buildingSite = world.town.anyAddress()
  }

  /** Plays the days that began before then, and leaves the clock there. */
  async playUntil(ago: number): Promise<void> {
    for (; this.daysLeft * DAY > ago; this.daysLeft--) await this.playDay()
    this.world.clock.catchUp(ago)
  }

  private async playDay(): Promise<void> {
    const { clock, town } = this.world
    const growth = 1 - this.daysLeft / DAYS
    let ago = this.daysLeft * DAY
    clock.catchUp(ago)
    let client = await this.newCustomer()
    for (let left = Math.round(between(0.3, 2)); left > 0; left--) await this.giveUp(client, left)
    for (let left = Math.round(between(1, 2.5) + 1.5 * growth); left > 0; left--) {
      if (chance(0.2)) client = await this.newCustomer()
      const kind = cycle(EVERYDAY_KINDS, left)
      const provider = oneOf(this.fleet.filter((other) => other.kind === kind))
      ago -= between(1, 8 - 5 * growth) * MINUTE
      const deal = { client, provider, form: inventPlainOrder(town, kind, left) }
      await finish(provider, await strike(deal, () => clock.catchUp(ago)))
    }
  }

  private newCustomer(): Promise<Person> {
    return this.world.enrol(`Demo Customer ${++this.customers}`, 'client')
  }

  private async giveUp({ api }: Person, task: number): Promise<void> {
    const form = inventPlainOrder(this.world.town, oneOf(SCARCE_KINDS), task)
    const body = !form.dropoff && chance(0.35) ? { ...form, pickup: this.buildingSite } : form
    await api.cancelOrder({ params: await api.createOrder({ body }), body: { reason: 'Nobody answered' } })
  }
}
