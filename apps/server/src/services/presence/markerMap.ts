import { type KindFilter, type Marker, type Point, toSteps, VEHICLE_KINDS } from '@cargo/domain'

import { EAST, FIELDS, KEY, NORTH, REVISION, SLOT } from './map/record'
import type { Shortlist } from './map/shortlist'
import { StripIndex } from './map/stripIndex'

const FILTERS = ['all', ...VEHICLE_KINDS] as const

const record = new Int32Array(FIELDS)

const isSameListing = (a: Marker, b: Marker): boolean =>
  a.vehicleKind === b.vehicleKind &&
  a.ratingAvg === b.ratingAvg &&
  a.ratingCount === b.ratingCount &&
  a.shiftRate === b.shiftRate &&
  a.currency === b.currency

/** The free providers as clients may know them. Each kind has its own index, so a rare one is found as fast. */
export class MarkerMap {
  /** Changes whenever any marker does. */
  version = 0
  /** A marker's index here is its slot. */
  readonly markers: (Marker | null)[] = []
  private readonly revisions: number[] = []
  private readonly slots = new Map<string, number>()
  /** Whose vehicle is in each slot, and the reverse, so that nobody is shown their own. */
  private readonly owners: string[] = []
  private readonly slotsByOwner = new Map<string, number>()
  private readonly freeSlots: number[] = []
  /** Each marker's JSON by slot, kept until the marker changes. */
  private readonly texts: (string | null)[] = []
  private readonly indexes = Object.fromEntries(FILTERS.map((filter) => [filter, new StripIndex()])) as Record<
    KindFilter,
    StripIndex
  >

  has(id: string): boolean {
    return this.slots.has(id)
  }

  /** -1 for someone whose vehicle is not on the map. */
  slotOwnedBy(userId: string): number {
    return this.slotsByOwner.get(userId) ?? -1
  }

  /** Shows a marker, or changes the one with its id. Its position is already blurred. */
  put(marker: Marker, ownerId: string): void {
    const slot = this.slots.get(marker.id)
    const before = slot === undefined ? null : this.markers[slot]
    if (slot === undefined || !before || !isSameListing(before, marker)) {
      this.hide(marker.id)
      this.show(marker, ownerId)
    } else if (before.lat !== marker.lat || before.lng !== marker.lng) {
      this.store(slot, marker)
      this.indexes.all.replace(record, toSteps(before.lat), toSteps(before.lng))
      this.indexes[marker.vehicleKind].replace(record, toSteps(before.lat), toSteps(before.lng))
    }
  }

  hide(id: string): void {
    const slot = this.slots.get(id)
    if (slot === undefined) return
    const { vehicleKind, lat, lng } = this.markers[slot] as Marker
    this.indexes.all.remove(slot, toSteps(lat), toSteps(lng))
    this.indexes[vehicleKind].remove(slot, toSteps(lat), toSteps(lng))
    this.markers[slot] = null
    this.slots.delete(id)
    // A vehicle that crosses into another area may be shown there before it is hidden here.
    const ownerId = this.owners[slot] as string
    if (this.slotsByOwner.get(ownerId) === slot) this.slotsByOwner.delete(ownerId)
    this.freeSlots.push(slot)
    this.version++
  }

  /** The nearest 200 within 15 km, in no order, until the next search. An earlier one's reach makes it quicker. */
  nearest(center: Point, filter: KindFilter, firstReach?: number): Shortlist {
    const found = this.indexes[filter].around(center, firstReach)
    found.cut(false)
    return found
  }

  /** The same markers but the viewer's own, nearest first, as the JSON of a list. */
  nearestAsJson(center: Point, filter: KindFilter, viewerId: string): string {
    const ownSlot = this.slotOwnedBy(viewerId)
    const found = this.indexes[filter].around(center)
    found.cut(true)
    const items: string[] = []
    for (let rank = 0; rank < found.size; rank++) {
      const slot = found.records[(found.order[rank] as number) * FIELDS + SLOT] as number
      if (slot === ownSlot) continue
      this.texts[slot] ??= JSON.stringify(this.markers[slot])
      items.push(this.texts[slot])
    }
    return `{"items":[${items.join()}]}`
  }

  private show(marker: Marker, ownerId: string): void {
    const slot = this.freeSlots.pop() ?? this.markers.length
    this.slots.set(marker.id, slot)
    this.owners[slot] = ownerId
    this.slotsByOwner.set(ownerId, slot)
    this.revisions[slot] = (this.revisions[slot] ?? 0) + 1
    this.store(slot, marker)
    this.indexes.all.add(record)
    this.indexes[marker.vehicleKind].add(record)
  }

  /** Stores the marker, and writes its fields into `record` for the indexes to copy. */
  private store(slot: number, marker: Marker): void {
    this.markers[slot] = marker
    this.texts[slot] = null
    this.version++
    record[EAST] = toSteps(marker.lng)
    record[NORTH] = toSteps(marker.lat)
    record[SLOT] = slot
    record[KEY] = Number(marker.id)
    record[REVISION] = this.revisions[slot] as number
  }
}
