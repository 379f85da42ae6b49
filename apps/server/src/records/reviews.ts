import { type Review, toIso, toIsoOrNull } from '@cargo/domain'
import type { ReviewRow } from '../infra/database/tables'

export const reviewView = (review: ReviewRow): Review => ({
  id: review.id,
  orderId: review.orderId,
  clientId: review.clientId,
  providerId: review.providerId,
  stars: review.stars,
  text: review.hidden ? '' : review.text,
  paidAsAgreed: review.paidAsAgreed === null ? null : review.paidAsAgreed === 1,
  hidden: review.hidden === 1,
  createdAt: toIso(review.createdAt),
  editedAt: toIsoOrNull(review.editedAt),
})
