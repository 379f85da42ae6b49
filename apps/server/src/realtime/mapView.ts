import { type KindFilter, LIMITS, LONGEST_MOVE_STEPS, MarkerFrameWriter, type Point, rulerFrom } from '@cargo/domain'
import type { MarkerMap } from '../presence/markerMap'
import type { Pin } from '../presence/pin'

/** North, east and revision. */
const FACTS = 3
const GONE = -1
const NEW = -2
/** Starting the next search this much past the farthest marker usually finds enough at once. */
const MARGIN = 1.06

const writer = new MarkerFrameWriter(2 * LIMITS.nearbyMarkers)
const isShortMove = (north: number, east: number): boolean =>
  Math.abs(north) <= LONGEST_MOVE_STEPS && Math.abs(east) <= LONGEST_MOVE_STEPS

/**
 * The markers that one watcher holds. Each frame is the difference between those and the nearest 200 of that moment,
 * so its size has a bound however dense the city, and a watcher who was skipped loses nothing.
 */
export class MapView {
  private held: Pin[] = []
  /** Each held pin as the watcher last heard of it. */
  private readonly facts = new Int32Array(FACTS * LIMITS.nearbyMarkers)
  private version: number | null = null
  private guessKm: number | undefined

  constructor(
    private readonly markers: MarkerMap,
    private readonly filter: KindFilter,
    readonly center: Point,
  ) {}

  /** A snapshot at first, then changes, or null if there are none. Send or copy it before any view makes another. */
  nextFrame(): Uint8Array | null {
    if (this.version === this.markers.version) return null
    const isSnapshot = this.version === null
    this.version = this.markers.version
    const nearest = this.markers.nearest(this.center, this.filter, this.guessKm)
    writer.begin(isSnapshot)
    this.writeDifference(nearest)
    this.hold(nearest)
    return isSnapshot || !writer.isEmpty ? writer.bytes : null
  }

  private writeDifference(nearest: Pin[]): void {
    const { held, facts } = this
    for (const pin of held) pin.place = GONE
    for (const pin of nearest) pin.place = NEW
    // Hiding comes first, since a marker that left the map and came back has a new pin under its old id.
    for (let place = 0; place < held.length; place++) {
      const pin = held[place] as Pin
      if (pin.place === GONE) writer.hide(pin.key)
      pin.place = place
    }
    for (const pin of nearest) {
      const at = FACTS * pin.place
      if (pin.place === NEW || facts[at + 2] !== pin.revision) {
        writer.show(pin.marker)
        continue
      }
      const north = pin.north - (facts[at] as number)
      const east = pin.east - (facts[at + 1] as number)
      if (!isShortMove(north, east)) writer.show(pin.marker)
      else if (north !== 0 || east !== 0) writer.move(pin.key, north, east)
    }
  }

  private hold(nearest: Pin[]): void {
    this.held = nearest
    let at = 0
    for (const pin of nearest) {
      this.facts[at++] = pin.north
      this.facts[at++] = pin.east
      this.facts[at++] = pin.revision
    }
    const farthest = nearest.length === LIMITS.nearbyMarkers ? nearest.at(-1) : undefined
    this.guessKm = farthest ? MARGIN * rulerFrom(this.center)(farthest.marker) : LIMITS.nearbyKm
  }
}
