import { HOUR, isActive, MINUTE, type Offer, type Order, SECOND, toIso, type VehicleKind } from '@cargo/domain'
import { between, chance } from '../chance'
import { inventOrder } from '../town/orderForms'
import { isOvertaken } from './Actor'
import { inventReview, remarkOn } from './phrases'
import type { Person } from './Switchboard'
import { Talker } from './Talker'
import type { World } from './World'

const THINKING = 3 * SECOND

/** A client who always has one order open, for one kind of vehicle. */
export class Customer extends Talker {
  private orders = new Map<string, Order>()
  private offers: Offer[] = []
  /** Until then, the open order is kept for a visitor. */
  private patientUntil = 0

  constructor(
    person: Person,
    world: World,
    private readonly kind: VehicleKind,
    /** The number of the next task. Clients of one kind start apart, so that the feed is varied. */
    private task: number,
  ) {
    super(person, world)
  }

  private get openOrder(): Order | undefined {
    return [...this.orders.values()].find(({ status }) => status === 'open')
  }

  async post(patienceMs = between(3, 7) * MINUTE): Promise<void> {
    const { api } = this.person
    const now = this.world.clock.now()
    const form = inventOrder(this.world.town, this.kind, this.task++)
    const order = await api.createOrder({
      body: {
        ...form,
        clientPrice: chance(0.8) ? form.clientPrice : null,
        scheduledAt: chance(0.15) ? toIso((Math.ceil(now / HOUR) + 24) * HOUR) : null,
      },
    })
    this.orders.set(order.id, order)
    this.patientUntil = now + patienceMs
  }

  protected async refresh(): Promise<void> {
    const { api } = this.person
    for (const [id, known] of this.orders) {
      const order = await api.getOrder({ params: { id } })
      if (order.status === 'completed' && !order.review) await api.saveReview({ params: { id }, body: inventReview() })
      if (isActive(order.status)) this.orders.set(id, order)
      else this.orders.delete(id)
      if (order.status !== known.status) await this.tellVisitor(order, remarkOn(order))
    }
    const id = this.openOrder?.id
    this.offers = id ? (await api.listOffers({ params: { id }, query: { status: 'pending' } })).items : []
  }

  protected async step(now: number): Promise<void> {
    await this.answerChats(now)
    await (this.openOrder ? this.choose(now) : this.post())
  }

  /** A visitor's offer wins at any price. Otherwise the cheapest does, once patience runs out. */
  private async choose(now: number): Promise<void> {
    const considered = this.offers.filter(({ createdAt }) => now >= Date.parse(createdAt) + THINKING)
    const fromVisitors = considered.filter(({ providerId }) => this.world.isVisitor(providerId))
    const cheapestFirst = now < this.patientUntil ? [] : considered.toSorted((a, b) => a.price - b.price)
    for (const offer of [...fromVisitors, ...cheapestFirst]) {
      this.offers = this.offers.filter((other) => other !== offer)
      try {
        await this.person.api.acceptOffer({ params: { id: offer.id } })
        return await this.refresh()
      } catch (error) {
        if (!isOvertaken(error)) throw error
      }
    }
  }
}
