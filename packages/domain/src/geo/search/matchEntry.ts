import { COST } from './costs'
import type { Gazetteer } from './Gazetteer'
import { extraNumberCost, findHouse, type HouseReading } from './houseNumber'
import { type NameMatch, wordCost } from './matchName'
import type { Name } from './NameIndex'
import type { Token } from './query'
import type { Word } from './words'

export interface EntryMatch {
  cost: number
  /** Bitmasks of the tokens that its name matches, and of the tokens that match nothing. */
  named: number
  unknown: number
  /** It is a large city, and its whole name was typed. */
  isNamedCity: boolean
  /** The typed house number, and its index among the street's houses if it is known. */
  house?: { key: string; index?: number; isUnfinished: boolean }
}

/** There is no match if a larger share of the typed letters is unknown. */
const MAX_UNKNOWN_SHARE = 0.7
const LARGE_CITY_PEOPLE = 50_000
/** Almost any shorter word is a city's name in some language. */
export const MIN_CITY_LETTERS = 4

function townCost(token: Token, townNames: Word[][]): number {
  let best = Infinity
  townNames.forEach((words, index) => {
    for (const word of words) best = Math.min(best, wordCost(token, word) + (index === 0 ? 0 : COST.widerTown))
  })
  return best
}

/** The cost of a token that is not part of the name, the house or the town. */
function extraCost(token: Token, missingTypes: number, hasHouse: boolean): number {
  if (token.role === 'number') return hasHouse ? extraNumberCost(token) : COST.numberWithoutStreet
  if (token.role === 'minor')
    return token.isUnfinished ? COST.unfinishedWord + COST.extraMinorWord : COST.extraMinorWord
  const typeCost = missingTypes ? COST.wrongType : COST.extraType
  if (token.role === 'type') return typeCost
  return token.likeTypes ? typeCost + COST.unfinishedWord : COST.unknownWord
}

/** Accounts for every typed word as part of the name, the house number or the town, and sums what that costs. */
export function matchEntry(
  tokens: Token[],
  name: Name,
  named: NameMatch,
  readings: HouseReading[],
  gazetteer: Gazetteer,
): EntryMatch | undefined {
  const { entry } = name.listing
  const isWhole = named.cost <= COST.joinedWords && name.words.some(({ plain }) => plain.length >= MIN_CITY_LETTERS)
  const match: EntryMatch = {
    cost: named.cost + (name.isMain ? 0 : COST.otherName),
    named: named.used,
    unknown: 0,
    isNamedCity: (entry.people ?? 0) >= LARGE_CITY_PEOPLE && isWhole,
    house: undefined,
  }
  let used = named.used

  for (const reading of entry.kind === 'street' ? readings : []) {
    const found = findHouse(entry.houses?.numbers ?? [], reading.key)
    if (!found && reading !== readings[readings.length - 1]) continue
    match.house = { key: reading.key, index: found?.index, isUnfinished: reading.used >= 1 << (tokens.length - 1) }
    match.cost += found?.cost ?? COST.unknownHouse
    used |= reading.used
    break
  }

  let [letters, unknownLetters] = [0, 0]
  tokens.forEach((token, index) => {
    letters += token.plain.length
    if (used & (1 << index)) return
    const asExtra = extraCost(token, named.missingTypes, match.house !== undefined)
    const cost = Math.min(asExtra, townCost(token, gazetteer.townWordsOf(entry)))
    // Unknown words side by side are one thing, such as a landmark or a province.
    const goesOn = tokens[index - 1]?.part === token.part && (match.unknown << 1) & (1 << index)
    match.cost += cost === COST.unknownWord && goesOn ? COST.nextUnknownWord : cost
    if (cost !== COST.unknownWord) return
    unknownLetters += token.plain.length
    match.unknown |= 1 << index
  })
  return unknownLetters > letters * MAX_UNKNOWN_SHARE && !match.isNamedCity ? undefined : match
}
