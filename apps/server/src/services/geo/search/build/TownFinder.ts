import { type GazetteerTown, type Point, rulerFrom, settlementRadiusKm } from '@cargo/domain'
import { identityOf, PointGrid } from '@cargo/domain/search'
import { cityAt } from '../locality'
import { worldTowns } from '../worldTowns'

export interface Settlement extends Point {
  names: string[]
  people: number
}

const SEARCH_KM = 30
/** Beyond this distance from the edge of every settlement in the file, GeoNames knows better. */
const OUTSKIRTS_KM = 10
/** Answers are remembered for squares of about 200 m. */
const SQUARES_PER_DEGREE = 500
/** Countries where a house number stands before a street name in Latin letters. */
const NUMBER_FIRST = new Set(
  'US CA GB IE AU NZ FR MC LU ZA IN PK BD LK SG MY PH HK VN TH KH NG KE GH UG TZ ZM ZW JM TT MA DZ TN SN CI EG AE SA IL MT KZ KG RU'.split(
    ' ',
  ),
)

const keyOf = (name: string): string => identityOf(name).key

/** Says which town a point or an `addr:city` tag belongs to. Each town is one object. */
export class TownFinder {
  private readonly grid = new PointGrid<Settlement>(0.25)
  private readonly towns = new Map<Settlement | string, GazetteerTown>()
  private readonly bySquare = new Map<number, GazetteerTown>()
  private readonly byTag = new Map<string, GazetteerTown>()

  constructor(settlements: Settlement[]) {
    for (const settlement of settlements) this.grid.add(settlement, settlement)
  }

  /** The settlement that is nearest for its size. */
  at(point: Point): GazetteerTown {
    const square = Math.round(point.lat * SQUARES_PER_DEGREE) * 1e6 + Math.round(point.lng * SQUARES_PER_DEGREE)
    const known = this.bySquare.get(square)
    if (known) return known
    const kmTo = rulerFrom(point)
    const mapped = [...this.grid.around(point, SEARCH_KM)].filter(
      (settlement) => kmTo(settlement) - settlementRadiusKm(settlement.people) <= OUTSKIRTS_KM,
    )
    const inRadii = (settlement: Settlement): number => kmTo(settlement) / settlementRadiusKm(settlement.people)
    const candidates = mapped.length > 0 ? mapped : this.fromGeoNames(point)
    const town = this.townFor(candidates.reduce((a, b) => (inRadii(b) < inRadii(a) ? b : a)))
    this.bySquare.set(square, town)
    return town
  }

  /** "Almaty" and "Алма-Ата" are Алматы, and the postal district "København K" is København. */
  named(tag: string, point: Point): GazetteerTown {
    const tagHere = `${tag}|${Math.round(point.lat * 2)}|${Math.round(point.lng * 2)}`
    const known = this.byTag.get(tagHere)
    if (known) return known
    const key = keyOf(tag.replace(/^(?:г\.|город) ?| [A-ZÆØÅ]{1,2}\.?$/g, ''))
    const isCalledSo = ({ names }: GazetteerTown): boolean => names.some((name) => keyOf(name) === key)
    const mapped = [...this.grid.around(point, SEARCH_KM)]
    const listed = this.fromGeoNames(point).find(isCalledSo)
    const isListed = ({ names }: Settlement): boolean =>
      names.some((a) => listed?.names.some((b) => keyOf(a) === keyOf(b)))
    const settlement = mapped.find(isCalledSo) ?? (listed && mapped.find(isListed))
    const town = this.townFor(
      settlement ?? { ...point, people: 0, names: [tag, ...(listed?.names ?? [])] },
      settlement ?? key,
    )
    this.byTag.set(tagHere, town)
    return town
  }

  private fromGeoNames(point: Point): Settlement[] {
    return [cityAt(point).city, ...worldTowns().towns.nearest(point, 6)]
  }

  /** A suburb's addresses are also found under the name of the city around it, and of the country. */
  private townFor(settlement: Settlement, id: Settlement | string = settlement): GazetteerTown {
    const known = this.towns.get(id)
    if (known) return known
    const { city, zone } = cityAt(settlement)
    const wider = rulerFrom(settlement)(city) <= 1.5 * settlementRadiusKm(city.people) + 2 ? city.names : []
    const names = [...new Set([...settlement.names, ...wider, ...zone.countryNames])]
    const town = NUMBER_FIRST.has(zone.country) ? { names } : { names, numberLast: true }
    this.towns.set(id, town)
    return town
  }
}
