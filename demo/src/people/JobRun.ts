import { hasCode } from '@cargo/client'
import { canProve, headingOf, MINUTE, nextStatus, nextStopIndex, type Order, SECOND } from '@cargo/domain'
import { drawProof } from '../papers/papers'
import { roundPrice } from '../town/prices'
import type { Provider } from './Provider'
import { codeIn, remarkOn } from './phrases'
import { recordDay } from './shiftSheet'
import type { Vehicle } from './Vehicle'
import type { World } from './World'

const LEG = 40 * SECOND
const WORK = 60 * SECOND
const PATIENCE = { forAnswer: 45 * SECOND, forCode: 5 * MINUTE }
const CHAT_CHECK = 2 * SECOND

/** The least time that a driver stays at a stage. All the stops together take as long as one and a half legs. */
function timeAt({ status, isBooking, dropoff, stops }: Order): number {
  if (status === 'assigned') return (isBooking ? 12 : 4) * SECOND
  if (status === 'loading') return dropoff ? 20 * SECOND : WORK
  return status === 'inTransit' && stops.length > 0 ? (1.5 * LEG) / (stops.length + 1) : LEG
}

const isSimple = ({ stops, shiftCount, details }: Order): boolean =>
  stops.length === 0 && shiftCount === null && !details.loaders

interface Crew {
  provider: Provider
  vehicle: Vehicle
  world: World
  say(job: Order, text: string | undefined): Promise<void>
}

/** One job as its driver carries it out. Each step does the next thing that the job's state calls for. */
export class JobRun {
  private stage = { key: '', startedAt: 0 }
  private daysRecorded = 0
  private codeAskedAt: number | undefined
  private chatCheckAt = 0
  /** The actions that have been tried. None is repeated, even if it failed. */
  private readonly done = new Set<string>()

  constructor(
    readonly orderId: string,
    private readonly crew: Crew,
  ) {}

  /** True if the job has moved on, and has to be read again. */
  async step(job: Order, now: number): Promise<boolean> {
    const { provider, vehicle, world } = this.crew
    const params = { id: job.id }
    const stop = job.status === 'inTransit' ? nextStopIndex(job.stops) : -1
    const key = `${job.status} ${stop}`
    if (this.stage.key !== key) return this.begin(job, key, now).then(() => true)
    const spent = now - this.stage.startedAt
    if (job.status === 'loading') await this.keepSheet(job, spent / timeAt(job))
    if (vehicle.isMoving) return false
    const awaitsAnswer = job.amendmentFrom === 'provider' && job.status === 'loading'
    if (job.status === 'enRoute' && this.isFirst('arrived'))
      await provider.api.addProof({ params, body: { type: 'arrived' } })
    if (spent < timeAt(job) + (awaitsAnswer ? world.clock.forVisitor(PATIENCE.forAnswer) : 0)) return false
    if (stop !== -1) return provider.api.finishStop({ params: { ...params, number: stop + 1 } }).then(() => true)
    const status = nextStatus(job)
    if (!status) return false
    if (status === 'completed') {
      await this.photograph(job, 'handover')
      if (job.wantsCode) return this.closeWithCode(job, now)
    }
    await provider.api.setStatus({ params, body: { status } }).catch((error: unknown) => {
      // The client has only just asked for a code.
      if (!hasCode(error, 'invalid_input') || status !== 'completed') throw error
    })
    return true
  }

  private isFirst(deed: string): boolean {
    return !this.done.has(deed) && Boolean(this.done.add(deed))
  }

  private async begin(job: Order, key: string, now: number): Promise<void> {
    const { provider, vehicle, world, say } = this.crew
    const heading = job.status === 'enRoute' || job.status === 'inTransit' ? headingOf(job) : null
    if (heading) await vehicle.headFor(heading.place, timeAt(job))
    else vehicle.halt()
    this.stage = { key, startedAt: now }
    await say(job, remarkOn(job))
    await this.photograph(job, 'loading')
    if (job.status !== 'loading' || provider.habit !== 'haggles' || isSimple(job) || !world.isVisitor(job.clientId))
      return
    const price = roundPrice((job.agreedPrice ?? 0) * 1.15)
    const body = { price, reason: 'There is more work here than I expected.' }
    if (price !== job.agreedPrice) await provider.api.proposeAmendment({ params: { id: job.id }, body })
  }

  /** Adds a proof photo, but only to a job that a visitor will see. */
  private async photograph(job: Order, type: 'loading' | 'handover'): Promise<void> {
    const { provider, world } = this.crew
    if (!canProve(type, job) || !world.isVisitor(job.clientId) || !this.isFirst(type)) return
    const { url } = await provider.api.upload(await drawProof(provider.kind, type))
    await provider.api.addProof({ params: { id: job.id }, body: { type, photoUrl: url } })
  }

  /** The last day is in before the work ends, so that the client can confirm it during the job. */
  private async keepSheet(job: Order, shareDone: number): Promise<void> {
    const days = job.shiftCount ?? 0
    while (this.daysRecorded < Math.min(days, Math.floor(shareDone * (days + 1)))) {
      await recordDay(this.crew.provider.api, job, this.daysRecorded + 1)
      this.daysRecorded++
    }
  }

  /** Tries the client's latest code once. If none comes, the back office closes the job, as a moderator would. */
  private async closeWithCode(job: Order, now: number): Promise<boolean> {
    const { provider, world, say } = this.crew
    const params = { id: job.id }
    if (now < this.chatCheckAt) return false
    this.chatCheckAt = now + CHAT_CHECK
    this.codeAskedAt ??= now
    if (now > this.codeAskedAt + world.clock.forVisitor(PATIENCE.forCode)) {
      await say(job, 'With no code, I have asked a moderator to close the job.')
      return world.backOffice.api.completeJob({ params }).then(() => true)
    }
    const { items } = await provider.api.listMessages({ params, query: { limit: 20 } })
    const message = items.findLast(({ senderId, text }) => senderId === job.clientId && codeIn(text))
    if (!message || !this.isFirst(message.id)) {
      if (this.isFirst('ask')) await say(job, 'All done. Please write the hand-over code here.')
      return false
    }
    this.done.add('ask')
    this.codeAskedAt = now
    try {
      await provider.api.setStatus({ params, body: { status: 'completed', code: codeIn(message.text) } })
    } catch (error) {
      if (!hasCode(error, 'code_incorrect') && !hasCode(error, 'handover_locked')) throw error
      const advice = job.codeTriesLeft > 1 ? 'Please write it again.' : 'My tries are spent: please make a new one.'
      await say(job, `That hand-over code did not work. ${advice}`)
    }
    return true
  }
}
