import { watchNearby } from '@cargo/client'
import { canCancel, DAY, HOUR, isActive, isHeld, type Marker, type Offer, type Order, toIso } from '@cargo/domain'
import { KINDS, TOWN, Trader } from './Trader'

export class Client extends Trader {
  markers: Marker[] = []
  /** An order that stays open, so that its alerts stay due. */
  private standingOrderId: string | undefined

  watchMap(): void {
    const onMarkers = (markers: Marker[]): void => {
      this.markers = markers
    }
    watchNearby({ api: this.api, realtime: this.app.realtime, kind: 'all', center: TOWN, onMarkers })
  }

  async act(): Promise<unknown> {
    const orders = this.openOrders().filter(({ id }) => id !== this.standingOrderId)
    const toReview = orders.find(({ status, review }) => status === 'completed' && (!review || this.chance(0.02)))
    if (toReview) return this.review(toReview)
    const order = orders.find(({ status }) => isActive(status))
    if (!order) return [...this.app.screens.values()].every((screen) => screen.order.held) && this.post()
    if (canCancel(order.status) && this.chance(0.02)) return this.cancel(order)
    if (isHeld(order.status)) return this.chance(0.3) && this.say(order)
    return this.chance(0.5) && this.choose(order)
  }

  private async post(): Promise<void> {
    const description = `Load number ${this.world.history.unique()}`
    const body = {
      description,
      vehicleKind: this.random.pick(KINDS),
      pickup: { ...TOWN, address: '12 Industrial Street' },
      dropoff: this.chance(0.5) ? { ...TOWN, lat: TOWN.lat + 0.02, address: '3 Depot Road' } : undefined,
      scheduledAt: this.chance(0.25) ? toIso(Date.now() + DAY + this.random.below(600) * HOUR) : undefined,
      pricingMode: 'trip' as const,
    }
    const order = await this.write({ kind: 'order', description }, (idempotencyKey) =>
      this.api.createOrder({ body, idempotencyKey }),
    )
    if (!order) return
    this.app.open(order.id)
    if (this.chance(0.15)) this.standingOrderId ??= order.id
  }

  /** Often races itself, as from two phones: two offers at once, or an offer against cancelling. */
  private choose(order: Order): Promise<unknown> {
    const pending = this.app.screens.get(order.id)?.offers.held?.filter(({ status }) => status === 'pending') ?? []
    const chosen = pending.slice(0, this.chance(0.5) ? 2 : 1)
    return Promise.all([
      ...chosen.map((offer) => this.accept(offer)),
      chosen.length > 0 && this.chance(0.08) && this.cancel(order),
    ])
  }

  private accept({ id, orderId }: Offer): Promise<unknown> {
    return this.write({ kind: 'accept', orderId, offerId: id }, () => this.api.acceptOffer({ params: { id } }))
  }

  private review({ id }: Order): Promise<unknown> {
    const stars = 1 + this.random.below(5)
    return this.write({ kind: 'review', orderId: id, stars }, () =>
      this.api.saveReview({ params: { id }, body: { stars } }),
    )
  }
}
