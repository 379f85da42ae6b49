import { OPENED_MARK, type WorkerMessage } from '../src/platform/push/workerMessage'

declare const self: ServiceWorkerGlobalScope

type Pushed = WorkerMessage['push'] & { data: { id: string } }

const windows = (): Promise<readonly WindowClient[]> => self.clients.matchAll({ type: 'window' })

const tell = (window: WindowClient, message: WorkerMessage): void => window.postMessage(message)

/** The tag makes a push that is delivered twice replace itself. */
const show = (push: Pushed, silent?: true): Promise<void> =>
  self.registration.showNotification(push.title, {
    body: push.body,
    tag: push.data.id,
    data: push,
    icon: 'icons/192.png',
    badge: 'icons/badge.png',
    silent,
  })

/** Safari ends a subscription whose pushes show nothing, even while the app is in front. */
async function appeaseSafari(push: Pushed): Promise<void> {
  const subscription = await self.registration.pushManager.getSubscription()
  if (!subscription || !new URL(subscription.endpoint).hostname.endsWith('.apple.com')) return
  await show(push, true)
  for (const shown of await self.registration.getNotifications({ tag: push.data.id })) shown.close()
}

/** An app in front shows its own banner, and knows whether the socket has brought the same news. */
async function receive(push: Pushed): Promise<void> {
  const inFront = (await windows()).filter(({ visibilityState }) => visibilityState === 'visible')
  for (const window of inFront) tell(window, { event: 'received', push })
  await (inFront.length > 0 ? appeaseSafari(push) : show(push))
}

async function open(push: Pushed): Promise<unknown> {
  const [lastUsed] = await windows()
  if (!lastUsed) {
    return self.clients.openWindow(
      self.registration.scope + OPENED_MARK + encodeURIComponent(JSON.stringify(push.data)),
    )
  }
  tell(lastUsed, { event: 'opened', push })
  return lastUsed.focus()
}

export function relayPushes(): void {
  self.addEventListener('push', (event) => event.data && event.waitUntil(receive(event.data.json())))
  self.addEventListener('notificationclick', (event) => {
    event.notification.close()
    event.waitUntil(open(event.notification.data))
  })
}
