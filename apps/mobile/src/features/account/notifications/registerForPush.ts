import { AppState } from 'react-native'
import { i18n } from '../../../i18n'
import { push } from '../../../platform/push/push'
import type { PushPermission } from '../../../platform/push/types'
import { api, realtime } from '../../../session'
import { createStore } from '../../../state/store'

export type BrowserPushState = Exclude<PushPermission, 'granted'> | 'connecting' | 'on' | 'failed'

/** Null on a phone, and until the browser has answered. */
export const browserPushState = createStore<BrowserPushState | null>(null)

let tryAgain: (() => Promise<void>) | null = null

/** Call it straight from a tap, or the browser will not show its question. */
export async function turnOnBrowserPush(): Promise<void> {
  await push.browser?.ask().catch(() => {})
  await tryAgain?.()
}

/**
 * Gives the server this device's token, and keeps trying until the returned function is called:
 * the signal may return, and permission may be given in the settings. A failure never interrupts the user.
 */
export function registerForPush(webPushKey?: string): () => void {
  let isRegistered = false
  let isTrying = false
  let isEnded = false

  async function sendToken(mayAsk: boolean): Promise<void> {
    const channelNames = {
      orders: i18n.t('notifications.channel.orders'),
      default: i18n.t('notifications.channel.default'),
    }
    const token = await push.getToken({ channelNames, mayAsk, webPushKey })
    if (!token || isEnded) return
    if (typeof token === 'string') await api.registerDevice({ body: { pushToken: token } })
    else await api.registerBrowser({ body: token })
    isRegistered = true
  }

  async function report(ifGranted: BrowserPushState): Promise<void> {
    const permission = await push.browser?.readPermission()
    if (!permission || isEnded) return
    // Taking permission away ends the subscription.
    if (permission !== 'granted') isRegistered = false
    browserPushState.set(permission !== 'granted' ? permission : isRegistered ? 'on' : ifGranted)
  }

  async function attempt(mayAsk = false): Promise<void> {
    if (isTrying || isEnded) return
    isTrying = true
    await report('connecting')
    if (!isRegistered) await sendToken(mayAsk).catch(() => {})
    await report('failed')
    isTrying = false
  }

  const returns = AppState.addEventListener('change', (status) => status === 'active' && void attempt())
  const stopListening = realtime.onConnectionChange((isConnected) => isConnected && void attempt())
  tryAgain = attempt
  void attempt(true)
  return () => {
    isEnded = true
    browserPushState.set(null)
    returns.remove()
    stopListening()
  }
}
