import { KM_PER_DEGREE, kmPerDegreeEast, LIMITS, type Point, STEPS_PER_DEGREE } from '@cargo/domain'
import type { Pin } from './pin'
import { Shortlist } from './shortlist'

/** A strip is 8 steps high, about 900 m. */
const STRIP_BITS = 3
const STRIP_STEPS = 1 << STRIP_BITS
const FULL_TURN = 360 * STEPS_PER_DEGREE
const KM_PER_STEP = KM_PER_DEGREE / STEPS_PER_DEGREE
const FIRST_REACH_KM = 1
/** A wider search aims this far past the number wanted, so that it is usually the last. */
const SURPLUS = 1.3

const shortlist = new Shortlist()

/** The index of the first pin at or east of a longitude. */
function firstFrom(strip: Pin[], east: number): number {
  let low = 0
  let high = strip.length
  while (low < high) {
    const middle = (low + high) >>> 1
    if ((strip[middle] as Pin).east < east) low = middle + 1
    else high = middle
  }
  return low
}

/** Lists the strip's pins within `reach` of a point. All in steps; `narrowing` is the width of a step east. */
function scan(strip: Pin[], north: number, east: number, narrowing: number, span: number, reach: number): void {
  for (let at = firstFrom(strip, east - span); at < strip.length; at++) {
    const pin = strip[at] as Pin
    if (pin.east >= east + span) return
    const up = pin.north - north
    const across = (pin.east - east) * narrowing
    const square = up * up + across * across
    if (square <= reach * reach) shortlist.add(pin, square)
  }
}

/**
 * Pins in strips of latitude, each sorted from west to east. A circle is one run of each strip that it crosses,
 * so a search reads little more than it finds, in a city centre and in the steppe alike.
 */
export class Strips {
  private readonly strips = new Map<number, Pin[]>()

  add(pin: Pin): void {
    const strip = this.strips.get(pin.north >> STRIP_BITS)
    if (strip) strip.splice(firstFrom(strip, pin.east), 0, pin)
    else this.strips.set(pin.north >> STRIP_BITS, [pin])
  }

  /** Call it before the pin moves. */
  remove(pin: Pin): void {
    const strip = this.strips.get(pin.north >> STRIP_BITS) as Pin[]
    strip.splice(strip.indexOf(pin, firstFrom(strip, pin.east)), 1)
    if (strip.length === 0) this.strips.delete(pin.north >> STRIP_BITS)
  }

  /** Nearest first. `guessKm` is where the search starts, and changes only its cost. */
  nearest(center: Point, guessKm = FIRST_REACH_KM): Pin[] {
    for (let km = Math.min(LIMITS.nearbyKm, Math.max(KM_PER_STEP, guessKm)); ; ) {
      const reach = km / KM_PER_STEP
      this.gather(center, reach)
      if (shortlist.size >= LIMITS.nearbyMarkers || km === LIMITS.nearbyKm) {
        return shortlist.best(LIMITS.nearbyMarkers, reach * reach)
      }
      km = Math.min(LIMITS.nearbyKm, km * Math.min(2, Math.sqrt((SURPLUS * LIMITS.nearbyMarkers) / shortlist.size)))
    }
  }

  private gather({ lat, lng }: Point, reach: number): void {
    const north = lat * STEPS_PER_DEGREE
    const east = lng * STEPS_PER_DEGREE
    shortlist.size = 0
    for (let row = Math.floor(north - reach) >> STRIP_BITS; row * STRIP_STEPS <= north + reach; row++) {
      const strip = this.strips.get(row)
      if (!strip) continue
      const middle = row * STRIP_STEPS + (STRIP_STEPS - 1) / 2
      const gap = Math.max(0, Math.abs(middle - north) - (STRIP_STEPS - 1) / 2)
      if (gap > reach) continue
      // Taken half way to the strip, which keeps distances within a metre or two of the great circle's.
      const narrowing = Math.abs(kmPerDegreeEast((middle + north) / 2 / STEPS_PER_DEGREE)) / KM_PER_DEGREE
      const span = Math.min(FULL_TURN / 2, Math.sqrt(reach * reach - gap * gap) / narrowing + 1)
      scan(strip, north, east, narrowing, span, reach)
      const crossesDateLine = Math.abs(east) + span >= FULL_TURN / 2
      if (crossesDateLine) scan(strip, north, east + (east < 0 ? FULL_TURN : -FULL_TURN), narrowing, span, reach)
    }
  }
}
