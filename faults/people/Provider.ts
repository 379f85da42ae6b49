import type { Api } from '@cargo/client'
import { applyAsProvider } from '@cargo/demo/enrolment'
import {
  canCancel,
  type FeedOrder,
  isHeld,
  nextStatus,
  type Order,
  type Point,
  toIso,
  type VehicleKind,
} from '@cargo/domain'
import { plainPapers } from '../../testkit/papers'
import { isInconclusive } from '../history'
import { TOWN, Trader } from './Trader'
import { View } from './View'

/** Offsets in degrees: too small to count as an impossible jump, but large enough to show on the blurred map. */
const STEPS = [-0.001, 0, 0.001]

export class Provider extends Trader {
  position: Point = TOWN
  /** Each provider has a unique rate, by which the checker recognises their anonymous marker. */
  readonly shiftRate = 10_000 + this.world.history.unique()
  private readonly home = { lat: TOWN.lat + this.random.below(40) / 1000, lng: TOWN.lng + this.random.below(40) / 1000 }
  private isOnline = false
  private readonly feed = new View<FeedOrder[]>(
    'feed',
    async () => (await this.api.getFeed()).items,
    (orders) => orders.map(({ id, myOffer }) => `${id} ${myOffer?.price}`),
  )

  async enrol(vehicleKind: VehicleKind, moderator: Api): Promise<void> {
    const { shiftRate } = this
    const profile = { vehicleKind, shiftRate, plate: `${shiftRate} AB`, capacityKg: 25_000, regionRadiusKm: 20 }
    await applyAsProvider(this.api, { ...profile, regionCenter: TOWN }, await plainPapers())
    await moderator.approveProvider({ params: { userId: this.id }, body: {} })
    this.app.feed = this.feed
    this.move()
    await this.setOnline(true)
  }

  /** A lost ping is not repeated: the next one takes its place. */
  async ping(): Promise<void> {
    const at = toIso(Date.now())
    await this.app.realtime.sendLocation({ pings: [{ ...this.position, at }], sentAt: at }).catch((error: unknown) => {
      if (!isInconclusive(error)) throw error
    })
  }

  async act(): Promise<unknown> {
    this.move()
    if (this.chance(this.isOnline ? 0.015 : 0.3)) return this.setOnline(!this.isOnline)
    if (this.chance(0.04)) return this.upload()
    const orders = this.openOrders()
    const toRate = orders.find(({ status, clientReview }) => status === 'completed' && !clientReview)
    if (toRate) return this.rateClient(toRate)
    const wanted = this.feed.held?.filter(({ myOffer, clashes }) => !myOffer && !clashes).slice(0, 2) ?? []
    // All at once: two clients may then accept one provider together, and two jobs be started together.
    const jobs = orders.filter(({ status }) => isHeld(status))
    return Promise.all([
      ...jobs.map((job) => this.work(job)),
      ...(jobs.length < 2 ? wanted.map((order) => this.bid(order)) : []),
    ])
  }

  private move(): void {
    this.position = { ...this.home, lat: this.home.lat + this.random.pick(STEPS) }
  }

  private async setOnline(online: boolean): Promise<void> {
    await this.write({ kind: 'online', online }, () => this.api.setOnline({ body: { online } }))
    this.isOnline = online
  }

  /** A PDF, since the server stores one byte for byte. */
  private upload(): Promise<unknown> {
    const content = `%PDF-1.4\n% Document ${this.world.history.unique()}\n%%EOF\n`
    return this.world.history.perform(this.id, { kind: 'upload', content }, () => this.api.upload(new Blob([content])))
  }

  private bid({ id, revision }: Order): Promise<unknown> {
    const price = 20_000 + this.world.history.unique()
    return this.write({ kind: 'offer', price }, (idempotencyKey) =>
      this.api.makeOffer({ params: { id }, body: { price, revision }, idempotencyKey }),
    )
  }

  private async work(job: Order): Promise<unknown> {
    const { id } = job
    const status = nextStatus(job)
    if (canCancel(job.status) && this.chance(0.04)) return this.cancel(job)
    if (!status || this.chance(0.2)) return this.say(job)
    return this.write({ kind: 'status', orderId: id, status }, () =>
      this.api.setStatus({ params: { id }, body: { status } }),
    )
  }

  private rateClient({ id }: Order): Promise<unknown> {
    const stars = 1 + this.random.below(5)
    return this.write({ kind: 'clientRating', orderId: id, stars }, () =>
      this.api.rateClient({ params: { id }, body: { stars } }),
    )
  }
}
