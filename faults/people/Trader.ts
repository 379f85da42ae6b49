import type { Api } from '@cargo/client'
import type { Order, Point, VehicleKind } from '@cargo/domain'
import type { Random } from '../../testkit/random'
import type { Write } from '../history'
import { App } from './App'
import type { Account, World } from './signIn'

export const TOWN: Point = { lat: 51.12, lng: 71.43 }
export const KINDS: VehicleKind[] = ['crane', 'excavator', 'towTruck']

/** Someone with the app open. They act on what it shows, however stale that is. */
export abstract class Trader {
  readonly id: string
  readonly api: Api
  readonly app: App

  constructor(
    protected readonly world: World,
    protected readonly random: Random,
    account: Account,
  ) {
    this.id = account.id
    this.api = account.api
    this.app = new App(account.api)
  }

  abstract act(): Promise<unknown>

  protected chance(share: number): boolean {
    return this.random.next() < share
  }

  protected openOrders(): Order[] {
    return [...this.app.screens.values()].flatMap(({ order }) => order.held ?? [])
  }

  protected async write<Reply extends object>(
    write: Write & { orderId?: string },
    call: (idempotencyKey: string) => Promise<Reply>,
  ): Promise<Reply | null> {
    const reply = await this.world.history.perform(this.id, write, call)
    this.app.changed(write.orderId ?? null)
    return reply
  }

  protected say({ id }: Order): Promise<unknown> {
    const text = `Message ${this.world.history.unique()}`
    return this.write({ kind: 'message', orderId: id, text }, (idempotencyKey) =>
      this.api.sendMessage({ params: { id }, body: { text }, idempotencyKey }),
    )
  }

  protected cancel({ id }: Order): Promise<unknown> {
    return this.write({ kind: 'cancel', orderId: id }, () => this.api.cancelOrder({ params: { id }, body: {} }))
  }
}
