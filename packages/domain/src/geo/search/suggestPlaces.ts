import { rulerFrom } from '../flatEarth'
import type { GazetteerEntry } from '../gazetteerData'
import type { FoundPlace } from '../geocoder'
import type { Point } from '../point'
import { findCrossroads } from './crossroads'
import { type Gazetteer, housePoints } from './Gazetteer'
import { closestHouse } from './houseNumber'
import { suggestPasted } from './pastedPoint'
import { inRussianLayout, parseQuery } from './query'
import { type Candidate, rankCandidates } from './rankCandidates'
import { reversePlace } from './reversePlace'
import { identityOf } from './words'

const MAX_RESULTS = 8
const PLACE_ON_STREET_KM = 0.15
const SAME_CITY_KM = 15

function toFoundPlace({ gazetteer, entry, house }: Candidate): FoundPlace {
  const numbers = entry.houses?.numbers ?? []
  const index = house && (house.index ?? closestHouse(numbers, house.key))
  const { lat, lng } = (index !== undefined && housePoints(entry, index + 1)[index]) || entry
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

/** An entry is a candidate once for each of its names that matches. */
const withoutRepeats = (ranked: Candidate[]): Candidate[] =>
  ranked.filter((a) => a === ranked.find((b) => a.entry === b.entry && a.house?.index === b.house?.index))

/** What the text could mean, best first. If two gazetteers list a city, the first one's name is used. */
export function suggestPlaces(gazetteers: Gazetteer[], text: string, near?: Point): FoundPlace[] {
  return suggestPasted(text, near, {
    search: (words, around) => searchInBothLayouts(gazetteers, words, around),
    reverse: (point) => reversePlace(gazetteers, point),
  })
}

function searchInBothLayouts(gazetteers: Gazetteer[], text: string, near?: Point): FoundPlace[] {
  const found = searchText(gazetteers, text, near)
  if (found.length > 0) return found
  const retyped = inRussianLayout(text)
  if (retyped === text.toLowerCase()) return []
  // Reading the text in another keyboard layout is a guess, so cities are left out of its results.
  return searchText(gazetteers, retyped, near).filter(({ kind }) => kind !== 'city')
}

function searchText(gazetteers: Gazetteer[], text: string, near: Point | undefined): FoundPlace[] {
  const tokens = parseQuery(text)
  const ranked = withoutRepeats(rankCandidates(gazetteers, tokens, near))
  const crossroads = findCrossroads(tokens, ranked)
  const found = new Map<string, FoundPlace>(crossroads && [[crossroads.formatted.toLowerCase(), crossroads]])
  for (const candidate of ranked) {
    const namesItFirst = (other: Candidate): boolean =>
      gazetteers.indexOf(other.gazetteer) < gazetteers.indexOf(candidate.gazetteer) &&
      isSameCity(other.entry, candidate.entry)
    const place = toFoundPlace(ranked.find(namesItFirst) ?? candidate)
    const key = place.formatted.toLowerCase()
    if (!found.has(key) && found.set(key, place).size === MAX_RESULTS) break
  }
  return [...found.values()]
}
