import { isUnderWay, type Order, SECOND } from '@cargo/domain'
import { between } from '../chance'
import { Bidder } from './Bidder'
import { JobRun } from './JobRun'
import { Party } from './Party'
import type { Provider } from './Provider'
import { correctDisputedDays } from './shiftSheet'
import { Vehicle } from './Vehicle'
import type { World } from './World'

/** A provider who is always online: bids on the feed, carries jobs out, and otherwise cruises or stays parked. */
export class Driver extends Party {
  private readonly vehicle: Vehicle
  private readonly bidder: Bidder
  private readonly wokeAt: number
  private jobs: Order[] = []
  private run: JobRun | undefined
  private restsUntil = 0

  constructor(
    private readonly provider: Provider,
    world: World,
    private readonly cruises: boolean,
  ) {
    super(provider, world)
    this.vehicle = new Vehicle(provider.api, provider.kind, world.town.anySpot())
    this.bidder = new Bidder(provider)
    this.wokeAt = world.clock.now()
  }

  /** Puts the vehicle on the map. */
  appear(): Promise<void> {
    return this.vehicle.roll(this.world.clock.now())
  }

  protected async refresh(): Promise<void> {
    this.jobs = await this.readOrders('provider')
    for (const job of this.jobs) await correctDisputedDays(this.provider.api, job)
    await this.bidder.readFeed(this.world.clock.now())
  }

  protected async settle(job: Order): Promise<void> {
    const { api } = this.provider
    if (!job.clientReview) await api.rateClient({ params: { id: job.id }, body: { stars: 5 } })
    if (this.awaitsSheet(job)) await correctDisputedDays(api, job)
  }

  protected async step(now: number): Promise<void> {
    await this.vehicle.roll(now)
    await this.answerChats(now)
    await this.bidder.step(now)
    const job = this.jobs.find(({ status }) => isUnderWay(status)) ?? this.jobs.findLast((job) => this.isDue(job, now))
    await (job ? this.work(job, now) : this.idle(now))
  }

  /** Only a booking from the ready-made past waits for its time. */
  private isDue({ acceptedAt, scheduledAt }: Order, now: number): boolean {
    return Date.parse(acceptedAt ?? '') > this.wokeAt || Date.parse(scheduledAt) <= now
  }

  private async work(job: Order, now: number): Promise<void> {
    const { provider, vehicle, world } = this
    if (this.run?.orderId !== job.id)
      this.run = new JobRun(job.id, { provider, vehicle, world, say: (order, text) => this.tellVisitor(order, text) })
    if (await this.run.step(job, now)) await this.refresh()
  }

  private async idle(now: number): Promise<void> {
    if (this.run) {
      // The job may have been cancelled on the way.
      this.vehicle.halt()
      this.run = undefined
    }
    if (this.vehicle.isMoving) this.restsUntil = now + between(5, 40) * SECOND
    else if (this.cruises && now >= this.restsUntil) await this.vehicle.headFor(this.world.town.anySpot())
  }
}
