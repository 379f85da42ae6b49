import { COST, MIN_SHORTENED_LENGTH, MIN_TYPO_LENGTH } from './costs'
import { forEachInSlices } from './forEachInSlices'
import type { Token } from './query'
import { NO_NODE, ROOT, Trie } from './Trie'

type Report = (id: number, cost: number) => void

/** An inverted index from each word to the ids that contain it. */
export class TermIndex {
  private readonly idsByTerm = new Map<string, number[]>()
  private trie = new Trie()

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
    const sorted: string[] = []
    await forEachInSlices([...batches.keys()].sort(), (start) => {
      for (const term of batches.get(start)?.sort() ?? []) sorted.push(term)
    })
    this.trie = await Trie.from(sorted, (term) => this.idsByTerm.get(term) ?? [])
    this.idsByTerm.clear()
  }

  /** Reports the ids of each term that the token could mean, likeliest first. */
  find(token: Token, report: Report): void {
    const { trie } = this
    const spellings = [token.plain, token.sound, token.otherSound].filter(
      (text, index, all) => text !== '' && all.indexOf(text) === index,
    )
    const asTyped = spellings.map((text) => trie.follow(ROOT, text, 0))
    this.reportIds(asTyped, 'whole', 0, report)
    if (token.role === 'number') return
    if (token.isUnfinished) this.reportIds(asTyped, 'longer', COST.unfinishedWord, report)
    if (token.role !== 'name' || token.plain.length < MIN_SHORTENED_LENGTH) return
    if (!token.isUnfinished) this.reportIds(asTyped, 'longer', COST.shortenedWord, report)
    const typos: number[] = []
    const firstWords: number[] = []
    for (const text of spellings) {
      for (let at = 0, node = ROOT; node !== NO_NODE; node = trie.child(node, text.charCodeAt(at++))) {
        if (at >= MIN_SHORTENED_LENGTH) firstWords.push(node)
        this.addTyposAt(node, text, at, typos)
        if (at === text.length) break
      }
    }
    this.reportIds(typos, 'whole', COST.typo, report)
    // A term that starts the token may be the first of two words that were typed as one.
    this.reportIds(firstWords, 'whole', COST.typo, report)
    if (token.isUnfinished && token.sound.length >= MIN_TYPO_LENGTH) {
      this.reportIds(typos, 'longer', COST.unfinishedWithTypo, report)
    }
  }

  private reportIds(nodes: number[], terms: 'whole' | 'longer', cost: number, report: Report): void {
    const { trie } = this
    for (const node of nodes) {
      if (node === NO_NODE) continue
      const end = terms === 'whole' ? trie.ownIdsEnd(node) : trie.idsEnd(node)
      for (let at = trie.idsStart(node); at < end; at++) report(trie.ids[at] as number, cost)
    }
  }

  /** Adds the trie nodes that the text reaches if the letter at `at` is extra, swapped, missing or wrong. */
  private addTyposAt(node: number, text: string, at: number, typos: number[]): void {
    const { trie } = this
    const add = (from: number, start: number): void => {
      const found = trie.follow(from, text, start)
      if (found !== NO_NODE) typos.push(found)
    }
    if (at < text.length) add(node, at + 1)
    const swapped = at + 1 < text.length ? trie.child(node, text.charCodeAt(at + 1)) : NO_NODE
    if (swapped !== NO_NODE) add(trie.child(swapped, text.charCodeAt(at)), at + 2)
    for (let child = trie.firstChild(node), end = trie.firstChild(node + 1); child < end; child++) {
      add(child, at)
      if (at < text.length && trie.letterOf(child) !== text.charCodeAt(at)) add(child, at + 1)
    }
  }
}
