import type { Marker } from '../providers/profile'
import { VEHICLE_KINDS } from '../providers/vehicleKind'

/** One change on the home map. Most are moves, which is why they carry the least. */
export type MarkerChange =
  | { type: 'shown'; marker: Marker }
  | { type: 'moved'; id: string; lat: number; lng: number }
  | { type: 'hidden'; id: string }

export interface MarkerFrame {
  /** The frame replaces everything that the watcher holds. */
  isSnapshot: boolean
  changes: MarkerChange[]
}

// A flag byte, then records of: tag u8, id u32, [lat i32, lng i32, [rating u16, reviews u32, shift rate u32]].
// A tag below these two is the index of a vehicle kind, and starts a whole marker.
const MOVED = 254
const HIDDEN = 255
const RECORD_BYTES = { hidden: 5, moved: 13, shown: 23 }
const DEGREE = 1000
const STAR = 100

export function encodeMarkerFrame({ isSnapshot, changes }: MarkerFrame): Uint8Array {
  const bytes = new Uint8Array(changes.reduce((size, change) => size + RECORD_BYTES[change.type], 1))
  const view = new DataView(bytes.buffer)
  view.setUint8(0, Number(isSnapshot))
  let at = 1
  for (const change of changes) {
    const subject = change.type === 'shown' ? change.marker : change
    view.setUint32(at + 1, Number(subject.id))
    if ('lat' in subject) {
      view.setInt32(at + 5, Math.round(subject.lat * DEGREE))
      view.setInt32(at + 9, Math.round(subject.lng * DEGREE))
    }
    if (change.type === 'shown') {
      view.setUint8(at, VEHICLE_KINDS.indexOf(change.marker.vehicleKind))
      view.setUint16(at + 13, Math.round(change.marker.ratingAvg * STAR))
      view.setUint32(at + 15, change.marker.ratingCount)
      view.setUint32(at + 19, change.marker.shiftRate)
    } else {
      view.setUint8(at, change.type === 'moved' ? MOVED : HIDDEN)
    }
    at += RECORD_BYTES[change.type]
  }
  return bytes
}

function readChange(view: DataView, at: number): MarkerChange {
  const tag = view.getUint8(at)
  const id = String(view.getUint32(at + 1))
  if (tag === HIDDEN) return { type: 'hidden', id }
  const position = { id, lat: view.getInt32(at + 5) / DEGREE, lng: view.getInt32(at + 9) / DEGREE }
  const vehicleKind = VEHICLE_KINDS[tag]
  if (!vehicleKind) return { type: 'moved', ...position }
  const ratingAvg = view.getUint16(at + 13) / STAR
  const marker = { ...position, vehicleKind, ratingAvg, ratingCount: view.getUint32(at + 15) }
  return { type: 'shown', marker: { ...marker, shiftRate: view.getUint32(at + 19) } }
}

export function decodeMarkerFrame(buffer: ArrayBuffer): MarkerFrame {
  const view = new DataView(buffer)
  const changes: MarkerChange[] = []
  for (let at = 1; at < view.byteLength; ) {
    const change = readChange(view, at)
    changes.push(change)
    at += RECORD_BYTES[change.type]
  }
  return { isSnapshot: view.getUint8(0) === 1, changes }
}
