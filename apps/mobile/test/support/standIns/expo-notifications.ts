export const AndroidImportance = { DEFAULT: 5, HIGH: 6 }

const tapListeners = new Set()
let handler = null
let lastResponse = null
const fresh = () => ({
  isAllowed: false,
  /** What the user picks when the system asks. */
  answer: true,
  timesAsked: 0,
  /** Null makes the push service fail. */
  token: `ExponentPushToken[${Math.random().toString(36).slice(2)}]`,
  channels: {},
  shown: [],
})
const wrap = ({ title, body, data }) => ({ request: { content: { title, body, data } } })

/** The phone's notification tray and push service, for tests to set and read. */
export const tray = {
  ...fresh(),
  reset() {
    lastResponse = null
    Object.assign(tray, fresh())
  },
  /** A push reaches the app while it is in front. */
  async deliver(message) {
    const behaviour = await handler?.handleNotification(wrap(message))
    if (behaviour?.shouldShowBanner || behaviour?.shouldShowList) tray.shown.push(message)
    return behaviour
  },
  tap(message) {
    lastResponse = { notification: wrap(message) }
    for (const listener of tapListeners) listener(lastResponse)
  },
}

export const getPermissionsAsync = async () => ({ granted: tray.isAllowed, canAskAgain: tray.timesAsked === 0 })

export async function requestPermissionsAsync() {
  tray.timesAsked++
  tray.isAllowed = tray.answer
  return getPermissionsAsync()
}

export async function getExpoPushTokenAsync() {
  if (!tray.token) throw new Error('Error encountered while fetching Expo token')
  return { type: 'expo', data: tray.token }
}

export async function setNotificationChannelAsync(id, channel) {
  tray.channels[id] = channel
}

export function setNotificationHandler(next) {
  handler = next
}

export function addNotificationResponseReceivedListener(listener) {
  tapListeners.add(listener)
  return { remove: () => tapListeners.delete(listener) }
}

export const getLastNotificationResponse = () => lastResponse

export function clearLastNotificationResponse() {
  lastResponse = null
}

export async function dismissAllNotificationsAsync() {
  tray.shown = []
}
