import type { Api } from '@cargo/client'
import {
  distanceKm,
  HOUR,
  lineLengthKm,
  type Point,
  pointBetween,
  SECOND,
  toIso,
  type VehicleKind,
} from '@cargo/domain'

const CRUISING_KMH = 35
/** The server believes a step of 300 m however soon it comes, and takes a longer one for a faulty receiver. */
const LONGEST_STEP_KM = 0.25
const PING_EVERY = { hurrying: 0, cruising: 5 * SECOND, standing: 30 * SECOND }

/** Follows roads, and reports where it is. */
export class Vehicle {
  private ahead: Point[] = []
  private kmh = CRUISING_KMH
  private movedAt: number | undefined
  private pingAt = 0

  constructor(
    private readonly api: Api,
    private readonly kind: VehicleKind,
    private position: Point,
  ) {}

  get isMoving(): boolean {
    return this.ahead.length > 0
  }

  /** With `withinMs`, it goes as fast as it must to arrive by then, or as fast as the server believes. */
  async headFor(to: Point, withinMs = Number.POSITIVE_INFINITY): Promise<void> {
    const { lat, lng } = this.position
    const query = { fromLat: lat, fromLng: lng, toLat: to.lat, toLng: to.lng, vehicleKind: this.kind }
    const { line } = await this.api.getRoute({ query })
    this.ahead = line
    this.kmh = Math.max(CRUISING_KMH, (lineLengthKm(line) * HOUR) / withinMs)
    this.pingAt = 0
  }

  halt(): void {
    this.ahead = []
  }

  async roll(now: number): Promise<void> {
    const wasMoving = this.isMoving
    if (wasMoving && now < this.pingAt) return
    const km = (this.kmh * (now - (this.movedAt ?? now))) / HOUR
    this.movedAt = now
    this.advance(Math.min(km, LONGEST_STEP_KM))
    if (now < this.pingAt) return
    const gait = this.kmh > CRUISING_KMH ? 'hurrying' : 'cruising'
    this.pingAt = now + PING_EVERY[this.isMoving ? gait : 'standing']
    await this.api.sendLocation({ body: { pings: [{ ...this.position, at: toIso(now) }], sentAt: toIso(now) } })
  }

  private advance(km: number): void {
    let left = km
    for (let next = this.ahead[0]; next; next = this.ahead[0]) {
      const gap = distanceKm(this.position, next)
      if (gap > left) {
        this.position = pointBetween(this.position, next, left / gap)
        return
      }
      left -= gap
      this.position = next
      this.ahead.shift()
    }
  }
}
