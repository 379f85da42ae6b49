import { type KindFilter, type Marker, type Point, VEHICLE_KINDS } from '@cargo/domain'
import { Pin } from './pin'
import { Strips } from './strips'

const FILTERS = ['all', ...VEHICLE_KINDS] as const

/** The free providers as clients may know them. Each kind has its own index, so a rare one is found as fast. */
export class MarkerMap {
  /** Changes whenever any marker does. */
  version = 0
  private readonly pins = new Map<string, Pin>()
  private readonly indexes = Object.fromEntries(FILTERS.map((filter) => [filter, new Strips()])) as Record<
    KindFilter,
    Strips
  >

  has(id: string): boolean {
    return this.pins.has(id)
  }

  /** Shows a marker, or changes the one with its id. Its position is already blurred. */
  put(marker: Marker): void {
    let pin = this.pins.get(marker.id)
    if (pin) {
      if (pin.marker.lat === marker.lat && pin.marker.lng === marker.lng && pin.isListedAs(marker)) return
      this.unlist(pin)
      pin.become(marker)
    } else {
      pin = new Pin(marker)
      this.pins.set(marker.id, pin)
    }
    this.indexes.all.add(pin)
    this.indexes[marker.vehicleKind].add(pin)
    this.version++
  }

  hide(id: string): void {
    const pin = this.pins.get(id)
    if (!pin) return
    this.unlist(pin)
    this.pins.delete(id)
    this.version++
  }

  /** The nearest 200 within 15 km, nearest first. A good guess at how far they reach makes it quicker. */
  nearest(center: Point, filter: KindFilter, guessKm?: number): Pin[] {
    return this.indexes[filter].nearest(center, guessKm)
  }

  private unlist(pin: Pin): void {
    this.indexes.all.remove(pin)
    this.indexes[pin.marker.vehicleKind].remove(pin)
  }
}
