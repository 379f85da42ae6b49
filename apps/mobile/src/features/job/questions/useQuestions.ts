import { LIMITS, type Question } from '@cargo/domain'
import { useCached } from '../../../data'
import { api } from '../../../session'

interface LiveQuestions {
  /** Oldest first. */
  questions: Question[]
  error: unknown
  refresh(): Promise<unknown>
}

/** One page holds all the questions that an order can have. */
const fetchQuestions = async (id: string): Promise<Question[]> =>
  (await api.listQuestions({ params: { id }, query: { limit: LIMITS.questionsPerOrder } })).items

export function useQuestions(orderId: string): LiveQuestions {
  const { data = [], error, mutate } = useCached(['questions', orderId], () => fetchQuestions(orderId))
  return { questions: data, error, refresh: () => mutate() }
}
