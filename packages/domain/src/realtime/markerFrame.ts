import type { Marker } from '../providers/profile'
import { VEHICLE_KINDS } from '../vehicles/kinds'

/** One change on the home map. Most changes are moves, so a move holds only its offset, in grid steps. */
export type MarkerChange =
  | { type: 'shown'; marker: Marker }
  | { type: 'moved'; id: string; north: number; east: number }
  | { type: 'hidden'; id: string }

export interface MarkerFrame {
  /** The frame replaces everything that the watcher holds. */
  isSnapshot: boolean
  changes: MarkerChange[]
}

/** Markers' positions are rounded to a grid with this many steps in a degree. */
export const STEPS_PER_DEGREE = 1000
export const LONGEST_MOVE_STEPS = 127

// A flag byte, then records that start with tag u8, id u32. A move adds north i8, east i8.
// A currency's record has its code in place of an id, and holds for the markers after it in the frame.
// Any other tag is an index into `VEHICLE_KINDS`, and adds lat i32, lng i32, rating u16, reviews u32, rate u32.
const CURRENCY = 253
const MOVED = 254
const HIDDEN = 255
const RECORD_BYTES = { currency: 5, hidden: 5, moved: 7, shown: 23 }
const STAR = 100

export const toSteps = (degrees: number): number => Math.round(degrees * STEPS_PER_DEGREE) | 0

/** Writes one frame after another into the same memory. */
export class MarkerFrameWriter {
  private readonly view: DataView
  private length = 1
  private currency: string | undefined

  constructor(maxRecords: number) {
    this.view = new DataView(new ArrayBuffer(1 + maxRecords * (RECORD_BYTES.currency + RECORD_BYTES.shown)))
  }

  get isEmpty(): boolean {
    return this.length === 1
  }

  /** Valid until the next `begin`. */
  get bytes(): Uint8Array {
    return new Uint8Array(this.view.buffer, 0, this.length)
  }

  begin(isSnapshot: boolean): void {
    this.view.setUint8(0, Number(isSnapshot))
    this.length = 1
    this.currency = undefined
  }

  /** Names the currency of the markers that follow. A reader that did not ask for it does not know this record. */
  priceIn(currency: string): void {
    if (currency === this.currency) return
    this.currency = currency
    const letters = (currency.charCodeAt(0) << 16) | (currency.charCodeAt(1) << 8) | currency.charCodeAt(2)
    this.record(CURRENCY, letters, RECORD_BYTES.currency)
  }

  show(marker: Marker): void {
    const at = this.record(VEHICLE_KINDS.indexOf(marker.vehicleKind), Number(marker.id), RECORD_BYTES.shown)
    this.view.setInt32(at + 5, toSteps(marker.lat))
    this.view.setInt32(at + 9, toSteps(marker.lng))
    this.view.setUint16(at + 13, Math.round(marker.ratingAvg * STAR))
    this.view.setUint32(at + 15, marker.ratingCount)
    this.view.setUint32(at + 19, marker.shiftRate)
  }

  move(id: number, north: number, east: number): void {
    const at = this.record(MOVED, id, RECORD_BYTES.moved)
    this.view.setInt8(at + 5, north)
    this.view.setInt8(at + 6, east)
  }

  hide(id: number): void {
    this.record(HIDDEN, id, RECORD_BYTES.hidden)
  }

  private record(tag: number, id: number, bytes: number): number {
    const at = this.length
    this.view.setUint8(at, tag)
    this.view.setUint32(at + 1, id)
    this.length += bytes
    return at
  }
}

function readChange(view: DataView, at: number, currency: string | undefined): MarkerChange {
  const tag = view.getUint8(at)
  const id = String(view.getUint32(at + 1))
  if (tag === HIDDEN) return { type: 'hidden', id }
  const vehicleKind = VEHICLE_KINDS[tag]
  if (!vehicleKind) return { type: 'moved', id, north: view.getInt8(at + 5), east: view.getInt8(at + 6) }
  const marker = {
    id,
    vehicleKind,
    lat: view.getInt32(at + 5) / STEPS_PER_DEGREE,
    lng: view.getInt32(at + 9) / STEPS_PER_DEGREE,
    ratingAvg: view.getUint16(at + 13) / STAR,
    ratingCount: view.getUint32(at + 15),
    shiftRate: view.getUint32(at + 19),
    ...(currency && { currency }),
  }
  return { type: 'shown', marker }
}

export function decodeMarkerFrame(buffer: ArrayBuffer): MarkerFrame {
  const view = new DataView(buffer)
  const changes: MarkerChange[] = []
  let currency: string | undefined
  for (let at = 1; at < view.byteLength; ) {
    if (view.getUint8(at) === CURRENCY) {
      currency = String.fromCharCode(...new Uint8Array(buffer, at + 2, 3))
      at += RECORD_BYTES.currency
      continue
    }
    const change = readChange(view, at, currency)
    changes.push(change)
    at += RECORD_BYTES[change.type]
  }
  return { isSnapshot: view.getUint8(0) === 1, changes }
}

const stepped = (degrees: number, steps: number): number => (toSteps(degrees) + steps) / STEPS_PER_DEGREE

/** Keeps the old object for an unchanged marker, so that a reconnect or a poll does not redraw them all. */
const reuseIfSame = (held: Marker | undefined, next: Marker): Marker =>
  held && (Object.keys(next) as (keyof Marker)[]).every((key) => held[key] === next[key]) ? held : next

/** Brings a watcher's markers, by id, up to date. One that did not change stays the same object. */
export function applyMarkerFrame(markers: Map<string, Marker>, { isSnapshot, changes }: MarkerFrame): void {
  const before = isSnapshot ? new Map(markers) : markers
  if (isSnapshot) markers.clear()
  for (const change of changes) {
    if (change.type === 'shown') markers.set(change.marker.id, reuseIfSame(before.get(change.marker.id), change.marker))
    else if (change.type === 'hidden') markers.delete(change.id)
    else {
      const known = markers.get(change.id)
      if (!known) continue
      markers.set(change.id, { ...known, lat: stepped(known.lat, change.north), lng: stepped(known.lng, change.east) })
    }
  }
}
