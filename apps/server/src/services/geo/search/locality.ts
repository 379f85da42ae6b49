import { type Language, type Locality, type Point, rulerFrom, settlementRadiusKm } from '@cargo/domain'
import type { City, Zone } from '@cargo/domain/cities'
import { type Gazetteer, nearestSettlement, townLabel } from '@cargo/domain/search'
import tzLookup from '@photostructure/tz-lookup'
import countryToCurrency from 'country-to-currency'
import { worldTowns } from './worldTowns'

/** The time zone map is coarse at borders, so this close to a settlement, the settlement decides. */
const TRUST_TOWN_KM = 10
const COASTAL_WATERS_KM = 100
const CURRENCIES: Record<string, string | undefined> = countryToCurrency

let zonesByName: Map<string, Zone> | undefined

/** A time zone's country: that of its largest place, which comes first in the tables. */
function zoneNamed(timeZone: string): Zone | undefined {
  zonesByName ??= new Map(
    worldTowns()
      .towns.all.toReversed()
      .map(({ zone }) => [zone.timeZone, zone]),
  )
  return zonesByName.get(timeZone)
}

function zoneAt(point: Point, nearest: City): Zone {
  const km = rulerFrom(point)(nearest)
  if (km <= TRUST_TOWN_KM) return nearest.zone
  const timeZone = tzLookup(point.lat, point.lng)
  const isAtSea = timeZone.startsWith('Etc/')
  if (timeZone === nearest.zone.timeZone || (isAtSea && km <= COASTAL_WATERS_KM)) return nearest.zone
  return zoneNamed(timeZone) ?? { ...nearest.zone, timeZone }
}

const within = (degrees: number, limit: number): number => Math.max(-limit, Math.min(limit, degrees || 0))

/** The settlement whose edge is nearest, so that a city's outskirts belong to it and not to the next village. */
export function cityAt({ lat, lng }: Point): { city: City; zone: Zone } {
  const point = { lat: within(lat, 90), lng: within(lng, 180) }
  const { cities, towns } = worldTowns()
  const nearby = towns.nearest(point, 4)
  const zone = zoneAt(point, nearby[0] as City)
  const candidates = [...nearby, ...cities.nearest(point, 6)]
  const inCountry = candidates.filter((city) => city.zone.country === zone.country)
  const kmTo = rulerFrom(point)
  const toEdge = (city: City): number => kmTo(city) - settlementRadiusKm(city.people)
  const city = (inCountry.length > 0 ? inCountry : candidates).reduce((a, b) => (toEdge(b) < toEdge(a) ? b : a))
  return { city, zone }
}

const currencyOf = ({ country }: Zone): string => CURRENCIES[country] ?? 'USD'

/** The currency of `localityAt`, without the cost of naming the city. */
export const currencyAt = (point: Point): string =>
  currencyOf(zoneAt(point, worldTowns().towns.nearest(point, 1)[0] as City))

/** The city, currency and time zone of any point on Earth. An imported region knows its own towns best. */
export function localityAt(point: Point, regions: Gazetteer[] = [], language?: Language): Locality {
  const { city, zone } = cityAt(point)
  const local = regions
    .map((region) => nearestSettlement(region, point))
    .find((found) => found && found.km <= TRUST_TOWN_KM)
  return {
    currency: currencyOf(zone),
    city: townLabel(local?.entry ?? city, language),
    timeZone: zone.timeZone,
  }
}
