import { isUnderWay, type Notification, type NotificationType } from '@cargo/domain'
import { useEffect } from 'react'
import { AppState } from 'react-native'
import { readCached } from '../../../data'
import { useLanguage } from '../../../i18n'
import { openRoute } from '../../../navigation/open'
import { navigationRef } from '../../../navigation/routes'
import { push } from '../../../platform/push/push'
import { showToast } from '../../../platform/toast/toast'
import { getUser, realtime, updateUser, useConfig, whileSignedIn } from '../../../session'
import { orderResource } from '../../job/orders/resources'
import { Inbox } from './Inbox'
import { registerForPush } from './registerForPush'

const SHOWN_BY_SHEET: NotificationType[] = ['shift', 'shiftConfirmed', 'shiftDisputed']

const screenOf = (type: NotificationType): 'Chat' | 'Shifts' | 'Order' =>
  type === 'message' ? 'Chat' : SHOWN_BY_SHEET.includes(type) ? 'Shifts' : 'Order'

function openScreen({ type, role, orderId }: Notification['data']): void {
  // At a cold start the saved role may look right, though another device has changed it since.
  if (getUser()?.activeRole === role) void updateUser({ activeRole: role }).catch(() => {})
  if (orderId) void openRoute(role, screenOf(type), { orderId })
  else if (type === 'report') void openRoute(role, 'Tabs', { screen: 'Reports' })
  else
    void openRoute(role, 'Tabs', { screen: ({ client: 'Home', provider: 'Work', moderator: 'Queue' } as const)[role] })
}

const SHOWN_BY_ORDER: NotificationType[] = [
  'newOffer',
  'question',
  'counter',
  'offerAccepted',
  'status',
  'cancelled',
  'expired',
  'delayed',
  'interrupted',
  'amendment',
  'arrived',
  'stop',
  'shift',
  'shiftDisputed',
]

/** A toast is needless when the open screen shows the same event, or when it would distract a driver on a job. */
function isNeedless({ type, orderId }: Notification['data']): boolean {
  const route = navigationRef.isReady() ? navigationRef.getCurrentRoute() : undefined
  const shownId = (route?.params as { orderId?: string } | undefined)?.orderId
  if (route?.name === 'Chat' || route?.name === 'Shifts') return screenOf(type) === route.name && shownId === orderId
  // The same event opens Review, possibly before the notification arrives.
  if (route?.name !== 'Order' && route?.name !== 'Review') return false
  if (SHOWN_BY_ORDER.includes(type)) return shownId === orderId
  const shown = shownId ? readCached(orderResource(shownId)) : undefined
  return type === 'newOrder' && shown?.viewer === 'provider' && isUnderWay(shown.status)
}

// Clear notifications at sign-out, so that the next user cannot read them.
whileSignedIn(() => () => void push.leave().catch(() => {}))

/** Turns pushes and socket events into toasts, and taps on pushes into screens. */
export function Notifications(): null {
  const config = useConfig()
  const webPushKey = push.browser && config?.webPushKey
  const language = useLanguage()
  // Registering again also renames Android's channels.
  useEffect(() => registerForPush(webPushKey), [webPushKey, language])

  useEffect(() => {
    const inbox = new Inbox({
      user: getUser,
      isNeedless,
      show: ({ title, body }) => showToast({ title, message: body, kind: 'info' }),
      open: openScreen,
    })
    const stopPushes = push.listen({
      onReceived: (message) => inbox.receive(message),
      onOpened: (message) => inbox.open(message),
    })
    const stopEvents = realtime.onUserEvent((event) => {
      // In the background the socket may still be open, but the system shows the push.
      if (event.name === 'notification' && AppState.currentState !== 'background') inbox.receive(event.data)
    })
    return () => {
      stopPushes()
      stopEvents()
    }
  }, [])

  return null
}
