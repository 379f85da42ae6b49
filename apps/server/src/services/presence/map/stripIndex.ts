import { KM_PER_DEGREE, LIMITS, type Point, STEPS_PER_DEGREE } from '@cargo/domain'
import { copyRecord, EAST, FIELDS, NORTH, SLOT } from './record'
import { Shortlist } from './shortlist'
import { Strip } from './strip'

/** A strip is 16 steps high, about 1.8 km. */
const STRIP_BITS = 4
const STRIP_STEPS = 1 << STRIP_BITS
const QUARTER_TURN = 90 * STEPS_PER_DEGREE
const HALF_TURN = 2 * QUARTER_TURN
const RADIANS_PER_STEP = Math.PI / HALF_TURN
const STEPS_PER_KM = STEPS_PER_DEGREE / KM_PER_DEGREE
const FIRST_REACH = 1.5 * STEPS_PER_KM
const LONGEST_REACH = LIMITS.nearbyKm * STEPS_PER_KM
/** A wider search aims this far past the number wanted, so that it is usually the last. */
const SURPLUS = 1.3

const found = new Shortlist()

const rowOf = (north: number): number =>
  (Math.max(-QUARTER_TURN, Math.min(QUARTER_TURN, north)) + QUARTER_TURN) >> STRIP_BITS

/** In steps. A step east is narrower than one north, by its width half way to the marker: right to a metre or two. */
interface Circle {
  north: number
  width: number
  wideningPerStepNorth: number
  reach: number
}

function scan(strip: Strip, east: number, span: number, { north, width, wideningPerStepNorth, reach }: Circle): void {
  const { records, length } = strip
  const from = strip.firstFrom(east - span)
  found.makeRoom((length - from) / FIELDS)
  const { squares, records: listed } = found
  let { size } = found
  for (let at = from; at < length; at += FIELDS) {
    const steps = (records[at + EAST] as number) - east
    if (steps >= span) break
    const up = (records[at + NORTH] as number) - north
    const across = steps * (width + wideningPerStepNorth * up)
    const square = up * up + across * across
    if (square > reach * reach) continue
    copyRecord(records, at, listed, size * FIELDS)
    squares[size++] = square
  }
  found.size = size
}

/**
 * Records in strips of latitude, each sorted from west to east. A circle is one run of each strip that it crosses,
 * so a search reads little more than it finds, in a city centre and in the steppe alike.
 */
export class StripIndex {
  private readonly strips = new Array<Strip | undefined>(rowOf(QUARTER_TURN) + 1).fill(undefined)

  add(record: Int32Array): void {
    const row = rowOf(record[NORTH] as number)
    this.strips[row] ??= new Strip()
    this.strips[row].add(record)
  }

  remove(slot: number, north: number, east: number): void {
    this.strips[rowOf(north)]?.remove(slot, east)
  }

  replace(record: Int32Array, northBefore: number, eastBefore: number): void {
    const row = rowOf(northBefore)
    if (row === rowOf(record[NORTH] as number)) this.strips[row]?.replace(record, eastBefore)
    else {
      this.remove(record[SLOT] as number, northBefore, eastBefore)
      this.add(record)
    }
  }

  /** At least the nearest 200 within 15 km. `firstReach` changes only the cost. */
  around({ lat, lng }: Point, firstReach = FIRST_REACH): Shortlist {
    const north = lat * STEPS_PER_DEGREE
    const circle = {
      north,
      width: Math.cos(north * RADIANS_PER_STEP),
      wideningPerStepNorth: (-Math.sin(north * RADIANS_PER_STEP) * RADIANS_PER_STEP) / 2,
      reach: Math.min(LONGEST_REACH, Math.max(1, firstReach)),
    }
    for (;;) {
      this.gather(lng * STEPS_PER_DEGREE, circle)
      if (found.size >= LIMITS.nearbyMarkers || circle.reach === LONGEST_REACH) break
      const growth = Math.min(2, Math.sqrt((SURPLUS * LIMITS.nearbyMarkers) / found.size))
      circle.reach = Math.min(LONGEST_REACH, circle.reach * growth)
    }
    found.reach = circle.reach
    return found
  }

  private gather(east: number, circle: Circle): void {
    const { north, width, wideningPerStepNorth, reach } = circle
    const narrowest = Math.max(Number.EPSILON, width - Math.abs(wideningPerStepNorth) * reach)
    found.size = 0
    for (let row = rowOf(north - reach), last = rowOf(north + reach); row <= last; row++) {
      const strip = this.strips[row]
      if (!strip) continue
      const south = row * STRIP_STEPS - QUARTER_TURN
      const gap = Math.max(0, south - north, north - (south + STRIP_STEPS - 1))
      if (gap > reach) continue
      const span = Math.min(HALF_TURN, Math.sqrt(reach * reach - gap * gap) / narrowest + 1)
      scan(strip, east, span, circle)
      const crossesDateLine = Math.abs(east) + span >= HALF_TURN
      if (crossesDateLine) scan(strip, east + (east < 0 ? 2 : -2) * HALF_TURN, span, circle)
    }
  }
}
