import type { GazetteerEntry } from '../gazetteerData'

/** The penalty for each difference between the typed text and a place. The lowest total ranks first. */
export const COST = {
  otherSpelling: 0.15,
  otherName: 0.1,
  joinedWords: 0.2,
  initial: 0.2,
  wrongInitial: 0.7,
  unfinishedWord: 0.55,
  unfinishedMetropolis: 0.2,
  shortenedWord: 0.8,
  typo: 1,
  unfinishedWithTypo: 1.5,
  wordsOutOfOrder: 0.15,
  strayNumberInName: 0.5,
  missingWord: 0.6,
  missingMinorWord: 0.06,
  extraMinorWord: 0.2,
  extraType: 0.15,
  wrongType: 0.7,
  extraNumber: 0.5,
  numberWithoutStreet: 1,
  unknownWord: 1.8,
  nextUnknownWord: 0.8,
  widerTown: 0.25,
  sideStreet: 0.2,
  respelledHouse: 0.1,
  guessedHouse: 0.35,
  unknownHouse: 0.45,
  longerHouseNumber: 0.6,
} as const

/** Shorter words are one typo away from too many others. */
export const MIN_TYPO_LENGTH = 4
export const MIN_SHORTENED_LENGTH = 3

/** Streets come before places of the same name, and large cities before small ones. */
export function kindCost({ kind, people = 0 }: GazetteerEntry): number {
  if (kind === 'city') return 0.35 - 0.15 * (Math.log10(Math.max(people, 1000)) - 4)
  return kind === 'street' ? 0 : kind === 'district' ? 0.05 : 0.15
}

/** Near things come first. A far city is a likelier destination than a far street. */
export const distanceCost = (km: number, isCity: boolean): number => (isCity ? 0.1 : 0.15) * Math.log1p(km)
