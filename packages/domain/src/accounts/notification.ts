import type { en } from '../text/en'
import type { NotificationSettings, Role } from './user'

export type NotificationType = keyof typeof en.notification

/** The same payload arrives by push and on the socket. */
export interface Notification {
  title: string
  body: string
  data: {
    /** Equal in both deliveries, so that the app shows it once. */
    id: string
    type: NotificationType
    orderId: string | null
    userId: string
    /** The role in which the recipient should open it. */
    role: Role
    /** The body also tells of something that the order's screen does not show. */
    hasPostscript?: true
  }
}

const SETTING: Partial<Record<NotificationType, keyof NotificationSettings>> = {
  newOrder: 'newOrders',
  newOffer: 'offers',
  offerDeclined: 'offers',
  orderEdited: 'offers',
  status: 'statuses',
  expired: 'statuses',
  delayed: 'statuses',
  reminder: 'statuses',
  question: 'offers',
  answer: 'offers',
  counter: 'offers',
  counterDeclined: 'offers',
  arrived: 'statuses',
  stop: 'statuses',
  message: 'chat',
}

/** Winning or losing a job, changes to its price or hours, and moderation cannot be switched off. */
export function isWanted(type: NotificationType, settings: NotificationSettings): boolean {
  const setting = SETTING[type]
  return setting === undefined || settings[setting]
}
