import type { Point } from '../point'

const LETTERS = 'a-z\\u00c0-\\u024f\\u0400-\\u04ff'
const pattern = (source: string): RegExp => new RegExp(source, 'i')

// In English, Russian ("с. ш.") and Kazakh ("с. е.").
const NORTH = 'north|северн(?:ой|ая) широт[ыа]|n|с(?:\\.? ?[ше]\\.?)?'
const SOUTH = 'south|южн(?:ой|ая) широт[ыа]|s|ю(?:\\.? ?ш\\.?)?|о\\.? ?е\\.?'
const EAST = 'east|восточн(?:ой|ая) долгот[ыа]|[eе]|в(?:\\.? ?д\\.?)?|ш\\.? ?б\\.?'
const WEST = 'west|западн(?:ой|ая) долгот[ыа]|w|з(?:\\.? ?д\\.?)?|б\\.? ?б\\.?'
const LATITUDE = 'latitude|lat|широта|ендік'
const LONGITUDE = 'longitude|long?|lng|долгота|бойлық'

const SIDE = `(${NORTH}|${SOUTH}|${EAST}|${WEST})`
const AXIS = `(?:(${LATITUDE}|${LONGITUDE})[ .:="]{0,4})?`
const IS_NEGATIVE = pattern(`^(?:${SOUTH}|${WEST})$`)
const IS_LATITUDE = pattern(`^(?:${NORTH}|${SOUTH}|${LATITUDE})$`)

const FRACTION = '[.,]\\d+'
const MINUS = '-−\\u2010-\\u2014'
const HAS_MINUS = pattern(`^[${MINUS}]`)
const DEGREES = `[${MINUS}+]?\\d{1,3}`
const SIXTIETHS = `\\d\\d?(?:${FRACTION})?`
const DEGREE_MARK = ' ?(?:[°º˚*]|deg|град\\.?)'
const MINUTE_MARK = " ?(?:['′’‘´`]|min|мин\\.?)"
const SECOND_MARK = `(?: ?(?:["″”“]|sec|сек\\.?)|${MINUTE_MARK}${MINUTE_MARK})`

/** Both angles are written alike, or "Abay 10 43.2389, 76.8897" would begin with 10° 43.2389′. */
const ANGLES = [
  `${DEGREES}${DEGREE_MARK} ?(?:\\d\\d?(?:${MINUTE_MARK} ?| )${SIXTIETHS}${SECOND_MARK}?|${SIXTIETHS}(?:${MINUTE_MARK})?)`,
  `${DEGREES}[ :-]\\d\\d?[ :-]${SIXTIETHS}`,
  `${DEGREES}[ :]\\d\\d?${FRACTION}`,
  `${DEGREES}(?:${FRACTION}(?:${DEGREE_MARK})?|${DEGREE_MARK})`,
]

/** Each angle has four groups: its axis, a side before it, its numbers and a side after it. */
const PAIRS = ANGLES.flatMap((angle) =>
  [
    [`${AXIS}()(${angle}) ?${SIDE}`, '[ ,;/]*'],
    [`${AXIS}${SIDE}:? ?(${angle})()`, '[ ,;/]*'],
    [`${AXIS}()(${angle})()`, '[ ,;/"]+'],
  ].map(([half, gap]) => pattern(`(^|[^${LETTERS}\\d])${half}${gap}${half}(?![${LETTERS}\\d°]|\\.\\d)`)),
)

