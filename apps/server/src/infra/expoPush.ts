import { SECOND } from '@cargo/domain'
import { Expo, type ExpoPushMessage, type ExpoPushReceipt, type ExpoPushTicket } from 'expo-server-sdk'
import { RateLimiterMemory, RateLimiterQueue } from 'rate-limiter-flexible'
import { Agent } from 'undici'
import type { Settings } from './settings'

export interface PushService {
  /** One ticket for each message, in order. Takes up to `PUSH_BATCH`. */
  send(messages: ExpoPushMessage[]): Promise<ExpoPushTicket[]>
  /** Takes up to `RECEIPT_BATCH`. A receipt that is not ready is left out. */
  receipts(ticketIds: string[]): Promise<Record<string, ExpoPushReceipt>>
  close(): Promise<void>
}

export const PUSH_BATCH = Expo.pushNotificationChunkSizeLimit
export const RECEIPT_BATCH = Expo.pushNotificationReceiptChunkSizeLimit
const MESSAGES_PER_SECOND = 600
const TIMEOUT_MS = 10 * SECOND

export const isPushToken = (token: string): boolean => Expo.isExpoPushToken(token)

export function expoPushService(settings: Settings): PushService {
  const { origin } = new URL(settings.EXPO_BASE_URL)
  const agent = new Agent({ connectTimeout: TIMEOUT_MS, headersTimeout: TIMEOUT_MS, bodyTimeout: TIMEOUT_MS })
  // The SDK fixes its address when it is imported, which is before the settings are read.
  const httpAgent = agent.compose((dispatch) => (options, handler) => dispatch({ ...options, origin }, handler))
  const expo = new Expo({ httpAgent, accessToken: settings.EXPO_ACCESS_TOKEN })
  // The SDK limits connections, but not Expo's messages per second.
  const pace = new RateLimiterQueue(new RateLimiterMemory({ points: MESSAGES_PER_SECOND, duration: 1 }))
  return {
    async send(messages) {
      await pace.removeTokens(messages.length)
      return expo.sendPushNotificationsAsync(messages)
    },
    receipts: (ticketIds) => expo.getPushNotificationReceiptsAsync(ticketIds),
    close: () => agent.destroy(),
  }
}
