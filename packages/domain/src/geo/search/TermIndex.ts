import { COST, MIN_SHORTENED_LENGTH, MIN_TYPO_LENGTH } from './costs'
import { forEachInSlices } from './pace'
import type { Token } from './query'

/** The sorted terms from `from` up to but not including `to`, which share their first `depth` letters. */
interface Run {
  from: number
  to: number
  depth: number
}

const END_OF_TERM = 0

/** Which ids hold each word. The terms are sorted, so that they can be walked like a trie. */
export class TermIndex {
  private readonly idsByTerm = new Map<string, number[]>()
  /** All terms end to end, and where each starts: far quicker to search than scattered strings. */
  private letters = new Uint16Array(0)
  private readonly starts: number[] = []
  /** The ids of all terms in the same order, and where each term's start. */
  private readonly ids: number[] = []
  private readonly idStarts: number[] = [0]

  add(term: string, id: number): void {
    const ids = this.idsByTerm.get(term)
    if (!ids) this.idsByTerm.set(term, [id])
    else if (ids[ids.length - 1] !== id) ids.push(id)
  }

  /** Call once, after the last `add`. It sorts in batches, since one large sort would hold up everything else. */
  async seal(): Promise<void> {
    const batches = new Map<string, string[]>()
    let [size, filled] = [0, 0]
    await forEachInSlices(this.idsByTerm.keys(), (term) => {
      size += term.length + 1
      const start = term.slice(0, 2)
      if (!batches.get(start)?.push(term)) batches.set(start, [term])
    })
    this.letters = new Uint16Array(size)
    await forEachInSlices([...batches.keys()].sort(), (start) => {
      for (const term of batches.get(start)?.sort() ?? []) {
        this.starts.push(filled)
        for (let at = 0; at < term.length; at++) this.letters[filled++] = term.charCodeAt(at)
        this.letters[filled++] = END_OF_TERM
        for (const id of this.idsByTerm.get(term) ?? []) this.ids.push(id)
        this.idStarts.push(this.ids.length)
      }
    })
    this.idsByTerm.clear()
  }

  /** Reports the ids of each term that the token could mean, likeliest first. */
  find(token: Token, report: (id: number, cost: number) => void): void {
    const spellings = [...new Set([token.plain, token.sound, token.otherSound])].filter((text) => text !== '')
    const all: Run = { from: 0, to: this.starts.length, depth: 0 }
    const reportTerms = (from: number, to: number, cost: number): void => {
      const end = this.idStarts[to] as number
      for (let at = this.idStarts[from] as number; at < end; at++) report(this.ids[at] as number, cost)
    }
    const reportWhole = (runs: Run[], cost: number): void => {
      for (const { from, depth } of runs)
        if (this.letterOf(from, depth) === END_OF_TERM) reportTerms(from, from + 1, cost)
    }
    const reportLonger = (runs: Run[], cost: number): void => {
      for (const { from, to } of runs) reportTerms(from, to, cost)
    }
    const asTyped = spellings.flatMap((text) => this.follow(all, text, 0) ?? [])
    reportWhole(asTyped, 0)
    if (token.role === 'number') return
    if (token.isUnfinished) reportLonger(asTyped, COST.unfinishedWord)
    if (token.role !== 'name' || token.plain.length < MIN_SHORTENED_LENGTH) return
    if (!token.isUnfinished) reportLonger(asTyped, COST.shortenedWord)
    const typos: Run[] = []
    const firstWords: Run[] = []
    for (const text of spellings) {
      for (let run: Run | undefined = all; run; run = this.narrow(run, text.charCodeAt(run.depth))) {
        if (run.depth >= MIN_SHORTENED_LENGTH) firstWords.push(run)
        this.addTyposAt(run, text, typos)
        if (run.depth === text.length) break
      }
    }
    // A term that starts the token may be the first of two words that were typed as one.
    reportWhole([...typos, ...firstWords], COST.typo)
    if (token.isUnfinished && token.sound.length >= MIN_TYPO_LENGTH) reportLonger(typos, COST.unfinishedWithTypo)
  }

  /** Adds where the text leads if its typo is the letter after those that the run shares. */
  private addTyposAt(run: Run, text: string, typos: Run[]): void {
    const at = run.depth
    const add = (found: Run | undefined): void => {
      if (found) typos.push(found)
    }
    if (at < text.length) add(this.follow(run, text, at + 1))
    if (at + 1 < text.length) add(this.follow(run, text.charAt(at + 1) + text.charAt(at) + text.slice(at + 2), 0))
    for (let from = run.from; from < run.to; ) {
      const letter = this.letterOf(from, at)
      const branch = { from, to: this.firstFrom(letter + 1, at, from, run.to), depth: at + 1 }
      from = branch.to
      if (letter === END_OF_TERM) continue
      add(this.follow(branch, text, at))
      if (at < text.length && letter !== text.charCodeAt(at)) add(this.follow(branch, text, at + 1))
    }
  }

  /** The terms of a run that go on as the text does from `start`. */
  private follow(within: Run, text: string, start: number): Run | undefined {
    let run: Run | undefined = within
    for (let at = start; run && at < text.length; at++) run = this.narrow(run, text.charCodeAt(at))
    return run
  }

  private narrow({ from, to, depth }: Run, letter: number): Run | undefined {
    const first = this.firstFrom(letter, depth, from, to)
    if (first === to || this.letterOf(first, depth) !== letter) return undefined
    return { from: first, to: this.firstFrom(letter + 1, depth, first + 1, to), depth: depth + 1 }
  }

  private firstFrom(letter: number, depth: number, from: number, to: number): number {
    while (from < to) {
      const middle = (from + to) >>> 1
      if (this.letterOf(middle, depth) < letter) from = middle + 1
      else to = middle
    }
    return from
  }

  private letterOf(term: number, depth: number): number {
    return this.letters[(this.starts[term] as number) + depth] as number
  }
}
