import { DAY, HOUR, MINUTE, type ProblemCode } from '@cargo/domain'
import { v7 as uuid } from 'uuid'
import type { Tables } from '../../infra/database/tables'
import { Refusal } from '../../infra/refusal'
import type { Transaction } from '../../records/transaction'
import type { Context } from '../../services/context'

// These counts live in the database, so that a restart resets none of them.

type SignInEvent = Tables['signInEvents']

export interface SignInSource {
  phoneHash: string
  networkHash: string
}

interface Limit {
  kind: SignInEvent['kind']
  per?: keyof SignInSource
  most: number
  within: number
  problem: ProblemCode
}

const WRONG_TRIES: Limit = {
  kind: 'wrongTry',
  per: 'phoneHash',
  most: 5,
  within: 15 * MINUTE,
  problem: 'too_many_tries',
}

async function enforce({ db, now }: Transaction, source: SignInSource, limit: Limit): Promise<void> {
  let recent = db
    .selectFrom('signInEvents')
    .select('at')
    .where('kind', '=', limit.kind)
    .where('at', '>', now - limit.within)
  if (limit.per) recent = recent.where(limit.per, '=', source[limit.per])
  const oldestCounted = await recent
    .orderBy('at', 'desc')
    .limit(1)
    .offset(limit.most - 1)
    .executeTakeFirst()
  if (oldestCounted) throw new Refusal(limit.problem, { retryAfterMs: oldestCounted.at + limit.within - now })
}

export async function enforceCodeLimits(tx: Transaction, source: SignInSource): Promise<void> {
  const { settings } = tx
  const code = { kind: 'code', problem: 'too_many_codes' } as const
  await enforce(tx, source, { ...code, per: 'phoneHash', most: settings.CODES_PER_NUMBER_DAY, within: DAY })
  await enforce(tx, source, { ...code, per: 'networkHash', most: settings.CODES_PER_IP_HOUR, within: HOUR })
  await enforce(tx, source, { ...code, most: settings.CODES_PER_DAY, within: DAY })
}

export const enforceTryLimit = (tx: Transaction, source: SignInSource): Promise<void> =>
  enforce(tx, source, WRONG_TRIES)

export async function countSignInEvent(
  tx: Transaction,
  kind: SignInEvent['kind'],
  source: SignInSource,
): Promise<string> {
  const id = uuid()
  await tx.db
    .insertInto('signInEvents')
    .values({ id, kind, ...source, at: tx.now })
    .execute()
  return id
}

export async function forgetOldSignIns({ db, clock }: Context): Promise<void> {
  await db
    .deleteFrom('signInEvents')
    .where('at', '<', clock.now() - DAY)
    .execute()
  await db
    .deleteFrom('signInCodes')
    .where('sentAt', '<', clock.now() - DAY)
    .execute()
}
