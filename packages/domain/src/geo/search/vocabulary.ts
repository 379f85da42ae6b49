import { isOneTypoFrom, latinSpelling, plainSpelling, soundOf } from './spelling'

/** One line for each type of street. A typed word can mean any line that has it. In a name it means the first. */
const STREET_TYPES = [
  'street st str улица ул ulica көшесі көше rue straße calle',
  'avenue ave av проспект пр просп прс пркт пт даңғылы даңғыл даң',
  'microdistrict md mkr микрорайон мкр мкн мкрн мрн мк шағынаудан шағынауданы ықшамаудан ықшамауданы',
  'boulevard blvd bd boul бульвар бул блв бульвары желекжолы',
  'lane ln переулок пер',
  'road rd дорога',
  'highway hwy шоссе тракт трасса тасжолы',
  'square sq площадь пл алаңы алаң',
  'drive dr проезд пр прд',
  'place pl',
  'embankment quay набережная наб жағалауы',
  'alley аллея аллеясы',
  'close тупик туп',
  'court ct',
  'crescent cres',
  'terrace terr',
  'parkway pkwy',
  'saint st sainte ste sankt skt',
  'doctor dr doktor',
].map((line) => plainSpelling(line).split(' ').map(latinSpelling))

/** The first line's type. */
export const ANY_STREET = 1

/** Words that people leave out of a name, or put around an address. */
const MINOR_WORDS = new Set(
  plainSpelling(
    'the of and og de du des la le les di del der den am an im на имени им атындағы город гор қаласы қала city ' +
      'поселок пос село ауылы дом үй house no nr building жк sv nv',
  )
    .split(' ')
    .map(latinSpelling),
)

/** Short words sound too much alike, so only long ones are compared by sound. */
const LONG_WORD = 5
const keyOf = (latin: string, sound: string): string => (latin.length < LONG_WORD ? latin : sound)

const TYPES_BY_KEY = new Map<string, number>()
const LONG_TYPE_WORDS: { latin: string; type: number }[] = []
STREET_TYPES.forEach((words, line) => {
  for (const latin of words) {
    const key = keyOf(latin, soundOf(latin))
    TYPES_BY_KEY.set(key, (TYPES_BY_KEY.get(key) ?? 0) | (1 << line))
    if (latin.length >= LONG_WORD) LONG_TYPE_WORDS.push({ latin, type: 1 << line })
  }
})

/** The street types that a word can mean, one bit for each; 0 for any other word. */
export const streetTypesOf = (latin: string, sound: string): number => TYPES_BY_KEY.get(keyOf(latin, sound)) ?? 0

/** The street types that a mistyped or unfinished word could be. */
export function streetTypesLike(plain: string, isUnfinished: boolean): number {
  const typed = latinSpelling(plain)
  const isLike = (latin: string): boolean =>
    (isUnfinished && latin.startsWith(typed)) || (typed.length >= LONG_WORD && isOneTypoFrom(typed, latin, false))
  return LONG_TYPE_WORDS.reduce((types, { latin, type }) => (isLike(latin) ? types | type : types), 0)
}

export const isMinorWord = (plain: string, latin: string): boolean => plain.length === 1 || MINOR_WORDS.has(latin)
