import type { Point } from '@cargo/domain'
import type { Random } from '../random'
import { hasParts, inEnglish, respell, withShortQualifier } from './houseSpellings'
import * as typing from './typing'

/** An address, street or place as the map file gives it, before any merging or cleaning. */
export interface Target extends Point {
  name: string
  number?: string
  city?: string
  /** The street in a place's address. */
  street?: string
}

export interface QueryKind {
  name: string
  of: 'houses' | 'streets' | 'places'
  /** Searched with no position, so that only the text can tell towns apart. */
  isFromAnywhere?: true
  /** The house does not exist, so the right answer is its street. */
  isUnknownHouse?: true
  /** The text says which branch of a chain is meant. */
  isOneBranch?: true
  /** Returns nothing if this kind does not apply to the target. */
  write(target: Target, random: Random): string | undefined | false
}

const address = (street: string | undefined, number: string | undefined): string | undefined =>
  street && `${street} ${number}`
const ifChanged = (target: Target, street: string): string | undefined | false =>
  street !== target.name.toLowerCase() && address(street, target.number)

const house = (name: string, write: QueryKind['write']): QueryKind => ({ name, of: 'houses', write })

const FLATS = [', кв. #', ' кв #', ' кв#', ', # пәтер', ', flat #', ' apt #', ', офис #', ', подъезд 2, кв #']

export const QUERY_KINDS: QueryKind[] = [
  house('as mapped', ({ name, number }) => address(name, number)),
  house('case and punctuation', ({ name, number }, random) => {
    const typed = `${name.replace(/[.,'’-]/g, ' ')}${random.pick([', ', ',', '  ', ' - '])}${number}`
    return random.pick([typed.toUpperCase(), typed.toLowerCase()])
  }),
  house('word order', ({ name, number }, random) =>
    random.pick([`${number} ${name}`, `${number}, ${name}`, `${name.split(' ').reverse().join(' ')}, ${number}`]),
  ),
  {
    ...house(
      'added city',
      ({ name, number, city }, random) =>
        city &&
        random.pick([`${name} ${number}, ${city}`, `${city} ${name} ${number}`, `г. ${city}, ${name}, д. ${number}`]),
    ),
    isFromAnywhere: true,
  },
  house(
    'added flat',
    ({ name, number }, random) => `${name} ${number}${random.pick(FLATS).replace('#', `${1 + random.below(90)}`)}`,
  ),
  house('street type changed or left out', (target, random) => {
    const { name, types } = typing.splitType(target.name)
    const type = types.length > 0 && random.pick(types)
    return type && address(random.pick([name, `${type} ${name}`, `${name} ${type}`]), target.number)
  }),
  house('one typo', ({ name, number }, random) => address(typing.withTypo(name, random), number)),
  house(
    'diacritics missing',
    (target) => !typing.isCyrillic(target.name) && ifChanged(target, typing.withoutDiacritics(target.name)),
  ),
  house('diacritics spelled out', (target) => ifChanged(target, typing.spellOutDiacritics(target.name))),
  house(
    'Latin for Cyrillic',
    ({ name, number }, random) => typing.isCyrillic(name) && random.pick(typing.ROMANISATIONS)(`${name} ${number}`),
  ),
  house(
    'Cyrillic for Latin',
    ({ name, number }) => !typing.isCyrillic(name) && address(typing.inCyrillic(name), number),
  ),
  house('Kazakh letters', (target, random) => {
    if (/[әғқңөұүһі]/i.test(target.name)) return address(typing.onRussianKeyboard(target.name), target.number)
    const { name } = typing.splitType(target.name)
    return ifChanged(target, target.name.replace(name, typing.withKazakhLetters(name, random)).toLowerCase())
  }),
  house('microdistrict', ({ name: street, number }, random) => {
    const { name, types } = typing.splitType(street)
    const [, word, index] = /^(\p{L}*)[ №-]*(\d+\p{L}?)$/u.exec(name) ?? []
    if (!index || !typing.isCyrillic(street) || !(word || types.includes('мкр'))) return undefined
    const forms = word
      ? [
          `${word}-${index} ${number}`,
          `мкр ${word} ${index}, д. ${number}`,
          `${word}${index} дом ${number}`,
          `${word}-${index} ш/а, ${number} үй`,
        ]
      : [`${index} мкр ${number}`, `мкр ${index}, д. ${number}`, `${index}-й микрорайон, дом ${number}`]
    return random.pick(forms)
  }),
  house('number with a letter or slash', ({ name, number = '' }, random) => {
    const [, digits, letter, after] = /^(\d+)(?: ?(\p{L})|\/(\d+))$/u.exec(number) ?? []
    if (after) return `${name} ${digits}${random.pick(['/', ' / ', '-', '\\', ' корпус '])}${after}`
    if (!letter) return undefined
    return `${name} ${digits}${random.pick(['', ' ', '-'])}${random.pick([letter.toLowerCase(), letter.toUpperCase(), typing.inOtherAlphabet(letter)])}`
  }),
  house('last word unfinished', ({ name, number }) => /\p{L}{7}$/u.test(name) && `${number} ${name.slice(0, -2)}`),
  { ...house('unknown house', ({ name }, random) => `${name} ${900 + random.below(99)}`), isUnknownHouse: true },
  { name: 'street alone', of: 'streets', write: ({ name }) => name.toLowerCase() },
  { name: 'named place', of: 'places', write: ({ name }) => name.toLowerCase() },
  {
    name: 'place with its street',
    of: 'places',
    isOneBranch: true,
    write: ({ name, street, number = '' }, random) =>
      street && random.pick([`${name} ${street}`, `${name}, ${street} ${number}`, `${street}, ${name}`]),
  },
  house('строение, корпус or владение', ({ name, number = '' }, random) => {
    const street = random.pick([`${name} `, `${typing.splitType(name).name} `, `${name}, д. `])
    return hasParts(number) && street + respell(number, random)
  }),
  house('the same in Latin letters', ({ name, number = '' }, random) => {
    const typed = random.pick([respell, respell, inEnglish])(number, random)
    return hasParts(number) && random.pick(typing.ROMANISATIONS)(`${name} ${typed}`)
  }),
  house('fraction or range', ({ name, number = '' }, random) => {
    const typed = respell(number, random)
      .replaceAll('-', random.pick(['-', ' - ', '–', '—']))
      .replaceAll('/', random.pick(['/', ' / ', '\\', ' дробь ']))
    return /\d[/-]\d/.test(number) && `${name} ${typed}`
  }),
  house('Б. or М. in the name', ({ name, number = '' }, random) =>
    address(withShortQualifier(name, random), respell(number, random)),
  ),
  house('staircase and flat', ({ name, number = '' }, random) => {
    const [, digits, letter = random.pick([...'RSTU'])] = /^(\d+) ?([A-Z])?$/.exec(number) ?? []
    return digits && !typing.isCyrillic(name) && `${name} ${digits} ${letter} ${1 + random.below(90)}`
  }),
  {
    ...house(
      'unknown строение',
      ({ name, number = '' }, random) =>
        typing.isCyrillic(name) &&
        /^\d+$/.test(number) &&
        `${name} ${respell(`${number} с${70 + random.below(20)}`, random)}`,
    ),
    isUnknownHouse: true,
  },
]
