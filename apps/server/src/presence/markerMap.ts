import { randomInt } from 'node:crypto'
import { type KindFilter, LIMITS, type Marker, type MarkerChange, type Point, type VehicleKind } from '@cargo/domain'
import type { Listing } from './availability'
import { cellOf, cellsAround, rulerAt } from './grid'

export interface CellChange {
  kind: VehicleKind
  change: MarkerChange
}

interface PendingChange {
  kind: VehicleKind
  /** Every cell that the marker was in since the last drain. Watchers of each need its final state. */
  cells: Set<number>
  isOnlyMove: boolean
}

export const fitsFilter = (kind: VehicleKind, filter: KindFilter): boolean => filter === 'all' || kind === filter

/** The free providers as clients may know them: a spatial index that also gathers its own changes. */
export class MarkerMap {
  private readonly markers = new Map<string, Marker>()
  private readonly cells = new Map<number, Map<string, Marker>>()
  private pending = new Map<string, PendingChange>()

  /** Gives the marker's id. Each appearance gets a new one, so that nobody can follow a provider from job to job. */
  show(listing: Listing, position: Point): string {
    let id: string
    do id = String(randomInt(2 ** 32))
    while (this.markers.has(id) || this.pending.has(id))
    this.put({ id, ...listing, ...position }, false)
    return id
  }

  update(id: string, listing: Listing, position: Point): void {
    const before = this.markers.get(id)
    if (!before) return
    const isSameListing =
      before.ratingAvg === listing.ratingAvg &&
      before.ratingCount === listing.ratingCount &&
      before.shiftRate === listing.shiftRate
    if (isSameListing && before.lat === position.lat && before.lng === position.lng) return
    const isOnlyMove = isSameListing && cellOf(before) === cellOf(position)
    if (!isOnlyMove) this.hide(id)
    this.put({ id, ...listing, ...position }, isOnlyMove)
  }

  hide(id: string): void {
    const marker = this.markers.get(id)
    if (!marker) return
    const cell = cellOf(marker)
    this.markers.delete(id)
    this.cells.get(cell)?.delete(id)
    if (this.cells.get(cell)?.size === 0) this.cells.delete(cell)
    this.note(marker, cell, false)
  }

  inCell(cell: number, filter: KindFilter): Marker[] {
    return [...(this.cells.get(cell)?.values() ?? [])].filter(({ vehicleKind }) => fitsFilter(vehicleKind, filter))
  }

  nearest(center: Point, filter: KindFilter): Marker[] {
    const measure = rulerAt(center)
    const nearest: { marker: Marker; km: number }[] = []
    let reachKm: number = LIMITS.nearbyKm
    for (const { cell, km: cellKm } of cellsAround(center, reachKm)) {
      if (cellKm > reachKm) break
      for (const marker of this.cells.get(cell)?.values() ?? []) {
        const km = measure(marker.lat, marker.lng)
        if (km <= reachKm && fitsFilter(marker.vehicleKind, filter)) nearest.push({ marker, km })
      }
      if (nearest.length < LIMITS.nearbyMarkers) continue
      nearest.sort((a, b) => a.km - b.km).length = LIMITS.nearbyMarkers
      reachKm = nearest.at(-1)?.km ?? reachKm
    }
    return nearest.sort((a, b) => a.km - b.km).map(({ marker }) => marker)
  }

  /** What changed in each cell since the last call. */
  drainChanges(): Map<number, CellChange[]> {
    const byCell = new Map<number, CellChange[]>()
    for (const [id, { kind, cells, isOnlyMove }] of this.pending) {
      const change = this.changeOf(id, isOnlyMove)
      for (const cell of cells) {
        const changes = byCell.get(cell) ?? []
        changes.push({ kind, change })
        byCell.set(cell, changes)
      }
    }
    this.pending = new Map()
    return byCell
  }

  private changeOf(id: string, isOnlyMove: boolean): MarkerChange {
    const marker = this.markers.get(id)
    if (!marker) return { type: 'hidden', id }
    return isOnlyMove ? { type: 'moved', id, lat: marker.lat, lng: marker.lng } : { type: 'shown', marker }
  }

  private put(marker: Marker, isOnlyMove: boolean): void {
    const cell = cellOf(marker)
    this.markers.set(marker.id, marker)
    this.cells.set(cell, (this.cells.get(cell) ?? new Map<string, Marker>()).set(marker.id, marker))
    this.note(marker, cell, isOnlyMove)
  }

  private note({ id, vehicleKind: kind }: Marker, cell: number, isOnlyMove: boolean): void {
    const change = this.pending.get(id) ?? { kind, cells: new Set(), isOnlyMove }
    change.cells.add(cell)
    change.isOnlyMove &&= isOnlyMove
    this.pending.set(id, change)
  }
}
