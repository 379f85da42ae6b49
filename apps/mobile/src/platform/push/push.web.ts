import { webPushSubscriptionSchema } from '@cargo/domain'
import type { Push, PushListener, PushMessage, PushPermission } from './types'
import { worker } from './worker.web'
import { OPENED_MARK, type WorkerMessage } from './workerMessage'

/** Reads the clicked push from this page's address and removes it, so that a reload does not open it again. */
function takeOpeningClick(): PushMessage | null {
  const { hash, pathname } = location
  if (!hash.startsWith(OPENED_MARK)) return null
  history.replaceState(null, '', pathname)
  try {
    return { title: '', body: '', data: JSON.parse(decodeURIComponent(hash.slice(OPENED_MARK.length))) }
  } catch {
    return null
  }
}

let listener: PushListener | null = null
let waitingClick = takeOpeningClick()
let leaving: Promise<unknown> = Promise.resolve()

navigator.serviceWorker?.addEventListener('message', ({ data }: MessageEvent<WorkerMessage>) => {
  if (data.event === 'received') listener?.onReceived(data.push)
  else if (listener) listener.onOpened(data.push)
  else waitingClick = data.push
})

async function readPermission(): Promise<PushPermission> {
  if (!(await worker)?.pushManager || !('Notification' in window)) return 'unsupported'
  return Notification.permission === 'default' ? 'notAsked' : Notification.permission
}

const fromBase64Url = (text: string): Uint8Array<ArrayBuffer> =>
  Uint8Array.from(atob(text.replaceAll('-', '+').replaceAll('_', '/')), (letter) => letter.charCodeAt(0))

async function subscribe(webPushKey: string): Promise<PushSubscription> {
  const { pushManager } = await navigator.serviceWorker.ready
  const applicationServerKey = fromBase64Url(webPushKey)
  const held = await pushManager.getSubscription()
  const heldKey = new Uint8Array(held?.options.applicationServerKey ?? new ArrayBuffer(0))
  if (held && heldKey.join() === applicationServerKey.join()) return held
  // A server with a new database has a new key, and a browser holds one subscription at a time.
  await held?.unsubscribe()
  return pushManager.subscribe({ userVisibleOnly: true, applicationServerKey })
}

async function unsubscribe(): Promise<void> {
  const registration = await worker
  if (!registration?.pushManager) return
  for (const shown of await registration.getNotifications()) shown.close()
  await (await registration.pushManager.getSubscription())?.unsubscribe()
}

export const push: Push = {
  async getToken({ webPushKey }) {
    if (!webPushKey || (await readPermission()) !== 'granted') return null
    await leaving
    return webPushSubscriptionSchema.parse((await subscribe(webPushKey)).toJSON())
  },

  browser: { readPermission, ask: () => Notification.requestPermission() },

  listen(next) {
    listener = next
    if (waitingClick) next.onOpened(waitingClick)
    waitingClick = null
    return () => {
      listener = null
    }
  },

  async leave() {
    leaving = unsubscribe().catch(() => {})
    await leaving
  },
}
