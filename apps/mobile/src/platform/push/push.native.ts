import * as Notifications from 'expo-notifications'
import { Platform } from 'react-native'
import type { Push, PushMessage, PushSetup } from './types'

const toMessage = ({ request: { content } }: Notifications.Notification): PushMessage => ({
  title: content.title ?? '',
  body: content.body ?? '',
  data: content.data,
})

/** Android fixes everything but a channel's name when it is first created. */
async function createChannels(names: PushSetup['channelNames']): Promise<void> {
  await Notifications.setNotificationChannelAsync('orders', {
    name: names.orders,
    importance: Notifications.AndroidImportance.HIGH,
    vibrationPattern: [0, 400, 200, 400],
  })
  await Notifications.setNotificationChannelAsync('default', {
    name: names.default,
    importance: Notifications.AndroidImportance.DEFAULT,
  })
}

export const push: Push = {
  async getToken({ channelNames, mayAsk }) {
    // Android 13 asks for permission only once a channel exists.
    if (Platform.OS === 'android') await createChannels(channelNames)
    let permission = await Notifications.getPermissionsAsync()
    if (!permission.granted && permission.canAskAgain && mayAsk) {
      permission = await Notifications.requestPermissionsAsync()
    }
    return permission.granted ? (await Notifications.getExpoPushTokenAsync()).data : null
  },

  listen({ onReceived, onOpened }) {
    function open(response: Notifications.NotificationResponse | null): void {
      if (!response) return
      // Left in place, it would open again at the next sign-in.
      Notifications.clearLastNotificationResponse()
      onOpened(toMessage(response.notification))
    }
    Notifications.setNotificationHandler({
      handleNotification: async (notification) => ({
        shouldPlaySound: onReceived(toMessage(notification)),
        shouldShowBanner: false,
        shouldShowList: false,
        shouldSetBadge: false,
      }),
    })
    const taps = Notifications.addNotificationResponseReceivedListener(open)
    open(Notifications.getLastNotificationResponse())
    return () => {
      taps.remove()
      Notifications.setNotificationHandler(null)
    }
  },

  leave: () => Notifications.dismissAllNotificationsAsync(),
}
