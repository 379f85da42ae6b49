import { type KindFilter, type Point, SECOND } from '@cargo/domain'
import type { Context } from '../../services/context'
import { COVER_MS } from '../../services/presence/presence'
import { MapView } from './mapView'
import type { Peer } from './peer'

/** Watchers take turns in groups, so that serving them all never holds up other work. */
export const MAP_TURN_MS = 50
/** Each watcher's turn comes every 1.5 s, which leaves the network half a second to show a move within two. */
const GROUPS = 30
export const MAP_PERIOD_MS = GROUPS * MAP_TURN_MS
/** About 15 ms of work. Fewer, fuller groups cost less than many thin ones, each of which starts with cold caches. */
export const GROUP_SIZE = 400
/** Shares no factor with `GROUPS`, so groups that fill one after another have their turns far apart. */
const STRIDE = 13
const MAP_BYTES_PER_SECOND = 5000

interface Watch {
  peer: Peer
  channel: string
  view: MapView
  group: Set<Watch>
  coveredAt: number
}

const currentTurn = (): number => Math.floor(performance.now() / MAP_TURN_MS)

/** The `region` channel. */
export class RegionWatchers {
  private readonly byPeer = new Map<Peer, Watch>()
  private readonly groups = Array.from({ length: GROUPS }, () => new Set<Watch>())
  /** Those who could not be served in their turn. */
  private readonly waiting = new Set<Watch>()
  private lastTurn = currentTurn()

  constructor(private readonly context: Pick<Context, 'presence' | 'log'>) {}

  /** Replaces the region that this socket was watching. The centre must be covered. */
  watch(peer: Peer, channel: string, filter: KindFilter, center: Point, wantsCurrencies = false): void {
    this.unwatch(peer)
    const group =
      this.groups.find(({ size }) => size < GROUP_SIZE) ??
      this.groups.reduce((smallest, other) => (other.size < smallest.size ? other : smallest))
    const view = new MapView(this.context.presence.markers, filter, center, peer.caller.id, wantsCurrencies)
    const watch = { peer, channel, group, view, coveredAt: performance.now() }
    this.byPeer.set(peer, watch)
    group.add(watch)
    this.serve(watch, performance.now())
  }

  unwatch(peer: Peer, channel?: string): void {
    const watch = this.byPeer.get(peer)
    if (!watch || (channel !== undefined && channel !== watch.channel)) return
    this.byPeer.delete(peer)
    watch.group.delete(watch)
    this.waiting.delete(watch)
  }

  /** Call it every turn. A late call makes up for the turns that it missed. */
  serveDue(): void {
    const [now, turn] = [performance.now(), currentTurn()]
    for (const watch of this.waiting) if (this.serve(watch, now)) this.waiting.delete(watch)
    for (let due = Math.max(this.lastTurn, turn - GROUPS) + 1; due <= turn; due++) {
      for (const watch of this.groups[(due * STRIDE) % GROUPS] ?? []) this.serve(watch, now)
    }
    this.lastTurn = turn
  }

  /** Serves everyone, whoever's turn it is. */
  flush(): void {
    for (const watch of this.byPeer.values()) this.send(watch, performance.now())
  }

  private serve(watch: Watch, now: number): boolean {
    if (now - watch.coveredAt > COVER_MS / 3) void this.coverAgain(watch, now)
    const mustWait = now < watch.peer.mapQuietUntil || watch.peer.isBehind
    if (mustWait) this.waiting.add(watch)
    else this.send(watch, now)
    return !mustWait
  }

  private async coverAgain(watch: Watch, now: number): Promise<void> {
    watch.coveredAt = now
    try {
      await this.context.presence.cover(watch.view.center)
    } catch (error) {
      // The map would freeze unnoticed. The app reconnects and asks again.
      this.context.log.error({ err: error }, 'could not keep a region current')
      watch.peer.socket.terminate()
    }
  }

  private send({ peer, view }: Watch, now: number): void {
    const frame = view.nextFrame()
    if (!frame) return
    peer.mapQuietUntil = now + (peer.sendBytes(frame) * SECOND) / MAP_BYTES_PER_SECOND
  }
}
