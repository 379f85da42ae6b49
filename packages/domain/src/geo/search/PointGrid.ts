import { degreesAround, type Point } from '../point'

/** Finds what lies around a point. Unlike a packed tree, it is filled a little at a time. */
export class PointGrid<Item> {
  private readonly cells = new Map<number, Item[]>()
  private readonly columns: number

  constructor(private readonly cellDegrees: number) {
    this.columns = Math.round(360 / cellDegrees)
  }

  /** An item can be added at many points. */
  add({ lat, lng }: Point, item: Item): void {
    const key = this.keyOf(this.step(lat), this.step(lng))
    const cell = this.cells.get(key)
    if (!cell) this.cells.set(key, [item])
    else if (cell[cell.length - 1] !== item) cell.push(item)
  }

  /** Everything within the radius, and some things just beyond it. */
  around(point: Point, radiusKm: number): Set<Item> {
    // Closer to a pole, a small circle would take in every column.
    const span = degreesAround({ lat: Math.min(85, Math.abs(point.lat)), lng: 0 }, radiusKm)
    const found = new Set<Item>()
    for (let row = this.step(point.lat - span.lat); row <= this.step(point.lat + span.lat); row++) {
      for (let column = this.step(point.lng - span.lng); column <= this.step(point.lng + span.lng); column++) {
        for (const item of this.cells.get(this.keyOf(row, column)) ?? []) found.add(item)
      }
    }
    return found
  }

  private step(degrees: number): number {
    return Math.floor(degrees / this.cellDegrees)
  }

  private keyOf(row: number, column: number): number {
    return row * this.columns + ((column + this.columns) % this.columns)
  }
}
