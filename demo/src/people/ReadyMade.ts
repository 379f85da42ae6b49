import { hasCode } from '@cargo/client'
import type { Role, SignedIn, Tokens, VehicleKind } from '@cargo/domain'
import { applyAsProvider } from '../enrolment'
import { drawPapers } from '../papers/papers'
import { approve, inventProfile } from './applying'
import type { Person } from './Switchboard'
import type { World } from './World'

export const VISITORS_KIND: VehicleKind = 'van'

const NAMES: Record<Role, string> = { client: 'Demo Client', provider: 'Demo Provider', moderator: 'Demo Moderator' }

/** The three accounts that one tap opens. Each sign-in mends what an earlier visitor left broken. */
export class ReadyMade {
  private lastSignIn: Promise<unknown> = Promise.resolve()

  constructor(
    private readonly world: World,
    private readonly signInByCode: (name: string, role: Role) => Promise<Person>,
  ) {}

  /** Each gets a session of its own. They take turns, since a number has one code at a time. */
  signIn(role: Role): Promise<Person> {
    const signedIn = this.lastSignIn.then(async () => {
      const person = await this.signInByCode(NAMES[role], role)
      if (role === 'provider') await this.ensureApproved(person)
      return person
    })
    this.lastSignIn = signedIn.catch(() => {})
    return signedIn
  }

  async sessionFor(role: Role): Promise<SignedIn> {
    const { api, user } = await this.signIn(role)
    return { ...((await api.transport.tokens.read()) as Tokens), user }
  }

  private async ensureApproved(person: Person): Promise<void> {
    const saved = await person.api.getProfile().catch((error: unknown) => {
      if (!hasCode(error, 'not_found')) throw error
    })
    if (saved?.status === 'approved') return
    if (saved && saved.status !== 'draft') {
      await person.api.submitProfile()
    } else {
      const profile = inventProfile(this.world.town, VISITORS_KIND, 0)
      await applyAsProvider(person.api, profile, await drawPapers({ ...profile, name: person.user.name }))
    }
    await this.world.backOffice.reopen()
    await approve(this.world.backOffice, person)
  }
}
