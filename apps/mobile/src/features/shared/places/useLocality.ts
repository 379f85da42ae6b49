import type { Locality, Point } from '@cargo/domain'
import { type Resource, readCached, useCached, useOnline, writeCached } from '../../../data'
import { api } from '../../../session'

const localityResource = ({ lat, lng }: Point): Resource<Locality> => ({
  key: ['locality', lat, lng],
  fetch: () => api.getLocality({ query: { lat, lng } }),
  refreshOn: 'never',
})

/** Waits for this very point's answer, which `useLocality` then shows in place of the last point's. */
export async function loadLocality(point: Point): Promise<Locality> {
  const resource = localityResource(point)
  const locality = readCached(resource) ?? (await resource.fetch())
  writeCached(resource, locality)
  return locality
}

/** The currency and time zone that an order picked up here would have. Undefined until the server has said. */
export function useLocality(point: Point | null | undefined): Locality | undefined {
  // Passing null while offline makes it fetch again on reconnect.
  const { data } = useCached(useOnline() && point ? localityResource(point) : null, {
    keepPreviousData: true,
    shouldRetryOnError: true,
  })
  return data
}
