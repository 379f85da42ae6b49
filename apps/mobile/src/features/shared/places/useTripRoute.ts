import { estimateRoute, type Point, type Route, type VehicleKind } from '@cargo/domain'
import { type Resource, useCached } from '../../../data'
import { geocoder } from './geocoder'

/** An order, or as much of one as a form holds so far. */
export interface Trip {
  pickup?: Point | null
  stops?: Point[]
  dropoff?: Point | null
  vehicleKind?: VehicleKind
}

async function routeThrough(points: Point[], vehicleKind: VehicleKind): Promise<Route> {
  const legs = await Promise.all(
    points.slice(1).map((to, index) => {
      const from = points[index] ?? to
      return geocoder.eta(from, to, vehicleKind).catch(() => estimateRoute(from, to))
    }),
  )
  const sum = (figure: 'etaMin' | 'distanceKm'): number => legs.reduce((total, leg) => total + leg[figure], 0)
  return {
    etaMin: sum('etaMin'),
    distanceKm: sum('distanceKm'),
    source: legs.every(({ source }) => source === 'road') ? 'road' : 'estimate',
    line: legs.flatMap(({ line }) => line),
    noRoadFits: legs.some(({ noRoadFits }) => noRoadFits),
  }
}

const tripResource = (points: Point[], vehicleKind: VehicleKind): Resource<Route> => ({
  key: ['trip', points, vehicleKind],
  fetch: () => routeThrough(points, vehicleKind),
  refreshOn: 'mount',
})

/** The way from the pickup through each stop to the drop-off; null for work on one site. */
export function useTripRoute({ pickup, stops = [], dropoff, vehicleKind }: Trip): Route | null {
  const points = pickup && dropoff && [pickup, ...stops, dropoff].map(({ lat, lng }) => ({ lat, lng }))
  const { data } = useCached(points && vehicleKind ? tripResource(points, vehicleKind) : null)
  return data ?? null
}
