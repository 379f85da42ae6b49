import { z } from 'zod'
import { isoTime } from '../input/common'
import { text } from '../input/text'
import { wholeNumber } from '../input/wholeNumber'
import { LIMITS, TIMES } from '../limits'

export const reviewSchema = z.object({
  id: z.string(),
  orderId: z.string(),
  clientId: z.string(),
  providerId: z.string(),
  stars: z.int(),
  text: z.string(),
  paidAsAgreed: z.boolean().nullable(),
  hidden: z.boolean().describe('A moderator took it down: its text is empty, and it does not count.'),
  createdAt: isoTime,
  editedAt: isoTime.nullable(),
})
export type Review = z.infer<typeof reviewSchema>

/** A review as other clients see it: with nothing that points to its author or order. */
export const publicReviewSchema = reviewSchema.pick({
  id: true,
  stars: true,
  text: true,
  paidAsAgreed: true,
  createdAt: true,
})
export type PublicReview = z.infer<typeof publicReviewSchema>

export const reviewFormSchema = z.object({
  stars: wholeNumber({ min: 1, max: 5 }),
  text: text(LIMITS.review).nullish(),
  paidAsAgreed: z.boolean().nullish(),
})
export type ReviewForm = z.output<typeof reviewFormSchema>

export const canEditReview = (createdAt: number, now: number): boolean => now <= createdAt + TIMES.reviewEdit
