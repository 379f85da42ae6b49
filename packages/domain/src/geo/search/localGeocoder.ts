import { estimateRoute } from '../estimateRoute'
import type { Geocoder } from '../geocoder'
import type { Gazetteer } from './Gazetteer'
import { reversePlace } from './reversePlace'
import { suggestPlaces } from './suggestPlaces'

/** A geocoder that needs no network. List detailed gazetteers before the world's cities. */
export function createLocalGeocoder(gazetteers: () => Promise<Gazetteer[]> | Gazetteer[]): Geocoder {
  return {
    suggest: async (text, near, language) => suggestPlaces(await gazetteers(), text, near, language),
    reverse: async (lat, lng, language) => reversePlace(await gazetteers(), { lat, lng }, language),
    eta: async (from, to) => estimateRoute(from, to),
  }
}
