import { setTimeout as sleep } from 'node:timers/promises'
import { hasCode } from '@cargo/client'
import { type Role, SECOND } from '@cargo/domain'
import pLimit from 'p-limit'
import { type Random, seeded } from '../../testkit/random'
import { pushTokenOf } from '../../testkit/standIns'
import { insist } from '../history'
import { MODERATOR_PHONE } from '../stage/stage'
import { until } from '../waiting'
import { Client } from './Client'
import { Provider } from './Provider'
import { type Account, newPhone, signIn, type World } from './signIn'
import { KINDS, type Trader } from './Trader'

const PROVIDER_SHARE = 0.45
const ARRIVING_AT_ONCE = 4
const VISITORS = 2
const THINKING_MS = 700
const PING_EVERY_MS = SECOND

async function signUp(world: World, activeRole: Role, phone = newPhone(world)): Promise<Account> {
  const account = await signIn(world, phone)
  if (!account) throw new Error('Could not sign in, before any fault')
  await account.api.updateMe({ body: { name: `Test ${activeRole}`, activeRole } })
  await account.api.registerDevice({ body: { pushToken: pushTokenOf(account.id) } })
  return account
}

/** Signs in, looks round so that every server remembers the session, and signs out. */
async function visit(world: World): Promise<void> {
  const account = await signIn(world, newPhone(world))
  if (!account) return
  const { id, api, tokens } = account
  for (const _server of world.stage.servers) await insist(() => api.getMe())
  await world.history.perform(id, { kind: 'signOut', sessionToken: tokens.sessionToken }, () =>
    // If the first reply was lost, `not_signed_in` shows that the sign-out worked.
    api.signOut().catch((error: unknown) => (hasCode(error, 'not_signed_in') ? {} : Promise.reject(error))),
  )
}

/** Everyone in the market. */
export class Crowd {
  readonly clients: Client[] = []
  readonly providers: Provider[] = []
  private state: 'trading' | 'paused' | 'gone' = 'paused'
  private acting = 0

  constructor(
    private readonly world: World,
    private readonly random: Random,
  ) {}

  get traders(): Trader[] {
    return [...this.clients, ...this.providers]
  }

  get isPaused(): boolean {
    return this.state === 'paused'
  }

  async gather(size: number): Promise<void> {
    const { world } = this
    const moderator = await signUp(world, 'moderator', MODERATOR_PHONE)
    const arrive = async (index: number): Promise<void> => {
      const random = seeded(this.random.below(2 ** 31))
      if (index < size * PROVIDER_SHARE) {
        const provider = new Provider(world, random, await signUp(world, 'provider'))
        await provider.enrol(KINDS[index % KINDS.length] ?? 'crane', moderator.api)
        this.providers.push(provider)
      } else {
        this.clients.push(new Client(world, random, await signUp(world, 'client')))
      }
    }
    const inTurn = pLimit(ARRIVING_AT_ONCE)
    await Promise.all(Array.from({ length: size }, (_, index) => inTurn(arrive, index)))
    for (const client of this.clients) client.watchMap()
    for (const provider of this.providers) void this.repeat(PING_EVERY_MS, () => provider.ping())
    for (const trader of this.traders) {
      trader.app.realtime.start()
      void this.repeat(THINKING_MS, () => this.unlessPaused(() => trader.act()))
    }
    for (let count = 0; count < VISITORS; count++)
      void this.repeat(2 * SECOND, () => this.unlessPaused(() => visit(world)))
  }

  trade(): void {
    this.state = 'trading'
  }

  /** Nobody starts anything new. Phones stay connected and go on pinging. */
  pause(): void {
    this.state = 'paused'
  }

  async comeToRest(): Promise<void> {
    this.pause()
    await until('every write to get an answer', () => this.acting === 0)
  }

  leave(): void {
    this.state = 'gone'
    for (const { app } of this.traders) app.realtime.stop()
  }

  private async repeat(aboutEveryMs: number, action: () => Promise<void>): Promise<void> {
    while (this.state !== 'gone') {
      await action()
      await sleep(aboutEveryMs * (0.5 + this.random.next()))
    }
  }

  private async unlessPaused(action: () => Promise<unknown>): Promise<void> {
    if (this.state !== 'trading') return
    this.acting++
    await action()
    this.acting--
  }
}
