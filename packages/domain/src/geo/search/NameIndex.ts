import { COST } from './costs'
import type { Token } from './query'
import { TermIndex } from './TermIndex'
import { isKeyWord, toWord, type Word, wordsOfName } from './words'

/** One of the names of something. */
export interface Name<Owner> {
  owner: Owner
  words: Word[]
  /** Whether it is the name that is shown. */
  isMain: boolean
}

export interface Owned {
  town?: number
}

/** How many names go on to the exact comparison. */
const SHORTLIST = 32
/** A typed number is more often a house than part of a name. */
const NUMBER_GAIN = 0.6

const countBits = (bits: number): number => (bits === 0 ? 0 : 1 + countBits(bits & (bits - 1)))

/** Narrows all names down to a few likely ones, by a rough score that is cheap enough for tens of thousands. */
export class NameIndex<Owner extends Owned> {
  private readonly names: (Name<Owner> & { keyWords: number; types: number })[] = []
  private readonly terms = new TermIndex()
  private readonly knownWords = new Map<string, Word>()
  private townCount = 0
  // Working space, wiped after each search: the tokens that hit each name or town, and what they gained it.
  private hits = new Uint16Array(0)
  private townHits = new Uint16Array(0)
  private gains = new Float32Array(0)

  addName(text: string, owner: Owner, isMain: boolean): void {
    const words = this.post(text, this.names.length)
    const types = words.reduce((all, word) => all | word.types, 0)
    this.names.push({ owner, words, isMain, types, keyWords: words.filter(isKeyWord).length })
  }

  /** Takes the next town, and gives the words of each of its names. */
  addTown(names: string[]): Word[][] {
    const id = ~this.townCount++
    return names.map((name) => this.post(name, id))
  }

  async seal(): Promise<void> {
    this.knownWords.clear()
    await this.terms.seal()
    this.hits = new Uint16Array(this.names.length)
    this.gains = new Float32Array(this.names.length)
    this.townHits = new Uint16Array(this.townCount)
  }

  shortlist(tokens: Token[], standingOf: (owner: Owner) => number): Name<Owner>[] {
    const { hits, gains, townHits } = this
    const typedTypes = tokens.reduce((all, token) => all | token.types, 0)
    let best: { name: Name<Owner>; cost: number }[] = []
    let cutOff = Infinity
    const trim = (): void => {
      best = best.sort((a, b) => a.cost - b.cost).slice(0, SHORTLIST)
      cutOff = best[SHORTLIST - 1]?.cost ?? Infinity
    }
    for (const id of this.collectHits(tokens)) {
      const name = this.names[id] as (typeof this.names)[number]
      const ownHits = hits[id] as number
      const inTown = name.owner.town === undefined ? 0 : (townHits[name.owner.town] as number) & ~ownHits
      const textCost =
        Math.max(0, name.keyWords - countBits(ownHits)) * COST.missingWord +
        (typedTypes && !(typedTypes & name.types) ? (name.types ? COST.wrongType : COST.extraType) : 0) -
        countBits(inTown) * (COST.unknownWord - COST.widerTown) -
        (gains[id] as number)
      hits[id] = 0
      gains[id] = 0
      const cost = textCost + standingOf(name.owner)
      if (cost < cutOff && best.push({ name, cost }) === 2 * SHORTLIST) trim()
    }
    townHits.fill(0)
    trim()
    return best.map(({ name }) => name)
  }

  private collectHits(tokens: Token[]): number[] {
    const { hits, gains, townHits } = this
    const hitNames: number[] = []
    tokens.forEach((token, index) => {
      const bit = 1 << index
      const fullGain = token.role === 'name' || tokens.length === 1 ? COST.unknownWord : NUMBER_GAIN
      this.terms.find(token, (ids, cost) => {
        for (const id of ids) {
          if (id < 0) {
            if (cost <= COST.typo && token.role === 'name') townHits[~id] = (townHits[~id] as number) | bit
          } else if (!((hits[id] as number) & bit)) {
            if (hits[id] === 0) hitNames.push(id)
            hits[id] = (hits[id] as number) | bit
            gains[id] = (gains[id] as number) + Math.max(0, fullGain - cost)
          }
        }
      })
    })
    return hitNames
  }

  /** Towns share the terms with names, under negative ids. */
  private post(text: string, id: number): Word[] {
    const words = wordsOfName(text, (plain) => {
      const word = this.knownWords.get(plain) ?? toWord(plain)
      this.knownWords.set(plain, word)
      return word
    })
    for (const { plain, sound } of words.filter(isKeyWord)) {
      this.terms.add(plain, id)
      if (sound !== plain && sound !== '') this.terms.add(sound, id)
    }
    return words
  }
}
