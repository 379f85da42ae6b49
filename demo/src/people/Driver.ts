import {
  clashes,
  type FeedOrder,
  isUnderWay,
  nextStatus,
  type Order,
  SECOND,
  timingOf,
  type VehicleKind,
} from '@cargo/domain'
import { between } from '../chance'
import { bidFor } from '../town/prices'
import { remarkOn } from './phrases'
import type { Person } from './Switchboard'
import { Talker } from './Talker'
import { Vehicle } from './Vehicle'
import type { World } from './World'

export interface Provider extends Person {
  kind: VehicleKind
  /** Their prices, where the going rate is 1. */
  markup: number
}

const LEG = 40 * SECOND

/** How long a driver stays at a status, at the least. */
function timeAt({ status, isBooking, dropoff }: Order): number {
  if (status === 'assigned') return (isBooking ? 12 : 4) * SECOND
  if (status === 'loading') return (dropoff ? 20 : 60) * SECOND
  return LEG
}

/** A provider who is always online: bids on the feed, carries jobs out, and otherwise cruises or stays parked. */
export class Driver extends Talker {
  private readonly vehicle: Vehicle
  private jobs: Order[] = []
  private bids = new Map<string, { order: FeedOrder; dueAt: number }>()
  private stage: { key: string; endsAt: number } | undefined
  private restsUntil = 0

  constructor(
    private readonly provider: Provider,
    world: World,
    private readonly cruises: boolean,
  ) {
    super(provider, world)
    this.vehicle = new Vehicle(provider.api, provider.kind, world.town.anySpot())
  }

  /** Puts the vehicle on the map. */
  appear(): Promise<void> {
    return this.vehicle.roll(this.world.clock.now())
  }

  protected async refresh(): Promise<void> {
    const { api } = this.provider
    this.jobs = (await api.listOrders({ query: { role: 'provider', state: 'active' } })).items
    const now = this.world.clock.now()
    const held = this.jobs.map(timingOf)
    const wanted = (await api.getFeed()).items.filter((order) => !order.myOffer && !clashes(timingOf(order), held, now))
    const dueAt = ({ id }: Order): number => this.bids.get(id)?.dueAt ?? now + between(0, 9 * SECOND)
    this.bids = new Map(wanted.map((order) => [order.id, { order, dueAt: dueAt(order) }]))
  }

  protected async step(now: number): Promise<void> {
    await this.vehicle.roll(now)
    await this.answerChats(now)
    const job = this.jobs.find(({ status }) => isUnderWay(status)) ?? this.jobs.at(-1)
    await (job ? this.work(job, now) : this.idle(now))
    await this.bid(now)
  }

  private async bid(now: number): Promise<void> {
    for (const [id, { order, dueAt }] of this.bids) {
      if (now < dueAt) continue
      this.bids.delete(id)
      const body = { ...bidFor(order, this.provider.markup), revision: order.revision }
      await this.provider.api.makeOffer({ params: { id }, body })
    }
  }

  private async work(job: Order, now: number): Promise<void> {
    const key = `${job.id} ${job.status}`
    if (this.stage?.key !== key) {
      const target = job.status === 'enRoute' ? job.pickup : job.status === 'inTransit' && job.dropoff
      if (target) await this.vehicle.headFor(target, LEG)
      else this.vehicle.halt()
      this.stage = { key, endsAt: now + timeAt(job) }
      return this.tellVisitor(job, remarkOn(job))
    }
    const status = nextStatus(job)
    if (!status || this.vehicle.isMoving || now < this.stage.endsAt) return
    await this.provider.api.setStatus({ params: { id: job.id }, body: { status } })
    await this.refresh()
  }

  private async idle(now: number): Promise<void> {
    if (this.stage) {
      // The job may have been cancelled on the way.
      this.vehicle.halt()
      this.stage = undefined
    }
    if (this.vehicle.isMoving) this.restsUntil = now + between(5, 40) * SECOND
    else if (this.cruises && now >= this.restsUntil) await this.vehicle.headFor(this.world.town.anySpot())
  }
}
