import { type Marker, toSteps } from '@cargo/domain'

/** A marker as searches read it. Small integers sit in the object itself, where fractions would be behind a pointer. */
export class Pin {
  /** In steps of the markers' lattice. */
  north: number
  east: number
  /** Scratch space for comparing two lists of pins without a lookup: see `MapView`. */
  place = 0
  /** Counts the changes that are more than a move. */
  revision = 0
  /** The marker's id, with the same 32 bits. */
  readonly key: number
  private text: string | null = null

  constructor(public marker: Marker) {
    this.north = toSteps(marker.lat)
    this.east = toSteps(marker.lng)
    this.key = Number(marker.id) | 0
  }

  /** Written once for each change, however many people ask. */
  get json(): string {
    this.text ??= JSON.stringify(this.marker)
    return this.text
  }

  isListedAs({ vehicleKind, ratingAvg, ratingCount, shiftRate }: Marker): boolean {
    const { marker } = this
    return (
      marker.vehicleKind === vehicleKind &&
      marker.ratingAvg === ratingAvg &&
      marker.ratingCount === ratingCount &&
      marker.shiftRate === shiftRate
    )
  }

  become(marker: Marker): void {
    if (!this.isListedAs(marker)) this.revision++
    this.marker = marker
    this.north = toSteps(marker.lat)
    this.east = toSteps(marker.lng)
    this.text = null
  }
}
