import type { Locality, Point } from '@cargo/domain'
import useSWRImmutable from 'swr/immutable'
import { useOnline } from '../../../data'
import { api } from '../../../session'

/** The currency and time zone that an order picked up here would have. Undefined until the server has said. */
export function useLocality(point: Point | null | undefined): Locality | undefined {
  // Without a key while offline, the question is asked again on reconnect.
  const query = useOnline() && point && { lat: point.lat, lng: point.lng }
  const { data } = useSWRImmutable(query ? ['locality', query] : null, ([, at]) => api.getLocality({ query: at }), {
    keepPreviousData: true,
    shouldRetryOnError: true,
  })
  return data
}
