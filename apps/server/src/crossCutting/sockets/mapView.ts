import { type KindFilter, LIMITS, LONGEST_MOVE_STEPS, type Marker, MarkerFrameWriter, type Point } from '@cargo/domain'
import { copyRecord, EAST, FIELDS, KEY, NORTH, REVISION, SLOT, withRoomFor } from '../../services/presence/map/record'
import type { Shortlist } from '../../services/presence/map/shortlist'
import type { MarkerMap } from '../../services/presence/markerMap'

/** Starting the next search this much past the farthest marker usually finds enough at once. */
const MARGIN = 1.05

const writer = new MarkerFrameWriter(2 * LIMITS.nearbyMarkers)
/** For each marker's slot: its index in the search's result plus 1, or 0 if it was not found. All 0 between frames. */
let numbersBySlot = new Int32Array(0)

/**
 * The markers that one watcher holds. Each frame is the difference between those and the nearest 200 of that moment,
 * so its size has a bound however dense the city, and a watcher who was skipped loses nothing.
 */
export class MapView {
  /** The records of the markers that the watcher holds, as they were last sent. */
  private readonly held = new Int32Array(FIELDS * LIMITS.nearbyMarkers)
  private size = 0
  private version: number | null = null
  private firstReach: number | undefined

  constructor(
    private readonly map: MarkerMap,
    private readonly filter: KindFilter,
    readonly center: Point,
    private readonly viewerId: string,
    private readonly wantsCurrencies: boolean,
  ) {}

  /** A snapshot at first, then changes, or null if there are none. Send or copy it before any view makes another. */
  nextFrame(): Uint8Array | null {
    if (this.version === this.map.version) return null
    const isSnapshot = this.version === null
    this.version = this.map.version
    const found = this.map.nearest(this.center, this.filter, this.firstReach)
    this.firstReach = MARGIN * found.reach
    numbersBySlot = withRoomFor(numbersBySlot, this.map.markers.length)
    for (let rank = 0; rank < found.size; rank++) {
      const number = found.order[rank] as number
      numbersBySlot[found.records[number * FIELDS + SLOT] as number] = number + 1
    }
    writer.begin(isSnapshot)
    this.moveOrHideHeld(found)
    this.showTheRest(found)
    return isSnapshot || !writer.isEmpty ? writer.bytes : null
  }

  /** Writes a move or a removal for each held marker, and clears from `numbersBySlot` those that the watcher keeps. */
  private moveOrHideHeld({ records }: Shortlist): void {
    const { held } = this
    const numbers = numbersBySlot
    for (let was = 0; was < this.size * FIELDS; was += FIELDS) {
      const slot = held[was + SLOT] as number
      const now = ((numbers[slot] as number) - 1) * FIELDS
      if (now < 0 || records[now + REVISION] !== held[was + REVISION]) {
        writer.hide(held[was + KEY] as number)
        continue
      }
      const north = (records[now + NORTH] as number) - (held[was + NORTH] as number)
      const east = (records[now + EAST] as number) - (held[was + EAST] as number)
      if (Math.abs(north) > LONGEST_MOVE_STEPS || Math.abs(east) > LONGEST_MOVE_STEPS) continue
      if (north !== 0 || east !== 0) writer.move(held[was + KEY] as number, north, east)
      numbers[slot] = 0
    }
  }

  private showTheRest({ records, order, size }: Shortlist): void {
    const numbers = numbersBySlot
    const ownSlot = this.map.slotOwnedBy(this.viewerId)
    let kept = 0
    for (let rank = 0; rank < size; rank++) {
      const at = (order[rank] as number) * FIELDS
      const slot = records[at + SLOT] as number
      const isNew = numbers[slot] !== 0
      numbers[slot] = 0
      if (slot === ownSlot) continue
      if (isNew) this.show(this.map.markers[slot] as Marker)
      copyRecord(records, at, this.held, kept++ * FIELDS)
    }
    this.size = kept
  }

  private show(marker: Marker): void {
    if (this.wantsCurrencies && marker.currency) writer.priceIn(marker.currency)
    writer.show(marker)
  }
}
