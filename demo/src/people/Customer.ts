import { HOUR, MINUTE, nextStatus, type Offer, type Order, SECOND, toIso, type VehicleKind } from '@cargo/domain'
import { between, chance } from '../chance'
import { inventOrder } from '../town/orderForms'
import { goingRate, roundPrice } from '../town/prices'
import { isOvertaken } from './Actor'
import { Party } from './Party'
import { answerBidder, inventReview, remarkOn, tellCode } from './phrases'
import type { Person } from './Switchboard'
import { confirmDays } from './shiftSheet'
import type { World } from './World'

const THINKING = 3 * SECOND
const COUNTER_STANDS = 45 * SECOND

/** A client who always has one order open, for one kind of vehicle. */
export class Customer extends Party {
  private orders: Order[] = []
  private offers: Offer[] = []
  /** Until this time, the client waits for a visitor's offer and accepts no simulated one. */
  private patientUntil = 0
  /** When the open order's one counter-offer was made. */
  private counteredAt: number | undefined
  private readonly codesTold = new Set<string>()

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
    return this.orders.find(({ status }) => status === 'open')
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
    this.orders.push(order)
    this.patientUntil = now + this.world.clock.forVisitor(patienceMs)
    this.counteredAt = undefined
  }

  protected async refresh(): Promise<void> {
    const { api } = this.person
    const known = this.orders
    this.orders = await this.readOrders('client')
    const id = this.openOrder?.id
    this.offers = id ? (await api.listOffers({ params: { id }, query: { status: 'pending' } })).items : []
    for (const order of this.orders) {
      if (known.some(({ id, status }) => id === order.id && status !== order.status))
        await this.tellVisitor(order, remarkOn(order))
      await this.answerQuestions(order)
      await confirmDays(api, order)
      await this.giveCode(order)
    }
  }

  protected async settle(order: Order): Promise<void> {
    const { api } = this.person
    await confirmDays(api, order)
    if (order.review) return
    await api.saveReview({ params: { id: order.id }, body: inventReview() })
    await this.tellVisitor(order, remarkOn(order))
  }

  protected async step(now: number): Promise<void> {
    await this.answerChats(now)
    const order = this.openOrder
    await (order ? this.choose(order, now) : this.post())
  }

  private async answerQuestions(order: Order): Promise<void> {
    if (order.unansweredCount === 0) return
    const { api } = this.person
    for (const { id, text, answer } of (await api.listQuestions({ params: { id: order.id } })).items) {
      if (answer === null) await api.answerQuestion({ params: { id }, body: { text: answerBidder(text, order) } })
    }
  }

  /** Sends the hand-over code at the last stage. A spent code is renewed, and one that cannot be sent is dropped. */
  private async giveCode(order: Order): Promise<void> {
    if (!order.wantsCode || nextStatus(order) !== 'completed') return
    const { api } = this.person
    const params = { id: order.id }
    if (!order.chatOpen || order.codeTriesLeft === 0) {
      await api.setHandoverCode({ params, body: { wantsCode: order.chatOpen } })
      return
    }
    const key = `${order.id} ${order.handoverCode}`
    if (this.codesTold.has(key)) return
    await api.sendMessage({ params, body: { text: tellCode(order) } })
    this.codesTold.add(key)
  }

  /** A visitor's offer wins at any price. Otherwise the cheapest does, once patience runs out. */
  private async choose(order: Order, now: number): Promise<void> {
    const considered = this.offers.filter(({ createdAt }) => now >= Date.parse(createdAt) + THINKING)
    const isVisitors = ({ providerId }: Offer): boolean => this.world.isVisitor(providerId)
    const isPatient = now < this.patientUntil || this.offers.some(isVisitors)
    const cheapestFirst = isPatient ? [] : considered.toSorted((a, b) => a.price - b.price)
    for (const offer of [...considered.filter(isVisitors), ...cheapestFirst]) {
      if (await this.bargain(order, offer, now)) return
      this.offers = this.offers.filter((other) => other !== offer)
      try {
        await this.person.api.acceptOffer({ params: { id: offer.id } })
        if (isVisitors(offer)) this.world.winners.add(offer.providerId)
        return await this.refresh()
      } catch (error) {
        if (!isOvertaken(error)) throw error
      }
    }
  }

  /** Meets a visitor half way, once, but never on their first job. True while an answer is awaited. */
  private async bargain(order: Order, offer: Offer, now: number): Promise<boolean> {
    if (!this.world.winners.has(offer.providerId)) return false
    if (this.counteredAt !== undefined)
      return offer.counter?.declined === false && now < this.counteredAt + this.world.clock.forVisitor(COUNTER_STANDS)
    const wanted = order.clientPrice ?? goingRate(order)
    const price = roundPrice((wanted + offer.price) / 2)
    if (offer.price <= wanted || price >= offer.price) return false
    await this.person.api.counterOffer({ params: { id: offer.id }, body: { price } })
    this.counteredAt = now
    await this.refresh()
    return true
  }
}
