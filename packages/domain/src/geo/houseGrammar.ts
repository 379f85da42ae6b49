// How a house number is written. Search, the map import and the order form all read it by these patterns.

/** The words for each part of a house, under the capital that stands for it in a key. */
const PART_WORDS = {
  K: 'корпус|корп|кор|[kc]orpus|[kc]orp|kor',
  S: 'стро?е?н[иь]?е?|стр-е|[сc]т[рp]|stro[yj]?eni[yj]?e|str',
  R: 'сооружение|соор|sooruzheni[yj]?e|soor',
  /** These do not say which of the three it is. */
  B: 'building|build|bldg|bld|блок|block',
}
/** These mean a part only between two numbers. A Latin "c" looks like the Cyrillic one. */
const SHORT_PART_WORDS = { K: 'к|k', S: 'ст|с|s|c' }
const LITERA = 'литера|литер|лит|litera|liter|lit'
const PLOT = 'домовладение|двлд|владение|влад|влд|вл|vladeni[yj]?e|vlad|vl'

const LETTER = '[a-z\\u00c0-\\u024f\\u0400-\\u04ff]'
const WORD_END = `(?!${LETTER})`
const NOT_ORDINAL = '(?!\\d+(?:st|nd|rd|th)\\b)'
const beforeValue = (words: string): string => `(?:${words})(?:[ .:#№-]*(?=\\d)|[ .]+(?=${LETTER}${WORD_END}))`
const beforeShortNumber = (words: string): string => `(?:${words})[ .-]*${NOT_ORDINAL}(?=\\d{1,3}(?!\\d))`

const PARTS: [mark: string, source: string][] = [
  ...Object.entries(PART_WORDS).map(([mark, words]): [string, string] => [mark, beforeValue(words)]),
  ...Object.entries(SHORT_PART_WORDS).map(([mark, words]): [string, string] => [mark, beforeShortNumber(words)]),
  ['L', `(?:${LITERA})[ .]*(?=${LETTER}${WORD_END})`],
]
const PART = `(?:${PARTS.map(([, source]) => source).join('|')})`
const SUFFIX = [
  ` ?(?:bis|ter|½)${WORD_END}`,
  `-?${LETTER}(?:${WORD_END}|(?=${PART}))`,
  ` ?[("«“]${LETTER}[)"»”]`,
  // Before a word, a letter that stands apart may be an initial or a preposition.
  ` +${LETTER}(?=\\.? *(?:[,;)/\\d]|$|${PART}))`,
].join('|')
const NUMBER = `\\d+(?:(?![ -]*${PART})(?:${SUFFIX}))?`
const NUMBERS = `${NUMBER}(?: *(?:[/\\\\–—-]|дробь) *${NUMBER})*`
const FIRST_WORD = `(?:${PLOT}|${Object.values(PART_WORDS).join('|')})[ .№]*|к(?=\\d)`
const HOUSE = `${NUMBERS}(?:[ ,-]*${PART}(?:${NUMBERS}|${LETTER}\\d*))*`
// Before the first number, "str" is a street.
const HOUSES = new RegExp(`(^|[ ,.;(])(?!str[ .\\d])(?:${FIRST_WORD})${HOUSE}|${HOUSE}`, 'gi')

export interface HouseNumber {
  text: string
  start: number
}

/** Everything in a text that could be a house number: "22а", "21-23/25", "13, стр. 20", "вл2", "5 корп. 2 лит. А". */
export function findHouseNumbers(text: string): HouseNumber[] {
  const numbers: HouseNumber[] = []
  // `matchAll` would copy this long pattern for every call.
  for (let found = HOUSES.exec(text); found; found = HOUSES.exec(text)) {
    const gap = found[1]?.length ?? 0
    numbers.push({ text: found[0].slice(gap), start: found.index + gap })
  }
  return numbers
}

const OPEN_PART = new RegExp(`\\d(?:[ -]?${LETTER})?[ ,(-]*${PART}1$`, 'i')

/** Whether the next number belongs to the house, whatever follows it, as the 20 of "13 стр 20 подъезд со двора" does. */
export const awaitsPartNumber = (head: string): boolean => OPEN_PART.test(`${head}1`)

const MARKS = [...PARTS, ['K', 'к(?=\\d)'], ['V', `(?:${PLOT})[ .№]*(?=\\d)`]]
const MARKED = new RegExp(`(^|\\d${LETTER}??|[ ,.;(-])(?:${MARKS.map(([, source]) => `(${source})`).join('|')})`, 'g')

/** Replaces the words in a lower-case house number with capitals: "13, стр. 20" becomes "13, S20". */
export const markParts = (number: string): string =>
  number.replace(MARKED, (_, before: string, ...words: unknown[]) => before + MARKS[words.findIndex(Boolean)]?.[0])
