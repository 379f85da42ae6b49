import { z } from 'zod'
import { isoTime } from '../input/common'
import { messageSchema } from '../orders/message'
import { offerSchema } from '../orders/offer'
import { orderSchema } from '../orders/order'
import { providerProfileSchema } from '../providers/profile'
import { blockSchema } from '../safety/block'
import { reportSchema } from '../safety/report'
import { userSchema } from './user'

export const dataExportSchema = z.object({
  exportedAt: isoTime,
  user: userSchema,
  providerProfile: providerProfileSchema.nullable(),
  orders: z.array(orderSchema).describe('Orders and jobs, each with its review.'),
  offers: z.array(offerSchema),
  messages: z.array(messageSchema).describe('Those that the user wrote.'),
  blocks: z.array(blockSchema),
  reports: z.array(reportSchema),
  files: z.array(z.object({ url: z.string(), contentType: z.string(), bytes: z.int() })),
})
export type DataExport = z.infer<typeof dataExportSchema>
