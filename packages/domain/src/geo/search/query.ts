import { awaitsPartNumber, findHouseNumbers } from '../houseGrammar'
import { directionsIn } from '../splitAddress'
import { soundOf } from './spelling'
import { streetTypesLike } from './vocabulary'
import { LETTER, normalise, toWord, WORD, type Word } from './words'

/** A typed word. */
export interface Token extends Word {
  /** Its phonetic key with "j" read as "ж", as in Kazakh and French, or the reverse. */
  otherSound: string
  /** Street types that it is a typo or the start of. */
  likeTypes: number
  /** Which of the text's parts it is in. Commas divide them. */
  part: number
  /** The person may still be typing it. */
  isUnfinished: boolean
  /** The text marks it as the house number, as in "дом 5". */
  isHouse: boolean
  /** Which of the text's possible house numbers it belongs to, or -1. */
  houseNumber: number
  /** It goes with the number before it, like the "с" and the "2" of "Разина 13 с 2", and no name may take it alone. */
  isBound: boolean
  /** The spaces and punctuation before it. */
  gap: string
}

/** One bit for each token that passes the test. */
export const maskOf = (tokens: Token[], test: (token: Token) => boolean): number =>
  tokens.reduce((all, token, index) => (test(token) ? all | (1 << index) : all), 0)

/** No address is longer, and the limits keep the cost of a search bounded. */
const MAX_CHARACTERS = 200
const MAX_TOKENS = 14

const INSIDE =
  'квартира|кв|kvartira|kv|патер|pater|офис|оф|ofis|подъезд|этаж|кабат|flat|apartment|apt|unit|suite|office|floor|appt|etage'
