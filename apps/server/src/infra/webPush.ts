import { ECDH } from 'node:crypto'
import { SECOND, type WebPushSubscription } from '@cargo/domain'
import { Agent, request } from 'undici'
import { generateRequestDetails, generateVAPIDKeys, type VapidKeys } from 'web-push'
import type { Database } from './database/tables'
import { storedSecret } from './secret'

export interface WebPushService {
  publicKey: string
  /** Gives the push host's HTTP status. */
  send(subscription: WebPushSubscription, payload: string, ttlSeconds: number): Promise<number>
  close(): Promise<void>
}

/** Chrome's, Firefox's, Safari's and Edge's. Users supply endpoints, so any other host could be one inside our network. */
const PUSH_HOSTS =
  /^(fcm\.googleapis\.com|jmt17\.google\.com|([a-z0-9-]+\.)+(push\.services\.mozilla\.com|push\.apple\.com|notify\.windows\.com))$/
const TIMEOUT_MS = 10 * SECOND

export function isKnownPushHost(endpoint: string): boolean {
  if (!URL.canParse(endpoint)) return false
  const { hostname } = new URL(endpoint)
  // Spelled exactly so, it has no port or credentials, and no two parsers read it differently.
  return PUSH_HOSTS.test(hostname) && endpoint.startsWith(`https://${hostname}/`)
}

export function isPushKey(p256dh: string): boolean {
  try {
    return Boolean(ECDH.convertKey(Buffer.from(p256dh, 'base64url'), 'prime256v1'))
  } catch {
    return false
  }
}

/** `origin` sends every push to a stand-in instead. */
export async function openWebPush(
  db: Database,
  contactEmail: string | undefined,
  origin?: string,
): Promise<WebPushService> {
  const keys = JSON.parse(await storedSecret(db, 'vapidKeys', () => JSON.stringify(generateVAPIDKeys()))) as VapidKeys
  const vapidDetails = { ...keys, subject: `mailto:${contactEmail ?? 'operator@example.com'}` }
  const dispatcher = new Agent({
    connections: 10,
    connectTimeout: TIMEOUT_MS,
    headersTimeout: TIMEOUT_MS,
    bodyTimeout: TIMEOUT_MS,
  })
  return {
    publicKey: keys.publicKey,
    async send(subscription, payload, TTL) {
      if (!isKnownPushHost(subscription.endpoint)) return 410
      const { headers, body } = generateRequestDetails(subscription, payload, { vapidDetails, TTL, urgency: 'high' })
      const url = new URL(subscription.endpoint)
      const response = await request(origin ? origin + url.pathname : url, {
        dispatcher,
        method: 'POST',
        headers,
        body,
      })
      await response.body.dump()
      return response.statusCode
    },
    close: () => dispatcher.destroy(),
  }
}
