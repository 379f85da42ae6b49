import { DAY, MINUTE, type Place, type ReviewForm, type VehicleKind } from '@cargo/domain'
import { between, chance, oneOf } from '../chance'
import { inventPlainOrder } from '../town/orderForms'
import { TRADES } from '../town/trades'
import { playJob } from './deals'
import type { Provider } from './Provider'
import { OVERCHARGED } from './phrases'
import type { Person } from './Switchboard'
import type { World } from './World'

const DAYS = 30
const SCARCE_KINDS: VehicleKind[] = ['crane', 'crane', 'crane', 'excavator', 'excavator', 'loader', 'tractor', 'van']

interface PastJob {
  provider: Provider
  /** The provider's index among those with the same kind of vehicle. */
  number: number
  review?: ReviewForm
}

/** A provider gets only one past job, since these delay the demo's start. Those who haggle also get a complaint. */
const jobsFor = (fleet: Provider[]): PastJob[] =>
  fleet
    .map((provider) => ({ provider, number: fleet.filter(({ kind }) => kind === provider.kind).indexOf(provider) }))
    .filter(({ provider, number }) => number < TRADES[provider.kind].ratedProviders)
    .flatMap((job) => (job.provider.habit === 'haggles' ? [job, { ...job, review: OVERCHARGED }] : [job]))
    .sort((a, b) => a.number - b.number)

/** A month of a small market. It earns the fleet its ratings, and fills the moderator's charts and map. */
export class PastTrade {
  private daysLeft = DAYS
  private readonly jobs: PastJob[]
  private readonly buildingSite: Place

  constructor(
    private readonly world: World,
    fleet: Provider[],
  ) {
    this.jobs = jobsFor(fleet)
    this.buildingSite = world.town.anyAddress()
  }

  /** Plays each day that began more than `ago` before the present, and moves the clock to that moment. */
  async playUntil(ago: number): Promise<void> {
    for (; this.daysLeft * DAY > ago; this.daysLeft--) await this.playDay()
    this.world.clock.catchUp(ago)
  }

  private async playDay(): Promise<void> {
    const { clock, town, enrol } = this.world
    let ago = this.daysLeft * DAY
    clock.catchUp(ago)
    const client = await enrol(`Demo Customer ${DAYS + 1 - this.daysLeft}`, 'client')
    for (let left = Math.round(between(0, 1.6)); left > 0; left--) await this.giveUp(client, left)
    for (const { provider, number, review } of this.jobs.splice(0, Math.floor(this.jobs.length / this.daysLeft))) {
      ago -= between(1, 3 + this.daysLeft / 6) * MINUTE
      const deal = { client, provider, form: inventPlainOrder(town, provider.kind, number) }
      await playJob(deal, review, () => clock.catchUp(ago))
    }
  }

  private async giveUp({ api }: Person, task: number): Promise<void> {
    const form = inventPlainOrder(this.world.town, oneOf(SCARCE_KINDS), task)
    const body = !form.dropoff && chance(0.3) ? { ...form, pickup: this.buildingSite } : form
    await api.cancelOrder({ params: await api.createOrder({ body }), body: { reason: 'Nobody answered' } })
  }
}
