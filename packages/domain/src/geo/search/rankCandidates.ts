import { rulerFrom } from '../flatEarth'
import type { GazetteerEntry } from '../gazetteerData'
import type { Point } from '../point'
import { COST, distanceCost, kindCost } from './costs'
import type { Gazetteer } from './Gazetteer'
import { longerHouses } from './houseNumber'
import { type EntryMatch, matchEntry } from './matchEntry'
import type { Token } from './query'

export interface Candidate extends EntryMatch {
  gazetteer: Gazetteer
  entry: GazetteerEntry
}

const MAX_LONGER_HOUSES = 3
/** A result that costs this much more than the best is noise. */
const MAX_COST_BEHIND = 1.7
const ANOTHER_CITY_KM = 50
/** Only a city this well known comes before a nearby place of the same name. */
const FAMOUS_CITY_PEOPLE = 200_000
const DRIVING_RANGE_KM = 2000

const byCost = (a: Candidate, b: Candidate): number => a.cost - b.cost

/** Somewhere in the world, something loosely resembles any one word, and starts like "ул". */
function isWildGuess(tokens: Token[], match: EntryMatch): boolean {
  if (match.isNamedCity) return false
  if (tokens.length > 1) return match.unknown !== 0 && match.cost >= COST.unknownWord + COST.typo
  return match.cost >= COST.unfinishedWithTypo || tokens[0]?.role === 'type'
}

function candidatesIn(gazetteer: Gazetteer, tokens: Token[], kmTo: (point: Point) => number): Candidate[] {
  return gazetteer.names.shortlist(tokens, kmTo).flatMap((name) => {
    const match = matchEntry(tokens, name, gazetteer)
    const { entry, reachKm } = name.listing
    const km = kmTo(entry)
    if (!match || (km > ANOTHER_CITY_KM && isWildGuess(tokens, match))) return []
    // Among streets that all pass close by, the one whose middle is nearest comes first.
    match.cost += kindCost(entry) + distanceCost(Math.max(km / 4, km - reachKm), entry.kind === 'city')
    return Object.assign(match, { gazetteer, entry })
  })
}

/** "Абая 10, Астана" does not mean Абая 10 in Алматы, and "Астана" does not mean the café of that name. */
function isMeantInstead(city: Candidate, best: Candidate): boolean {
  if (!city.isNamedCity || best.entry.kind === 'city') return false
  const km = rulerFrom(best.entry)(city.entry)
  if (km > DRIVING_RANGE_KM) return false
  if (best.unknown === city.named) return km > ANOTHER_CITY_KM
  return best.entry.kind === 'place' && best.named === city.named && (city.entry.people ?? 0) >= FAMOUS_CITY_PEOPLE
}

function withLongerHouses(candidate: Candidate): Candidate[] {
  const { house, entry } = candidate
  if (!house?.isUnfinished) return [candidate]
  const cost = candidate.cost + COST.longerHouseNumber - (house.index === undefined ? COST.unknownHouse : 0)
  const indexes = longerHouses(entry.houses?.numbers ?? [], house.key, MAX_LONGER_HOUSES)
  return [candidate, ...indexes.map((index) => ({ ...candidate, cost, house: { ...house, index } }))]
}

/** Everything that the tokens could mean, best first. */
export function rankCandidates(gazetteers: Gazetteer[], tokens: Token[], near: Point | undefined): Candidate[] {
  const kmTo = near ? rulerFrom(near) : (): number => 0
  const [best, ...others] = gazetteers.flatMap((gazetteer) => candidatesIn(gazetteer, tokens, kmTo)).sort(byCost)
  if (!best) return []
  // Beside a good answer nearby, another continent is listed only when it was asked for by name.
  const range = kmTo(best.entry) <= ANOTHER_CITY_KM ? DRIVING_RANGE_KM : Infinity
  const inRange = others.filter(({ entry, isNamedCity }) => isNamedCity || kmTo(entry) <= range)
  const close = [...withLongerHouses(best), ...inRange].filter(({ cost }) => cost <= best.cost + MAX_COST_BEHIND)
  const city = others.find((other) => isMeantInstead(other, best))
  return [...(city ? [city] : []), ...close.sort(byCost)]
}
