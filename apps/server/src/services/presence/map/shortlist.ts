import { LIMITS } from '@cargo/domain'
import { FIELDS, KEY, withRoomFor } from './record'

const BUCKETS = 256

/** What one search found. The next search uses the same memory. */
export class Shortlist {
  size = 0
  records = new Int32Array(0)
  /** The square of each record's distance, in steps. */
  squares = new Float64Array(0)
  /** The records' indexes, from the nearest to the farthest. */
  order = new Int32Array(0)
  /** How far the search had to look, for the next one from this point to start with. */
  reach = 0
  private readonly ends = new Int32Array(BUCKETS + 2)

  makeRoom(more: number): void {
    if (this.size + more <= this.squares.length) return
    this.squares = withRoomFor(this.squares, this.size + more)
    this.order = new Int32Array(this.squares.length)
    this.records = withRoomFor(this.records, FIELDS * this.squares.length)
  }

  /** Keeps the nearest 200 in `order`. Where two are as near, the lower key wins. */
  cut(isSorted: boolean): void {
    const { order, ends, size } = this
    const limit = LIMITS.nearbyMarkers
    if (size <= limit && !isSorted) {
      for (let at = 0; at < size; at++) order[at] = at
      return
    }
    const scale = BUCKETS / this.reach ** 2
    this.sortIntoBuckets(scale)
    this.size = Math.min(size, limit)
    if (size === 0) return
    const lastBucket = ((this.squares[order[this.size - 1] as number] as number) * scale) | 0
    this.sortExactly(isSorted || lastBucket === 0 ? 0 : (ends[lastBucket - 1] as number), ends[lastBucket] as number)
    if (size >= limit) this.reach = Math.sqrt(this.squares[order[limit - 1] as number] as number)
  }

  /** A counting sort. Equal steps in the square are rings of equal area, so the buckets fill evenly. */
  private sortIntoBuckets(scale: number): void {
    const { squares, order, ends, size } = this
    ends.fill(0)
    for (let at = 0; at < size; at++) (ends[(((squares[at] as number) * scale) | 0) + 1] as number)++
    for (let bucket = 1; bucket <= BUCKETS; bucket++) (ends[bucket] as number) += ends[bucket - 1] as number
    for (let at = 0; at < size; at++) order[(ends[((squares[at] as number) * scale) | 0] as number)++] = at
  }

  /** An insertion sort that lets whatever ranks past `size` fall off. Few records share a bucket, so few move. */
  private sortExactly(from: number, to: number): void {
    const { order } = this
    for (let next = from + 1; next < to; next++) {
      const candidate = order[next] as number
      let at = Math.min(next, this.size)
      for (; at > from && this.isBefore(candidate, order[at - 1] as number); at--) order[at] = order[at - 1] as number
      order[at] = candidate
    }
  }

  private isBefore(a: number, b: number): boolean {
    const { squares, records } = this
    const gap = (squares[a] as number) - (squares[b] as number)
    return gap < 0 || (gap === 0 && (records[a * FIELDS + KEY] as number) < (records[b * FIELDS + KEY] as number))
  }
}
