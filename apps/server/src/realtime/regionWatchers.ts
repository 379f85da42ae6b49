import { encodeMarkerFrame, type KindFilter, LIMITS, type MarkerChange, type Point } from '@cargo/domain'
import { cellsAround } from '../presence/grid'
import { fitsFilter, type MarkerMap } from '../presence/markerMap'
import { MultiMap } from './multiMap'
import type { Peer } from './peer'

interface Watch {
  peer: Peer
  channel: string
  filter: KindFilter
  cells: number[]
}

const UPDATE_HEADER = encodeMarkerFrame({ isSnapshot: false, changes: [] })
const recordsOf = (changes: MarkerChange[]): Uint8Array =>
  encodeMarkerFrame({ isSnapshot: false, changes }).subarray(UPDATE_HEADER.length)

/** The `region` channel. Each cell's changes are encoded once, and each watcher gets one frame for all of its cells. */
export class RegionWatchers {
  private readonly byPeer = new Map<Peer, Watch>()
  private readonly byCell = new MultiMap<number, Watch>()

  constructor(private readonly markers: MarkerMap) {}

  /** Replaces the region that this socket was watching. */
  watch(peer: Peer, channel: string, filter: KindFilter, center: Point): void {
    this.unwatch(peer)
    const watch = { peer, channel, filter, cells: cellsAround(center, LIMITS.nearbyKm).map(({ cell }) => cell) }
    this.byPeer.set(peer, watch)
    for (const cell of watch.cells) this.byCell.add(cell, watch)
    const markers = watch.cells.flatMap((cell) => this.markers.inCell(cell, filter))
    peer.write(encodeMarkerFrame({ isSnapshot: true, changes: markers.map((marker) => ({ type: 'shown', marker })) }))
  }

  unwatch(peer: Peer, channel?: string): void {
    const watch = this.byPeer.get(peer)
    if (!watch || (channel !== undefined && channel !== watch.channel)) return
    this.byPeer.delete(peer)
    for (const cell of watch.cells) this.byCell.delete(cell, watch)
  }

  flush(): void {
    const frames = new Map<Peer, Uint8Array[]>()
    for (const [cell, changes] of this.markers.drainChanges()) {
      const encoded = new Map<KindFilter, Uint8Array>()
      for (const { peer, filter } of this.byCell.get(cell)) {
        const records =
          encoded.get(filter) ??
          recordsOf(changes.filter(({ kind }) => fitsFilter(kind, filter)).map(({ change }) => change))
        encoded.set(filter, records)
        if (records.length === 0) continue
        const parts = frames.get(peer) ?? [UPDATE_HEADER]
        parts.push(records)
        frames.set(peer, parts)
      }
    }
    for (const [peer, parts] of frames) peer.write(Buffer.concat(parts))
  }
}
