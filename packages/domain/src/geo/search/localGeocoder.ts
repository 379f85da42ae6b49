import { estimateRoute } from '../estimateRoute'
import type { Geocoder } from '../geocoder'
import type { Gazetteer } from './Gazetteer'
import { reversePlace } from './reversePlace'
import { suggestPlaces } from './suggestPlaces'

/** A geocoder that needs no network. List detailed gazetteers before the world's cities. */
export function createLocalGeocoder(gazetteers: () => Promise<Gazetteer[]> | Gazetteer[]): Geocoder {
  return {
    suggest: async (text, near) => suggestPlaces(await gazetteers(), text, near),
    reverse: async (lat, lng) => reversePlace(await gazetteers(), { lat, lng }),
    eta: async (from, to) => estimateRoute(from, to),
  }
}
