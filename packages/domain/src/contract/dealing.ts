import { z } from 'zod'
import { favouriteSchema, savedPlaceFormSchema, savedPlaceSchema } from '../accounts/shortcuts'
import { latInQuery, lngInQuery } from '../geo/point'
import { choice } from '../input/common'
import { wholeNumber } from '../input/wholeNumber'
import { counterFormSchema, offerSchema, offerVehicleSchema } from '../orders/offer'
import { feedOrderSchema } from '../orders/order'
import { PRICING_MODES } from '../orders/orderForm'
import { priceGuideSchema } from '../orders/priceGuide'
import { answerFormSchema, questionFormSchema, questionSchema } from '../orders/question'
import { publicReviewSchema } from '../orders/review'
import { MOST_LOADERS } from '../vehicles/details'
import { VEHICLE_KINDS } from '../vehicles/kinds'
import { done, type Endpoints, idParams, pageOf, pageQuery, userParams } from './endpoint'

const guideQuery = z.object({
  vehicleKind: choice(VEHICLE_KINDS),
  lat: latInQuery,
  lng: lngInQuery,
  pricingMode: choice(PRICING_MODES).default('trip'),
  tripKm: z.coerce.number().min(0).default(0).describe('In straight lines, from the pickup through each stop.'),
  loaders: wholeNumber({ min: 0, max: MOST_LOADERS }).default(0),
})
export type PriceGuideQuery = z.output<typeof guideQuery>

/** The calls that help a client and a provider to reach a deal. */
export const dealingEndpoints = {
  getPriceGuide: {
    method: 'GET',
    path: '/price-guide',
    summary: 'Read the usual price of like jobs nearby; null with too little data',
    query: guideQuery,
    reply: z.object({ guide: priceGuideSchema.nullable() }),
  },
  listQuestions: {
    method: 'GET',
    path: '/orders/:id/questions',
    summary: "List an order's questions and answers, oldest first",
    params: idParams,
    query: pageQuery,
    reply: pageOf(questionSchema),
  },
  askQuestion: {
    method: 'POST',
    path: '/orders/:id/questions',
    summary: 'Ask the client about an open order, in view of all bidders',
    params: idParams,
    body: questionFormSchema,
    reply: questionSchema,
  },
  answerQuestion: {
    method: 'PUT',
    path: '/questions/:id/answer',
    summary: 'Answer a question for all bidders; a correction withdraws their offers',
    params: idParams,
    body: answerFormSchema,
    reply: questionSchema,
  },
  listStandingOffers: {
    method: 'GET',
    path: '/provider/offers',
    summary: 'List the open orders on which your offer stands, newest first; works offline',
    query: pageQuery,
    reply: pageOf(feedOrderSchema),
  },
  counterOffer: {
    method: 'POST',
    path: '/offers/:id/counter',
    summary: 'Name your price to one provider, who takes it by offering it',
    params: idParams,
    body: counterFormSchema,
    reply: offerSchema,
  },
  declineCounter: {
    method: 'POST',
    path: '/offers/:id/counter/decline',
    summary: 'Turn a counter-offer down; your offer stands',
    params: idParams,
    reply: offerSchema,
  },
  getOfferVehicle: {
    method: 'GET',
    path: '/offers/:id/vehicle',
    summary: 'Read the photos and limits of the vehicle behind an offer',
    params: idParams,
    reply: offerVehicleSchema,
  },
  listOfferReviews: {
    method: 'GET',
    path: '/offers/:id/reviews',
    summary: "List the reviews of an offer's provider, newest first",
    params: idParams,
    query: pageQuery,
    reply: pageOf(publicReviewSchema),
  },
  listPlaces: {
    method: 'GET',
    path: '/places',
    summary: 'List your saved places',
    query: pageQuery,
    reply: pageOf(savedPlaceSchema),
  },
  savePlace: {
    method: 'POST',
    path: '/places',
    summary: 'Save a place; it replaces one with the same label',
    body: savedPlaceFormSchema,
    reply: savedPlaceSchema,
  },
  removePlace: {
    method: 'DELETE',
    path: '/places/:id',
    summary: 'Forget a saved place',
    params: idParams,
    reply: done,
  },
  listFavourites: {
    method: 'GET',
    path: '/favourites',
    summary: 'List your favourite providers',
    query: pageQuery,
    reply: pageOf(favouriteSchema),
  },
  addFavourite: {
    method: 'POST',
    path: '/favourites',
    summary: 'Mark a provider who has made you an offer',
    body: z.object({ providerId: z.uuid() }),
    reply: favouriteSchema,
  },
  removeFavourite: {
    method: 'DELETE',
    path: '/favourites/:userId',
    summary: 'Unmark a provider',
    params: userParams,
    reply: done,
  },
} as const satisfies Endpoints
