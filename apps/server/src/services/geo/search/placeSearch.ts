import { createHash } from 'node:crypto'
import { promisify } from 'node:util'
import { gzip } from 'node:zlib'
import type { FoundPlace, GazetteerData, Language, Point } from '@cargo/domain'
import { citiesAsGazetteer, worldCities } from '@cargo/domain/cities'
import { createLocalGeocoder, Gazetteer, reversePlace } from '@cargo/domain/search'
import { LRUCache } from 'lru-cache'
import { cityCentreFor, cutCity } from './cityGazetteer'
import { worldTowns } from './worldTowns'

export interface CityFile {
  gzip: Buffer
  etag: string
}

export interface PlaceSearch {
  suggest(text: string, near?: Point, language?: Language): Promise<FoundPlace[]>
  reverse(point: Point, language?: Language): Promise<FoundPlace>
  /** The streets and places around a point, for the app to search offline. */
  cityGazetteer(point: Point): Promise<GazetteerData>
  /** The same streets and places, compressed for sending. */
  cityFile(point: Point): Promise<CityFile>
}

const CACHED_CITY_FILES = 64

let world: Promise<Gazetteer> | undefined

/** Indexed at the first search, which keeps it out of start-up. */
function worldGazetteer(): Promise<Gazetteer> {
  world ??= Gazetteer.from(citiesAsGazetteer(worldTowns().towns.all, worldCities.credit))
  return world
}

async function compress(data: GazetteerData): Promise<CityFile> {
  const bytes = await promisify(gzip)(JSON.stringify(data))
  return { gzip: bytes, etag: `W/"${createHash('sha1').update(bytes).digest('base64url')}"` }
}

/** Search over the imported regions, as they are at each call, and the world's towns. */
export function createPlaceSearch(regions: () => Gazetteer[]): PlaceSearch {
  const geocoder = createLocalGeocoder(async () => [...regions(), await worldGazetteer()])
  const files = new LRUCache<string, Promise<CityFile>>({ max: CACHED_CITY_FILES })
  // The references are weak, so that a replaced region can be freed.
  let filesCutFrom: WeakRef<Gazetteer>[] = []
  return {
    suggest: geocoder.suggest,
    async reverse(point, language) {
      // A house or a street needs no wait for the world's index.
      const found = reversePlace(regions(), point, language)
      return found.kind === 'house' || found.kind === 'street'
        ? found
        : geocoder.reverse(point.lat, point.lng, language)
    },
    cityGazetteer: (point) => cutCity(regions(), cityCentreFor(point)),
    cityFile(point) {
      const current = regions()
      if (current.length !== filesCutFrom.length || current.some((region, i) => region !== filesCutFrom[i]?.deref())) {
        files.clear()
        filesCutFrom = current.map((region) => new WeakRef(region))
      }
      const centre = cityCentreFor(point)
      const key = `${centre.lat},${centre.lng}`
      const file = files.get(key) ?? cutCity(current, centre).then(compress)
      files.set(key, file)
      return file
    },
  }
}
