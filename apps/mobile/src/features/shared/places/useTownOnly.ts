import type { Point } from '@cargo/domain'
import useSWRImmutable from 'swr/immutable'
import { geocoder } from './geocoder'

/** The town's name, where that is all that is known of a point, as on a server with no imported streets. */
export function useTownOnly(point: Point | null | undefined): string | null {
  const { data } = useSWRImmutable(
    point ? ['townOnly', point.lat, point.lng] : null,
    ([, lat, lng]) => geocoder.reverse(lat, lng),
    { keepPreviousData: true },
  )
  return point && data?.kind === 'city' ? data.formatted : null
}
