import { z } from 'zod'
import { isoTime } from '../input/common'
import { text } from '../input/text'

export const questionSchema = z.object({
  id: z.string(),
  orderId: z.string(),
  providerId: z.string().nullable().describe('For the client and the asker alone.'),
  text: z.string(),
  answer: z.string().nullable(),
  earlierAnswer: z
    .string()
    .nullable()
    .describe('For the client alone: the answer that an edit of the order set aside.'),
  askedAt: isoTime,
  answeredAt: isoTime.nullable(),
})
export type Question = z.infer<typeof questionSchema>

export const questionFormSchema = z.object({ text: text({ min: 1, max: 300 }) })

export const answerFormSchema = questionFormSchema.extend({
  replaces: questionFormSchema.shape.text.nullish().describe('To correct an answer: its text as it stands.'),
})
export type AnswerForm = z.output<typeof answerFormSchema>
