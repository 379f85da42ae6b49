import { MINUTE, SECOND } from '@cargo/domain'
import { reportsFrom } from './reportsFrom'
import type { LocationAccess, LocationSource, Reading } from './types'

const PRECISE = { enableHighAccuracy: true, maximumAge: 5 * SECOND }

/** Safari and Firefox keep saying "prompt" after an answer that holds for this visit only. */
let answer: LocationAccess = 'notAsked'

const toReading = ({ coords, timestamp }: GeolocationPosition): Reading => ({
  lat: coords.latitude,
  lng: coords.longitude,
  time: timestamp,
  speed: coords.speed,
})

// All callers share one watch. While one runs on a device at rest, the browser answers no other request.
const listeners = new Set<(reading: Reading) => void>()
let watchId = 0
let latest: Reading | null = null

function tell(found: GeolocationPosition): void {
  latest = toReading(found)
  for (const listener of listeners) listener(latest)
}

function watch(listener: (reading: Reading) => void): () => void {
  if (listeners.size === 0) watchId = navigator.geolocation.watchPosition(tell, null, PRECISE)
  listeners.add(listener)
  if (latest) listener(latest)
  return () => {
    if (!listeners.delete(listener) || listeners.size > 0) return
    navigator.geolocation.clearWatch(watchId)
    latest = null
  }
}

const locate = async (): Promise<Reading> =>
  latest ??
  new Promise<GeolocationPosition>((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(resolve, reject, { ...PRECISE, timeout: MINUTE / 4 }),
  ).then(toReading)

async function getAccess(): Promise<LocationAccess> {
  if (!navigator.geolocation) return 'switchedOff'
  const permission = await navigator.permissions?.query({ name: 'geolocation' }).catch(() => undefined)
  if (!permission || permission.state === 'prompt') return answer
  answer = 'notAsked'
  return permission.state
}

/** A browser gives positions only while the page is open. */
export const deviceLocation: LocationSource = {
  getAccess,

  async requestAccess() {
    answer = await locate().then(
      () => 'granted' as const,
      (error: GeolocationPositionError) => (error.code === error.PERMISSION_DENIED ? 'denied' : 'granted'),
    )
    return getAccess()
  },

  openSettings: null,
  locate,
  watch,
  ...reportsFrom(watch),
}
