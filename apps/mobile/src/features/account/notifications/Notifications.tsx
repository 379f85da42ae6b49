import { isUnderWay, type Notification, type NotificationType } from '@cargo/domain'
import { useEffect } from 'react'
import { AppState } from 'react-native'
import { readCached } from '../../../data'
import { useLanguage } from '../../../i18n'
import { openRoute } from '../../../navigation/open'
import { navigationRef } from '../../../navigation/routes'
import { push } from '../../../platform/push/push'
import { banners } from '../../../platform/toast/banners'
import { getUser, realtime, updateUser, useConfig, whileSignedIn } from '../../../session'
import { closeDialogs } from '../../../ui'
import { orderResource } from '../../job/orders/resources'
import { Inbox } from './Inbox'
import { registerForPush } from './registerForPush'

const SHOWN_BY_SHEET: NotificationType[] = ['shift', 'shiftConfirmed', 'shiftDisputed']

const screenOf = (type: NotificationType): 'Chat' | 'Shifts' | 'Order' =>
  type === 'message' ? 'Chat' : SHOWN_BY_SHEET.includes(type) ? 'Shifts' : 'Order'

const NEWS_SLOTS = ['news', 'broadcast'] as const
type NewsSlot = (typeof NEWS_SLOTS)[number]

const slotOf = (type: NotificationType): NewsSlot => (type === 'newOrder' ? 'broadcast' : 'news')

async function openScreen({ type, role, orderId }: Notification['data']): Promise<void> {
  if (!(await closeDialogs())) return
  banners.hide(slotOf(type))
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

function currentScreen(): { name?: string; shownId?: string } {
  const route = navigationRef.isReady() ? navigationRef.getCurrentRoute() : undefined
  return { name: route?.name, shownId: (route?.params as { orderId?: string } | undefined)?.orderId }
}

function isOpen({ type, orderId }: Notification['data']): boolean {
  const { name, shownId } = currentScreen()
  return name === screenOf(type) && shownId === orderId
}

/** A banner is needless when the open screen shows the same event, or when it would distract a driver on a job. */
function isNeedless(data: Notification['data']): boolean {
  const { type, orderId } = data
  const { name, shownId } = currentScreen()
  if (name === 'Chat' || name === 'Shifts') return isOpen(data)
  // The same event opens Review, possibly before the notification arrives.
  if (name !== 'Order' && name !== 'Review') return false
  if (SHOWN_BY_ORDER.includes(type)) return shownId === orderId
  const shown = shownId ? readCached(orderResource(shownId)) : undefined
  return type === 'newOrder' && shown?.viewer === 'provider' && isUnderWay(shown.status)
}

/** Long enough for a driver to pull over, and too short for an order to be shown as new once it is old. */
const NEWS_LIFETIME_MS = 5 * 60_000

whileSignedIn(() => {
  // Whatever went wrong while signing in is over.
  banners.hide('outcome')
  // The next user must not read what this one was told.
  return () => {
    for (const slot of NEWS_SLOTS) banners.hide(slot)
    banners.hide('outcome')
    void push.leave().catch(() => {})
  }
})

/** Turns pushes and socket events into banners, and taps on either into screens. */
export function Notifications(): null {
  const config = useConfig()
  const webPushKey = push.browser && config?.webPushKey
  const language = useLanguage()
  // Registering again also renames Android's channels.
  useEffect(() => registerForPush(webPushKey), [webPushKey, language])

  useEffect(() => {
    const latest = new Map<NewsSlot, Notification['data']>()
    const inbox = new Inbox({
      user: getUser,
      isNeedless,
      show({ title, body, data }) {
        const slot = slotOf(data.type)
        latest.set(slot, data)
        banners.show(slot, { title, message: body, open: () => void openScreen(data) }, NEWS_LIFETIME_MS)
      },
      open: openScreen,
    })
    // Whoever gets there by another way need not close the banner.
    const stopFollowing = navigationRef.addListener('state', () => {
      for (const [slot, data] of latest) if (isOpen(data) || isNeedless(data)) banners.hide(slot)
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
      stopFollowing()
      stopPushes()
      stopEvents()
    }
  }, [])

  return null
}
