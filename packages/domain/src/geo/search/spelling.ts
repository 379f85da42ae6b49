const pairs = (table: string): Record<string, string> =>
  Object.fromEntries(table.split(' ').map((pair) => [pair.charAt(0), pair.slice(1)]))

/** Letters that Unicode does not decompose, as they are typed on a plain English or Russian keyboard. */
const PLAIN_LETTERS = pairs('øo æae œoe ßss đd ðd þth łl ıi əa ħh әа ғг қк ңн өо ұу үу һх іи єе ґг ҳх ҷч')
const HAS_PLAIN_FORM = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g')

const LATIN_FOR_CYRILLIC = pairs(
  'аa бb вv гg дd еe жzh зz иi кk лl мm нn оo пp рr сs тt уu фf хh цts чch шsh щsh ъ ыi ь эe юiu яia јj љl њn ђdj ћch џdzh',
)

/** Where spellings of one sound differ between languages and romanisations, in the order applied. */
const SAME_SOUNDS: [RegExp, string][] = [
  [/w/g, 'v'],
  [/kh/g, 'h'],
  [/shch|sch|sh/g, 'w'],
  [/d?zh/g, 'Z'],
  [/t?ch/g, 'C'],
  [/c(?=[eiy])|t[sz]/g, 's'],
  [/[cq]/g, 'k'],
  [/x/g, 'ks'],
  [/ph/g, 'f'],
  [/tb/g, 'tp'],
  [/([gt])h/g, '$1'],
  [/[yj]/g, 'i'],
  [/i+e/g, 'e'],
  [/([aou])e+/g, '$1'],
  [/(.)\1+/g, '$1'],
]

export const hasCyrillic = (text: string): boolean => /[\u0400-\u04ff]/.test(text)

/** Lower case without diacritics, in the text's own alphabet: "Sølvgade" is "solvgade", "Төле" is "толе". */
export const plainSpelling = (text: string): string =>
  text
    .replace(/№/g, ' ')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\u00ad\u200b-\u200f]/g, '')
    .replace(HAS_PLAIN_FORM, (letter) => PLAIN_LETTERS[letter] ?? letter)

const LATIN_BY_CODE = new Map(Object.entries(LATIN_FOR_CYRILLIC).map(([from, to]) => [from.charCodeAt(0), to]))

export function latinSpelling(plain: string): string {
  if (!hasCyrillic(plain)) return plain
  let latin = ''
  for (let at = 0; at < plain.length; at++) latin += LATIN_BY_CODE.get(plain.charCodeAt(at)) ?? plain.charAt(at)
  return latin
}

const ENGLISH_FOR_CYRILLIC = { ...LATIN_FOR_CYRILLIC, ...pairs('ёyo йy хkh щshch ыy юyu яya') }

/** A name as English maps write it: "Шымкент" is "Shymkent". */
export const romanise = (name: string): string =>
  name.replace(/[\u0400-\u04ff]/g, (letter) => {
    const small = letter.toLowerCase()
    const latin = ENGLISH_FOR_CYRILLIC[small] ?? latinSpelling(plainSpelling(small))
    return letter === small ? latin : latin.charAt(0).toUpperCase() + latin.slice(1)
  })

/** One key for the ways to spell a word: "джандосова" and "zhandosova", "solvgade" and "soelvgade". */
export const soundOf = (plain: string): string =>
  SAME_SOUNDS.reduce((word, [spellings, sound]) => word.replace(spellings, sound), latinSpelling(plain))

/** Whether `typed` is `word`, or with `asPrefix` its start, but for one wrong, missing, extra or swapped letter. */
export function isOneTypoFrom(typed: string, word: string, asPrefix: boolean): boolean {
  if (typed.length > word.length + 1 || (!asPrefix && word.length > typed.length + 1)) return false
  let at = 0
  while (at < typed.length && typed[at] === word[at]) at++
  const restAgrees = (inTyped: number, inWord: number): boolean =>
    (asPrefix || typed.length - inTyped === word.length - inWord) && word.startsWith(typed.slice(inTyped), inWord)
  return (
    restAgrees(at + 1, at + 1) ||
    restAgrees(at + 1, at) ||
    restAgrees(at, at + 1) ||
    (typed[at] === word[at + 1] && typed[at + 1] === word[at] && restAgrees(at + 2, at + 2))
  )
}
