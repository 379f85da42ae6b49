import { type FeedOrder, type Offer, SECOND } from '@cargo/domain'
import { between } from '../chance'
import { bidFor, termsFor } from '../town/prices'
import { TRADES } from '../town/trades'
import type { Provider } from './Provider'

const LOWEST_SHARE = 0.85

const isCountered = (offer: Offer | null): boolean => offer?.counter?.declined === false

/** A provider's work on the feed: questions, offers and answers to counter-offers. */
export class Bidder {
  private due = new Map<string, { order: FeedOrder; dueAt: number }>()

  constructor(private readonly provider: Provider) {}

  async readFeed(now: number): Promise<void> {
    const { items } = await this.provider.api.getFeed()
    const wanted = items.filter(({ myOffer, clashes }) => (myOffer ? isCountered(myOffer) : !clashes))
    const dueAt = ({ id, myOffer }: FeedOrder): number =>
      this.due.get(id)?.dueAt ?? now + (myOffer ? 2 : between(0, 9)) * SECOND
    this.due = new Map(wanted.map((order) => [order.id, { order, dueAt: dueAt(order) }]))
  }

  async step(now: number): Promise<void> {
    for (const [id, { order, dueAt }] of this.due) {
      if (now < dueAt) continue
      this.due.delete(id)
      await (order.myOffer ? this.answerCounter(order.myOffer, order.revision) : this.bid(order))
    }
  }

  private async bid(order: FeedOrder): Promise<void> {
    const { api, markup, habit } = this.provider
    const params = { id: order.id }
    const body = { ...bidFor(order, markup), ...termsFor(order, markup), revision: order.revision }
    await api.makeOffer({ params, body })
    const text = TRADES[order.vehicleKind].question?.[0]
    if (habit === 'asks' && text) await api.askQuestion({ params, body: { text } })
  }

  /** Answers a client's counter-offer. The provider lowers the price only once, and only a little. */
  private async answerCounter(offer: Offer, revision: number): Promise<void> {
    const { id, orderId, counter, price, isCounterPrice, includes, hourlyRate } = offer
    const { api } = this.provider
    if (counter && !isCounterPrice && counter.price >= LOWEST_SHARE * price)
      await api.makeOffer({ params: { id: orderId }, body: { price: counter.price, includes, hourlyRate, revision } })
    else await api.declineCounter({ params: { id } })
  }
}
