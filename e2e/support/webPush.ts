import { browserSubscription } from '@cargo/server/testing'
import { expect } from '@playwright/test'
import { decrypt } from 'http_ece'
import type { Phone } from './Phone'

/** Runs in the page. A real subscription would call the browser maker's push host, and a real question needs a person. */
function standInForPushHost({ json, answer }) {
  const stored = (name) => sessionStorage.getItem(`standIn.${name}`)
  const store = (name, value) => sessionStorage.setItem(`standIn.${name}`, value)
  const held = () =>
    stored('key')
      ? {
          options: { applicationServerKey: Uint8Array.from(JSON.parse(stored('key'))).buffer },
          toJSON: () => json,
          unsubscribe: async () => store('key', ''),
        }
      : null
  PushManager.prototype.getSubscription = async () => held()
  PushManager.prototype.subscribe = async ({ applicationServerKey }) => {
    if (stored('hostDown')) throw new DOMException('Registration failed - push service error', 'AbortError')
    store('key', JSON.stringify([...applicationServerKey]))
    return held()
  }
  Object.defineProperty(Notification, 'permission', { get: () => stored('permission') ?? 'default' })
  Notification.requestPermission = async () => {
    store('permission', answer)
    return answer
  }
}

/** Plays the push host between the real server and the real service worker. */
export async function withPushHost(market, phone: Phone, answer: 'granted' | 'denied' = 'granted') {
  const { privateKey, subscription } = browserSubscription()
  await phone.context.addInitScript(standInForPushHost, { json: subscription, answer })
  await phone.page.evaluate(() => navigator.serviceWorker.ready)
  await phone.page.reload()
  // The worker needs this permission. It comes after the reload, or a page without the stand-in would really subscribe.
  await phone.context.grantPermissions(['notifications', 'geolocation'])

  const devTools = await phone.context.newCDPSession(phone.page)
  const registered = new Promise<string>((resolve) =>
    devTools.on('ServiceWorker.workerRegistrationUpdated', ({ registrations: [first] }) => {
      if (first) resolve(first.registrationId)
    }),
  )
  await devTools.send('ServiceWorker.enable')
  const registrationId = await registered
  const worker = () => phone.context.serviceWorkers()[0]

  return {
    /** The key that the page is subscribed to, or ''. */
    async subscribedKey() {
      const bytes = await phone.page.evaluate(() => sessionStorage.getItem('standIn.key'))
      return Buffer.from(JSON.parse(bytes || '[]')).toString('base64url')
    },

    setDown: (isDown: boolean) =>
      phone.page.evaluate((value) => sessionStorage.setItem('standIn.hostDown', value), isDown ? 'yes' : ''),

    /** Waits for the server's next push, and decrypts it as the browser would. */
    async nextPush(): Promise<string> {
      await expect.poll(() => market.outside.webPushes.length).toBeGreaterThan(0)
      const { body } = market.outside.webPushes.shift()
      return String(decrypt(body, { version: 'aes128gcm', privateKey, authSecret: subscription.keys.auth }))
    },

    /** Resolves once the worker has dealt with it. Chromium forgets a notification that is listed while it is being shown. */
    async deliver(data: string): Promise<void> {
      await worker().evaluate(() => {
        self.pushHandled = new Promise((resolve) => {
          PushEvent.prototype.waitUntil = function (work) {
            ExtendableEvent.prototype.waitUntil.call(this, work)
            resolve(work)
          }
        })
      })
      await devTools.send('ServiceWorker.deliverPushMessage', { origin: market.url, registrationId, data })
      await worker().evaluate(() => self.pushHandled)
    },

    async closeApp(): Promise<void> {
      await phone.page.goto('about:blank')
      await expect.poll(() => worker().evaluate(async () => (await self.clients.matchAll()).length)).toBe(0)
    },

    shownTitles: () =>
      worker().evaluate(async () => (await self.registration.getNotifications()).map(({ title }) => title)),

    /** Clicks the shown notification. Only a person's click may open a window, so this gives the address instead. */
    click: (): Promise<string | undefined> =>
      worker().evaluate(async () => {
        let address
        let work
        self.clients.openWindow = async (url) => {
          address = url
        }
        WindowClient.prototype.focus = async () => {}
        const [notification] = await self.registration.getNotifications()
        const event = new NotificationEvent('notificationclick', { notification })
        event.waitUntil = (promise) => {
          work = promise
        }
        self.dispatchEvent(event)
        await work
        return address
      }),
  }
}
