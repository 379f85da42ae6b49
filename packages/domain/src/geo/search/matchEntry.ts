import type { GazetteerEntry } from '../gazetteerData'
import { COST } from './costs'
import type { Gazetteer } from './Gazetteer'
import { isPostcode, matchHouse } from './matchHouse'
import type { NameMatch } from './matchName'
import { matchStreetOf, type StreetMatch } from './matchStreetOf'
import type { Name } from './NameIndex'
import type { Token } from './query'
import type { Readings } from './readings'
import { ANY_STREET } from './vocabulary'

export interface EntryMatch {
  cost: number
  /** Bitmasks of the tokens that its name matches, and of the tokens that match nothing. */
  named: number
  unknown: number
  /** A bitmask of the numbers, initials and street types that do not fit it. */
  misfits: number
  /** The typed house could be another building. */
  isGuess: boolean
  /** It is a large city, and its whole name was typed. */
  isNamedCity: boolean
  /** The typed house number, and its index among the street's houses if it is known. */
  house?: { key: string; index?: number; isUnfinished: boolean }
  /** For a place typed with a house, that house's street. The number would be wrong on any other. */
  street?: GazetteerEntry
}

/** There is no match if a larger share of the typed letters is unknown. */
const MAX_UNKNOWN_SHARE = 0.7
const LARGE_CITY_PEOPLE = 50_000
/** Almost any shorter word is a city's name in some language. */
export const MIN_CITY_LETTERS = 4

/** "Б. Златоустинский" is not Малый Златоустинский. */
const isWrongInitial = ({ plain, isUnfinished }: Token, { isPartial }: NameMatch): boolean =>
  isPartial && plain.length === 1 && !isUnfinished

/** People give both names of a street, as in "пр. Достык (Ленина)". */
const isInOtherName = ({ sound }: Token, name: Name, { names }: Gazetteer): boolean =>
  name.listing.entry.kind !== 'city' &&
  names.of(name.listing.entry).some((other) => other !== name && other.words.some((word) => word.sound === sound))

/** Whether a token that is left over could point to another address. People call any road a street. */
function raisesDoubt(token: Token, named: NameMatch): boolean {
  if (token.role === 'number') return !isPostcode(token)
  if (token.role === 'type') return named.missingTypes !== 0 && !(token.types & ANY_STREET)
  return isWrongInitial(token, named)
}

/** The cost of a token that is not part of the name, the house or the town. */
function extraCost(token: Token, named: NameMatch, hasHouse: boolean): number {
  if (token.role === 'number' && !hasHouse) return COST.numberWithoutStreet
  if (token.role === 'number') return isPostcode(token) ? COST.missingMinorWord : COST.extraNumber
  if (isWrongInitial(token, named)) return COST.wrongInitial
  if (token.role === 'minor')
    return token.isUnfinished ? COST.unfinishedWord + COST.extraMinorWord : COST.extraMinorWord
  const typeCost = named.missingTypes ? COST.wrongType : COST.extraType
  if (token.role === 'type') return typeCost
  return token.likeTypes ? typeCost + COST.unfinishedWord : COST.unknownWord
}

function streetBeside(
  place: GazetteerEntry,
  tokens: Token[],
  named: NameMatch,
  readings: Readings,
  gazetteer: Gazetteer,
): StreetMatch | undefined {
  // Pieces of two names fit together by chance too often.
  const streets = readings.asStreets(named.used).filter((street) => !(named.isPartial && street.named.isPartial))
  // Two letters after an address are more likely the end of its number than the start of a place's name.
  const namesPlace = ({ role, plain }: Token, index: number): boolean =>
    Boolean(named.used & (1 << index)) && role !== 'minor' && (plain.length > 2 || named.cost < COST.unfinishedWord)
  if (streets.length === 0 || !tokens.some(namesPlace)) return undefined
  return matchStreetOf(place, tokens, streets, gazetteer)
}

/** Accounts for every typed word as part of the name, the address or the town, and sums what that costs. */
export function matchEntry(
  tokens: Token[],
  name: Name,
  named: NameMatch,
  readings: Readings,
  gazetteer: Gazetteer,
): EntryMatch | undefined {
  const { entry } = name.listing
  const isWhole = named.cost <= COST.joinedWords && name.words.some(({ plain }) => plain.length >= MIN_CITY_LETTERS)
  const match: EntryMatch = {
    cost: named.cost + (name.isMain ? 0 : COST.otherName),
    named: named.used,
    unknown: 0,
    misfits: 0,
    isGuess: false,
    isNamedCity: (entry.people ?? 0) >= LARGE_CITY_PEOPLE && isWhole,
    house: undefined,
    street: undefined,
  }
  const street = entry.kind === 'place' && streetBeside(entry, tokens, named, readings, gazetteer)
  if (street) {
    match.named = street.used
    match.street = street.street
  }
  const typedHouse = entry.kind === 'street' && readings.asHouse(named.used)
  const house = typedHouse && matchHouse(typedHouse, entry)
  const address = street || house
  const used = named.used | (address ? address.used : 0)
  if (address) {
    match.cost += address.cost
    match.isGuess = address.isGuess
  }
  if (house) match.house = { key: house.key, index: house.index, isUnfinished: house.used >= 1 << (tokens.length - 1) }

  let [letters, unknownLetters] = [0, 0]
  tokens.forEach((token, index) => {
    letters += token.plain.length
    if (used & (1 << index)) return
    // "Q8" is a name, not house 8.
    const startsCode = token.plain.length === 1 && token.role === 'minor' && tokens[index + 1]?.gap === ''
    const asExtra = startsCode ? COST.unknownWord : extraCost(token, street || named, Boolean(address))
    let cost = Math.min(asExtra, readings.asTown(gazetteer.townWordsOf(entry))(index))
    if (cost === COST.unknownWord && isInOtherName(token, name, gazetteer)) cost = COST.extraMinorWord
    if (cost === asExtra && raisesDoubt(token, street || named)) match.misfits |= 1 << index
    // Unknown words side by side are one thing, such as a landmark or a province.
    const goesOn = tokens[index - 1]?.part === token.part && (match.unknown << 1) & (1 << index)
    match.cost += cost === COST.unknownWord && goesOn ? COST.nextUnknownWord : cost
    if (cost !== COST.unknownWord) return
    unknownLetters += token.plain.length
    match.unknown |= 1 << index
  })
  return unknownLetters > letters * MAX_UNKNOWN_SHARE && !match.isNamedCity ? undefined : match
}
