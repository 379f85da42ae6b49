import { z } from 'zod'
import { blockSchema } from '../safety/block'
import { reportCaseSchema, reportFormSchema, reportSchema, suspensionSchema, verdictSchema } from '../safety/report'
import { done, type Endpoints, idParams, pageOf, pageQuery, userParams } from './endpoint'

export const safetyEndpoints = {
  listBlocks: {
    method: 'GET',
    path: '/blocks',
    summary: 'List the people you have blocked',
    query: pageQuery,
    reply: pageOf(blockSchema),
  },
  blockUser: {
    method: 'POST',
    path: '/blocks',
    summary: 'Block someone you have dealt with: you never match again, and your chats close',
    body: z.object({ userId: z.uuid() }),
    reply: blockSchema,
  },
  unblockUser: {
    method: 'DELETE',
    path: '/blocks/:userId',
    summary: 'Lift your block',
    params: userParams,
    reply: done,
  },
  createReport: {
    method: 'POST',
    path: '/reports',
    summary: 'Report a person, order, message, review or question to the moderators',
    body: reportFormSchema,
    reply: reportSchema,
  },
  listReports: {
    method: 'GET',
    path: '/moderation/reports',
    summary: 'List open reports, oldest first',
    access: 'moderator',
    query: pageQuery,
    reply: pageOf(reportCaseSchema),
  },
  resolveReport: {
    method: 'POST',
    path: '/moderation/reports/:id/resolve',
    summary: 'Dismiss or uphold a report, and optionally hide its content or suspend its author',
    access: 'moderator',
    params: idParams,
    body: verdictSchema,
    reply: reportCaseSchema,
  },
  listSuspensions: {
    method: 'GET',
    path: '/moderation/suspensions',
    summary: 'List suspended accounts',
    access: 'moderator',
    query: pageQuery,
    reply: pageOf(suspensionSchema),
  },
  liftSuspension: {
    method: 'DELETE',
    path: '/moderation/suspensions/:userId',
    summary: 'Let a suspended person sign in again',
    access: 'moderator',
    params: userParams,
    reply: done,
  },
} as const satisfies Endpoints
