import type { Locality, Point } from '@cargo/domain'
import { type Resource, useCached, useOnline } from '../../../data'
import { api } from '../../../session'

const localityResource = ({ lat, lng }: Point): Resource<Locality> => ({
  key: ['locality', lat, lng],
  fetch: () => api.getLocality({ query: { lat, lng } }),
  refreshOn: 'never',
})

/** The currency and time zone that an order picked up here would have. Undefined until the server has said. */
export function useLocality(point: Point | null | undefined): Locality | undefined {
  // Passing null while offline makes it fetch again on reconnect.
  const { data } = useCached(useOnline() && point ? localityResource(point) : null, {
    keepPreviousData: true,
    shouldRetryOnError: true,
  })
  return data
}
