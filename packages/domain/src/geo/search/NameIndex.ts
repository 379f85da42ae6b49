import type { GazetteerEntry } from '../gazetteerData'
import type { Point } from '../point'
import { COST, distanceCost, kindCost } from './costs'
import type { Token } from './query'
import { TermIndex } from './TermIndex'
import { isKeyWord, toWord, type Word, wordsOfName } from './words'

export interface Listing {
  entry: GazetteerEntry
  /** How far it reaches from its point: a long street is near to anyone along it. */
  reachKm: number
}

/** One of an entry's names. */
export interface Name {
  listing: Listing
  /** The same array for every name that is spelled alike. */
  words: Word[]
  /** Whether it is the name that is shown. */
  isMain: boolean
}

/** Offsets of each name's fields in one flat array. Reading them from objects is ten times slower. */
const [KEY_WORDS, TYPES, TOWN, KIND_COST, IS_CITY, LAT, LNG, REACH_KM, FIELDS_PER_NAME] = [0, 1, 2, 3, 4, 5, 6, 7, 8]

/** How many names go on to the exact comparison. */
export const SHORTLIST = 32
/** A typed number is more often a house than part of a name. */
const NUMBER_GAIN = 0.6

const countBits = (bits: number): number => (bits === 0 ? 0 : 1 + countBits(bits & (bits - 1)))

/** Narrows all names down to a few likely ones, by a rough score that is cheap enough for tens of thousands. */
export class NameIndex {
  private readonly names: Name[] = []
  private readonly firstIds = new Map<GazetteerEntry, number>()
  private readonly newFields: number[] = []
  private fields = new Float32Array(0)
  private readonly terms = new TermIndex()
  private readonly knownWords = new Map<string, Word>()
  private readonly knownNames = new Map<string, Word[]>()
  private townCount = 0
  // Scratch arrays, cleared after each search: the tokens that matched each name or town, and their scores.
  private hits = new Uint16Array(0)
  private townHits = new Uint16Array(0)
  private gains = new Float32Array(0)

  add(listing: Listing): void {
    const { entry, reachKm } = listing
    this.firstIds.set(entry, this.names.length)
    entry.names.forEach((text, index) => {
      const words = this.post(text, this.names.length)
      const types = words.reduce((all, word) => all | word.types, 0)
      this.names.push({ listing, words, isMain: index === 0 })
      this.newFields.push(words.filter(isKeyWord).length, types, entry.town ?? -1, kindCost(entry))
      this.newFields.push(Number(entry.kind === 'city'), entry.lat, entry.lng, reachKm)
    })
  }

  of(entry: GazetteerEntry): Name[] {
    const first = this.firstIds.get(entry) as number
    return this.names.slice(first, first + entry.names.length)
  }

  /** Adds the next town, and returns the words of each of its names. */
  addTown(names: string[]): Word[][] {
    const id = ~this.townCount++
    return names.map((name) => this.post(name, id))
  }

  async seal(): Promise<void> {
    this.knownWords.clear()
    this.knownNames.clear()
    await this.terms.seal()
    this.fields = new Float32Array(this.newFields)
    this.newFields.length = 0
    this.hits = new Uint16Array(this.names.length)
    this.gains = new Float32Array(this.names.length)
    this.townHits = new Uint16Array(this.townCount)
  }

  shortlist(tokens: Token[], kmTo: (point: Point) => number): Name[] {
    const { hits, gains, townHits, fields } = this
    const field = (id: number, which: number): number => fields[id * FIELDS_PER_NAME + which] as number
    const typedTypes = tokens.reduce((all, token) => all | token.types, 0)
    let best: { id: number; cost: number }[] = []
    let cutOff = Infinity
    const trim = (): void => {
      best = best.sort((a, b) => a.cost - b.cost).slice(0, SHORTLIST)
      cutOff = best[SHORTLIST - 1]?.cost ?? Infinity
    }
    for (const id of this.collectHits(tokens)) {
      const ownHits = hits[id] as number
      const town = field(id, TOWN)
      const types = field(id, TYPES)
      const inTown = town < 0 ? 0 : (townHits[town] as number) & ~ownHits
      let cost =
        field(id, KIND_COST) +
        Math.max(0, field(id, KEY_WORDS) - countBits(ownHits)) * COST.missingWord +
        (typedTypes && !(typedTypes & types) ? (types ? COST.wrongType : COST.extraType) : 0) -
        countBits(inTown) * (COST.unknownWord - COST.widerTown) -
        (gains[id] as number)
      hits[id] = 0
      gains[id] = 0
      if (cost >= cutOff) continue
      const km = kmTo({ lat: field(id, LAT), lng: field(id, LNG) })
      cost += distanceCost(Math.max(0, km - field(id, REACH_KM)), field(id, IS_CITY) === 1)
      if (cost < cutOff && best.push({ id, cost }) === 2 * SHORTLIST) trim()
    }
    townHits.fill(0)
    trim()
    return best.map(({ id }) => this.names[id] as Name)
  }

  private collectHits(tokens: Token[]): number[] {
    const { hits, gains, townHits } = this
    const hitNames: number[] = []
    tokens.forEach((token, index) => {
      const bit = 1 << index
      const fullGain = token.role === 'name' || tokens.length === 1 ? COST.unknownWord : NUMBER_GAIN
      this.terms.find(token, (id, cost) => {
        if (id < 0) {
          if (cost <= COST.typo && token.role === 'name') townHits[~id] = (townHits[~id] as number) | bit
        } else if (!((hits[id] as number) & bit)) {
          if (hits[id] === 0) hitNames.push(id)
          hits[id] = (hits[id] as number) | bit
          gains[id] = (gains[id] as number) + Math.max(0, fullGain - cost)
        }
      })
    })
    return hitNames
  }

  /** Towns are kept in the same term index as names, under negative ids. */
  private post(text: string, id: number): Word[] {
    const wordFor = (plain: string): Word => {
      const word = this.knownWords.get(plain) ?? toWord(plain)
      this.knownWords.set(plain, word)
      return word
    }
    const words = this.knownNames.get(text) ?? wordsOfName(text, wordFor)
    this.knownNames.set(text, words)
    for (const { plain, sound } of words.filter(isKeyWord)) {
      this.terms.add(plain, id)
      if (sound !== plain && sound !== '') this.terms.add(sound, id)
    }
    return words
  }
}
