import { type Question, toIso, toIsoOrNull } from '@cargo/domain'
import type { QuestionRow } from '../../infra/database/agreementTables'
import type { Database } from '../../infra/database/tables'
import { isNotDeleted } from '../people/users'
import type { Transaction } from '../transaction'
import type { OrderRow } from './orders'

/** Leaves out questions whose asker or answerer has deleted their account. */
export const visibleQuestions = (db: Database) =>
  db
    .selectFrom('questions')
    .innerJoin('orders', 'orders.id', 'questions.orderId')
    .innerJoin('users as asker', 'asker.id', 'questions.providerId')
    .innerJoin('users as client', 'client.id', 'orders.clientId')
    .selectAll('questions')
    .select('orders.clientId')
    .where(isNotDeleted('asker'))
    .where(isNotDeleted('client'))
    .orderBy('questions.id')

/** An edit may have made any answer false, so each waits for the client to give it again. */
export async function setAnswersAside(tx: Transaction, orderId: string): Promise<void> {
  await tx.db
    .updateTable('questions')
    .set((question) => ({ earlierAnswer: question.ref('answer'), answer: null, answeredAt: null }))
    .where('orderId', '=', orderId)
    .where('answer', 'is not', null)
    .execute()
}

export const questionView = (question: QuestionRow & Pick<OrderRow, 'clientId'>, readerId: string): Question => ({
  id: question.id,
  orderId: question.orderId,
  providerId: readerId === question.clientId || readerId === question.providerId ? question.providerId : null,
  text: question.text,
  answer: question.answer,
  earlierAnswer: readerId === question.clientId ? question.earlierAnswer : null,
  askedAt: toIso(question.askedAt),
  answeredAt: toIsoOrNull(question.answeredAt),
})
