import { LIMITS, type Order, type Question } from '@cargo/domain'
import { type Resource, useCached } from '../../../data'
import { api } from '../../../session'
import { isOwnOrder } from '../orders'

interface LiveQuestions {
  /** Oldest first. */
  questions: Question[]
  error: unknown
  refresh(): Promise<unknown>
}

/** One page holds all the questions that an order can have. */
const fetchQuestions = async (id: string): Promise<Question[]> =>
  (await api.listQuestions({ params: { id }, query: { limit: LIMITS.questionsPerOrder } })).items

export const questionsResource = (order: Order): Resource<Question[]> => ({
  key: ['questions', order.id],
  fetch: () => fetchQuestions(order.id),
  refreshOn: { order: order.id },
  keep: isOwnOrder(order),
})

export function useQuestions(order: Order): LiveQuestions {
  const { data = [], error, mutate } = useCached(questionsResource(order))
  return { questions: data, error, refresh: () => mutate() }
}
