import { z } from 'zod'

const base64Url = (length: number) => z.string().regex(new RegExp(`^[\\w-]{${length}}={0,2}$`))

/** What a browser's `PushSubscription.toJSON()` gives. */
export const webPushSubscriptionSchema = z.object({
  endpoint: z
    .url()
    .max(2000)
    .regex(/^[!-~]+$/),
  keys: z.object({ p256dh: base64Url(87), auth: base64Url(22) }),
})
export type WebPushSubscription = z.infer<typeof webPushSubscriptionSchema>
