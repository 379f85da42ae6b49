import { hash, randomBytes } from 'node:crypto'
import { DAY, HOUR, LIMITS, MINUTE, type Tokens } from '@cargo/domain'
import { v7 as uuid } from 'uuid'
import { Refusal } from '../../infra/refusal'
import type { SessionRow } from '../../records/people/devices'
import { type Transaction, transact } from '../../records/transaction'
import type { Context } from '../../services/context'

const SESSION_LIFETIME = 6 * HOUR
const REFRESH_LIFETIME = 180 * DAY
/** How long the previous refresh token outlives the first use of its successor. */
const REFRESH_GRACE = MINUTE

export const hashToken = (token: string): string => hash('sha256', token, 'base64url')

const columnsFor = (tokens: Tokens, now: number) => ({
  sessionHash: hashToken(tokens.sessionToken),
  sessionExpiresAt: now + SESSION_LIFETIME,
  refreshHash: hashToken(tokens.refreshToken),
  refreshExpiresAt: now + REFRESH_LIFETIME,
})

/** With too many devices, the one that has gone unused for longest is signed out. */
export async function startSession(tx: Transaction, userId: string): Promise<Tokens> {
  const { db, now } = tx
  const newestFirst = await db
    .selectFrom('sessions')
    .select('id')
    .where('userId', '=', userId)
    .orderBy('refreshExpiresAt', 'desc')
    .execute()
  for (const { id } of newestFirst.slice(LIMITS.devices - 1)) await endSessions(tx, 'id', id)
  const newToken = (): string => randomBytes(32).toString('base64url')
  const tokens = { sessionToken: newToken(), refreshToken: newToken() }
  await db
    .insertInto('sessions')
    .values({ id: uuid(), userId, confirmedAt: now, ...columnsFor(tokens, now) })
    .execute()
  return tokens
}

export async function endSessions(tx: Transaction, column: 'id' | 'userId', value: string): Promise<void> {
  const ended = await tx.db.deleteFrom('sessions').where(column, '=', value).returning(['id', 'userId']).execute()
  for (const { id, userId } of ended) tx.publish({ type: 'sessionEnded', sessionId: id, userId })
}

const isWithinGrace = ({ confirmedAt }: Pick<SessionRow, 'confirmedAt'>, now: number): boolean =>
  confirmedAt === null || now <= confirmedAt + REFRESH_GRACE

/**
 * The successors derive from the refresh token, so a device that lost the reply gets the same ones again.
 * Once they are known to have arrived, a replay means that the token was copied, and ends the session.
 */
export async function refreshSession(context: Context, refreshToken: string): Promise<Tokens> {
  const presented = hashToken(refreshToken)
  const tokens = {
    sessionToken: context.hash('next session', refreshToken),
    refreshToken: context.hash('next refresh', refreshToken),
  }
  const isRenewed = await transact(context, async (tx) => {
    const query = tx.db
      .selectFrom('sessions')
      .selectAll()
      .where((row) => row('refreshHash', '=', presented).or('previousRefreshHash', '=', presented))
    const session = await tx.engine.lockRows(query).executeTakeFirst()
    if (!session || session.refreshExpiresAt < tx.now) return false
    const isReplay = session.refreshHash !== presented
    if (isReplay && !isWithinGrace(session, tx.now)) {
      await endSessions(tx, 'id', session.id)
      return false
    }
    const rotation = { previousRefreshHash: presented, confirmedAt: isReplay ? session.confirmedAt : null }
    await tx.db
      .updateTable('sessions')
      .set({ ...columnsFor(tokens, tx.now), ...rotation })
      .where('id', '=', session.id)
      .execute()
    return true
  })
  if (!isRenewed) throw new Refusal('not_signed_in')
  return tokens
}

export async function forgetOldSessions({ db, clock }: Context): Promise<void> {
  await db.deleteFrom('sessions').where('refreshExpiresAt', '<', clock.now()).execute()
}