const START = '(^|[ ,.;(\\d-])'
const FLAT_THEN_NUMBER = new RegExp(`${START}(?:${INSIDE})[ .#]*(?: ${LETTER}-?)?\\d+(?:${LETTER}(?!${LETTER}))?`, 'g')
/** "2 подъезд 5 этаж" */
const NUMBERS_THEN_FLATS = new RegExp(`(\\d.*?[ ,])(?:\\d+[ .-]*(?:${INSIDE})[ .]*){2,}(?=,|$)`)
const NUMBER_THEN_FLAT = new RegExp(`(\\d.*[ ,])\\d+[ .-]*(?:${INSIDE})(?!${LETTER})`)
const HASH_THEN_FLAT = /(\d.*)# ?\d+[a-z]?/
const UNFINISHED_FLAT = new RegExp(`(\\d${LETTER}?[ ,]+)(?:${INSIDE})[ .]*$`)
const BLOCK = new RegExp(`(\\d.*[ ,])(?:batiment|bat)[ .]+(?:\\d+|${LETTER})(?!${LETTER})`)
/** A Danish floor and door: "4, 2. th". */
const FLOOR_AND_SIDE = /(\d(?: ?[a-z])?)[ ,]+(?:\d{1,2}|st|kl)[ .,]*(?:(?:sal|tv|th|mf)\b[ .]*)+/
const NUMBER_THEN_PART = /(\d.*[ ,])(\d+)[ е-]*(корпус|строение)(?= *(?:,|$))/
const CORNER =
  /(^|[ ,.(])(?:на )?(?:уг(?:ол|лу)?|пересечени[еи]|перекрест(?:ок|ке)|возле|около|corner of|hjornet af)[ .]+|[ ,]киылысы/g
const CITY_ABBREVIATION = new RegExp(`(^|[ ,])г\\. ?(?=${LETTER}{3})`, 'g')
const HOUSE_THEN_NUMBER = /(^|[ ,.])(?:дом|д|здание|зд|dom|house|уи)[ .]*(?=\d)/g
const NUMBER_THEN_HOUSE = /(\d[\d/a-zа-я]*)[ -]*уи(?![а-я])/g
/** Marks the house number while the text is split. No typed line break is left by then. */
const HOUSE_MARK = '\n'

const cutFlat = (found: string, head: string): string => (awaitsPartNumber(head) ? found : `${head},`)

function withoutFlat(text: string): string {
  const once = (typed: string): string => typed.replace(FLAT_THEN_NUMBER, '$1,')
  return once(once(text.replace(NUMBERS_THEN_FLATS, cutFlat)))
    .replace(NUMBER_THEN_FLAT, cutFlat)
    .replace(BLOCK, '$1,')
    .replace(FLOOR_AND_SIDE, '$1,')
    .replace(UNFINISHED_FLAT, '$1')
    .replace(HASH_THEN_FLAT, cutFlat)
}

function otherSoundOf({ plain, sound }: Word): string {
  if (/^\d/.test(plain)) return sound
  // The Kazakh form of a surname: "Байтұрсынұлы" for "Байтурсынова".
  if (/.{4}улы$/.test(plain)) return soundOf(plain.replace(/улы$/, 'ова'))
  if (plain.includes('j')) return soundOf(plain.replace(/j/g, 'zh'))
  return /ж|zh/.test(plain) ? soundOf(plain.replace(/д?ж|d?zh/g, 'j')) : sound
}

function tokensOf(typed: string): Token[] {
  const houseNumbers = findHouseNumbers(typed)
  const words = typed.match(WORD) ?? []
  let [end, part, isAfterWord, isAfterNumber] = [0, 0, false, false]
  return words.slice(0, MAX_TOKENS).map((plain, index): Token => {
    const at = typed.indexOf(plain, end)
    const gap = index === 0 ? ` ${typed.slice(0, at)}` : typed.slice(end, at)
    end = at + plain.length
    if (/[,;]/.test(gap)) part++
    const houseNumber = houseNumbers.findIndex(({ start, text }) => start <= at && at < start + text.length)
    const word = toWord(plain)
    const isNumber = word.role === 'number'
    // In "13 стр 20", "стр" is no street.
    const [role, types] = houseNumber < 0 || isNumber ? [word.role, word.types] : (['minor', 0] as const)
    const goesOn = at > (houseNumbers[houseNumber]?.start ?? at)
    const isBound = isAfterWord && (goesOn || (isAfterNumber && !isNumber && plain.length === 1 && gap === ' '))
    isAfterWord ||= houseNumber < 0
    isAfterNumber = isNumber
    const isUnfinished = index === words.length - 1
    const likeTypes = houseNumber < 0 ? streetTypesLike(plain, isUnfinished) : 0
    const [sound, otherSound, isHouse] = [word.sound, otherSoundOf(word), gap.endsWith(HOUSE_MARK)]
    // Field by field, which gives every token one shape, and is several times quicker than spreading.
    return { plain, sound, role, types, otherSound, likeTypes, part, isUnfinished, isHouse, houseNumber, isBound, gap }
  })
}

/** Cuts typed text into words, leaving out the flat, entrance and floor. */
export function parseQuery(text: string): Token[] {
  const typed = withoutFlat(normalise(text.slice(0, MAX_CHARACTERS).replace(/[\s"«»“”]+/g, ' ')))
    .replace(NUMBER_THEN_PART, '$1$3 $2')
    .replace(CORNER, ',')
    .replace(CITY_ABBREVIATION, '$1,')
    .replace(NUMBER_THEN_HOUSE, `,${HOUSE_MARK}$1,`)
    .replace(HOUSE_THEN_NUMBER, `$1,${HOUSE_MARK}`)
  const tokens = tokensOf(typed)
  // Before a street's type, as in "12 S 5th Street", what looks like more of the number may be the street's name.
  const freed = tokens.find(
    ({ isBound }, index) => isBound && tokens[index + 1]?.role === 'type' && tokens[index + 1]?.gap === ' ',
  )
  for (const token of tokens) token.isBound &&= token.houseNumber !== freed?.houseNumber
  return tokens
}

/** A bitmask of the tokens that only tell the way in, such as "вход со двора". */
export function directionsAmong(tokens: Token[], text: string): number {
  const words: string[] = normalise(directionsIn(text.slice(0, MAX_CHARACTERS))).match(WORD) ?? []
  return maskOf(tokens, ({ plain }) => words.includes(plain))
}

const LATIN_KEYS = "qwertyuiop[]asdfghjkl;'zxcvbnm,.`"
const RUSSIAN_KEYS = 'йцукенгшщзхъфывапролджэячсмитьбюё'

/** What the same keys would have typed in the Russian layout: "f,fz" is "абая". */
export const inRussianLayout = (text: string): string =>
  text.toLowerCase().replace(/[^\d ]/g, (key) => RUSSIAN_KEYS[LATIN_KEYS.indexOf(key)] ?? key)
