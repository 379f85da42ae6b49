import { z } from 'zod'
import { text } from '../input/text'
import { wholeNumber } from '../input/wholeNumber'
import { amendmentFormSchema, amendmentSchema } from '../jobs/amendment'
import { proofFormSchema, proofSchema } from '../jobs/proof'
import { shiftSchema, shiftTimesSchema } from '../jobs/shift'
import { LIMITS } from '../limits'
import { orderSchema } from '../orders/order'
import { reviewFormSchema } from '../orders/review'
import { type Endpoints, idParams, pageOf } from './endpoint'

const stopParams = idParams.extend({ number: wholeNumber({ min: 1, max: LIMITS.stops }) })
const dayParams = idParams.extend({ day: wholeNumber({ min: 1, max: LIMITS.shifts }) })

const seenRevision = z.object({
  revision: z.int().describe('The revision of the day that the client saw; a stale one gets 409.'),
})
export const disputeFormSchema = seenRevision.extend({ reason: text({ min: 1, ...LIMITS.reason }) })

/** What the two sides record during a job. These lists are short, so they are not paged. */
export const jobEndpoints = {
  finishStop: {
    method: 'POST',
    path: '/orders/:id/stops/:number/done',
    summary: 'Tick off the next stop, counted from 1, while in transit',
    params: stopParams,
    reply: orderSchema,
  },
  listAmendments: {
    method: 'GET',
    path: '/orders/:id/amendments',
    summary: 'List every proposed change, oldest first',
    params: idParams,
    reply: pageOf(amendmentSchema),
  },
  proposeAmendment: {
    method: 'POST',
    path: '/orders/:id/amendments',
    summary: 'Propose a new price or time; nothing changes until the other side accepts',
    idempotent: true,
    params: idParams,
    body: amendmentFormSchema,
    reply: amendmentSchema,
  },
  acceptAmendment: {
    method: 'POST',
    path: '/amendments/:id/accept',
    summary: "Agree to the other side's change",
    params: idParams,
    reply: amendmentSchema,
  },
  refuseAmendment: {
    method: 'POST',
    path: '/amendments/:id/refuse',
    summary: "Refuse the other side's change",
    params: idParams,
    reply: amendmentSchema,
  },
  withdrawAmendment: {
    method: 'POST',
    path: '/amendments/:id/withdraw',
    summary: 'Take your own proposal back',
    params: idParams,
    reply: amendmentSchema,
  },
  listShifts: {
    method: 'GET',
    path: '/orders/:id/shifts',
    summary: 'Read the shift sheet',
    params: idParams,
    reply: pageOf(shiftSchema),
  },
  saveShift: {
    method: 'PUT',
    path: '/orders/:id/shifts/:day',
    summary: "Record or correct a day's start, breaks and end, until it is confirmed",
    params: dayParams,
    body: shiftTimesSchema,
    reply: shiftSchema,
  },
  removeShift: {
    method: 'DELETE',
    path: '/orders/:id/shifts/:day',
    summary: 'Remove the latest day, until it is confirmed, and get the sheet that remains',
    params: dayParams,
    reply: pageOf(shiftSchema),
  },
  confirmShift: {
    method: 'POST',
    path: '/orders/:id/shifts/:day/confirm',
    summary: 'Confirm a day, which adds its overtime to the total',
    params: dayParams,
    body: seenRevision,
    reply: shiftSchema,
  },
  disputeShift: {
    method: 'POST',
    path: '/orders/:id/shifts/:day/dispute',
    summary: 'Send a day back to be corrected',
    params: dayParams,
    body: disputeFormSchema,
    reply: shiftSchema,
  },
  listProof: {
    method: 'GET',
    path: '/orders/:id/proof',
    summary: "List a job's proof, oldest first",
    params: idParams,
    reply: pageOf(proofSchema),
  },
  addProof: {
    method: 'POST',
    path: '/orders/:id/proof',
    summary: 'Say that you have arrived, or add a photo at loading or hand-over',
    params: idParams,
    body: proofFormSchema,
    reply: proofSchema,
  },
  setHandoverCode: {
    method: 'PUT',
    path: '/orders/:id/proof/code',
    summary: 'Ask for a hand-over code, or do without; asking again replaces one whose tries are spent',
    params: idParams,
    body: z.object({ wantsCode: z.boolean() }),
    reply: orderSchema,
  },
  shareOrder: {
    method: 'POST',
    path: '/orders/:id/share',
    summary: 'Make a tracking link, given in `sharePath`, that works until the job ends',
    params: idParams,
    reply: orderSchema,
  },
  unshareOrder: {
    method: 'DELETE',
    path: '/orders/:id/share',
    summary: 'Revoke the tracking link',
    params: idParams,
    reply: orderSchema,
  },
  rateClient: {
    method: 'PUT',
    path: '/orders/:id/client-rating',
    summary: 'Rate the client of a completed job, or change the rating within 7 days',
    params: idParams,
    body: reviewFormSchema.pick({ stars: true }),
    reply: orderSchema,
  },
} as const satisfies Endpoints
