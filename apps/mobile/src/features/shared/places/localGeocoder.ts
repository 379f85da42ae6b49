import {
  blur,
  DAY,
  estimateRoute,
  type FoundPlace,
  type GazetteerData,
  type Geocoder,
  gazetteerCovers,
  type Point,
  SECOND,
} from '@cargo/domain'
import type { Gazetteer } from '@cargo/domain/search'
import { useEffect } from 'react'
import { useOnline } from '../../../data'
import { currentLanguage } from '../../../i18n'
import { largeValue } from '../../../platform/cache/largeValue'
import { api, getUser, whileSignedIn } from '../../../session'

interface SavedCity {
  data: GazetteerData
  savedAt: number
}

const REFRESH_AFTER_MS = 7 * DAY
/** Delays the download, so that the map and the orders load first. */
const DOWNLOAD_DELAY_MS = 3 * SECOND

// The matching code and its data stay out of the app's start.
const loadSearch = () => import('@cargo/domain/search')
const loadCities = async (): Promise<GazetteerData> => (await import('@cargo/domain/cities')).worldCities
/** Empty, unless the build replaced it with the output of `cargo-booking geo bundle`. */
const loadBundled = async (): Promise<GazetteerData> =>
  (await import('../../../../assets/gazetteer.json')).default as GazetteerData

const indexes = new WeakMap<GazetteerData, Promise<Gazetteer>>()

async function indexOf(data: GazetteerData): Promise<Gazetteer> {
  const { Gazetteer } = await loadSearch()
  const index = indexes.get(data) ?? Gazetteer.from(data)
  indexes.set(data, index)
  return index
}

const storedCity = largeValue<SavedCity>('gazetteer')
let savedCity: Promise<SavedCity | undefined> | undefined

function readSavedCity(): Promise<SavedCity | undefined> {
  savedCity ??= storedCity.read().catch(() => undefined)
  return savedCity
}

whileSignedIn(() => () => {
  savedCity = undefined
  storedCity.remove().catch(() => {})
})

async function openGeocoder(): Promise<Geocoder> {
  const [{ createLocalGeocoder }, bundled, cities] = await Promise.all([loadSearch(), loadBundled(), loadCities()])
  const saved = (await readSavedCity())?.data
  const isReplaced = saved && bundled.covers && gazetteerCovers(saved, bundled.covers)
  const sources = [saved, isReplaced ? undefined : bundled, cities].filter((data) => data !== undefined)
  return createLocalGeocoder(() => Promise.all(sources.map(indexOf)))
}

/** Searches the user's city, the build's own gazetteer and the world's cities, with no network. */
export const localGeocoder: Geocoder = {
  suggest: async (text, near) => (await openGeocoder()).suggest(text, near, currentLanguage()),
  reverse: async (lat, lng) => (await openGeocoder()).reverse(lat, lng, currentLanguage()),
  eta: async (from, to) => estimateRoute(from, to),
}

export async function suggestWorldCities(text: string): Promise<FoundPlace[]> {
  const [{ suggestPlaces }, cities] = await Promise.all([loadSearch(), loadCities()])
  return suggestPlaces([await indexOf(cities)], text, undefined, currentLanguage())
}

async function saveCityAround(point: Point): Promise<void> {
  // On the web these are separate files, so fetch them while there is signal.
  await Promise.all([loadSearch(), loadBundled(), loadCities()])
  const saved = await readSavedCity()
  if (saved && gazetteerCovers(saved.data, point) && Date.now() - saved.savedAt < REFRESH_AFTER_MS) return
  const data = await api.getGazetteer({ query: blur(point) })
  // Keep the saved city when the user is outside the mapped regions.
  if (data.entries.length === 0) return
  const city = { data, savedAt: Date.now() }
  savedCity = Promise.resolve(city)
  if (getUser()) await storedCity.write(city)
}

/** Keeps the streets and places around a point on the phone, for the time when there is no signal. */
export function useOfflineSearch(point: Point | null): void {
  const online = useOnline()
  useEffect(() => {
    if (!point || !online) return
    // After a failure the server still answers searches, and the next reconnect tries again.
    const timer = setTimeout(() => saveCityAround(point).catch(() => {}), DOWNLOAD_DELAY_MS)
    return () => clearTimeout(timer)
  }, [point, online])
}
