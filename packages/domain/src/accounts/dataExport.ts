import { z } from 'zod'
import { isoTime } from '../input/common'
import { amendmentSchema } from '../jobs/amendment'
import { proofSchema } from '../jobs/proof'
import { shiftSchema } from '../jobs/shift'
import { messageSchema } from '../orders/message'
import { offerSchema } from '../orders/offer'
import { orderSchema } from '../orders/order'
import { questionSchema } from '../orders/question'
import { providerProfileSchema } from '../providers/profile'
import { blockSchema } from '../safety/block'
import { reportSchema } from '../safety/report'
import { favouriteSchema, savedPlaceSchema } from './shortcuts'
import { userSchema } from './user'

export const dataExportSchema = z.object({
  exportedAt: isoTime,
  user: userSchema,
  providerProfile: providerProfileSchema.nullable(),
  orders: z.array(orderSchema).describe('Orders and jobs, each with its review.'),
  offers: z.array(offerSchema),
  messages: z.array(messageSchema).describe('Those that the user wrote.'),
  questions: z.array(questionSchema).describe('Those that the user asked, or was asked.'),
  amendments: z.array(amendmentSchema),
  shifts: z.array(shiftSchema),
  proof: z.array(proofSchema),
  places: z.array(savedPlaceSchema),
  favourites: z.array(favouriteSchema),
  blocks: z.array(blockSchema),
  reports: z.array(reportSchema),
  files: z.array(z.object({ url: z.string(), contentType: z.string(), bytes: z.int() })),
})
export type DataExport = z.infer<typeof dataExportSchema>
