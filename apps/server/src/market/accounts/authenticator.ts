import { MINUTE } from '@cargo/domain'
import { LRUCache } from 'lru-cache'
import { gathered } from '../../infra/gathered'
import type { Soon } from '../../infra/soon'
import { isModeratorPhone } from '../../records/users'
import type { Caller, Context } from '../../services/context'
import { hashToken } from './sessions'

/** Gives the caller whose session token this is. */
export type Authenticator = (token: string) => Soon<Caller | null>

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
  let gaps = 0
  bus.subscribe((event) => {
    if (event.type === 'sessionEnded') ended.set(event.sessionId, true)
    if (event.type !== 'gap') return
    gaps++
    known.clear()
  })

  // After a restart every phone is unknown at once, and one query answers for hundreds of them.
  const load = gathered(async (sessionHashes: string[]) => {
    const now = clock.now()
    const sessions = await db
      .selectFrom('sessions')
      .innerJoin('users', 'users.id', 'sessions.userId')
      .select(['sessions.id', 'sessionHash', 'userId', 'sessionExpiresAt', 'confirmedAt', 'phone'])
      .where('sessionHash', 'in', sessionHashes)
      .execute()
    const live = sessions.filter(({ sessionExpiresAt }) => sessionExpiresAt > now)
    const unconfirmed = live.filter(({ confirmedAt }) => confirmedAt === null).map(({ sessionHash }) => sessionHash)
    if (unconfirmed.length > 0) {
      await db.updateTable('sessions').set({ confirmedAt: now }).where('sessionHash', 'in', unconfirmed).execute()
    }
    return new Map<string, KnownSession>(
      live.map(({ id, sessionHash, userId, sessionExpiresAt, phone }) => [
        sessionHash,
        {
          caller: { id: userId, sessionId: id, isModerator: isModeratorPhone(phone, settings) },
          // Unevenly, so that sessions read together do not fall due together ever after.
          trustedUntil: Math.min(sessionExpiresAt, now + REMEMBER_MS * (1 - Math.random() / 4)),
        },
      ]),
    )
  })

  const callerOf = (session: KnownSession | undefined): Caller | null =>
    session && !ended.has(session.caller.sessionId) ? session.caller : null

  return (token) => {
    const sessionHash = hashToken(token)
    const session = known.get(sessionHash)
    if (session && session.trustedUntil > clock.now() && bus.isHearing()) return callerOf(session)
    const gapsBefore = gaps
    return load(sessionHash).then((loaded) => {
      // What was read before a gap may have ended unheard.
      if (gaps === gapsBefore) known.set(sessionHash, loaded)
      return callerOf(loaded)
    })
  }
}
