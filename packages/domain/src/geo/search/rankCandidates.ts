import { rulerFrom } from '../flatEarth'
import type { GazetteerEntry } from '../gazetteerData'
import type { Point } from '../point'
import { COST, distanceCost, kindCost } from './costs'
import type { Gazetteer } from './Gazetteer'
import { longerHouses } from './houseNumber'
import { type EntryMatch, MIN_CITY_LETTERS, matchEntry } from './matchEntry'
import { NEAR_STREET_KM } from './matchStreetOf'
import { type Name, SHORTLIST } from './NameIndex'
import { withLabel } from './ownLabel'
import type { Token } from './query'
import { readingsOf } from './readings'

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

function matchAll(gazetteer: Gazetteer, names: Name[], tokens: Token[], near: Point | undefined): Candidate[] {
  const kmTo = rulerFor(near)
  const candidates: Candidate[] = []
  const readings = readingsOf(tokens, names)
  for (const name of names) {
    const named = readings.asName(name.words)
    if (!named) continue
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

/** A chain can have more branches than a shortlist holds, so those on the typed street are looked for along it. */
function branchesOnStreet({ gazetteer, entry, unknown }: Candidate, tokens: Token[], near: Point | undefined): Name[] {
  const rest = tokens.filter((_, index) => unknown & (1 << index))
  const street =
    entry.kind === 'street'
      ? entry
      : gazetteer.names.shortlist(rest, rulerFor(near)).find(({ listing }) => listing.entry.kind === 'street')?.listing
          .entry
  if (!street) return []
  const places = gazetteer.placesAlong(street, NEAR_STREET_KM)
  return [street, ...places].flatMap((nearby) => gazetteer.names.of(nearby))
}

function candidatesIn(gazetteer: Gazetteer, tokens: Token[], near: Point | undefined): Candidate[] {
  const names = gazetteer.names.shortlist(tokens, rulerFor(near))
  const found = matchAll(gazetteer, names, tokens, near)
  const isCrowded = names.filter(({ listing }) => listing.entry.kind === 'place').length > SHORTLIST / 2
  const [best] = isCrowded ? found.sort(byCost) : []
  if (!best?.unknown) return found
  return [...found, ...matchAll(gazetteer, branchesOnStreet(best, tokens, near), tokens, near)]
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

/** Everything that the tokens could mean, best first. A house whose label is the `text` is the best. */
export function rankCandidates(
  gazetteers: Gazetteer[],
  tokens: Token[],
  near: Point | undefined,
  text = '',
): Candidate[] {
  const kmTo = rulerFor(near)
  const all = allCandidates(gazetteers, tokens, near).sort(byCost)
  const labelled = text.includes(', ') ? all.flatMap((candidate) => withLabel(candidate, text) ?? []) : []
  for (const house of labelled) house.cost = (all[0] as Candidate).cost
  const [best, ...others] = labelled.concat(all)
  if (!best) return []
  // Beside a good answer nearby, another continent is listed only when it was asked for by name.
  const range = kmTo(best.entry) <= ANOTHER_CITY_KM ? DRIVING_RANGE_KM : Infinity
  const inRange = others.filter(({ entry, isNamedCity }) => isNamedCity || kmTo(entry) <= range)
  const close = [...withLongerHouses(best), ...inRange].filter(({ cost }) => cost <= best.cost + MAX_COST_BEHIND)
  const city = others.find((other) => isMeantInstead(other, best))
  return [...(city ? [city] : []), ...close.sort(byCost)]
}
