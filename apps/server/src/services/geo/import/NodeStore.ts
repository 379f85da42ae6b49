import type { Point } from '@cargo/domain'

/** Arrays above 32 MB go back to the system when freed, and cost nothing until they are written. */
const PAGE_SIZE = 5_000_000
const UNITS_PER_DEGREE = 1e7

interface Page {
  ids: Float64Array
  coordinates: Int32Array
  length: number
}

/** Every node's position in 16 bytes, outside the JavaScript heap. Ids must arrive in rising order. */
export class NodeStore {
  private readonly pages: Page[] = []
  private readonly firstIds: number[] = []

  constructor(private readonly pageSize = PAGE_SIZE) {}

  add(id: number, lat: number, lng: number): void {
    let page = this.pages.at(-1)
    if (!page || page.length === this.pageSize) {
      page = { ids: new Float64Array(this.pageSize), coordinates: new Int32Array(this.pageSize * 2), length: 0 }
      this.pages.push(page)
      this.firstIds.push(id)
    }
    page.ids[page.length] = id
    page.coordinates[page.length * 2] = Math.round(lat * UNITS_PER_DEGREE)
    page.coordinates[page.length * 2 + 1] = Math.round(lng * UNITS_PER_DEGREE)
    page.length++
  }

  get(id: number): Point | undefined {
    const page = this.pages[lastAtMost(this.firstIds, this.firstIds.length, id)]
    if (!page) return undefined
    const index = lastAtMost(page.ids, page.length, id)
    if (page.ids[index] !== id) return undefined
    return {
      lat: (page.coordinates[index * 2] as number) / UNITS_PER_DEGREE,
      lng: (page.coordinates[index * 2 + 1] as number) / UNITS_PER_DEGREE,
    }
  }
}

function lastAtMost(sorted: ArrayLike<number>, length: number, value: number): number {
  let low = 0
  let high = length - 1
  while (low < high) {
    const middle = (low + high + 1) >>> 1
    if ((sorted[middle] as number) <= value) low = middle
    else high = middle - 1
  }
  return low
}
