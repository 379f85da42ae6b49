import type { Point } from '@cargo/domain'
import type { Random } from '../random'
import * as typing from './typing'

/** An address, street or place as the map file gives it, before any merging or cleaning. */
export interface Target extends Point {
  name: string
  number?: string
  city?: string
}

export interface QueryKind {
  name: string
  of: 'houses' | 'streets' | 'places'
  /** Searched with no position, so that only the text can tell towns apart. */
  isFromAnywhere?: true
  /** The house does not exist, so the right answer is its street. */
  isUnknownHouse?: true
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
]
