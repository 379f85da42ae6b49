import { AppState } from 'react-native'
import { i18n } from '../../i18n'
import { push } from '../../platform/push/push'
import { api, realtime } from '../../session'

/**
 * Gives the server this device's token, and keeps trying until the returned function is called:
 * the signal may return, and permission may be given in the settings. A failure never reaches the user.
 */
export function registerForPush(): () => void {
  let state: 'waiting' | 'trying' | 'ended' = 'waiting'

  async function sendToken(mayAsk: boolean): Promise<void> {
    const channelNames = {
      orders: i18n.t('notifications.channel.orders'),
      default: i18n.t('notifications.channel.default'),
    }
    const pushToken = await push.getToken({ channelNames, mayAsk })
    if (!pushToken || state === 'ended') return
    await api.registerDevice({ body: { pushToken } })
    state = 'ended'
  }

  async function attempt(mayAsk = false): Promise<void> {
    if (state !== 'waiting') return
    state = 'trying'
    await sendToken(mayAsk).catch(() => {})
    if (state === 'trying') state = 'waiting'
  }

  const returns = AppState.addEventListener('change', (status) => status === 'active' && void attempt())
  const stopListening = realtime.onConnectionChange((isConnected) => isConnected && void attempt())
  void attempt(true)
  return () => {
    state = 'ended'
    returns.remove()
    stopListening()
  }
}
