import { rulerFrom } from '../flatEarth'
import type { GazetteerEntry } from '../gazetteerData'
import type { Point } from '../point'
import { COST, distanceCost, kindCost } from './costs'
import type { Gazetteer } from './Gazetteer'
import { type HouseReading, longerHouses, readHouse } from './houseNumber'
import { type EntryMatch, MIN_CITY_LETTERS, matchEntry } from './matchEntry'
import { matchName, type NameMatch } from './matchName'
import type { Token } from './query'
import type { Word } from './words'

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
const METROPOLIS_PEOPLE = 1_000_000

const byCost = (a: Candidate, b: Candidate): number => a.cost - b.cost

/** Any word loosely resembles some place in the world, so weak matches, and "ул" alone, count as guesses. */
function isWildGuess(tokens: Token[], match: EntryMatch): boolean {
  if (match.isNamedCity) return false
  if (tokens.length > 1) return match.unknown !== 0 && match.cost >= COST.unknownWord + COST.typo
  return match.cost >= COST.unfinishedWithTypo || tokens[0]?.role === 'type'
}

/** With no position to go by, "alma" is more likely the start of Almaty than the whole name of a small town. */
const startsMetropolis = (tokens: Token[], { cost }: EntryMatch, { people = 0 }: GazetteerEntry): boolean =>
  people >= METROPOLIS_PEOPLE &&
  tokens.length === 1 &&
  (tokens[0] as Token).plain.length >= MIN_CITY_LETTERS &&
  cost >= COST.unfinishedWord &&
  cost <= COST.unfinishedWord + COST.otherSpelling

const rulerFor = (near: Point | undefined): ((point: Point) => number) => (near ? rulerFrom(near) : () => 0)

function remembered<Key, Value>(known: Map<Key, Value>, key: Key, find: () => Value): Value {
  if (!known.has(key)) known.set(key, find())
  return known.get(key) as Value
}

function candidatesIn(gazetteer: Gazetteer, tokens: Token[], near: Point | undefined): Candidate[] {
  const kmTo = rulerFor(near)
  const candidates: Candidate[] = []
  // Results are reused, since many towns share street names and most names leave the same house tokens.
  const nameMatches = new Map<Word[], NameMatch | undefined>()
  const houseReadings = new Map<number, HouseReading[]>()
  for (const name of gazetteer.names.shortlist(tokens, kmTo)) {
    const named = remembered(nameMatches, name.words, () => matchName(tokens, name.words))
    if (!named) continue
    const readings = remembered(houseReadings, named.used, () => readHouse(tokens, named.used))
    const match = matchEntry(tokens, name, named, readings, gazetteer)
    const { entry, reachKm } = name.listing
    const km = kmTo(entry)
    if (!match || (km > ANOTHER_CITY_KM && isWildGuess(tokens, match))) continue
    if (!near && startsMetropolis(tokens, match, entry)) match.cost = COST.unfinishedMetropolis
    // Among streets that all pass close by, the one whose middle is nearest comes first.
    match.cost += kindCost(entry) + distanceCost(Math.max(km / 4, km - reachKm), entry.kind === 'city')
    candidates.push(Object.assign(match, { gazetteer, entry }))
  }
  return candidates
}

/** A known house that matches every typed word. Towns with similar names are not listed beside it. */
const isWholeAddress = ({ house, unknown, cost }: Candidate): boolean =>
  house?.index !== undefined && unknown === 0 && cost < COST.unknownWord

function allCandidates(gazetteers: Gazetteer[], tokens: Token[], near: Point | undefined): Candidate[] {
  const found: Candidate[] = []
  for (const gazetteer of gazetteers) {
    if (gazetteer.hasOnlySettlements && found.some(isWholeAddress)) continue
    found.push(...candidatesIn(gazetteer, tokens, near))
  }
  return found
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
  const kmTo = rulerFor(near)
  const [best, ...others] = allCandidates(gazetteers, tokens, near).sort(byCost)
  if (!best) return []
  // Beside a good answer nearby, another continent is listed only when it was asked for by name.
  const range = kmTo(best.entry) <= ANOTHER_CITY_KM ? DRIVING_RANGE_KM : Infinity
  const inRange = others.filter(({ entry, isNamedCity }) => isNamedCity || kmTo(entry) <= range)
  const close = [...withLongerHouses(best), ...inRange].filter(({ cost }) => cost <= best.cost + MAX_COST_BEHIND)
  const city = others.find((other) => isMeantInstead(other, best))
  return [...(city ? [city] : []), ...close.sort(byCost)]
}
