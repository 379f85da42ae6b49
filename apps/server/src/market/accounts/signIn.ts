import { randomInt } from 'node:crypto'
import { type Language, SECOND, type SignedIn, TIMES } from '@cargo/domain'
import { translate } from '@cargo/domain/translate'
import { v7 as uuid } from 'uuid'

import { fieldRefusal, Refusal } from '../../infra/refusal'
import { insertUser, lockUser, type UserRow, userView } from '../../records/people/users'
import { type Transaction, transact } from '../../records/transaction'
import type { Context } from '../../services/context'
import { readPhone } from './phone'
import { startSession } from './sessions'
import { countSignInEvent, enforceCodeLimits, enforceTryLimit, type SignInSource } from './signInLimits'

export interface SignInRequest {
  phone: string
  network: string
  language: Language
}

function identify({ settings, hash }: Context, request: SignInRequest): { phone: string; source: SignInSource } {
  const phone = readPhone(request.phone, settings.PHONE_COUNTRIES)
  return { phone, source: { phoneHash: hash('phone', phone), networkHash: hash('network', request.network) } }
}

const findCode = ({ db }: Transaction, phoneHash: string) =>
  db.selectFrom('signInCodes').selectAll().where('phoneHash', '=', phoneHash).executeTakeFirst()

export async function requestCode(
  context: Context,
  request: SignInRequest,
): Promise<{ phone: string; resendAfterSeconds: number }> {
  const { phone, source } = identify(context, request)
  const { phoneHash } = source
  const code = String(randomInt(1_000_000)).padStart(6, '0')
  const codeHash = context.hash('code', phone + code)
  const { eventId, earlier } = await transact(context, async (tx) => {
    await tx.engine.lockName(tx.db, 'sign-in codes')
    // A locked number's code would be refused, so none is sent.
    await enforceTryLimit(tx, source)
    const earlier = await findCode(tx, phoneHash)
    const retryAfterMs = (earlier?.sentAt ?? 0) + TIMES.codeResend - tx.now
    if (retryAfterMs > 0) throw new Refusal('resend_too_soon', { retryAfterMs })
    await enforceCodeLimits(tx, source)
    await tx.db
      .insertInto('signInCodes')
      .values({ phoneHash, codeHash, sentAt: tx.now })
      .onConflict((conflict) => conflict.column('phoneHash').doUpdateSet({ codeHash, sentAt: tx.now }))
      .execute()
    return { earlier, eventId: await countSignInEvent(tx, 'code', source) }
  })
  try {
    await context.sendSms({ to: phone, text: translate(request.language, 'sms.code', { code }) })
  } catch (error) {
    // The relay's address can hold its password, so only the kind of failure is logged.
    context.log.error({ reason: String(error).replace(/https?:\S+/g, '…') }, 'could not send a sign-in code')
    // The person may try again at once, or use the earlier code, whose text may only be late.
    const unsent = { phoneHash, codeHash }
    const undo = earlier
      ? context.db
          .updateTable('signInCodes')
          .set(earlier)
          .where((row) => row.and(unsent))
      : context.db.deleteFrom('signInCodes').where((row) => row.and(unsent))
    await undo.execute()
    // The attempt still counts for the network and the day: it may have been billed.
    await context.db.updateTable('signInEvents').set({ phoneHash: null }).where('id', '=', eventId).execute()
    throw new Refusal('sms_failed')
  }
  return { phone, resendAfterSeconds: TIMES.codeResend / SECOND }
}

export type CodeEntry = SignInRequest & { code: string }

interface ProvenPhone {
  phone: string
  phoneHash: string
  user: UserRow | undefined
}

/** Spends the code, and does `work` for the number's owner in the same transaction. */
export async function withProvenPhone<Result>(
  context: Context,
  entry: CodeEntry,
  work: (tx: Transaction, proven: ProvenPhone) => Promise<Result>,
): Promise<Result> {
  const { phone, source } = identify(context, entry)
  const { phoneHash } = source
  const done = await transact(context, async (tx) => {
    await tx.engine.lockName(tx.db, phoneHash)
    await enforceTryLimit(tx, source)
    const sent = await findCode(tx, phoneHash)
    if (!sent) return null
    if (tx.now > sent.sentAt + TIMES.codeLifetime) throw fieldRefusal('code', 'codeExpired', 'code_expired')
    if (sent.codeHash !== context.hash('code', phone + entry.code)) {
      // Returned and not thrown, so that the wrong try is committed.
      await countSignInEvent(tx, 'wrongTry', source)
      return null
    }
    await tx.db.deleteFrom('signInCodes').where('phoneHash', '=', phoneHash).execute()
    const user = await lockUser(tx, 'phone', phone)
    return { result: await work(tx, { phone, phoneHash, user }) }
  })
  if (!done) throw fieldRefusal('code', 'codeIncorrect', 'code_incorrect')
  return done.result
}

const NEW_USER = { name: '', city: '', isClient: false, isProvider: false, notifications: {} } as const

export function verifyCode(context: Context, entry: CodeEntry): Promise<SignedIn> {
  return withProvenPhone(context, entry, async (tx, { phone, phoneHash, user: known }) => {
    const suspension = await tx.db
      .selectFrom('suspensions')
      .select('userId')
      .where('phoneHash', '=', phoneHash)
      .executeTakeFirst()
    if (suspension) throw new Refusal('suspended')
    const user =
      known ??
      (await insertUser(tx, { ...NEW_USER, id: uuid(), phone, phoneHash, language: entry.language, createdAt: tx.now }))
    return { ...(await startSession(tx, user.id)), user: userView(user, context.settings) }
  })
}
