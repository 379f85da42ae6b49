import type { Geocoder, Language, Locality, Point } from '@cargo/domain'
import type { Logger } from 'pino'
import { type BaseMap, createBaseMap } from './map/baseMap'
import { LiveRegions } from './regions/LiveRegions'
import { createRouter, type RouteFinder } from './roads/router'
import { type CityFile, createPlaceSearch, localityAt } from './search'

export interface Geography extends Geocoder {
  eta: RouteFinder
  localityAt(point: Point, language?: Language): Locality
  /** The streets and places around a point, for the app to search offline. */
  cityFile(point: Point): Promise<CityFile>
  map: BaseMap
  close(): Promise<void>
}

/** Returns at once: regions load in the background. With none, it knows the world's cities and estimates routes. */
export async function openGeography({ dataDir, log }: { dataDir: string; log: Logger }): Promise<Geography> {
  const regions = new LiveRegions(dataDir, log)
  const search = createPlaceSearch(() => regions.gazetteers())
  return {
    localityAt: (point, language) => localityAt(point, regions.gazetteers(), language),
    suggest: (text, near, language) => regions.waitForIndexes().then(() => search.suggest(text, near, language)),
    reverse: (lat, lng, language) => regions.waitForIndexes().then(() => search.reverse({ lat, lng }, language)),
    cityFile: (point) => regions.waitForIndexes().then(() => search.cityFile(point)),
    eta: createRouter(() => regions.current()),
    map: createBaseMap(() => regions.current()),
    close: () => regions.close(),
  }
}
