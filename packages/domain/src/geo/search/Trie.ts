import { forEachInSlices } from './forEachInSlices'

export const ROOT = 0
export const NO_NODE = -1

function sharedLength(a: string, b = ''): number {
  let length = 0
  while (length < a.length && a.charCodeAt(length) === b.charCodeAt(length)) length++
  return length
}

/**
 * Terms and their ids, in flat arrays. Nodes are numbered level by level, so that a node's children stand together,
 * and ids are kept in the order of their terms, so that all the ids under a node do too.
 */
export class Trie {
  readonly ids: number[] = []
  private readonly letters: Uint16Array
  /** Two entries a node: its first child, and a bitmask of its children's letters, which rejects most misses. */
  private readonly links: Int32Array
  /** Two entries a node: where the ids under it start and end. */
  private readonly spans: Int32Array

  constructor(nodes = 1) {
    this.letters = new Uint16Array(nodes)
    this.links = new Int32Array(2 * nodes + 1).fill(nodes, -1)
    this.spans = new Int32Array(2 * nodes)
  }

  static async from(sortedTerms: string[], idsOf: (term: string) => number[]): Promise<Trie> {
    const levelSizes = [1]
    await forEachInSlices(sortedTerms.entries(), ([index, term]) => {
      for (let depth = sharedLength(term, sortedTerms[index - 1]) + 1; depth <= term.length; depth++) {
        levelSizes[depth] = (levelSizes[depth] ?? 0) + 1
      }
    })
    const nextAt = [0]
    for (const size of levelSizes) nextAt.push((nextAt[nextAt.length - 1] as number) + size)
    const trie = new Trie(nextAt[levelSizes.length])
    const { letters, links, spans, ids } = trie
    links[2 * ROOT] = 1
    const path = [ROOT]
    await forEachInSlices(sortedTerms.entries(), ([index, term]) => {
      for (let at = sharedLength(term, sortedTerms[index - 1]); at < term.length; at++) {
        const [parent, node] = [path[at] as number, (nextAt[at + 1] as number)++]
        path[at + 1] = node
        letters[node] = term.charCodeAt(at)
        links[2 * node] = nextAt[at + 2] as number
        links[2 * parent + 1] = (links[2 * parent + 1] as number) | (1 << term.charCodeAt(at))
        spans[2 * node] = ids.length
      }
      for (const id of idsOf(term)) ids.push(id)
      for (let depth = 0; depth <= term.length; depth++) spans[2 * (path[depth] as number) + 1] = ids.length
    })
    return trie
  }

  letterOf(node: number): number {
    return this.letters[node] as number
  }

  /** A node's children run up to the first child of the next node. */
  firstChild(node: number): number {
    return this.links[2 * node] as number
  }

  child(node: number, letter: number): number {
    if (!((this.links[2 * node + 1] as number) & (1 << letter))) return NO_NODE
    for (let child = this.firstChild(node), end = this.firstChild(node + 1); child < end; child++) {
      if (this.letters[child] === letter) return child
    }
    return NO_NODE
  }

  /** The node that is reached from this one by following the text from `start` on. */
  follow(from: number, text: string, start: number): number {
    let node = from
    for (let at = start; node !== NO_NODE && at < text.length; at++) node = this.child(node, text.charCodeAt(at))
    return node
  }

  idsStart(node: number): number {
    return this.spans[2 * node] as number
  }

  /** The index after the ids of all the terms under the node. */
  idsEnd(node: number): number {
    return this.spans[2 * node + 1] as number
  }

  /** The index after the ids of the term that ends at the node. Those ids come first. */
  ownIdsEnd(node: number): number {
    return this.links[2 * node + 1] ? this.idsStart(this.firstChild(node)) : this.idsEnd(node)
  }
}
