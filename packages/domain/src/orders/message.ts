import { z } from 'zod'
import { isoTime } from '../input/common'
import { text } from '../input/text'
import { LIMITS } from '../limits'

export const messageSchema = z.object({
  id: z.string().describe('Sorts in the order of sending.'),
  orderId: z.string(),
  senderId: z.string(),
  text: z.string(),
  hidden: z.boolean().describe('A moderator took it down, so its text is empty.'),
  sentAt: isoTime,
  key: z.string().nullable().describe("The sender's `Idempotency-Key`, to match a queued copy. For the sender alone."),
})
export type Message = z.infer<typeof messageSchema>

export const messageFormSchema = z.object({ text: text({ min: 1, ...LIMITS.message }) })
