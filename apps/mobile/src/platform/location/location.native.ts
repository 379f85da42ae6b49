import { MINUTE, SECOND, TIMES } from '@cargo/domain'
import * as Location from 'expo-location'
import { defineTask } from 'expo-task-manager'
import { Linking, Platform } from 'react-native'
import type { LocationAccess, LocationSource, Reading } from './types'

const TASK = 'report-position'
const PRECISE = { accuracy: Location.Accuracy.High, timeInterval: 5 * SECOND }
/**
 * Android runs each report as a job that lasts until its promise ends, and Android 16 counts that time against a
 * quota. Timers run only during a job, so the send is still given a moment.
 */
const LONGEST_HOLD_MS = 2 * SECOND

const toReading = ({ coords, timestamp }: Location.LocationObject): Reading => ({
  lat: coords.latitude,
  lng: coords.longitude,
  time: timestamp,
  // iOS gives -1 for an unknown speed.
  speed: coords.speed !== null && coords.speed >= 0 ? coords.speed : null,
})

async function getAccess(): Promise<LocationAccess> {
  // Asked first, because iOS reports every app as denied while location is switched off.
  if (!(await Location.hasServicesEnabledAsync())) return 'switchedOff'
  const { granted, canAskAgain, android, ios } = await Location.getForegroundPermissionsAsync()
  if (!granted) return canAskAgain ? 'notAsked' : 'denied'
  return android?.accuracy === 'coarse' || ios?.accuracy === 'reduced' ? 'approximate' : 'granted'
}

export const deviceLocation: LocationSource = {
  getAccess,

  // Updates started in the foreground continue in the background, so "always" is never requested.
  requestAccess: () => Location.requestForegroundPermissionsAsync().then(getAccess),

  openSettings: (access) =>
    access === 'switchedOff' && Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings(),

  async locate() {
    const recent = await Location.getLastKnownPositionAsync({ maxAge: MINUTE / 2, requiredAccuracy: 50 })
    return toReading(recent ?? (await Location.getCurrentPositionAsync(PRECISE)))
  },

  watch(listener) {
    const options = { ...PRECISE, distanceInterval: 10, mayShowUserSettingsDialog: false }
    // A failure shows as no position, and the next check of access names its cause.
    const started = Location.watchPositionAsync(options, (found) => listener(toReading(found))).catch(() => null)
    return () => void started.then((subscription) => subscription?.remove())
  },

  onReport(handler) {
    defineTask<{ locations: Location.LocationObject[] }>(TASK, async ({ data, error }) => {
      if (error) return
      const holdEnds = new Promise((resolve) => setTimeout(resolve, LONGEST_HOLD_MS))
      await Promise.race([handler(data.locations.map(toReading)), holdEnds])
    })
  },

  startReporting: ({ title, body }) =>
    Location.startLocationUpdatesAsync(TASK, {
      ...PRECISE,
      timeInterval: TIMES.pingInterval,
      // By default both systems go silent once the vehicle parks.
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: { notificationTitle: title, notificationBody: body },
    }),

  async stopReporting() {
    if (await Location.hasStartedLocationUpdatesAsync(TASK)) await Location.stopLocationUpdatesAsync(TASK)
  },
}
