import { z } from 'zod'
import { choice } from '../input/common'
import { handoverCodeSchema } from '../jobs/proof'
import { messageFormSchema, messageSchema } from '../orders/message'
import { OFFER_STATUSES, offerFormSchema, offerSchema } from '../orders/offer'
import { orderSchema } from '../orders/order'
import { optionalReasonSchema, orderChangesSchema, orderFormSchema } from '../orders/orderForm'
import { reviewFormSchema, reviewSchema } from '../orders/review'
import { ORDER_STATUSES } from '../orders/status'
import { pingSchema } from '../providers/position'
import { done, type Endpoints, idParams, pageOf, pageQuery } from './endpoint'

const historyQuery = pageQuery.extend({
  role: choice(['client', 'provider']).optional(),
  state: choice(['active', 'past', 'unseen'])
    .optional()
    .describe(
      '`unseen` lists the endings that you have not seen, and completed hires whose hours wait for you or hold up your pay.',
    ),
})
export type HistoryQuery = z.output<typeof historyQuery>

const offersQuery = pageQuery.extend({ status: choice(OFFER_STATUSES).optional() })
export type OffersQuery = z.output<typeof offersQuery>

export const orderEndpoints = {
  createOrder: {
    method: 'POST',
    path: '/orders',
    summary: 'Post an order',
    idempotent: true,
    body: orderFormSchema,
    reply: orderSchema,
  },
  listOrders: {
    method: 'GET',
    path: '/orders',
    summary: 'List your orders and jobs, latest `scheduledAt` first; active ones alone come newest first',
    query: historyQuery,
    reply: pageOf(orderSchema),
  },
  getOrder: { method: 'GET', path: '/orders/:id', summary: 'Read an order', params: idParams, reply: orderSchema },
  editOrder: {
    method: 'PATCH',
    path: '/orders/:id',
    summary: 'Change an open order; any change but the price or the hand-over code withdraws its offers',
    params: idParams,
    body: orderChangesSchema,
    reply: orderSchema,
  },
  setStatus: {
    method: 'POST',
    path: '/orders/:id/status',
    summary: 'Move your job to its next status',
    params: idParams,
    body: z.object({
      status: choice(ORDER_STATUSES),
      code: handoverCodeSchema.optional().describe('To complete a job that has a hand-over code.'),
    }),
    reply: orderSchema,
  },
  cancelOrder: {
    method: 'POST',
    path: '/orders/:id/cancel',
    summary: 'Cancel an order before loading starts',
    params: idParams,
    body: optionalReasonSchema,
    reply: orderSchema,
  },
  askForHelp: {
    method: 'POST',
    path: '/orders/:id/help',
    summary: 'Alert the moderators to a job that can no longer be cancelled',
    params: idParams,
    body: optionalReasonSchema,
    reply: orderSchema,
  },
  getOrderLocation: {
    method: 'GET',
    path: '/orders/:id/location',
    summary: "Read the provider's last position; null while it is unknown or not shared",
    params: idParams,
    reply: z.object({ location: pingSchema.nullable() }),
  },
  shareLocation: {
    method: 'PUT',
    path: '/orders/:id/location',
    summary: 'Share your position on the way to a shift of your hire, or stop; a running shift goes on sharing it',
    params: idParams,
    body: z.object({ shared: z.boolean() }),
    reply: orderSchema,
  },
  markOrderSeen: {
    method: 'POST',
    path: '/orders/:id/seen',
    summary: 'Say that you have seen how your order or job ended',
    params: idParams,
    reply: orderSchema,
  },
  saveReview: {
    method: 'PUT',
    path: '/orders/:id/review',
    summary: 'Review a completed order, or change the review within 7 days',
    params: idParams,
    body: reviewFormSchema,
    reply: reviewSchema,
  },
  listOffers: {
    method: 'GET',
    path: '/orders/:id/offers',
    summary: 'List offers, oldest first: all for the client, their own for a provider',
    params: idParams,
    query: offersQuery,
    reply: pageOf(offerSchema),
  },
  makeOffer: {
    method: 'POST',
    path: '/orders/:id/offers',
    summary: 'Offer a price, which withdraws your earlier offer',
    idempotent: true,
    params: idParams,
    body: offerFormSchema,
    reply: offerSchema,
  },
  acceptOffer: {
    method: 'POST',
    path: '/offers/:id/accept',
    summary: 'Accept an offer, which declines the others',
    params: idParams,
    reply: offerSchema,
  },
  withdrawOffer: {
    method: 'POST',
    path: '/offers/:id/withdraw',
    summary: 'Withdraw your pending offer',
    params: idParams,
    reply: offerSchema,
  },
  listMessages: {
    method: 'GET',
    path: '/orders/:id/messages',
    summary: 'List the latest messages in the order of sending; `next` leads to earlier ones',
    params: idParams,
    query: pageQuery,
    reply: pageOf(messageSchema),
  },
  sendMessage: {
    method: 'POST',
    path: '/orders/:id/messages',
    summary: 'Send a message',
    idempotent: true,
    params: idParams,
    body: messageFormSchema,
    reply: messageSchema,
  },
  markMessagesRead: {
    method: 'POST',
    path: '/orders/:id/messages/read',
    summary: 'Reset your unread count',
    params: idParams,
    reply: done,
  },
} as const satisfies Endpoints
