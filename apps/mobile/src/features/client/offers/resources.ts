import type { Offer, OfferVehicle, Page, PublicReview } from '@cargo/domain'
import type { PagedResource, Resource } from '../../../data'
import { api } from '../../../session'

export const offerVehicleResource = ({ id, orderId }: Offer): Resource<OfferVehicle> => ({
  key: ['offerVehicle', id],
  fetch: () => api.getOfferVehicle({ params: { id } }),
  refreshOn: { order: orderId },
  keep: true,
})

export const offerReviewsResource = ({ id, orderId }: Offer): PagedResource<Page<PublicReview>> => ({
  key: ['offerReviews', id],
  fetchPage: (cursor) => api.listOfferReviews({ params: { id }, query: { cursor } }),
  refreshOn: { order: orderId },
  keep: true,
})
