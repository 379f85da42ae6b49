import { distanceKm, type FoundPlace } from '@cargo/domain'
import { geocoder } from './geocoder'
import { suggestWorldCities } from './localGeocoder'

const SAME_CITY_KM = 10

/** The server also knows the small towns of its regions; the world's cities are on the phone. */
export async function suggestCities(text: string): Promise<FoundPlace[]> {
  const [places, worldCities] = await Promise.all([geocoder.suggest(text), suggestWorldCities(text).catch(() => [])])
  const cities = places.filter(({ kind }) => kind === 'city')
  return [...cities, ...worldCities.filter((city) => cities.every((known) => distanceKm(known, city) > SAME_CITY_KM))]
}
