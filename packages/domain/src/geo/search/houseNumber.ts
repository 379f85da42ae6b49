import { markParts } from '../houseGrammar'
import { COST } from './costs'
import { latinSpelling } from './spelling'
import { LETTER, normalise } from './words'

/** The same few thousand numbers recur in every street. */
const knownKeys = new Map<string, string>()
const MAX_KNOWN_KEYS = 10_000
const PIECES = new RegExp(`\\d+|[A-Z/]|${LETTER}+`, 'g')

/** One form for all spellings of a number: "52 «Б»" is "52б", "13, стр. 20" is "13S20" and "6 - 8" is "6-8". */
export function houseKey(number: string): string {
  const known = knownKeys.get(number)
  if (known !== undefined) return known
  const pieces = markParts(normalise(number)).match(PIECES) ?? []
  const key = pieces
    .join(' ')
    .replace(/([^A-Z/]) (?=\d)/g, '$1-')
    .replace(/ /g, '')
  if (knownKeys.size >= MAX_KNOWN_KEYS) knownKeys.clear()
  knownKeys.set(number, key)
  return key
}

/** 13, of "13 с20" and of "вл13". */
export const mainNumber = (number: string): number =>
  Number.parseInt(number, 10) || Number(/\d+/.exec(number)?.[0] ?? 0)

const [CYRILLIC_LOOKALIKES, LATIN_LOOKALIKES] = ['авекмнорстух', 'abekmhopctyx']
const byLook = (key: string): string =>
  key.replace(/[а-я]/g, (letter) => LATIN_LOOKALIKES[CYRILLIC_LOOKALIKES.indexOf(letter)] ?? letter)

/** One building can have several numbers on its side of the street, as in "31-33", or be several parts, as in "с6-7". */
function isInRange(range: string, typed: string): boolean {
  const numbers = range.split('-').map(Number)
  const [first = 0, last = 0, wanted] = [numbers[0], numbers[numbers.length - 1], Number(typed)]
  const isOnSide = (wanted - first) % 2 === 0 && (last - first) % 2 === 0
  return first <= wanted && wanted <= last && last - first <= 10 && (isOnSide || numbers.includes(wanted))
}

/** Without what people write either way: a dash or a slash, and "литера" before a letter. */
const loosely = (key: string): string => key.replace(/-/g, '/').replace(/L|\/(?!\d)/g, '')

function isAlike(typed: string, mapped: string): boolean {
  const [a, b] = [loosely(typed), loosely(mapped)]
  return latinSpelling(a) === latinSpelling(b) || byLook(a) === byLook(b)
}

const PART = /([KSRB])/

function hasSameParts(typed: string, mapped: string): boolean {
  const [ours, theirs] = [typed.split(PART), mapped.split(PART)]
  const agree = (a: string, b: string): boolean => a === 'B' || b === 'B' || isAlike(a, b) || isInRange(b, a)
  return ours.length === theirs.length && ours.every((piece, index) => agree(piece, theirs[index] as string))
}

const withSlashes = (key: string, marks: RegExp): string => key.replace(marks, '/').replace(/^\//, '')
const withoutFraction = (key: string): string => key.replace(/\/[^A-Z]*/, '')
const NAMES_PART = new RegExp(`\\d.*${LETTER}[ .]*\\d`)

export interface FoundHouse {
  /** An index into the street's numbers. */
  index: number
  cost: number
  /** It is probably what was meant, but could be another building. */
  isGuess: boolean
}

function housesNumbered(numbers: string[], wanted: number): { index: number; key: string }[] {
  const houses: { index: number; key: string }[] = []
  numbers.forEach((number, index) => {
    if (mainNumber(number) === wanted) houses.push({ index, key: houseKey(number) })
  })
  return houses
}

/** The house that a typed key means. */
export function findHouse(numbers: string[], typed: string): FoundHouse | undefined {
  const asTyped = numbers.indexOf(typed)
  if (asTyped >= 0) return { index: asTyped, cost: 0, isGuess: false }
  const houses = housesNumbered(numbers, mainNumber(typed))
  const first = (cost: number, isMeant: (key: string) => boolean): FoundHouse | undefined => {
    const house = houses.find(({ key }) => isMeant(key))
    return house && { index: house.index, cost, isGuess: cost === COST.guessedHouse }
  }
  const same = first(0, (key) => key === typed) ?? first(0, (key) => latinSpelling(key) === latinSpelling(typed))
  if (same) return same
  numbers.forEach((number, index) => {
    if (number.includes('-')) houses.push({ index, key: houseKey(number) })
  })
  if (houses.length === 0) return undefined
  // Where houses have parts, as in Moscow, a fraction marks a corner. Elsewhere it is how a корпус is written.
  const hasCorners = numbers.some((number) => number.includes('/')) && numbers.some((number) => NAMES_PART.test(number))
  const isAlikeWith = (marks: RegExp) => (key: string) => isAlike(withSlashes(typed, marks), withSlashes(key, marks))
  return (
    first(COST.respelledHouse, (key) => isAlike(typed, key)) ??
    first(COST.respelledHouse, (key) => hasSameParts(typed, key)) ??
    first(COST.respelledHouse, (key) => !hasCorners && isAlikeWith(/[KB]/g)(key)) ??
    first(COST.guessedHouse, (key) => hasCorners && hasSameParts(withoutFraction(typed), withoutFraction(key))) ??
    first(COST.guessedHouse, isAlikeWith(/[KSRBV]/g))
  )
}

/** The house whose number is closest, on the same side of the street if it can be. */
export function closestHouse(numbers: string[], key: string): number {
  const wanted = mainNumber(key)
  const gaps = numbers.map((number) => Math.abs(mainNumber(number) - wanted)).map((gap) => gap + (gap % 2) * 4)
  return gaps.reduce((best, gap, index) => (gap < (gaps[best] as number) ? index : best), 0)
}

/** Houses whose numbers start with what was typed: 12 finds 12a, 12/1, 12 с1 and 120. */
export function longerHouses(numbers: string[], key: string, limit: number): number[] {
  const digits = String(mainNumber(key))
  const start = latinSpelling(key).toLowerCase()
  const found: number[] = []
  for (let index = 0; index < numbers.length && found.length < limit; index++) {
    const number = numbers[index] as string
    if (!number.startsWith(digits)) continue
    const theirs = key === digits ? number : latinSpelling(houseKey(number)).toLowerCase()
    if (theirs !== start && theirs.startsWith(start)) found.push(index)
  }
  return found
}
