import { rulerFrom } from '../flatEarth'
import type { GazetteerEntry } from '../gazetteerData'
import type { FoundPlace } from '../geocoder'
import type { Point } from '../point'
import { COST, standingCost } from './costs'
import { type Gazetteer, housePoints } from './Gazetteer'
import { closestHouse, longerHouses } from './houseNumber'
import { type EntryMatch, matchEntry } from './matchEntry'
import { formatPoint, pastedPoint } from './pastedPoint'
import { parseQuery } from './query'
import { reversePlace } from './reversePlace'
import { identityOf } from './words'

const MAX_RESULTS = 8
const MAX_LONGER_HOUSES = 3
/** A result that costs this much more than the best is noise. */
const MAX_COST_BEHIND = 1.7
const PLACE_ON_STREET_KM = 0.15
const SAME_CITY_KM = 15

interface Candidate extends EntryMatch {
  gazetteer: Gazetteer
  entry: GazetteerEntry
}

function toFoundPlace({ gazetteer, entry, house }: Candidate): FoundPlace {
  const numbers = entry.houses?.numbers ?? []
  const index = house && (house.index ?? closestHouse(numbers, house.key))
  const { lat, lng } = (index !== undefined && housePoints(entry)[index]) || entry
  const number = house?.index === undefined ? undefined : numbers[house.index]
  if (number)
    return { formatted: gazetteer.format(entry, { house: number }), lat, lng, kind: 'house', approximate: false }
  // The street tells the branches of a chain apart.
  const street = entry.kind === 'place' ? gazetteer.nearestStreet(entry, PLACE_ON_STREET_KM)?.entry : undefined
  const formatted = gazetteer.format(entry, street && { street })
  return { formatted, lat, lng, kind: entry.kind, approximate: entry.kind !== 'place' }
}

/** The world's table and an imported region both list a city, often in different languages. */
function isSameCity(a: GazetteerEntry, b: GazetteerEntry): boolean {
  if (a.kind !== 'city' || b.kind !== 'city' || rulerFrom(a)(b) > SAME_CITY_KM) return false
  const keys = a.names.map((name) => identityOf(name).key)
  return b.names.some((name) => keys.includes(identityOf(name).key))
}

function withLongerHouses(candidate: Candidate): Candidate[] {
  const { house, entry } = candidate
  if (!house?.isUnfinished) return [candidate]
  const cost = candidate.cost + COST.longerHouseNumber - (house.index === undefined ? COST.unknownHouse : 0)
  const indexes = longerHouses(entry.houses?.numbers ?? [], house.key, MAX_LONGER_HOUSES)
  return [candidate, ...indexes.map((index) => ({ ...candidate, cost, house: { ...house, index } }))]
}

const byCost = (a: Candidate, b: Candidate): number => a.cost - b.cost

function rankedCandidates(gazetteers: Gazetteer[], text: string, near: Point | undefined): Candidate[] {
  const tokens = parseQuery(text)
  const kmTo = near ? rulerFrom(near) : (): number => 0
  const candidates: Candidate[] = []
  for (const gazetteer of gazetteers) {
    for (const name of gazetteer.shortlist(tokens, kmTo)) {
      const match = matchEntry(tokens, name, gazetteer)
      if (!match) continue
      const { entry, reachKm } = name.owner
      const km = kmTo(entry)
      // Among streets that all pass close by, the one whose middle is nearest comes first.
      const cost = match.cost + standingCost(entry, Math.max(km / 4, km - reachKm))
      candidates.push({ cost, house: match.house, gazetteer, entry })
    }
  }
  const [best, ...others] = candidates.sort(byCost)
  if (!best) return []
  return [...withLongerHouses(best), ...others].filter(({ cost }) => cost <= best.cost + MAX_COST_BEHIND).sort(byCost)
}

/** What the text could mean, best first. Of two gazetteers that list one city, the earlier one names it. */
export function suggestPlaces(gazetteers: Gazetteer[], text: string, near?: Point): FoundPlace[] {
  const pin = pastedPoint(text)
  if (pin) {
    const { kind, formatted } = reversePlace(gazetteers, pin)
    const isAddress = kind === 'house' || kind === 'street'
    return [{ formatted: isAddress ? formatted : formatPoint(pin), ...pin, kind: 'pin', approximate: false }]
  }
  if (/^\s*https?:\/\//i.test(text)) return []
  const ranked = rankedCandidates(gazetteers, text, near)
  const found = new Map<string, FoundPlace>()
  for (const candidate of ranked) {
    const namesItFirst = (other: Candidate): boolean =>
      isSameCity(other.entry, candidate.entry) &&
      gazetteers.indexOf(other.gazetteer) < gazetteers.indexOf(candidate.gazetteer)
    const place = toFoundPlace(ranked.find(namesItFirst) ?? candidate)
    const key = place.formatted.toLowerCase()
    if (!found.has(key) && found.set(key, place).size === MAX_RESULTS) break
  }
  return [...found.values()]
}
