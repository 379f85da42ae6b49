import type { Language } from '../../text/languages'
import { rulerFrom } from '../flatEarth'
import { type GazetteerEntry, settlementRadiusKm } from '../gazetteerData'
import type { FoundPlace } from '../geocoder'
import { KM_PER_DEGREE, type Point } from '../point'
import { type Gazetteer, housePoints } from './Gazetteer'
import { formatPoint } from './pastedPoint'

const HOUSE_KM = 0.07
const STREET_KM = 0.3
const SETTLEMENT_KM = 50
/** A later gazetteer wins over an earlier one only if its settlement is this much nearer. */
const LATER_GAZETTEER_KM = 5

interface Nearby {
  formatted: string
  km: number
}

const nearestOf = (all: Nearby[]): Nearby | undefined => all.sort((a, b) => a.km - b.km)[0]

function nearbyHouses(gazetteer: Gazetteer, point: Point, language?: Language): Nearby[] {
  const kmTo = rulerFrom(point)
  return gazetteer.around(point, HOUSE_KM).flatMap((entry) =>
    housePoints(entry).flatMap((at, index) => {
      const km = kmTo(at)
      return km > HOUSE_KM
        ? []
        : [{ km, formatted: gazetteer.format(entry, { house: entry.houses?.numbers[index], language }) }]
    }),
  )
}

function nearbyStreets(gazetteer: Gazetteer, point: Point, language?: Language): Nearby[] {
  const street = gazetteer.nearestStreet(point, STREET_KM)
  return street ? [{ km: street.km, formatted: gazetteer.format(street.entry, { language }) }] : []
}

/** The settlement whose edge is nearest, and how far outside that edge the point is. */
export function nearestSettlement(
  gazetteer: Gazetteer,
  point: Point,
): { entry: GazetteerEntry; km: number } | undefined {
  const kmTo = rulerFrom(point)
  let nearest: { entry: GazetteerEntry; km: number } | undefined
  for (const entry of gazetteer.settlements) {
    if (Math.abs(entry.lat - point.lat) * KM_PER_DEGREE > 2 * SETTLEMENT_KM) continue
    const km = kmTo(entry) - settlementRadiusKm(entry.people)
    if (km < (nearest?.km ?? SETTLEMENT_KM)) nearest = { entry, km }
  }
  return nearest
}

/** Names a point by the nearest house, else the street, else the settlement. The point itself stays as given. */
export function reversePlace(gazetteers: Gazetteer[], { lat, lng }: Point, language?: Language): FoundPlace {
  const point = { lat, lng }
  const house = nearestOf(gazetteers.flatMap((gazetteer) => nearbyHouses(gazetteer, point, language)))
  if (house) return { formatted: house.formatted, lat, lng, kind: 'house', approximate: false }
  const street = nearestOf(gazetteers.flatMap((gazetteer) => nearbyStreets(gazetteer, point, language)))
  if (street) return { formatted: street.formatted, lat, lng, kind: 'street', approximate: true }
  const settlement = gazetteers.reduce<Nearby | undefined>((best, gazetteer) => {
    const found = nearestSettlement(gazetteer, point)
    if (!found || (best && Math.max(0, found.km) + LATER_GAZETTEER_KM > best.km)) return best
    return { km: found.km, formatted: gazetteer.format(found.entry, { language }) }
  }, undefined)
  if (settlement) return { formatted: settlement.formatted, lat, lng, kind: 'city', approximate: true }
  return { formatted: formatPoint(point), lat, lng, kind: 'pin', approximate: false }
}
