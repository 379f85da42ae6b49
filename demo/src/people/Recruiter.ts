import { SECOND, VEHICLE_KINDS } from '@cargo/domain'
import { cycle } from '../chance'
import { applyAsProvider } from '../enrolment'
import { drawPapers } from '../papers/papers'
import { Actor } from './Actor'
import { inventProfile } from './applying'
import type { World } from './World'

const QUEUE_LENGTH = 4
/** Long enough for a moderator to see the queue shrink. */
const REFILL_AFTER = 15 * SECOND

/** Keeps simulated applicants in the moderation queue. */
export class Recruiter extends Actor {
  private waiting = 0
  private recruited = 0
  private refillAt = 0

  constructor(world: World) {
    super(world.backOffice, world)
  }

  override async live(signal: AbortSignal, onFault: (error: unknown) => void): Promise<void> {
    while (!signal.aborted) {
      await this.world.backOffice.reopen().catch(onFault)
      await super.live(signal, onFault)
      await this.world.clock.sleep(SECOND, signal)
    }
  }

  protected async refresh(): Promise<void> {
    const { items } = await this.person.api.listApplications()
    this.waiting = items.filter(({ userId }) => !this.world.isVisitor(userId)).length
  }

  protected async step(now: number): Promise<void> {
    if (this.waiting >= QUEUE_LENGTH) this.refillAt = now + REFILL_AFTER
    else if (now >= this.refillAt) await this.recruit()
  }

  private async recruit(): Promise<void> {
    const number = ++this.recruited
    const applicant = await this.world.enrol(`Demo Applicant ${number}`, 'provider')
    const profile = inventProfile(this.world.town, cycle(VEHICLE_KINDS, 2 * number), number)
    // Every third one gives the moderator a reason to reject.
    const hasExpiredLicence = number % 3 === 0
    await applyAsProvider(
      applicant.api,
      profile,
      await drawPapers({ ...profile, name: applicant.user.name, hasExpiredLicence }),
    )
    this.waiting++
  }
}
