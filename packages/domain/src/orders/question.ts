import { z } from 'zod'
import { isoTime } from '../input/common'
import { text } from '../input/text'

export const questionSchema = z.object({
  id: z.string(),
  orderId: z.string(),
  providerId: z.string().nullable().describe('For the client and the asker alone.'),
  text: z.string(),
  answer: z.string().nullable(),
  askedAt: isoTime,
  answeredAt: isoTime.nullable(),
})
export type Question = z.infer<typeof questionSchema>

/** For a question and for its answer. */
export const questionFormSchema = z.object({ text: text({ min: 1, max: 300 }) })
