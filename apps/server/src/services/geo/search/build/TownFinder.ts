import { type GazetteerTown, type Point, rulerFrom, settlementRadiusKm } from '@cargo/domain'
import { identityOf, PointGrid } from '@cargo/domain/search'
import { cityAt } from '../locality'
import { worldTowns } from '../worldTowns'
import { isLatin } from './osmTags'

export interface Settlement extends Point, GazetteerTown {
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

const fromGeoNames = (point: Point): Settlement[] => [cityAt(point).city, ...worldTowns().towns.nearest(point, 6)]

const shownAs = (name: string, listed: Settlement): Settlement => ({ ...listed, names: [name, ...listed.names] })

function sharesName(a: GazetteerTown, b: GazetteerTown): boolean {
  const keys = new Set(a.names.map(keyOf))
  return b.names.some((name) => keys.has(keyOf(name)))
}

/** Fills in the labels that the map lacks from GeoNames, so that Москва is "Moscow" on an English screen. */
export function withListedLabels<Town extends GazetteerTown & Point>(town: Town): Town {
  const [name = ''] = town.names
  const { city } = cityAt(town)
  if (!sharesName({ names: [name] }, city)) return town
  const labels = { ...(isLatin(name) ? city.labels : { en: city.names[0] }), ...town.labels }
  return Object.keys(labels).length > 0 ? { ...town, labels } : town
}

/** Says which town a point or an `addr:city` tag belongs to. Each town is one object. */
export class TownFinder {
  private readonly grid = new PointGrid<Settlement>(0.25)
  private readonly towns = new Map<Settlement | string, GazetteerTown>()
  private readonly bySquare = new Map<number, GazetteerTown>()
  private readonly byTag = new Map<string, GazetteerTown>()

  /** In a Cyrillic region, a town that only GeoNames knows takes its Russian name. */
  constructor(
    settlements: Settlement[],
    private readonly isCyrillic: boolean,
  ) {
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
    const candidates = mapped.length > 0 ? mapped : fromGeoNames(point)
    const nearest = candidates.reduce((a, b) => (inRadii(b) < inRadii(a) ? b : a))
    const russian = this.isCyrillic && mapped.length === 0 && nearest.labels?.ru
    const town = this.townFor(russian ? shownAs(russian, nearest) : nearest, nearest)
    this.bySquare.set(square, town)
    return town
  }

  /** "Almaty" and "Алма-Ата" are Алматы. */
  named(tag: string, point: Point): GazetteerTown {
    const tagHere = `${tag}|${Math.round(point.lat * 2)}|${Math.round(point.lng * 2)}`
    const known = this.byTag.get(tagHere)
    if (known) return known
    const tagged = { ...point, people: 0, names: [tag] }
    const mapped = [...this.grid.around(point, SEARCH_KM)]
    const listed = fromGeoNames(point).find((city) => sharesName(tagged, city))
    const settlement =
      mapped.find((city) => sharesName(tagged, city)) ?? (listed && mapped.find((city) => sharesName(listed, city)))
    const town = settlement
      ? this.townFor(settlement)
      : this.townFor(listed ? shownAs(tag, listed) : tagged, listed ?? keyOf(tag))
    this.byTag.set(tagHere, town)
    return town
  }

  /** A suburb's addresses are also found under the name of the city around it, and of the country. */
  private townFor(settlement: Settlement, id: Settlement | string = settlement): GazetteerTown {
    const known = this.towns.get(id)
    if (known) return known
    const { city, zone } = cityAt(settlement)
    const wider = rulerFrom(settlement)(city) <= 1.5 * settlementRadiusKm(city.people) + 2 ? city.names : []
    const { labels } = withListedLabels(settlement)
    const names = [...new Set([...settlement.names, ...Object.values(labels ?? {}), ...wider, ...zone.countryNames])]
    const town = { names, ...(labels && { labels }), ...(!NUMBER_FIRST.has(zone.country) && { numberLast: true }) }
    this.towns.set(id, town)
    return town
  }
}
