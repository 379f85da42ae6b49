import { z } from 'zod'
import { isoTime } from '../input/common'

export const blockSchema = z.object({
  userId: z.string(),
  name: z.string().describe('Empty when the caller never learned it, or the account is deleted.'),
  createdAt: isoTime,
})
export type Block = z.infer<typeof blockSchema>
