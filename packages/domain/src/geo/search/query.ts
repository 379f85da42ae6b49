import { soundOf } from './spelling'
import { streetTypesLike } from './vocabulary'
import { LETTER, normalise, splitWords, toWord, type Word } from './words'

/** A typed word. */
export interface Token extends Word {
  /** Its phonetic key with "j" read as "ж", as in Kazakh and French, or the reverse. */
  otherSound: string
  /** Street types that it is a typo or the start of. */
  likeTypes: number
  /** The number of commas before it. */
  part: number
  /** The person may still be typing it. */
  isUnfinished: boolean
  /** The text marks it as the house number, as in "дом 5". */
  isHouse: boolean
}

/** No address is longer, and the limits keep the cost of a search bounded. */
const MAX_CHARACTERS = 200
const MAX_TOKENS = 14

const INSIDE =
  'квартира|кв|kvartira|kv|патер|pater|офис|оф|ofis|подъезд|этаж|кабат|flat|apartment|apt|unit|suite|office|floor|appt|etage'
const START = '(^|[ ,.;(\\d-])'
const FLAT_THEN_NUMBER = new RegExp(`${START}(?:${INSIDE})[ .#]*\\d+(?:${LETTER}(?!${LETTER}))?`, 'g')
const NUMBER_THEN_FLAT = new RegExp(`(\\d.*[ ,])\\d+[ .-]*(?:${INSIDE})(?!${LETTER})`)
const UNFINISHED_FLAT = new RegExp(`(\\d${LETTER}?[ ,]+)(?:${INSIDE})[ .]*$`)
const BLOCK = new RegExp(`(\\d.*[ ,])(?:batiment|bat|block|блок)[ .]+(?:\\d+|${LETTER})(?!${LETTER})`)
const CORNER =
  /(^|[ ,.(])(?:на )?(?:уг(?:ол|лу)?|пересечени[еи]|перекрест(?:ок|ке)|возле|около|corner of|hjornet af)[ .]+|[ ,]киылысы/g
const CITY_ABBREVIATION = new RegExp(`(^|[ ,])г\\. ?(?=${LETTER}{3})`, 'g')
const HOUSE_THEN_NUMBER = /(^|[ ,.])(?:дом|д|dom|house|уи)[ .]*(?=\d)/g
const NUMBER_THEN_HOUSE = /(\d[\d/a-zа-я]*)[ -]*уи(?![а-я])/g
/** Marks the house number while the text is split. The text is lower case by then, so a capital is safe. */
const HOUSE_MARK = 'H'

function withoutFlat(text: string): string {
  const once = (typed: string): string => typed.replace(FLAT_THEN_NUMBER, '$1,')
  return once(once(text))
    .replace(NUMBER_THEN_FLAT, '$1,')
    .replace(BLOCK, '$1,')
    .replace(UNFINISHED_FLAT, '$1')
    .replace(/(\d.*)# ?\d+[a-z]?/, '$1,')
}

function otherSoundOf({ plain, sound }: Word): string {
  if (/^\d/.test(plain)) return sound
  // The Kazakh form of a surname: "Байтұрсынұлы" for "Байтурсынова".
  if (/.{4}улы$/.test(plain)) return soundOf(plain.replace(/улы$/, 'ова'))
  if (plain.includes('j')) return soundOf(plain.replace(/j/g, 'zh'))
  return /ж|zh/.test(plain) ? soundOf(plain.replace(/д?ж|d?zh/g, 'j')) : sound
}

/** Cuts typed text into words, leaving out the flat, entrance and floor. */
export function parseQuery(text: string): Token[] {
  const typed = withoutFlat(normalise(text.slice(0, MAX_CHARACTERS).replace(/\s+/g, ' ')))
    .replace(CORNER, ',')
    .replace(CITY_ABBREVIATION, '$1,')
    .replace(NUMBER_THEN_HOUSE, `,${HOUSE_MARK}$1,`)
    .replace(HOUSE_THEN_NUMBER, `$1,${HOUSE_MARK}`)
  const words: Pick<Token, 'plain' | 'part' | 'isHouse'>[] = []
  typed.split(/[,;]/).forEach((piece, part) => {
    splitWords(piece).forEach((plain, index) => {
      words.push({ plain, part, isHouse: index === 0 && piece.startsWith(HOUSE_MARK) })
    })
  })
  return words.slice(0, MAX_TOKENS).map(({ plain, part, isHouse }, index) => {
    const word = toWord(plain)
    const { sound, role, types } = word
    const isUnfinished = index === words.length - 1
    const likeTypes = role === 'number' ? 0 : streetTypesLike(plain, isUnfinished)
    // Field by field, which gives every token one shape, and is several times quicker than spreading.
    return { plain, sound, role, types, otherSound: otherSoundOf(word), likeTypes, part, isUnfinished, isHouse }
  })
}

const LATIN_KEYS = "qwertyuiop[]asdfghjkl;'zxcvbnm,.`"
const RUSSIAN_KEYS = 'йцукенгшщзхъфывапролджэячсмитьбюё'

/** What the same keys would have typed in the Russian layout: "f,fz" is "абая". */
export const inRussianLayout = (text: string): string =>
  text.toLowerCase().replace(/[^\d ]/g, (key) => RUSSIAN_KEYS[LATIN_KEYS.indexOf(key)] ?? key)
