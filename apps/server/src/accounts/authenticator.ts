import { MINUTE } from '@cargo/domain'
import { LRUCache } from 'lru-cache'
import type { Caller, Context } from '../context'
import { hashToken } from './sessions'
import { isModeratorPhone } from './users'

/** Gives the caller whose session token this is. */
export type Authenticator = (token: string) => Promise<Caller | null>

interface KnownSession {
  caller: Caller
  trustedUntil: number
}

const REMEMBER_MS = 5 * MINUTE
const MOST_REMEMBERED = 100_000

/** Remembers sessions, so that a ping never waits for the database. */
export function createAuthenticator({ db, bus, clock, settings }: Context): Authenticator {
  const known = new LRUCache<string, KnownSession>({ maxSize: MOST_REMEMBERED, sizeCalculation: () => 1 })
  // Kept for longer than any entry above, including one that was being read while its session ended.
  const ended = new LRUCache<string, true>({ ttl: 2 * REMEMBER_MS, ttlAutopurge: true })
  bus.subscribe((event) => {
    if (event.type === 'sessionEnded') ended.set(event.sessionId, true)
  })

  async function load(sessionHash: string, now: number): Promise<KnownSession | undefined> {
    const session = await db
      .selectFrom('sessions')
      .innerJoin('users', 'users.id', 'sessions.userId')
      .select(['sessions.id', 'userId', 'sessionExpiresAt', 'confirmedAt', 'phone'])
      .where('sessionHash', '=', sessionHash)
      .where('sessionExpiresAt', '>', now)
      .executeTakeFirst()
    if (!session) return undefined
    if (session.confirmedAt === null) {
      await db.updateTable('sessions').set({ confirmedAt: now }).where('sessionHash', '=', sessionHash).execute()
    }
    return {
      caller: { id: session.userId, sessionId: session.id, isModerator: isModeratorPhone(session.phone, settings) },
      trustedUntil: Math.min(session.sessionExpiresAt, now + REMEMBER_MS),
    }
  }

  return async (token) => {
    const sessionHash = hashToken(token)
    let session = known.get(sessionHash)
    if (!session || session.trustedUntil <= clock.now()) {
      session = await load(sessionHash, clock.now())
      known.set(sessionHash, session)
    }
    return session && !ended.has(session.caller.sessionId) ? session.caller : null
  }
}
