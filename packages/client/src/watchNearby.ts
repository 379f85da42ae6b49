import {
  applyMarkerFrame,
  distanceKm,
  type KindFilter,
  type Marker,
  type MarkerFrame,
  type Point,
  SECOND,
  TIMES,
} from '@cargo/domain'
import type { Api } from './api'
import type { Realtime, Unsubscribe } from './realtime'

interface NearbyWatch {
  api: Api
  realtime: Realtime
  kind: KindFilter
  center: Point
  /** Nearest first. A marker that did not change is the same object as before. */
  onMarkers(markers: Marker[]): void
}

/**
 * A poll's answer is five times the size of the socket's snapshot, so a socket that is connecting gets a head start.
 * It covers the handshake and the sign-in, which take several round trips on a slow network.
 */
const SOCKET_HEAD_START = 3 * SECOND

/** Keeps the free providers around a point current: from the socket, and by polling while it is down. */
export function watchNearby({ api, realtime, kind, center, onMarkers }: NearbyWatch): Unsubscribe {
  const markers = new Map<string, Marker>()
  let heardAt = Date.now()
  let watching = true
  let hasSnapshot = false

  function apply(frame: MarkerFrame): void {
    // Changes that come before the first snapshot belong to the socket's previous region.
    hasSnapshot ||= frame.isSnapshot
    if (!hasSnapshot) return
    applyMarkerFrame(markers, frame)
    onMarkers(
      [...markers.values()]
        .map((marker) => ({ marker, km: distanceKm(center, marker) }))
        .sort((a, b) => a.km - b.km)
        .map(({ marker }) => marker),
    )
  }

  async function poll(): Promise<void> {
    if (realtime.connected) {
      heardAt = Date.now()
      return
    }
    const page = await api.getNearby({ query: { lat: center.lat, lng: center.lng, kind } }).catch(() => null)
    if (!watching || realtime.connected) return
    if (page) heardAt = Date.now()
    // When neither the socket nor a poll answers, markers expire as they would on the server.
    else if (Date.now() - heardAt < TIMES.markerLifetime) return
    apply({ isSnapshot: true, changes: (page?.items ?? []).map((marker) => ({ type: 'shown', marker })) })
  }

  const unfollow = realtime.followRegion(kind, center, apply)
  const timer = setInterval(poll, TIMES.pollInterval)
  const firstPoll = setTimeout(poll, realtime.connecting ? SOCKET_HEAD_START : 0)
  return () => {
    watching = false
    clearTimeout(firstPoll)
    clearInterval(timer)
    unfollow()
  }
}
