import { type AnswerForm, LIMITS, type Page, type PageQuery, type Question } from '@cargo/domain'
import { v7 as uuid } from 'uuid'
import type { Caller } from '../../infra/caller'
import { idCursor, toPage } from '../../infra/paging'
import { found, Refusal } from '../../infra/refusal'
import { loadViewer, lockOwnOrder, otherSide, requireStanding, standingOf } from '../../records/orders/access'
import { closeOrderOffers } from '../../records/orders/offerClosing'
import { biddersOn } from '../../records/orders/offers'
import { saveOrder, touchOrder } from '../../records/orders/orderRecord'
import { isOpen, loadOrderRow, lockOrder, type OrderRow } from '../../records/orders/orders'
import { questionView, visibleQuestions } from '../../records/orders/questions'
import { loadProfile, working } from '../../records/people/profiles'
import { lockCaller } from '../../records/people/users'
import { type Transaction, transact } from '../../records/transaction'
import type { Context } from '../../services/context'
import { asProviders, notify } from '../../services/notifications/notify'
import { matchingProviders, refreshFeeds } from '../orders/alerts'

export async function listQuestions(
  { db, clock }: Context,
  caller: Caller,
  orderId: string,
  { cursor = '', limit }: PageQuery,
): Promise<Page<Question>> {
  await requireStanding({ db, clock }, caller, found(await loadOrderRow(db, orderId)))
  const questions = await visibleQuestions(db)
    .where('questions.orderId', '=', orderId)
    .where('questions.id', '>', cursor)
    .limit(limit + 1)
    .execute()
  return toPage(questions, limit, idCursor, (question) => questionView(question, caller.id))
}

export function askQuestion(context: Context, caller: Caller, orderId: string, text: string): Promise<Question> {
  return transact(context, async (tx) => {
    await lockCaller(tx, caller)
    working(await loadProfile(tx.db, caller.id))
    const order = found(await lockOrder(tx, orderId))
    const standing = found(standingOf(order, await loadViewer(tx.db, caller)))
    if (standing !== 'bidder' || !isOpen(order, tx.now))
      throw new Refusal(standing === 'client' ? 'not_allowed' : 'order_closed')
    const asked = await visibleQuestions(tx.db).where('questions.orderId', '=', orderId).execute()
    const own = asked.filter(({ providerId }) => providerId === caller.id)
    const earlier = own.find((question) => question.text === text)
    if (earlier) return questionView(earlier, caller.id)
    if (own.length >= LIMITS.questionsPerProviderPerOrder || asked.length >= LIMITS.questionsPerOrder)
      throw new Refusal('limit_reached')
    const question = {
      id: uuid(),
      orderId,
      providerId: caller.id,
      text,
      answer: null,
      earlierAnswer: null,
      askedAt: tx.now,
      answeredAt: null,
    }
    await tx.db.insertInto('questions').values(question).execute()
    await touchOrder(tx, order)
    await notify(tx, otherSide(order, 'provider'), { type: 'question', orderId, values: () => ({ text }) })
    refreshFeeds(tx, order, await matchingProviders(tx, order))
    return questionView({ ...question, clientId: order.clientId }, caller.id)
  })
}

/** Offers rest on the answers, so a correction counts as an edit of the order. */
async function reviseOrder(tx: Transaction, order: OrderRow): Promise<void> {
  if (order.revision > LIMITS.orderEdits) throw new Refusal('limit_reached')
  const bidders = await closeOrderOffers(tx, order.id, 'withdrawn')
  await notify(tx, asProviders(bidders), { type: 'orderEdited', orderId: order.id })
  await saveOrder(tx, order, { revision: order.revision + 1, editedAt: tx.now })
}

export function answerQuestion(
  context: Context,
  caller: Caller,
  id: string,
  { text, replaces }: AnswerForm,
): Promise<Question> {
  return transact(context, async (tx) => {
    const stored = visibleQuestions(tx.db).where('questions.id', '=', id)
    const { orderId } = found(await stored.executeTakeFirst())
    const { order } = await lockOwnOrder(tx, caller, { id: orderId, only: 'client' })
    const question = found(await stored.executeTakeFirst())
    if (question.answer === text) return questionView(question, caller.id)
    const isCorrection = question.answer !== null
    // An answer from a second device, or one that arrives late, must not withdraw offers unasked.
    if (isCorrection && question.answer !== replaces) throw new Refusal('already_answered')
    if (!isOpen(order, tx.now)) throw new Refusal('order_closed')
    const answered = { answer: text, earlierAnswer: null, answeredAt: tx.now }
    await tx.db.updateTable('questions').set(answered).where('id', '=', id).execute()
    await (isCorrection ? reviseOrder(tx, order) : touchOrder(tx, order))
    const matching = await matchingProviders(tx, order)
    // The asker hears only while the order is still theirs to see.
    const told = new Set([
      ...matching.filter((userId) => userId === question.providerId),
      ...(await biddersOn(tx.db, orderId)),
    ])
    await notify(tx, asProviders([...told]), { type: 'answer', orderId, values: () => ({ text }) })
    refreshFeeds(tx, order, [...matching, ...told])
    return questionView({ ...question, ...answered }, caller.id)
  })
}
