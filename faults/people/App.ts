import { type Api, Realtime } from '@cargo/client'
import { isActive, type Order } from '@cargo/domain'
import { WebSocket } from 'ws'
import { OrderScreen } from './OrderScreen'
import { View } from './View'

type AnyView = OrderScreen['views'][number]

const ENDED_ORDERS_KEPT_OPEN = 2

/** What one phone holds, kept current by the rules of the app's `stayConnected`. It never polls. */
export class App {
  readonly realtime: Realtime
  readonly screens = new Map<string, OrderScreen>()
  private readonly activeOrders: View<Order[]>
  /** Only a provider has a feed. */
  feed?: AnyView

  constructor(private readonly api: Api) {
    this.realtime = new Realtime(api, WebSocket)
    this.activeOrders = new View(
      'active orders',
      async () => (await api.listOrders({ query: { state: 'active' } })).items,
      (orders) => orders.map(({ id, status }) => `${id} ${status}`),
      (orders) => {
        this.activeOrders.held = orders
        for (const { id } of orders ?? []) this.open(id)
      },
    )
    this.realtime.onConnectionChange((isConnected) => {
      if (isConnected) for (const view of this.views) void view.refresh()
    })
    this.realtime.onUserEvent(({ name, data }) => {
      if (name !== 'changed') return
      if (data.onlyFeed) void this.feed?.refresh()
      else this.changed(data.orderId)
    })
  }

  private get lists(): AnyView[] {
    return this.feed ? [this.activeOrders, this.feed] : [this.activeOrders]
  }

  get views(): AnyView[] {
    return [...this.lists, ...[...this.screens.values()].flatMap(({ views }) => views)]
  }

  /** Refreshes the views after an event from the server, or after this person's own write. */
  changed(orderId: string | null): void {
    for (const list of this.lists) void list.refresh()
    if (orderId) this.screens.get(orderId)?.refresh()
  }

  open(orderId: string): void {
    if (this.screens.has(orderId)) return
    const ended = [...this.screens].filter(([, { order }]) => order.held && !isActive(order.held.status))
    for (const [id, screen] of ended.slice(0, -ENDED_ORDERS_KEPT_OPEN)) {
      screen.close()
      this.screens.delete(id)
    }
    this.screens.set(orderId, new OrderScreen(orderId, this.api, this.realtime))
  }
}