/** Without one of these, numbers among words may be a house, a time or a phone number. */
const IS_UNMISTAKABLE = pattern(`[${LETTERS}°º˚]|[.,]\\d{4}`)
/** These look unmistakable, but are also Russian "from" and "at", or a floor and a door. */
const AMBIGUOUS = /[св]|^\D?\d\d?[°º][ ,]+\d\d?[°º]$/g
const SMALL_NUMBER = '(?:[0-2]?\\d|3[01])[.,]\\d\\d?(?:\\.\\d\\d)?'
/** Among words, these are hours, dates or sizes: "10.00 18.00". */
const SMALL_NUMBERS = pattern(`(?:^|[ :(])${SMALL_NUMBER}(?:[ ,;]+${SMALL_NUMBER})+(?!\\d)`)
const ANNOUNCED = /(?:^|gps|geo|coordinates|координат(?:ы|тар))[ :([]*$/i
/** WKT and GeoJSON. */
const LONGITUDE_FIRST = /point ?\([-\d. ]+\)|"coordinates" ?: ?\[/i
/** A side, a piece of a number or a view's zoom that the pair left out would change its meaning. */
const LOOSE_START = /(?:^|[ (])[nsewюз][ :]*$|\d[.,]$/i
const LOOSE_END = pattern(`^ ?(?:n|e|${SOUTH}|${WEST})(?![${LETTERS}])|^ ?[([](?:${SIDE}[ ,;/]*){1,2}[)\\]]|^,[\\d.]+z`)

const LOOKALIKES = [
  /(?:^|[^\d.]|\D\.)\d+\.\d{4,}(?!\.?\d)/,
  /\d\.\d\d+[ ,;]+-?\d{1,3}\.\d\d|\d,\d{3,}\D{1,12}\d{1,3},\d{3}/,
  pattern(`\\d(?:\\.|,\\d)\\d+ ?[°º˚]|\\d ?[°º˚] ?${SIXTIETHS}${MINUTE_MARK}|[\\d,]\\d ?° ?${SIDE}(?![${LETTERS}])`),
  pattern(`^[^${LETTERS}]*\\d(?:\\.\\d|,\\d{3})[^${LETTERS}]*$`),
  /\dd ?\d\d?m ?\d|(?:\d \d\d? \d\d?[.,]\d.{1,9}){2}|^\d\d?, \d{4,},? \d{1,3}, \d{4,}$/i,
  // Bare numbers between sides, UTM and MGRS.
  /\d[\d .]{4,12}[nsсю][ ,;]*\d[\d .]{4,12}[ewвз]\.?$|^[ns][\d .]{6,13},? ?[ew][\d .]{5,13}$/i,
  /\b\d\d? ?[c-x] \d{6}(?: ?m?e)?,? \d{7}|\b\d\d?[c-x] ?[a-z]{2} ?\d{4,5} ?\d{4,5}\b/i,
]
const HAS_WORD = pattern(`[${LETTERS}]{2}`)
const DATE = /\d\d?\.\d\d?\.\d{4}/g

export function looksLikeCoordinates(text: string): boolean {
  const undated = text.replace(DATE, '')
  const rest = HAS_WORD.test(text) ? undated.replace(SMALL_NUMBERS, '') : undated
  return LOOKALIKES.some((form) => form.test(rest))
}

/** Programs write 0, 0 where they have no position. */
export const pointAt = (lat: number, lng: number): Point | undefined =>
  Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && (lat !== 0 || lng !== 0) ? { lat, lng } : undefined

function readAngle([label, before, numbers = '', after]: (string | undefined)[]): { degrees: number; isLat?: boolean } {
  const parts = numbers.match(/\d+(?:[.,]\d+)?/g) ?? []
  const [whole = 0, minutes = 0, seconds = 0] = parts.map((part) => Number(part.replace(',', '.')))
  const size = minutes < 60 && seconds <= 60 ? whole + minutes / 60 + seconds / 3600 : Number.NaN
  const side = before || after || ''
  const axis = side || label
  return {
    degrees: HAS_MINUS.test(numbers) || IS_NEGATIVE.test(side) ? -size : size,
    isLat: axis ? IS_LATITUDE.test(axis) : undefined,
  }
}

function readPair(groups: string[], isLngFirst: boolean): Point | undefined {
  const [first, second] = [readAngle(groups.slice(0, 4)), readAngle(groups.slice(4))]
  if (first.isLat !== undefined && first.isLat === second.isLat) return undefined
  const [lat, lng] = isLngFirst || first.isLat === false || second.isLat ? [second, first] : [first, second]
  return pointAt(lat.degrees, lng.degrees)
}

/** The one pair of coordinates in a text, and what stands around it. Anything doubtful gives nothing. */
export function findCoordinates(text: string): { point: Point; before: string; after: string } | undefined {
  for (const form of PAIRS) {
    const match = form.exec(text)
    if (!match) continue
    const [all, edge = '', ...groups] = match
    const [before, after] = [text.slice(0, match.index) + edge, text.slice(match.index + all.length)]
    const isAnnounced = ANNOUNCED.test(before) || (/:[ ([]*$/.test(before) && !SMALL_NUMBERS.test(all))
    const standsAlone = isAnnounced && /^[ )\].,;]*$/.test(after)
    const hasSpacedNumbers = /^[^°º˚]*\d[ :-]\d/.test(groups[2] ?? '') && !groups[1] && !groups[3]
    if (!standsAlone && (hasSpacedNumbers || !IS_UNMISTAKABLE.test(all.replace(AMBIGUOUS, '')))) continue
    if (LOOSE_START.test(before) || LOOSE_END.test(after) || [before, after].some(looksLikeCoordinates)) continue
    const point = readPair(groups, LONGITUDE_FIRST.test(text))
    return point && { point, before, after }
  }
  return undefined
}
