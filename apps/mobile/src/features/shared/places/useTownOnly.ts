import type { Point } from '@cargo/domain'
import { type Resource, useCached } from '../../../data'
import { geocoder } from './geocoder'

const placeResource = ({ lat, lng }: Point): Resource<Awaited<ReturnType<typeof geocoder.reverse>>> => ({
  key: ['place', lat, lng],
  fetch: () => geocoder.reverse(lat, lng),
  refreshOn: 'never',
})

/** The town's name, where that is all that is known of a point, as on a server with no imported streets. */
export function useTownOnly(point: Point | null | undefined): string | null {
  const { data } = useCached(point ? placeResource(point) : null, { keepPreviousData: true })
  return point && data?.kind === 'city' ? data.formatted : null
}
