import { z } from 'zod'
import { latInQuery, lngInQuery } from '../geo/point'
import { choice } from '../input/common'
import { feedOrderSchema } from '../orders/order'
import { earningSchema, weekTotalSchema } from '../providers/earnings'
import { pingBatchSchema } from '../providers/position'
import {
  applicationFormSchema,
  documentFormSchema,
  documentSchema,
  markerSchema,
  profileFormSchema,
  providerProfileSchema,
} from '../providers/profile'
import { VEHICLE_KINDS } from '../vehicles/kinds'
import { done, type Endpoints, idParams, pageOf, pageQuery } from './endpoint'

const feedQuery = pageQuery.extend({
  orderId: z.uuid().optional().describe('Lists only this order, if it is in the feed.'),
})
export type FeedQuery = z.output<typeof feedQuery>

export const providerEndpoints = {
  getProfile: {
    method: 'GET',
    path: '/provider',
    summary: 'Read your provider profile; 404 before it is first saved',
    reply: providerProfileSchema,
  },
  saveProfile: {
    method: 'PUT',
    path: '/provider',
    summary: 'Save your provider profile; a new kind or plate needs moderation again',
    body: profileFormSchema,
    reply: providerProfileSchema,
  },
  addDocument: {
    method: 'POST',
    path: '/provider/documents',
    summary: 'Attach an upload to your saved profile',
    body: documentFormSchema,
    reply: documentSchema,
  },
  removeDocument: {
    method: 'DELETE',
    path: '/provider/documents/:id',
    summary: 'Remove a document from a profile that is not approved',
    params: idParams,
    reply: providerProfileSchema,
  },
  submitProfile: {
    method: 'POST',
    path: '/provider/submit',
    summary: 'Ask for moderation; needs all four types of document',
    reply: providerProfileSchema,
  },
  saveApplication: {
    method: 'PUT',
    path: '/provider/application',
    summary: 'Save your profile and documents, all or nothing, and ask for moderation if they need it',
    body: applicationFormSchema,
    reply: providerProfileSchema,
  },
  setOnline: {
    method: 'PUT',
    path: '/provider/online',
    summary: 'Go online or offline',
    body: z.object({ online: z.boolean() }),
    reply: providerProfileSchema,
  },
  sendLocation: {
    method: 'POST',
    path: '/provider/location',
    summary: 'Report positions; they count while you are online or on a job',
    body: pingBatchSchema,
    reply: done.extend({ onDuty: z.boolean().describe('False when positions no longer count: stop sending them.') }),
  },
  getFeed: {
    method: 'GET',
    path: '/provider/feed',
    summary: 'List the open orders that match you, newest first',
    query: feedQuery,
    reply: pageOf(feedOrderSchema),
  },
  getEarnings: {
    method: 'GET',
    path: '/provider/earnings',
    summary: 'List completed jobs, latest first, with the whole total of each week on the page',
    query: pageQuery,
    reply: pageOf(earningSchema).extend({ weeks: z.array(weekTotalSchema) }),
  },
  getRecentWeeks: {
    method: 'GET',
    path: '/provider/earnings/weeks',
    summary: 'List the totals of about the last 8 weeks, for each currency; a week with no jobs is left out',
    reply: pageOf(weekTotalSchema),
  },
  getNearby: {
    method: 'GET',
    path: '/providers/nearby',
    summary: 'List the nearest 200 free providers within 15 km',
    query: z.object({ lat: latInQuery, lng: lngInQuery, kind: choice([...VEHICLE_KINDS, 'all']).default('all') }),
    reply: pageOf(markerSchema),
  },
} as const satisfies Endpoints
