import { MINUTE } from '@cargo/domain'
import DataLoader from 'dataloader'
import { LRUCache } from 'lru-cache'
import type { Authenticator, Caller } from '../../infra/caller'
import { isModeratorPhone } from '../../records/people/moderators'
import type { Context } from '../../services/context'
import { hashToken } from './sessions'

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

  async function loadSessions(sessionHashes: readonly string[]): Promise<(KnownSession | undefined)[]> {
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
    const byHash = new Map<string, KnownSession>(
      live.map(({ id, sessionHash, userId, sessionExpiresAt, phone }) => [
        sessionHash,
        {
          caller: { id: userId, sessionId: id, isModerator: isModeratorPhone(phone, settings) },
          // With jitter, so that sessions that were read together do not all expire together.
          trustedUntil: Math.min(sessionExpiresAt, now + REMEMBER_MS * (1 - Math.random() / 4)),
        },
      ]),
    )
    return sessionHashes.map((sessionHash) => byHash.get(sessionHash))
  }
  // After a restart every phone is unknown at once. Waiting out the event loop's turn lets one query answer for hundreds.
  const loader = new DataLoader(loadSessions, { cache: false, maxBatchSize: 256, batchScheduleFn: setImmediate })

  const callerOf = (session: KnownSession | undefined): Caller | null =>
    session && !ended.has(session.caller.sessionId) ? session.caller : null

  return async (token) => {
    const sessionHash = hashToken(token)
    const session = known.get(sessionHash)
    if (session && session.trustedUntil > clock.now() && bus.isHearing()) return callerOf(session)
    const gapsBefore = gaps
    const loaded = await loader.load(sessionHash)
    // A session that was read before a gap may have ended without this server hearing of it.
    if (gaps === gapsBefore) known.set(sessionHash, loaded)
    return callerOf(loaded)
  }
}
