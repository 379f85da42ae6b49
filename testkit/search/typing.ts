// How people write, modelled without any of the matcher's tables, so that a gap in those shows as a miss.
import type { Random } from '../random'

const TYPE_SPELLINGS = [
  ['улица', 'ул.', 'ул', 'көшесі', 'к-сі', 'street', 'st', 'str.', 'st.'],
  ['проспект', 'пр.', 'пр-т', 'просп.', 'прс.', 'даңғылы', 'avenue', 'ave', 'av.'],
  ['микрорайон', 'мкр', 'мкр.', 'мкн', 'мкн.', 'мкр-н', 'шағын ауданы', 'ш/а', 'microdistrict'],
  ['бульвар', 'б-р', 'бул.', 'boulevard', 'blvd', 'bd'],
  ['переулок', 'пер.', 'lane', 'ln'],
  ['road', 'rd', 'rd.'],
]

export const isCyrillic = (text: string): boolean => /\p{Script=Cyrillic}/u.test(text)

/** A street's name apart from its type word, and the other ways to write that word. */
export function splitType(street: string): { name: string; types: string[] } {
  const words = street.replace(/\.(?=\p{L}{3})/gu, '. ').split(/[ ,]+/)
  const spellingsOf = (word: string): string[] | undefined =>
    TYPE_SPELLINGS.find((line) => line.includes(word.toLowerCase()))
  const type = [words[0] ?? '', words.at(-1) ?? ''].find(spellingsOf)
  if (!type || words.length === 1) return { name: street, types: [] }
  return { name: words.filter((word) => word !== type).join(' '), types: spellingsOf(type) ?? [] }
}

function rewriter(table: string): (text: string) => string {
  const pairs = new Map(table.split(' ').map((pair) => pair.split('=') as [string, string]))
  const pattern = new RegExp([...pairs.keys()].sort((a, b) => b.length - a.length).join('|'), 'g')
  return (text) => text.toLowerCase().replace(pattern, (found) => pairs.get(found) ?? found)
}

const COMMON =
  'а=a б=b в=v г=g д=d е=e з=z и=i к=k л=l м=m н=n о=o п=p р=r с=s т=t у=u ф=f ч=ch ш=sh ы=y э=e ъ= ә=a ғ=g ң=n ө=o ұ=u ү=u і=i'
/** Three ways to write Cyrillic in Latin letters: that of passports, of English-language maps and of chats. */
export const ROMANISATIONS = [
  rewriter(`${COMMON} ё=e ж=zh й=i х=kh ц=ts щ=shch ь= ю=iu я=ia қ=k`),
  rewriter(`${COMMON} ае=aye ое=oye ё=yo ж=zh й=y х=kh ц=ts щ=shch ь=' ю=yu я=ya қ=q`),
  rewriter(`${COMMON} ё=e дж=dj ж=j й=y х=h ц=c щ=sch ь= ю=yu я=ya кс=x қ=q`),
]

export const withoutDiacritics = (text: string): string =>
  rewriter('ø=o æ=ae ß=ss œ=oe')(text).normalize('NFD').replace(/\p{M}/gu, '')
export const spellOutDiacritics = rewriter('ø=oe æ=ae å=aa ä=ae ö=oe ü=ue ß=ss')

const cyrillicLetters = rewriter(
  'sch=ш sh=ш ch=ч zh=ж kh=х ph=ф th=т ce=се ci=си ya=я yu=ю qu=к a=а b=б c=к d=д e=е f=ф g=г h=х i=и j=й k=к l=л m=м n=н o=о p=п q=к r=р s=с t=т u=у v=в w=в x=кс y=и z=з',
)
/** Letter by letter, as someone copies a sign, not as the name is pronounced. */
export const inCyrillic = (text: string): string => cyrillicLetters(withoutDiacritics(text))

export const onRussianKeyboard = rewriter('ә=а ғ=г қ=к ң=н ө=о ұ=у ү=у һ=х і=и')
const KAZAKH_FOR: Record<string, string> = { а: 'ә', г: 'ғ', к: 'қ', н: 'ң', о: 'ө', у: 'ұ', и: 'і' }
/** The reverse case: the map has Russian letters, and the person types Kazakh ones. */
export const withKazakhLetters = (text: string, random: Random): string =>
  text.replace(/[агкноуи]/g, (letter) => (random.next() < 0.4 ? (KAZAKH_FOR[letter] ?? letter) : letter))

/** One wrong, missing, extra or swapped letter anywhere in the longest word, if that has five letters. */
export function withTypo(text: string, random: Random): string | undefined {
  const word = (text.match(/\p{L}+/gu) ?? []).reduce((a, b) => (b.length > a.length ? b : a), '')
  if (word.length < 5) return undefined
  const letter = random.pick([...(isCyrillic(word) ? 'абвгдежзийклмнопрстуфхцчшыьэюя' : 'abcdefghijklmnopqrstuvwxyz')])
  const at = random.below(word.length)
  const [before, here, next, after] = [word.slice(0, at), word.charAt(at), word.charAt(at + 1), word.slice(at + 2)]
  const typed = before + random.pick([letter + next, next, letter + here + next, next + here]) + after
  return typed === word ? undefined : text.replace(word, typed)
}

const OTHER_ALPHABET = rewriter('а=a б=b в=v г=g д=d е=e a=а b=б d=д e=е c=с')
export const inOtherAlphabet = (number: string): string => OTHER_ALPHABET(number)
