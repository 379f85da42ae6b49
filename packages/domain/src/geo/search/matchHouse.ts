import type { GazetteerEntry } from '../gazetteerData'
import { COST } from './costs'
import { findHouse, houseKey, mainNumber } from './houseNumber'
import { maskOf, type Token } from './query'
import { hasCyrillic } from './spelling'

/** One way to read the typed house number, and the tokens that it takes, one bit for each. */
export interface HouseReading {
  key: string
  used: number
  /** What it makes of the rest of the typed number, if that could be wrong. */
  rest?: 'unread' | 'staircase' | 'town'
}

export interface TypedHouse {
  /** The likeliest first. */
  readings: HouseReading[]
  /** The reading that stands if the street has none of them. */
  plain: HouseReading
}

export interface HouseMatch extends HouseReading {
  /** Its index among the street's houses, if it is known. */
  index?: number
  cost: number
  isGuess: boolean
}

export const isPostcode = (token: Token): boolean => /^\d{4,}$/.test(token.plain)

const isLetter = ({ role, plain }: Token): boolean => role !== 'number' && plain.length === 1

/** "9 B 12", where a C, K or S has been taken for a part. */
const STAIRCASE_AND_FLAT = /^(\d+)(?:([a-z])-|[KS])\d+$/

/** Reads the house number among the unused tokens. */
export function readHouse(tokens: Token[], used: number): TypedHouse | undefined {
  const free = tokens.filter((_, index) => !(used & (1 << index)))
  const numbers = free.filter(({ role }) => role === 'number')
  const wholeOf = ({ houseNumber }: Token): Token[] => free.filter((token) => token.houseNumber === houseNumber)
  const isOwnNumber = (token: Token): boolean => !isPostcode(token) && wholeOf(token)[0] === token
  const number = numbers.find((token) => token.isHouse) ?? numbers.find(isOwnNumber) ?? numbers[numbers.length - 1]
  if (!number) return undefined
  const read = (taken: Token[]): HouseReading => ({
    key: houseKey(taken.map(({ gap, plain }, index) => (index === 0 ? plain : gap + plain)).join('')),
    used: maskOf(tokens, (token) => taken.includes(token)),
  })
  const whole = wholeOf(number)
  // A part may stand apart, as in "13 Myasnitskaya Street, building 20".
  const apart = free.find((token) => token.role !== 'number' && token.houseNumber >= 0 && !whole.includes(token))
  const plain = read(apart ? [...whole, ...wholeOf(apart)] : whole)
  const last = whole[whole.length - 1] as Token
  const next = tokens[tokens.indexOf(last) + 1]
  const goesOn = next?.part === last.part && free.includes(next)

  if (goesOn && isLetter(next)) {
    const lettered = read([...whole, next])
    if (next.plain !== 'г') return { readings: [lettered], plain: lettered }
    // Before a word, "г" may stand for "город", and a street that has the lettered house leaves both in doubt.
    const after = tokens[tokens.indexOf(next) + 1]
    if (after?.part !== next.part || after.role !== 'name') return { readings: [lettered, plain], plain }
    return {
      readings: [
        { ...lettered, rest: 'unread' },
        { ...plain, rest: 'town' },
      ],
      plain,
    }
  }
  const nextPart = tokens.filter(({ part }) => part === next?.part)
  // A letter after a comma, as in "13, Б" and "13, к. Б", is more of the number.
  if (next && nextPart.every((token) => isLetter(token) && free.includes(token))) {
    return { readings: [read([...whole, ...nextPart]), { ...plain, rest: 'unread' }], plain }
  }
  const isTwoNumbers = goesOn && next.role === 'number' && !isPostcode(next)
  const longest = isTwoNumbers ? read([...whole, next]) : plain
  const readings = [longest]
  const [, digits, letter] = STAIRCASE_AND_FLAT.exec(longest.key) ?? []
  // "59-12" and "9 B 12" end in a flat, but "59 12" could be anything.
  if (isTwoNumbers && !letter) readings.push({ ...plain, rest: 'unread' })
  else if (/-\d+$/.test(longest.key)) readings.push({ ...longest, key: longest.key.replace(/-\d+$/, '') })
  const staircase = letter ?? /^\d+([cks])\d+$/.exec(whole.map((token) => token.plain).join(''))?.[1]
  if (digits && staircase) {
    readings.push(...[digits + staircase, digits].map((key): HouseReading => ({ ...longest, key, rest: 'staircase' })))
  }
  return { readings, plain }
}

/** If the map has 9A, then B is a house that it lacks, and no staircase of 9. */
const hasLetteredHouses = (numbers: string[], key: string): boolean =>
  numbers.some((number) => String(mainNumber(number)) === key && /^\d+ ?[a-z]$/i.test(number))

/** The street's house for the first reading that is certain, else for the first that is a guess. */
export function matchHouse({ readings, plain }: TypedHouse, street: GazetteerEntry): HouseMatch {
  const numbers = street.houses?.numbers ?? []
  let guess: HouseMatch | undefined
  for (const { key, used, rest } of readings) {
    // Where streets are named in Cyrillic, staircases have numbers.
    if (rest === 'staircase' && hasCyrillic(street.names[0] ?? '')) continue
    if (rest === 'town' && guess) break
    const found = findHouse(numbers, key)
    if (!found) continue
    const isGuess = found.isGuess || rest === 'unread' || (rest === 'staircase' && hasLetteredHouses(numbers, key))
    const match = { key, used, index: found.index, cost: found.cost, isGuess }
    if (!isGuess) return match
    guess ??= match
  }
  return guess ?? { key: plain.key, used: plain.used, index: undefined, cost: COST.unknownHouse, isGuess: true }
}
