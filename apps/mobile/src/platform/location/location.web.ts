import { MINUTE, SECOND } from '@cargo/domain'
import type { LocationAccess, LocationSource, Reading, ReportHandler } from './types'

const PRECISE = { enableHighAccuracy: true, maximumAge: 5 * SECOND }

/** Safari and Firefox keep saying "prompt" after an answer that holds for this visit only. */
let answer: LocationAccess = 'notAsked'
let report: ReportHandler | undefined
let stopReports: (() => void) | undefined

const toReading = ({ coords, timestamp }: GeolocationPosition): Reading => ({
  lat: coords.latitude,
  lng: coords.longitude,
  time: timestamp,
  speed: coords.speed,
})

const locate = (): Promise<Reading> =>
  new Promise<GeolocationPosition>((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(resolve, reject, { ...PRECISE, timeout: MINUTE / 4 }),
  ).then(toReading)

function watch(listener: (reading: Reading) => void): () => void {
  const id = navigator.geolocation.watchPosition((found) => listener(toReading(found)), null, PRECISE)
  return () => navigator.geolocation.clearWatch(id)
}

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

  onReport(handler) {
    report = handler
  },

  async startReporting() {
    stopReports ??= watch((reading) => void report?.([reading]))
  },

  async stopReporting() {
    stopReports?.()
    stopReports = undefined
  },
}
