import { COST, MIN_SHORTENED_LENGTH, MIN_TYPO_LENGTH } from './costs'
import { forEachInSlices } from './pace'
import type { Token } from './query'

/** A run of the sorted terms, from `from` up to but not including `to`. */
type Run = [from: number, to: number]

const AFTER_EVERY_LETTER = '\uffff'

/** Which ids hold each word. The terms are sorted, so that they can be walked like a trie at no cost in memory. */
export class TermIndex {
  private readonly idsByTerm = new Map<string, number[]>()
  private readonly terms: string[] = []
  private readonly ids: number[][] = []

  add(term: string, id: number): void {
    const ids = this.idsByTerm.get(term)
    if (!ids) this.idsByTerm.set(term, [id])
    else if (ids[ids.length - 1] !== id) ids.push(id)
  }

  /** Call once, after the last `add`. It sorts in batches, since one large sort would hold up everything else. */
  async seal(): Promise<void> {
    const batches = new Map<string, string[]>()
    await forEachInSlices(this.idsByTerm.keys(), (term) => {
      const start = term.slice(0, 2)
      if (!batches.get(start)?.push(term)) batches.set(start, [term])
    })
    await forEachInSlices([...batches.keys()].sort(), (start) => {
      for (const term of batches.get(start)?.sort() ?? []) {
        this.terms.push(term)
        this.ids.push(this.idsByTerm.get(term) ?? [])
      }
    })
    this.idsByTerm.clear()
  }

  /** Reports the ids of each term that the token could mean, likeliest first. */
  find(token: Token, report: (ids: number[], cost: number) => void): void {
    const spellings = [...new Set([token.plain, token.sound, token.otherSound])].filter((text) => text !== '')
    const all: Run = [0, this.terms.length]
    const visit = ([from, to]: Run, cost: number): void => {
      for (let index = from; index < to; index++) report(this.ids[index] as number[], cost)
    }
    const visitExact = (text: string, within: Run, cost: number): void => {
      const index = this.firstFrom(text, within)
      if (this.terms[index] === text) visit([index, index + 1], cost)
    }
    for (const text of spellings) visitExact(text, all, 0)
    if (token.role === 'number' || (token.role !== 'name' && !token.isUnfinished)) return
    if (token.isUnfinished || token.plain.length >= MIN_SHORTENED_LENGTH) {
      const cost = token.isUnfinished ? COST.unfinishedWord : COST.shortenedWord
      for (const text of spellings) visit(this.startingWith(text, all), cost)
    }
    if (token.role !== 'name') return
    const typos = spellings.filter((text) => text.length >= MIN_TYPO_LENGTH - 1).flatMap((text) => this.typosOf(text))
    for (const [text, within] of typos) visitExact(text, within, COST.typo)
    // The first of two words that were typed as one.
    for (const text of spellings) {
      for (let length = MIN_SHORTENED_LENGTH; length < text.length; length++) {
        visitExact(text.slice(0, length), all, COST.typo)
      }
    }
    if (!token.isUnfinished || token.sound.length < MIN_TYPO_LENGTH) return
    for (const [text, within] of typos) visit(this.startingWith(text, within), COST.unfinishedWithTypo)
  }

  /** What the text would be without one typo, trying only letters that some term has there, and where to look. */
  private typosOf(text: string): [string, Run][] {
    const typos: [string, Run][] = []
    let run: Run = [0, this.terms.length]
    for (let at = 0; at <= text.length && run[0] < run[1]; at++) {
      const start = text.slice(0, at)
      if (at < text.length) typos.push([start + text.slice(at + 1), run])
      if (at + 1 < text.length) typos.push([start + text[at + 1] + text[at] + text.slice(at + 2), run])
      for (let index = run[0]; index < run[1]; ) {
        const longer = (this.terms[index] as string).slice(0, at + 1)
        const branch: Run = [index, longer === start ? index + 1 : this.startingWith(longer, [index, run[1]])[1]]
        typos.push([longer + text.slice(at), branch], [longer + text.slice(at + 1), branch])
        index = branch[1]
      }
      run = this.startingWith(text.slice(0, at + 1), run)
    }
    return typos
  }

  private startingWith(start: string, within: Run): Run {
    const from = this.firstFrom(start, within)
    if (!this.terms[from]?.startsWith(start)) return [from, from]
    return [from, this.firstFrom(start + AFTER_EVERY_LETTER, [from, within[1]])]
  }

  private firstFrom(text: string, [from, to]: Run): number {
    while (from < to) {
      const middle = (from + to) >>> 1
      if ((this.terms[middle] as string) < text) from = middle + 1
      else to = middle
    }
    return from
  }
}
