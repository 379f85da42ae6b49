import { AppState, Platform } from 'react-native'
import { tasks } from './expo-task-manager'

export const Accuracy = { High: 4 }

const watchers = new Set()
const fresh = () => ({
  isOn: true,
  /** undetermined, precise, approximate or denied */
  permission: 'undetermined',
  /** What the user picks when the system asks. */
  answer: 'precise',
  timesAsked: 0,
  position: null,
  task: null,
})

/** The phone's receiver and its permission, for tests to set and read. */
export const gps = {
  ...fresh(),
  reset: () => Object.assign(gps, fresh()),
  async report(position) {
    gps.position = position
    for (const watcher of watchers) watcher(located())
    if (gps.task) await tasks.get(gps.task.name)({ data: { locations: [located()] }, error: null })
  },
}

const located = () => ({
  coords: { latitude: gps.position.lat, longitude: gps.position.lng, speed: 0 },
  timestamp: Date.now(),
})
const isGranted = () => ['precise', 'approximate'].includes(gps.permission)

function requirePermission() {
  if (!isGranted()) throw new Error('Not authorized to use location services')
}

export const hasServicesEnabledAsync = async () => gps.isOn

export async function getForegroundPermissionsAsync() {
  const isPrecise = gps.permission === 'precise'
  return {
    granted: isGranted(),
    canAskAgain: gps.permission !== 'denied',
    ...Platform.select({
      ios: { ios: { accuracy: isPrecise ? 'full' : 'reduced' } },
      android: { android: { accuracy: isPrecise ? 'fine' : 'coarse' } },
    }),
  }
}

export async function requestForegroundPermissionsAsync() {
  gps.timesAsked++
  if (gps.permission === 'undetermined') gps.permission = gps.answer
  return getForegroundPermissionsAsync()
}

export const getLastKnownPositionAsync = async () => null

export async function getCurrentPositionAsync() {
  requirePermission()
  if (!gps.position) throw new Error('Current location is unavailable')
  return located()
}

export async function watchPositionAsync(_options, watcher) {
  requirePermission()
  watchers.add(watcher)
  if (gps.position) watcher(located())
  return { remove: () => watchers.delete(watcher) }
}

export async function startLocationUpdatesAsync(name, options) {
  requirePermission()
  if (Platform.OS === 'android' && (!options.foregroundService || AppState.currentState !== 'active')) {
    throw new Error('A foreground service has to start while the app is in front')
  }
  gps.task = { name, options }
  if (gps.position) void gps.report(gps.position)
}

export const hasStartedLocationUpdatesAsync = async (name) => gps.task?.name === name

export async function stopLocationUpdatesAsync(name) {
  if (gps.task?.name !== name) throw new Error(`Task '${name}' not found`)
  gps.task = null
}
