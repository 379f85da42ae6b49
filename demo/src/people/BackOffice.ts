import type { Api } from '@cargo/client'
import type { User } from '@cargo/domain'
import type { Person } from './Switchboard'

/** A moderator of the demo's own, apart from the one that visitors use. */
export class BackOffice implements Person {
  readonly api: Api
  readonly user: User
  private reopening: Promise<unknown> | undefined

  constructor(
    person: Person,
    private readonly signInAgain: () => Promise<Person>,
  ) {
    this.api = person.api
    this.user = person.user
  }

  /** The demo cannot run without it, so it comes back when a visitor suspends it. */
  async reopen(): Promise<void> {
    this.reopening ??= this.api
      .getMe()
      .catch(async () => {
        const { api } = await this.signInAgain()
        await this.api.transport.tokens.write(await api.transport.tokens.read())
      })
      .finally(() => {
        this.reopening = undefined
      })
    await this.reopening
  }
}
