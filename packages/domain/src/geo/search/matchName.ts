import { COST, MIN_SHORTENED_LENGTH, MIN_TYPO_LENGTH } from './costs'
import type { Token } from './query'
import { isOneTypoFrom } from './spelling'
import { isKeyWord, type Word } from './words'

/** The cost of reading a token as a word; Infinity if it cannot be. */
export function wordCost(token: Token, word: Word): number {
  const { plain, sound } = token
  if (word.role === 'number' || token.role === 'number') return sound === word.sound ? 0 : Infinity
  if (plain === word.plain || token.types & word.types) return 0
  if (sound === word.sound || token.otherSound === word.sound) return COST.otherSpelling
  if (token.likeTypes & word.types) return COST.extraType
  if (word.plain.startsWith(plain) || (2 * sound.length >= plain.length && word.sound.startsWith(sound))) {
    const spelling = word.plain.startsWith(plain) ? 0 : COST.otherSpelling
    if (token.isUnfinished) return COST.unfinishedWord + spelling
    if (token.role === 'name' && plain.length >= MIN_SHORTENED_LENGTH) return COST.shortenedWord + spelling
  }
  if (token.role !== 'name' || Math.max(plain.length, word.plain.length) < MIN_TYPO_LENGTH) return Infinity
  if (isOneTypoFrom(plain, word.plain, false)) return COST.typo
  if (sound.length < MIN_TYPO_LENGTH) return Infinity
  if (isOneTypoFrom(sound, word.sound, false)) return COST.typo + COST.otherSpelling
  const isStart =
    token.isUnfinished && (isOneTypoFrom(plain, word.plain, true) || isOneTypoFrom(sound, word.sound, true))
  return isStart ? COST.unfinishedWithTypo : Infinity
}

/** Whether two words were written as one: "Толеби", "Hauptstraße". */
const isJoined = (whole: Word, first: Word, second: Word | undefined): boolean =>
  second !== undefined &&
  second.role !== 'number' &&
  whole.plain.length > first.plain.length &&
  (whole.plain === first.plain + second.plain || whole.sound === first.sound + second.sound)

export interface NameMatch {
  cost: number
  /** A bitmask of the tokens that the name matches. */
  used: number
  /** The name's street types that were not typed. */
  missingTypes: number
  /** One of the name's key words was not typed. */
  isPartial: boolean
}

interface Pairing {
  cost: number
  token: number
  tokenCount: number
  wordCount: number
  isInitial: boolean
}

/** "Б." stands for "Большой", "М." for "Мухтара", and "Ст." for "Старая". */
const isInitial = ({ plain, sound, role }: Token, word: Word): boolean =>
  role !== 'number' &&
  word.role === 'name' &&
  (plain.length === 1 || plain === 'ст' || plain === 'ср') &&
  (word.plain.startsWith(plain) || (sound !== '' && word.sound.startsWith(sound)))

function bestPairing(tokens: Token[], used: number, word: Word, nextWord: Word | undefined): Pairing | undefined {
  let best: Pairing | undefined
  const offer = (cost: number, token: number, tokenCount: number, wordCount: number): void => {
    if (cost < (best?.cost ?? Infinity)) best = { cost, token, tokenCount, wordCount, isInitial: false }
  }
  tokens.forEach((token, index) => {
    if (used & (1 << index) || token.isHouse) return
    if (token.isBound && !((used << 1) & (1 << index))) return
    const cost = wordCost(token, word)
    if (word.role !== 'minor' || cost <= COST.unfinishedWord) offer(cost, index, 1, 1)
    if (!(used & (2 << index)) && isJoined(word, token, tokens[index + 1])) offer(COST.joinedWords, index, 2, 1)
    if (isJoined(token, word, nextWord)) offer(COST.joinedWords, index, 1, 2)
  })
  if (best) return best
  const initial = tokens.findIndex((token, index) => !(used & (1 << index)) && !token.isBound && isInitial(token, word))
  return initial < 0 ? undefined : { cost: COST.initial, token: initial, tokenCount: 1, wordCount: 1, isInitial: true }
}

/** A number is part of a name when it stands beside the rest: in "Самал 2 5" the 5 is a house, not "Самал-5". */
function strayNumberCost(tokens: Token[], used: number, hasNameWord: boolean): number {
  const firstNumber = tokens.find((token) => token.role === 'number' && !token.isHouse)
  return tokens.reduce((cost, token, index) => {
    if (token.role !== 'number' || !(used & (1 << index))) return cost
    const isBeside = (other: number): boolean => tokens[other]?.part === token.part && (used & (1 << other)) !== 0
    if (!isBeside(index - 1) && !isBeside(index + 1)) return cost + COST.strayNumberInName
    // "5 мкр 12" is house 12 of the fifth microdistrict.
    const isSecond = !hasNameWord && token !== firstNumber && tokens[index - 2] === firstNumber
    return cost + (isSecond && firstNumber?.part === token.part ? COST.strayNumberInName : 0)
  }, 0)
}

/** Pairs a name's words with the unused tokens, in any order. There is no match unless a key word was typed. */
export function matchName(tokens: Token[], words: Word[], used = 0): NameMatch | undefined {
  const match: NameMatch = { cost: 0, used, missingTypes: 0, isPartial: false }
  let lastKeyToken = -1
  let hasTypedName = false
  for (let index = 0; index < words.length; ) {
    const word = words[index] as Word
    const pairing = bestPairing(tokens, match.used, word, words[index + 1])
    index += pairing?.wordCount ?? 1
    if (!pairing) {
      match.cost += isKeyWord(word) ? COST.missingWord : COST.missingMinorWord
      match.missingTypes |= word.types
      match.isPartial ||= isKeyWord(word)
      continue
    }
    match.cost += pairing.cost
    match.used |= ((1 << pairing.tokenCount) - 1) << pairing.token
    if (pairing.isInitial || (!isKeyWord(word) && pairing.wordCount === 1)) continue
    if (pairing.token < lastKeyToken)
      match.cost += word.role === 'number' ? COST.strayNumberInName : COST.wordsOutOfOrder
    lastKeyToken = pairing.token
    hasTypedName ||= word.role !== 'number'
  }
  const hasNameWord = words.some(({ role }) => role === 'name')
  if (lastKeyToken < 0 || (hasNameWord && !hasTypedName)) return undefined
  match.cost += strayNumberCost(tokens, match.used, hasNameWord)
  return match
}
