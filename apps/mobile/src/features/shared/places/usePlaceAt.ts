import type { FoundPlace, Point } from '@cargo/domain'
import { type Resource, useCached } from '../../../data'
import { geocoder } from './geocoder'

const placeResource = ({ lat, lng }: Point): Resource<FoundPlace> => ({
  key: ['place', lat, lng],
  fetch: () => geocoder.reverse(lat, lng),
  refreshOn: 'never',
})

/** What the geocoder calls a point. Undefined until it has answered. */
export const usePlaceAt = (point: Point | null | undefined): FoundPlace | undefined =>
  useCached(point ? placeResource(point) : null).data

/** The town's name, where that is all that is known of a point, as on a server with no imported streets. */
export function useTownOnly(point: Point | null | undefined): string | null {
  const place = usePlaceAt(point)
  return place?.kind === 'city' ? place.formatted : null
}
