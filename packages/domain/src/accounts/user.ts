import { z } from 'zod'
import { choice, fileUrl, isoTime } from '../input/common'
import { text } from '../input/text'
import { LANGUAGES } from '../text/languages'

export const ROLES = ['client', 'provider', 'moderator'] as const
export type Role = (typeof ROLES)[number]

const notificationSettingsSchema = z.object({
  newOrders: z.boolean(),
  offers: z.boolean(),
  statuses: z.boolean(),
  chat: z.boolean(),
})
export type NotificationSettings = z.infer<typeof notificationSettingsSchema>

export const userSchema = z.object({
  id: z.string(),
  phone: z.string(),
  name: z.string().describe('Empty until the first sign-in has asked for it.'),
  removedName: z.string().nullable().describe('The name that a moderator last removed. It cannot be set again.'),
  photoUrl: z.string().nullable(),
  roles: z.array(z.enum(ROLES)),
  activeRole: z.enum(ROLES).nullable(),
  city: z.string(),
  language: z.enum(LANGUAGES),
  notifications: notificationSettingsSchema,
  createdAt: isoTime,
})
export type User = z.infer<typeof userSchema>

export const userChangesSchema = z
  .object({
    name: text({ min: 1, max: 80 }),
    activeRole: choice(ROLES),
    city: text({ max: 200 }),
    photoUrl: fileUrl.nullable(),
    language: choice(LANGUAGES),
    notifications: notificationSettingsSchema.partial(),
  })
  .partial()
export type UserChanges = z.output<typeof userChangesSchema>
