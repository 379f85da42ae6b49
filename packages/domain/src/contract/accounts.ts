import { z } from 'zod'
import { dataExportSchema } from '../accounts/dataExport'
import { codeEntrySchema, codeRequestSchema, signedInSchema, tokensSchema } from '../accounts/signIn'
import { userChangesSchema, userSchema } from '../accounts/user'
import { webPushSubscriptionSchema } from '../accounts/webPush'
import { done, type Endpoints } from './endpoint'

export const accountEndpoints = {
  requestCode: {
    method: 'POST',
    path: '/auth/code',
    summary: 'Text a sign-in code',
    access: 'public',
    body: codeRequestSchema,
    reply: z.object({ phone: z.string().describe('The number as it was understood.'), resendAfterSeconds: z.int() }),
  },
  verifyCode: {
    method: 'POST',
    path: '/auth/verify',
    summary: 'Sign in with a code',
    access: 'public',
    body: codeEntrySchema,
    reply: signedInSchema,
  },
  refreshSession: {
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Swap a refresh token for new tokens',
    access: 'public',
    body: z.object({ refreshToken: z.string().max(200) }),
    reply: tokensSchema,
  },
  signOut: { method: 'POST', path: '/auth/sign-out', summary: 'End this session', reply: done },
  getMe: { method: 'GET', path: '/me', summary: 'Read your account', reply: userSchema },
  updateMe: {
    method: 'PATCH',
    path: '/me',
    summary: 'Change your account; choosing client or provider adds that role',
    body: userChangesSchema,
    reply: userSchema,
  },
  deleteMe: { method: 'DELETE', path: '/me', summary: 'Delete your account and data', reply: done },
  registerDevice: {
    method: 'PUT',
    path: '/me/device',
    summary: "Send pushes to this session's device",
    body: z.object({
      pushToken: z
        .string()
        .trim()
        .regex(/^[!-~]{1,200}$/),
    }),
    reply: done,
  },
  registerBrowser: {
    method: 'PUT',
    path: '/me/browser',
    summary: "Send Web Pushes to this session's browser",
    body: webPushSubscriptionSchema,
    reply: done,
  },
  exportData: {
    method: 'GET',
    path: '/me/export',
    summary: 'Read everything that is stored about you',
    reply: dataExportSchema,
  },
} as const satisfies Endpoints

/** The reply to `POST /files`, which takes a multipart field `file`. */
export const uploadSchema = z.object({ url: z.string(), contentType: z.string() })
export type Upload = z.infer<typeof uploadSchema>
