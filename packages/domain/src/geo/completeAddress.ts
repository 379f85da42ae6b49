import type { FoundPlace } from './geocoder'
import { type AddressAndNote, joinParts, splitAddress } from './splitAddress'

const LETTER = '[a-z\\u0400-\\u04ff]'
const SUFFIX = `(?:-?${LETTER}(?!${LETTER}|\\d)| ${LETTER}(?=,|$))?`
/** "22", "22а", "341/5", "22 корпус 1" */
const NUMBERS = new RegExp(`\\d+${SUFFIX}(?:(?: ?[/-] ?|,? ?(?:корпус|корп|к|стр)\\.? ?)\\d+${SUFFIX})*`, 'gi')
const POSTCODE = /^\d{5,}$/

/** The typed numbers that the name does not account for: 22, of "8 марта 22" and "ул. 8 Марта". */
function numbersBeyond(name: string, typed: string): string[] {
  const numbers = [...(typed.match(NUMBERS) ?? [])].filter((number) => !POSTCODE.test(number))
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
  return approximate ? withHouseNumber(formatted, typed) : formatted
}

/** "59-12" is flat 12, if the chosen house is plain 59. */
function houseWithFlat({ formatted, kind }: FoundPlace, typed: string): string {
  const [both = '', house] = /(\d[^\s,-]*)-\d+$/.exec(typed) ?? []
  return kind === 'house' && house && formatted.split(/[ ,]+/).includes(house) ? both : ''
}

/** A chosen suggestion, together with what the person typed that it lacks: the house number, the flat, the entrance. */
export function completeAddress(found: FoundPlace, text: string): AddressAndNote {
  const typed = splitAddress(text)
  const address = addressOf(found, typed.address)
  const said = address.toLowerCase().split(', ')
  const unsaid = typed.note.split(', ').filter((part) => !said.includes(part.toLowerCase()))
  return { address, note: joinParts(houseWithFlat(found, typed.address), ...unsaid) }
}
