import type { FoundPlace } from './geocoder'
import { findHouseNumbers, type HouseNumber } from './houseGrammar'
import { type AddressAndNote, joinParts, splitAddress } from './splitAddress'

const POSTCODE = /^\d{5,}$/
const MAX_FLAT_DIGITS = 3
/** The B of "34 B rue Grimaldi", but no initial, Russian preposition or "г" for "город". */
const LETTER_APART = /^ (?![вгиксу])([A-Za-zА-Яа-я])(?= )/

function withLetterApart({ text, start }: HouseNumber, name: string, typed: string): string {
  const letter = LETTER_APART.exec(typed.slice(start + text.length))?.[1]
  const [street = ''] = name.split(', ')
  // "12 N Main Street" is on North Main Street.
  return letter && !` ${street}`.includes(` ${letter.toUpperCase()}`) ? `${text} ${letter}` : text
}

/** The typed numbers that the name does not account for: 22, of "8 марта 22" and "ул. 8 Марта". */
function numbersBeyond(name: string, typed: string): string[] {
  const numbers = findHouseNumbers(typed)
    .map((number) => withLetterApart(number, name, typed))
    .filter((number) => !POSTCODE.test(number))
  for (const digits of name.match(/\d+/g) ?? []) {
    const index = numbers.findIndex((number) => Number.parseInt(number, 10) === Number(digits))
    // "Самал 2-33" is house 33 of Самал-2.
    if (index >= 0) numbers[index] = numbers[index]?.replace(/^\d+\D*/, '') ?? ''
  }
  return numbers.filter(Boolean)
}

/** Writes a typed house number into the name of a street or district that the map knows without it. */
function withHouseNumber(formatted: string, typed: string): string {
  const house = numbersBeyond(formatted, typed).join(' ')
  if (!house) return formatted
  const [name = '', ...town] = formatted.split(', ')
  if (/[\u0400-\u04ff]/.test(name)) return joinParts(name, house, ...town)
  return joinParts(typed.startsWith(house) ? `${house} ${name}` : `${name} ${house}`, ...town)
}

function addressOf({ formatted, kind, approximate }: FoundPlace, typed: string): string {
  // Only the town was found, so the street is known from the person's words alone.
  if (kind === 'city') return numbersBeyond(formatted, typed).length > 0 ? typed : formatted
  if (kind === 'street' || kind === 'district') return withHouseNumber(formatted, typed)
  if (kind !== 'place' || approximate) return formatted
  // A place's label is its name, its street and its town.
  const parts = formatted.split(', ')
  return joinParts(...parts.slice(0, 2), numbersBeyond(formatted, typed).join(' '), ...parts.slice(2))
}

/** The typed number, if it says more than the chosen house: "59-12" and "9 B 12" end in a flat. */
function houseWithFlat({ formatted, kind }: FoundPlace, typed: string): string {
  if (kind !== 'house') return ''
  const shown: string[] = formatted.match(/\d+/g) ?? []
  const isUnsaid = (digits: string): boolean => {
    const index = shown.indexOf(digits)
    if (index >= 0) shown.splice(index, 1)
    return index < 0 && digits.length <= MAX_FLAT_DIGITS
  }
  let [from, to] = [0, -1]
  for (const { text, start } of findHouseNumbers(typed)) {
    if (to < 0 || typed.slice(to, start).trim()) from = start
    to = start + text.length
    if (text.match(/\d+/g)?.some(isUnsaid)) return typed.slice(from, to)
  }
  return ''
}

/** A chosen suggestion, together with what the person typed that it lacks: the house number, the flat, the entrance. */
export function completeAddress(found: FoundPlace, text: string): AddressAndNote {
  const typed = splitAddress(text)
  const address = addressOf(found, typed.address)
  const said = address.toLowerCase().split(', ')
  const unsaid = typed.note.split(', ').filter((part) => !said.includes(part.toLowerCase()))
  // The search did not understand every word, but the driver may.
  const isGuess = found.approximate && (found.kind === 'house' || found.kind === 'place')
  return { address, note: joinParts(isGuess ? typed.address : houseWithFlat(found, typed.address), ...unsaid) }
}
