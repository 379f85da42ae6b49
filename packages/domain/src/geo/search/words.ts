import { latinSpelling, plainSpelling, soundOf } from './spelling'
import { isMinorWord, streetTypesOf } from './vocabulary'

export interface Word {
  plain: string
  sound: string
  role: 'name' | 'number' | 'type' | 'minor'
  /** The street types that it can mean, one bit for each. */
  types: number
}

// Ranges instead of \p{L}, which a phone's build expands into a very large table.
export const LETTER = '[a-z\\u00df-\\u00f6\\u00f8-\\u02af\\u0370-\\u1fff\\u3040-\\ud7ff]'
const SUFFIX = `(?:(?:bis|ter|[a-z]{1,2}|${LETTER})(?!${LETTER}))`
export const WORD = new RegExp(`\\d+${SUFFIX}?(?:/(?:\\d+${SUFFIX}?|${SUFFIX}))?|${LETTER}+`, 'g')

const alone = (pattern: string): RegExp => new RegExp(`(^|[ ,.;(\\d])(?:${pattern})(?!${LETTER})`, 'g')

/** Normalises variant spellings before the text is split into words. */
const REWRITES: [RegExp, string][] = [
  [/[\u2010-\u2015\u2212]/g, '-'],
  [/([a-z]{2})['’](?=[a-z])/g, '$1'],
  [new RegExp(`(\\d)(?:-?(?:st|nd|rd|th|er|ere|eme|ая|ыи|ии|ои|го|ши|шы|ya|aya)|-[яи])(?!${LETTER}|\\d)`, 'g'), '$1'],
  [/(\d[a-zа-я]?) *(?:дробь|drob'?) *(?=\d)/g, '$1/'],
  [/(\d[a-zа-я]?) *[/\\\u2044] *(?=[\da-zа-я])/g, '$1/'],
  [/(\d)(?:-([a-zа-я])| (bis|ter))(?![a-zа-я])/g, '$1$2$3'],
  // At the very end, "str" may be an unfinished "Industrial".
  [/([a-z]{3}[ -]?)str(?=[^a-z])/g, '$1strasse'],
  [alone('пр-к?т|pr-k?t'), '$1 проспект'],
  [alone('б-р|b-r'), '$1 бульвар'],
  [alone('к-си'), '$1 кошеси'],
  [alone('пр-д'), '$1 проезд'],
  [alone('мк?р?-о?н|м-рн|ш[/.] ?а|(?:шагын|ыкшам) ауданы?|(?:shag|yksha)[a-z]+ audany?'), '$1 мкр'],
  [/^(\d+,? )r\. /g, '$1rue '],
  // Danish. The dot or space shows that the word is finished.
  [alone('gl(?=[. ])'), '$1gammel'],
  [alone('kgs(?=[. ])'), '$1kongens'],
  [alone('ndr(?=[. ])'), '$1nordre'],
  [alone('sdr(?=[. ])'), '$1sonder'],
]

export const normalise = (text: string): string =>
  REWRITES.reduce((rewritten, [form, single]) => rewritten.replace(form, single), plainSpelling(text))

const splitWords = (normalised: string): string[] => normalised.match(WORD) ?? []

export function toWord(plain: string): Word {
  const latin = latinSpelling(plain)
  if (/^\d/.test(plain)) return { plain, sound: latin, role: 'number', types: 0 }
  const sound = soundOf(latin)
  const types = streetTypesOf(latin, sound)
  return { plain, sound, role: types ? 'type' : isMinorWord(plain, latin) ? 'minor' : 'name', types }
}

export const isKeyWord = ({ role }: Word): boolean => role === 'name' || role === 'number'

/** A name's words. At least one is a key word, so that "Avenue B" and "Набережная улица" can be found. */
export function wordsOfName(name: string, wordFor: (plain: string) => Word = toWord): Word[] {
  const words = splitWords(normalise(name)).map(wordFor)
  if (words.some(isKeyWord)) return words
  const longestFirst = [...words].sort((a, b) => b.plain.length - a.plain.length)
  const key = longestFirst.find(({ role }) => role === 'minor') ?? longestFirst[0]
  return words.map((word) => (word === key ? { ...word, role: 'name', types: 0 } : word))
}

/** What spellings of one street have in common: "ул. Абая" and "Абая көшесі" agree in both parts. */
export function identityOf(name: string): { key: string; types: number } {
  const words = wordsOfName(name)
  const sounds = words.filter((word) => isKeyWord(word) || word.plain.length === 1).map(({ sound }) => sound)
  return { key: sounds.sort().join(' '), types: words.reduce((all, { types }) => all | (types & -types), 0) }
}
