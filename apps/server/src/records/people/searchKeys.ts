import { plainDigits, plateKey } from '@cargo/domain'
import { plainSpelling, soundOf } from '@cargo/domain/search'

// A person is filed under each beginning of each word of their name and of each part of their plate.
// A search is then an exact match on an index, which no database's collation can disturb.

const MOST_WORDS = 5
const NAME_KEY = { min: 2, max: 10 }
const PLATE_KEY = { min: 3, max: 10 }

function beginnings(word: string, { min, max }: { min: number; max: number }): string[] {
  const letters = [...word].slice(0, max)
  return letters.map((_, end) => letters.slice(0, end + 1).join('')).slice(Math.min(min, letters.length) - 1)
}

const wordsOf = (name: string): string[] =>
  (plainSpelling(name).match(/[\p{L}\p{N}]{2,}|\p{N}/gu) ?? []).slice(0, MOST_WORDS)

/** A J is Ж in "Janibek", but not in "Julia", so it is read both ways. */
const readingsOf = (name: string): string[] => [...new Set([name, name.replace(/d?j/gi, 'zh')])]

/** By sound, so that "Айдар" finds "Aidar". */
const nameKey = (plain: string): string => `n${[...soundOf(plain)].slice(0, NAME_KEY.max).join('')}`

export function keysOfPerson(name: string, plate: string | null): string[] {
  // Prefixes are taken of both the word and its sound, since a word that is cut short can sound different:
  // "Sas" of "Sasha", and "Алек" of "Alex".
  const names = readingsOf(name)
    .flatMap(wordsOf)
    .flatMap((word) => [
      ...beginnings(word, NAME_KEY).map(nameKey),
      ...beginnings(soundOf(word), NAME_KEY).map((sound) => `n${sound}`),
    ])
  const whole = plateKey(plate ?? '')
  const plates = [...whole.matchAll(/\d+|\D+/g)].flatMap(({ index }) => beginnings(whole.slice(index), PLATE_KEY))
  return [...new Set([...names, ...plates.map((part) => `p${part}`)])]
}

/** For each reading, keys that must all match. */
export const nameKeysIn = (typed: string): string[][] =>
  readingsOf(typed).map((reading) => wordsOf(reading).map(nameKey))

export const plateKeyIn = (typed: string): string =>
  `p${[...plateKey(plainDigits(typed))].slice(0, PLATE_KEY.max).join('')}`
