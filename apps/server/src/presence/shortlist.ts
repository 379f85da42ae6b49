import type { Pin } from './pin'

const BUCKETS = 512

/** The candidates of one search. Its memory is used again by the next. */
export class Shortlist {
  size = 0
  private readonly pins: Pin[] = []
  private squares = new Float64Array(1024)
  private order = new Int32Array(1024)
  private readonly starts = new Int32Array(BUCKETS + 2)

  /** Takes the square of the pin's distance. */
  add(pin: Pin, square: number): void {
    if (this.size === this.squares.length) this.grow()
    this.pins[this.size] = pin
    this.squares[this.size++] = square
  }

  /** Nearest first, and by key where two are as near. No square may be above `largestSquare`. */
  best(limit: number, largestSquare: number): Pin[] {
    this.sortRoughly(BUCKETS / largestSquare)
    const { order } = this
    const count = Math.min(limit, this.size)
    // An insertion sort that keeps only the first `count`. Few candidates share a bucket, so few move.
    for (let next = 1; next < this.size; next++) {
      const candidate = order[next] as number
      let at = Math.min(next, count)
      for (; at > 0 && this.isBefore(candidate, order[at - 1] as number); at--) order[at] = order[at - 1] as number
      order[at] = candidate
    }
    const best = new Array<Pin>(count)
    for (let at = 0; at < count; at++) best[at] = this.pins[order[at] as number] as Pin
    return best
  }

  /** A counting sort. Equal steps in the square are rings of equal area, so the buckets fill evenly. */
  private sortRoughly(scale: number): void {
    const { squares, order, starts, size } = this
    starts.fill(0)
    for (let at = 0; at < size; at++) (starts[(((squares[at] as number) * scale) | 0) + 1] as number)++
    for (let bucket = 1; bucket <= BUCKETS; bucket++) (starts[bucket] as number) += starts[bucket - 1] as number
    for (let at = 0; at < size; at++) order[(starts[((squares[at] as number) * scale) | 0] as number)++] = at
  }

  private isBefore(a: number, b: number): boolean {
    const gap = (this.squares[a] as number) - (this.squares[b] as number)
    return gap < 0 || (gap === 0 && (this.pins[a] as Pin).key < (this.pins[b] as Pin).key)
  }

  private grow(): void {
    const squares = new Float64Array(2 * this.size)
    squares.set(this.squares)
    this.squares = squares
    this.order = new Int32Array(squares.length)
  }
}
