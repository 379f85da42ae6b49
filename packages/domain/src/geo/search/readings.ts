import { COST } from './costs'
import { readHouse, type TypedHouse } from './matchHouse'
import { matchName, type NameMatch, wordCost } from './matchName'
import type { NamedStreet } from './matchStreetOf'
import type { Name } from './NameIndex'
import { maskOf, type Token } from './query'
import type { Word } from './words'

function remembered<Key, Value>(find: (key: Key) => Value): (key: Key) => Value {
  const known = new Map<Key, Value>()
  return (key) => {
    if (!known.has(key)) known.set(key, find(key))
    return known.get(key) as Value
  }
}

function townCost(token: Token, townNames: Word[][]): number {
  let best = Infinity
  townNames.forEach((words, index) => {
    for (const word of words) best = Math.min(best, wordCost(token, word) + (index === 0 ? 0 : COST.widerTown))
  })
  return best
}

/** What one search's tokens could be. Each is worked out once, since most names share a town and leave the same tokens. */
export interface Readings {
  asName(words: Word[]): NameMatch | undefined
  asHouse(used: number): TypedHouse | undefined
  asStreets(used: number): NamedStreet[]
  /** The cost of the token at an index as a word of one of a town's names. */
  asTown(townNames: Word[][]): (index: number) => number
}

export function readingsOf(tokens: Token[], shortlist: Name[]): Readings {
  const asName = remembered((words: Word[]) => matchName(tokens, words))
  const nameTokens = maskOf(tokens, ({ role }) => role === 'name')
  const streetsAmong = (used: number): NamedStreet[] => {
    const spare = tokens.filter((_, index) => nameTokens & ~used & (1 << index))
    // A place may be named after its street, and then the same word is typed twice.
    const likeSpare = maskOf(tokens, ({ plain }) => spare.some((token) => token.plain === plain))
    const streets: NamedStreet[] = []
    for (const { listing, words } of shortlist) {
      const isTyped = listing.entry.kind === 'street' && (asName(words)?.used ?? 0) & likeSpare
      const named = isTyped && matchName(tokens, words, used)
      if (named) streets.push({ listing, named })
    }
    return streets
  }
  const asTown = (townNames: Word[][]): ((index: number) => number) => {
    const costs: number[] = []
    return (index) => {
      costs[index] ??= townCost(tokens[index] as Token, townNames)
      return costs[index]
    }
  }
  return {
    asName,
    asHouse: remembered((used) => readHouse(tokens, used)),
    asStreets: remembered((used) => (nameTokens & ~used ? streetsAmong(used) : [])),
    asTown: remembered(asTown),
  }
}
