import { estimateRoute, MINUTE, type Point, type Route, remainingRoute, SECOND, type VehicleKind } from '@cargo/domain'
import { useEffect, useEffectEvent, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../../i18n'
import { geocoder } from './geocoder'

/** Limits rerouting: a vehicle in a yard is off every road, and would ask for a route at each ping. */
const REROUTE_GAP_MS = 20 * SECOND
/** An estimate is retried, since the signal may have been bad or the vehicle outside the mapped area. */
const ESTIMATE_RETRY_MS = 2 * MINUTE

interface Trip {
  from: Point | null
  to: Point | null
  vehicleKind: VehicleKind
}

interface Answer {
  destination: string
  route: Route
  at: number
}

/** The remaining route. It is fetched once and counted down, and fetched again only when the vehicle leaves it. */
export function useLiveRoute({ from, to, vehicleKind }: Trip): Route | null {
  const destination = to && from ? `${to.lat} ${to.lng} ${vehicleKind}` : null
  const [latest, setLatest] = useState<Answer | null>(null)
  const answer = latest?.destination === destination ? latest : null
  const { lat, lng } = from ?? {}

  const route = useMemo(
    () => (answer && lat !== undefined && lng !== undefined ? remainingRoute(answer.route, { lat, lng }) : null),
    [answer, lat, lng],
  )
  const isOnRoad = route?.source === 'road'

  // Off the line, the last figures are closer to the truth than the whole route's.
  const [held, setHeld] = useState<{ answer: Answer | null; route: Route } | null>(null)
  if (route && route !== held?.route) setHeld({ answer, route })

  const fetchRoute = useEffectEvent(async (): Promise<Route | null> => {
    if (!from || !to) return null
    return geocoder.eta(from, to, vehicleKind).catch(() => estimateRoute(from, to))
  })

  useEffect(() => {
    if (destination === null || isOnRoad) return
    let isWanted = true
    const gap = answer?.route.source === 'road' ? REROUTE_GAP_MS : ESTIMATE_RETRY_MS
    const timer = setTimeout(
      async () => {
        const fetched = await fetchRoute()
        if (isWanted && fetched) setLatest({ destination, route: fetched, at: Date.now() })
      },
      answer ? Math.max(0, answer.at + gap - Date.now()) : 0,
    )
    return () => {
      isWanted = false
      clearTimeout(timer)
    }
  }, [destination, isOnRoad, answer])

  if (!answer) return null
  return route ?? (held?.answer === answer ? held.route : answer.route)
}

/** "12 min · 4.1 km", and "about 12 min · 4.1 km" where no road data stands behind the figures. */
export function useRouteText(): (route: Pick<Route, 'etaMin' | 'distanceKm' | 'source' | 'noRoadFits'>) => string {
  const { t } = useTranslation()
  const format = useFormat()
  return ({ etaMin, distanceKm, source, noRoadFits }) =>
    noRoadFits
      ? t('places.noRoad.short')
      : t(`places.route.${source}`, { time: format.minutes(etaMin), distance: format.distance(distanceKm) })
}
