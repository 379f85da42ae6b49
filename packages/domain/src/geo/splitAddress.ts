import { awaitsPartNumber, findHouseNumbers } from './houseGrammar'

export interface AddressAndNote {
  address: string
  note: string
}

const LETTERS = 'a-z\\u00c0-\\u024f\\u0400-\\u04ff'
const WORD_END = `(?!-?[${LETTERS}])`
const FLAT =
  'квартира|кв|офис|оф|кабинет|каб|комната|комн?|помещение|помещ|пом|п[әа]тер[іи]?|kvartira|kv|pater|ofis|flat|apartment|apt|suite'
const FLOOR = 'этаж|эт|[қк]абат|etazh|floor'
const WAY_IN =
  'под[ъь]?езд|под(?=[. ]*(?:\\d|,|$))|парадная|вход|въезд|заезд|ворота|калитка|шлагбаум|домофон|код|' +
  'к[іи]ребер[іи]с|[қк]а[қк]па|podezd|entrance|gate|door|intercom|buzzer|code|unit|office|b[aâ]timent|bât'
const KEYWORD = `(?:${FLAT}|${FLOOR}|${WAY_IN})${WORD_END}`
const VALUE = `[ .:#№-]*(?:[${LETTERS}]?\\d[\\d/${LETTERS}]*|[${LETTERS}](?= *(?:[,;)]|$)))`
const ORDINAL = '-?(?:st|nd|rd|th|[ыои]?й|ш[іыи])'

const pattern = (source: string, flags = ''): RegExp => new RegExp(source, `i${flags}`)

const KEYWORDS = pattern(`(^|[^${LETTERS}])${KEYWORD}`, 'g')
/** "кв 12 подъезд 2" */
const PAIRS = pattern(`^(?: *${KEYWORD}${VALUE})+`)
/** What follows the first number of "2 подъезд 5 этаж". The last word has no number after it. */
const REVERSED_PAIRS = pattern(
  `^(?:${KEYWORD}[ .]*\\d+(?:${ORDINAL})?[ -]*)*${KEYWORD}\\.?(?= *(?:[,;)]|$|${KEYWORD}))`,
)
const LAST_NUMBER = pattern(`(^|[ ,;(])(\\d+(${ORDINAL})?[ -]*)$`)
const STARTS_WITH_FLAT = pattern(`^(?:${FLAT})${WORD_END}`)
const STARTS_WITH_FLOOR = pattern(`^(?:${FLOOR})`)
const HOUSE = pattern(`^ *(?:(?:дом|д|house)[ .]*\\d\\S*|\\d\\S*[ -]*[үу]й) *$`)
const HOUSE_WORD_LAST = /(^|[ ,])(дом|д|house)[ .]*$/i
const LETTER = pattern(`[${LETTERS}]`)

const namesHouse = (text: string): boolean => /\d/.test(text) && LETTER.test(text)
/** "дом 15", or more of the number, as in "стр. 2". */
const isOfHouse = (part: string): boolean => HOUSE.test(part) || findHouseNumbers(`1,${part}`)[0]?.text === `1,${part}`
const endsPart = (text: string): boolean => /(^|[,;(]) *$/.test(text)

/** Joins the parts that are not empty with commas. */
export const joinParts = (...parts: (string | undefined)[]): string =>
  parts
    .map((part) => part?.replace(/^[ ,;]+|[ ,;-]+$/g, ''))
    .filter(Boolean)
    .join(', ')

interface Span {
  start: number
  end: number
}

/** The words around a keyword that lead inside a building. Null if it belongs to a name, as in "12 Golden Gate Avenue". */
function detailAround(text: string, at: number): Span | null {
  const [before, rest] = [text.slice(0, at), text.slice(at)]
  const [, , number, ordinal] = LAST_NUMBER.exec(before) ?? []
  const reversed = REVERSED_PAIRS.exec(rest)?.[0]
  if (number && reversed) {
    const head = before.slice(0, -number.length)
    const isNoHouse = ordinal || endsPart(head) || namesHouse(head) || STARTS_WITH_FLOOR.test(rest)
    if (isNoHouse && !HOUSE_WORD_LAST.test(head) && !awaitsPartNumber(head))
      return { start: head.length, end: at + reversed.length }
  }
  const pairs = PAIRS.exec(rest)?.[0]
  const earlierParts = before.replace(/[^,;(]*$/, '')
  // The whole part goes, for the sake of "синие ворота" and "back door".
  if (namesHouse(earlierParts) && !/\d/.test(before.slice(earlierParts.length)))
    return { start: earlierParts.length, end: text.length }
  if (pairs && (namesHouse(before) || endsPart(before) || STARTS_WITH_FLAT.test(rest)))
    return { start: at, end: at + pairs.length }
  // "Абая 10 вход со двора". In English, what follows the number is the street.
  return namesHouse(before) && /\d\S* *$/.test(before) && !/^[a-z]/i.test(rest) ? { start: at, end: text.length } : null
}

function firstDetail(text: string): Span | null {
  for (const { index, 1: gap = '' } of text.matchAll(KEYWORDS)) {
    const span = detailAround(text, index + gap.length)
    if (span) return span
  }
  return null
}

/** Takes the flat, entrance, floor and gate out of a typed address, in the person's own words. No word is dropped. */
export function splitAddress(typed: string): AddressAndNote {
  const text = typed.replace(/\s+/g, ' ').trim()
  const whole = { address: text, note: '' }
  const span = text.includes('://') ? null : firstDetail(text)
  if (!span) return whole
  const head = text.slice(0, span.start).replace(/\( *$/, '')
  const from = (index: number): string =>
    head.length < span.start ? text.slice(index).replace(')', '') : text.slice(index)
  if (namesHouse(head)) {
    // What follows a flat is more likely "ring twice" than more of the address.
    const parts = from(span.start).split(',')
    return {
      address: joinParts(head, ...parts.filter(isOfHouse)),
      note: joinParts(...parts.filter((part) => !isOfHouse(part))),
    }
  }
  const { address, note } = splitAddress(joinParts(head, from(span.end)))
  return address ? { address, note: joinParts(text.slice(span.start, span.end), note) } : whole
}

const DIRECTIONS = pattern(
  `(?:^|,)[^,\\d]*${KEYWORD}[^,\\d]*(?=,|$)|(?:\\d+(?:${ORDINAL})?[ -]*)?${KEYWORD}(?:${VALUE})?`,
  'g',
)

/** The words of the note that are known to tell the way in. Its other words could be a town. */
export const directionsIn = (typed: string): string => splitAddress(typed).note.match(DIRECTIONS)?.join(' ') ?? ''
