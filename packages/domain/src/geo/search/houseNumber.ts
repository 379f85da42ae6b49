import { COST } from './costs'
import type { Token } from './query'
import { latinSpelling } from './spelling'
import { normalise, splitWords } from './words'

const ALREADY_A_KEY = /^\d+(?:[a-z]|\/\d+)?$/

/** "52 «Б»" is "52b"; "12/1", "12-1" and "12 корпус 1" are "12/1". */
export function houseKey(number: string): string {
  if (ALREADY_A_KEY.test(number)) return number
  return latinSpelling(splitWords(normalise(number)).join(' '))
    .replace(/ (?=\d)/g, '/')
    .replace(/[ /](?=\D)/g, '')
}

/** People take the Cyrillic В, С, Р, Н, Х and У for the Latin letters that look the same. */
const LOOKALIKES: Record<string, string> = { v: 'b', s: 'c', ts: 'c', r: 'p', n: 'h', x: 'h', u: 'y' }
const byLook = (key: string): string => key.replace(/[a-z]+/g, (letters) => LOOKALIKES[letters] ?? letters)

/** One way to read the typed house number, and the tokens that it takes, one bit for each. */
export interface HouseReading {
  key: string
  used: number
}

const isPostcode = (token: Token): boolean => /^\d{4,}$/.test(token.plain)

/** The readings of the house number among the unused tokens, longest first: "12 a", or "12-1" and then "12". */
export function readHouse(tokens: Token[], used: number): HouseReading[] {
  const numbers = tokens.filter((token, index) => token.role === 'number' && !(used & (1 << index)))
  const number = numbers.find((token) => token.isHouse) ?? numbers.find((token) => !isPostcode(token)) ?? numbers[0]
  if (!number) return []
  const index = tokens.indexOf(number)
  const bare = { key: houseKey(number.plain), used: 1 << index }
  const next = tokens[index + 1]
  if (!next || next.part !== number.part || used & (2 << index)) return [bare]
  const joined = { key: houseKey(`${number.plain} ${next.plain}`), used: 3 << index }
  if (next.role === 'number') return [joined, bare]
  if (next.plain.length > 1) return [bare]
  // A last letter may be the start of the town instead.
  return next.isUnfinished || next.plain === 'г' ? [joined, bare] : [joined]
}

export const extraNumberCost = (token: Token): number => (isPostcode(token) ? COST.missingMinorWord : COST.extraNumber)

/** One building can have several numbers on its side of the street, as in "31-33". */
function isInRange(range: string, key: string): boolean {
  const [first = 0, last = 0] = range.split('-').map(Number)
  const wanted = Number(key)
  return (
    first <= wanted && wanted <= last && (wanted - first) % 2 === 0 && (last - first) % 2 === 0 && last - first <= 10
  )
}

/** The house with this key, as an index into a street's numbers. */
export function findHouse(numbers: string[], key: string): { index: number; cost: number } | undefined {
  const digits = /^\d*/.exec(key)?.[0] ?? ''
  let lookalike: number | undefined
  for (let index = 0; index < numbers.length; index++) {
    const number = numbers[index] as string
    if (number === key) return { index, cost: 0 }
    if (digits === key || !number.startsWith(digits) || /\d/.test(number.charAt(digits.length))) continue
    const theirs = houseKey(number)
    if (theirs === key) return { index, cost: 0 }
    if (byLook(theirs) === byLook(key)) lookalike = index
  }
  const index = lookalike ?? numbers.findIndex((number) => number.includes('-') && isInRange(number, key))
  return index < 0 ? undefined : { index, cost: COST.lookalikeLetter }
}

/** The house whose number is closest, on the same side of the street if it can be. */
export function closestHouse(numbers: string[], key: string): number {
  const wanted = Number.parseInt(key, 10)
  const gaps = numbers.map((number) => Math.abs(Number.parseInt(number, 10) - wanted)).map((gap) => gap + (gap % 2) * 4)
  return gaps.reduce((best, gap, index) => (gap < (gaps[best] as number) ? index : best), 0)
}

/** Houses whose numbers start with what was typed: 12 finds 12a, 12/1 and 120. */
export function longerHouses(numbers: string[], key: string, limit: number): number[] {
  const digits = /^\d*/.exec(key)?.[0] ?? ''
  const found: number[] = []
  for (let index = 0; index < numbers.length && found.length < limit; index++) {
    const number = numbers[index] as string
    const theirs = number.startsWith(digits) ? houseKey(number) : ''
    if (theirs !== key && theirs.startsWith(key)) found.push(index)
  }
  return found
}
