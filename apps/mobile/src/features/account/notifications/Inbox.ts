import { isWanted, type Notification, type NotificationType, ROLES, type User } from '@cargo/domain'
import { z } from 'zod'
import type { PushMessage } from '../../../platform/push/types'

/** A type that this version does not know still shows, and opens its order. */
const dataSchema = z.object({
  id: z.string(),
  type: z.custom<NotificationType>((type) => typeof type === 'string'),
  orderId: z.string().nullable().default(null),
  userId: z.string(),
  role: z.enum(ROLES),
  hasPostscript: z.literal(true).optional(),
})

export interface InboxContext {
  user(): User | null
  /** Whether a banner would only be in the way of the current screen. */
  isNeedless(data: Notification['data']): boolean
  show(notification: Notification): void
  open(data: Notification['data']): void
}

const IDS_REMEMBERED = 200

/** Decides what becomes of a notification, whether it came by push or over the socket. */
export class Inbox {
  private shownIds: string[] = []
  private lastOpenedId: string | null = null

  constructor(private readonly context: InboxContext) {}

  /** Shows it once. Returns whether it is a new order for this user, which is worth a sound. */
  receive(message: PushMessage): boolean {
    const user = this.context.user()
    const data = this.read(message)
    if (!user || !data || !isWanted(data.type, user.notifications)) return false
    const isNews = data.hasPostscript || !this.context.isNeedless(data)
    if (this.markShown(data.id) && isNews) this.context.show({ ...message, data })
    return data.type === 'newOrder'
  }

  /** At a cold start the same tap can be reported twice. */
  open(message: PushMessage): void {
    const data = this.read(message)
    if (!data || data.id === this.lastOpenedId) return
    this.lastOpenedId = data.id
    this.markShown(data.id)
    this.context.open(data)
  }

  /** Null unless it is for whoever is signed in: the phone may have changed hands since it was sent. */
  private read(message: PushMessage): Notification['data'] | null {
    const { data } = dataSchema.safeParse(message.data)
    return data && data.userId === this.context.user()?.id ? data : null
  }

  private markShown(id: string): boolean {
    if (this.shownIds.includes(id)) return false
    this.shownIds = [...this.shownIds.slice(1 - IDS_REMEMBERED), id]
    return true
  }
}
