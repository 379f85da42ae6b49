import type { Language } from '../../text/languages'
import { rulerFrom } from '../flatEarth'
import type { GazetteerEntry } from '../gazetteerData'
import type { FoundPlace } from '../geocoder'
import type { Point } from '../point'
import { findCrossroads } from './crossroads'
import { type Gazetteer, housePoints } from './Gazetteer'
import { closestHouse } from './houseNumber'
import { suggestPasted } from './pastedPoint'
import { directionsAmong, inRussianLayout, parseQuery } from './query'
import { type Candidate, rankCandidates } from './rankCandidates'
import { reversePlace } from './reversePlace'
import { identityOf } from './words'

const MAX_RESULTS = 8
const SAME_CITY_KM = 15

/** `directions` is a bitmask of the tokens that need not be on the map. */
function toFoundPlace(candidate: Candidate, directions: number, language?: Language): FoundPlace {
  const { gazetteer, entry, house, unknown, misfits, isGuess } = candidate
  const numbers = entry.houses?.numbers ?? []
  const index = house && (house.index ?? closestHouse(numbers, house.key))
  const { lat, lng } = (index !== undefined && housePoints(entry, index + 1)[index]) || entry
  const number = house?.index === undefined ? undefined : numbers[house.index]
  const street = entry.kind === 'place' ? (candidate.street ?? gazetteer.streetOf(entry)) : undefined
  const kind = number ? 'house' : entry.kind
  const isExact = (kind === 'house' || kind === 'place') && !isGuess && !((unknown | misfits) & ~directions)
  const formatted = gazetteer.format(entry, { house: number, street, language })
  return { formatted, lat, lng, kind, approximate: !isExact }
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
export function suggestPlaces(gazetteers: Gazetteer[], text: string, near?: Point, language?: Language): FoundPlace[] {
  return suggestPasted(text, near, {
    search: (words, around) => searchInBothLayouts(gazetteers, words, around, language),
    reverse: (point) => reversePlace(gazetteers, point, language),
  })
}

function searchInBothLayouts(gazetteers: Gazetteer[], text: string, near?: Point, language?: Language): FoundPlace[] {
  const found = searchText(gazetteers, text, near, language)
  if (found.length > 0) return found
  const retyped = inRussianLayout(text)
  if (retyped === text.toLowerCase()) return []
  // Reading the text in another keyboard layout is a guess, so cities are left out of its results.
  return searchText(gazetteers, retyped, near, language).filter(({ kind }) => kind !== 'city')
}

function searchText(gazetteers: Gazetteer[], text: string, near?: Point, language?: Language): FoundPlace[] {
  const tokens = parseQuery(text)
  const ranked = withoutRepeats(rankCandidates(gazetteers, tokens, near, text.trim()))
  const crossroads = findCrossroads(tokens, ranked, language)
  const directions = ranked[0]?.unknown || ranked[0]?.misfits ? directionsAmong(tokens, text) : 0
  const found = new Map<string, FoundPlace>(crossroads && [[crossroads.formatted.toLowerCase(), crossroads]])
  for (const candidate of ranked) {
    const namesItFirst = (other: Candidate): boolean =>
      gazetteers.indexOf(other.gazetteer) < gazetteers.indexOf(candidate.gazetteer) &&
      isSameCity(other.entry, candidate.entry)
    const place = toFoundPlace(ranked.find(namesItFirst) ?? candidate, directions, language)
    const key = place.formatted.toLowerCase()
    if (!found.has(key) && found.set(key, place).size === MAX_RESULTS) break
  }
  return [...found.values()]
}
