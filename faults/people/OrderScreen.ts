import type { Api, Realtime, Unsubscribe } from '@cargo/client'
import { isTrackable, LIMITS, type Message, type Offer, type Order, type Ping } from '@cargo/domain'
import { View } from './View'

const query = { limit: LIMITS.pageSize }

/** An order that someone has open, kept current by the rules of the app's `useOrder` and `useProviderPosition`. */
export class OrderScreen {
  readonly order: View<Order>
  readonly offers: View<Offer[]>
  readonly views: Pick<View<unknown>, 'refresh' | 'compare'>[]
  /** Set while a client follows the provider on the map. */
  tracking: { providerId: string; position: Ping | null; stop: Unsubscribe } | null = null
  private readonly unfollow: Unsubscribe

  constructor(
    id: string,
    api: Api,
    private readonly realtime: Realtime,
  ) {
    const params = { id }
    this.order = new View(
      `order ${id}`,
      () => api.getOrder({ params }),
      ({ status, providerId, offerCount, unreadCount, review }) => [
        status,
        providerId,
        offerCount,
        unreadCount,
        review,
      ],
      (order) => order && this.show(order),
    )
    this.offers = new View(
      `offers on ${id}`,
      async () => (await api.listOffers({ params, query })).items,
      (offers) => offers.map(({ price, status }) => `${price} ${status}`),
    )
    const messages = new View<Message[]>(
      `chat of ${id}`,
      async () => (await api.listMessages({ params, query })).items,
      (all) => all.map(({ text }) => text),
    )
    this.views = [this.order, this.offers, messages]
    this.unfollow = realtime.followOrder(id, {
      onEvent: (event) => {
        if (event.name === 'status') this.show(event.data)
        else void (event.name === 'offer' ? this.offers : messages).refresh()
      },
      onSubscribed: () => this.refresh(),
      onRefused: () => this.refresh(),
    })
    if (!realtime.connected) this.refresh()
  }

  refresh(): void {
    for (const view of this.views) void view.refresh()
  }

  close(): void {
    this.unfollow()
    this.track(null)
  }

  private show(order: Order): void {
    if (order.version < (this.order.held?.version ?? 0)) return
    this.order.held = order
    this.track(order.viewer === 'client' && isTrackable(order) ? order.providerId : null)
  }

  private track(providerId: string | null): void {
    if (providerId === (this.tracking?.providerId ?? null)) return
    this.tracking?.stop()
    this.tracking = null
    if (providerId === null) return
    const stop = this.realtime.followProvider(providerId, {
      onEvent: ({ data }) => {
        if (this.tracking && data.at > (this.tracking.position?.at ?? '')) this.tracking.position = data
      },
    })
    this.tracking = { providerId, position: null, stop }
  }
}
