import { isDeepStrictEqual } from 'node:util'
import { applyPings, blur, EMPTY_TRACK, type Fix, type PingBatch, type Point, TIMES, type Track } from '@cargo/domain'
import { inBatches } from '../../../infra/batches'
import type { ValkeyLink } from '../../../infra/cluster/valkeyLink'
import { loadAvailabilities } from '../../../records/availability'
import type { Context } from '../../context'
import { MarkerMap } from '../markerMap'
import { loadPositions } from '../persistence'
import { type FixListener, isFresh, type Locator, newMarkerId, type Presence, type UnsavedPositions } from '../presence'
import { type PresenceState, presenceStateOf } from '../presenceState'
import { AreaMirror } from './areaMirror'
import { areaOf } from './areas'
import { type ProviderState, ProviderStore, type StoredProvider } from './providerStore'

/**
 * Presence on several machines. Valkey holds each provider's state, so a ping may reach any server.
 * A write goes through only if the state is as it was read; otherwise it starts again.
 */
export class SharedPresence implements Presence {
  readonly markers = new MarkerMap()
  private readonly store: ProviderStore
  private readonly mirror: AreaMirror
  /** The providers whose change of availability has yet to reach Valkey. */
  private readonly unshared = new Set<string>()

  constructor(
    private readonly context: Pick<Context, 'db' | 'bus' | 'clock'>,
    private readonly link: ValkeyLink,
  ) {
    this.store = new ProviderStore(link)
    this.mirror = new AreaMirror(link, this.store, this.markers)
    context.bus.subscribe((event, isOwn) =>
      isOwn && event.type === 'availability' ? this.shareChange(event.providerId) : undefined,
    )
  }

  cover(center: Point): Promise<void> {
    return this.mirror.cover(center)
  }

  async report(providerId: string, batch: PingBatch): Promise<boolean> {
    const now = this.context.clock.now()
    for (;;) {
      const [stored] = await this.store.read([providerId])
      if (!stored?.text) await this.shareAvailability(providerId)
      else if (!stored.state) return false
      else if (await this.write(stored, stored.state, applyPings(stored.state.track, batch, now))) return true
    }
  }

  async fixOf(providerId: string): Promise<Fix | null> {
    return (await this.locate(async () => [providerId]))(providerId)
  }

  /** Without Valkey no position is known, and trade goes on from the centres of regions. */
  async locate(findIds: () => Promise<string[]>): Promise<Locator> {
    const providers = await this.store.read(await findIds()).catch(() => [])
    const fixes = new Map(providers.map(({ id, state }) => [id, state?.track.fix]))
    return (providerId) => fixes.get(providerId) ?? null
  }

  follow(providerId: string, listener: FixListener): () => void {
    const channel = this.store.providerName(providerId)
    const hear = (message: string): void => listener(JSON.parse(message) as Fix)
    this.link.listen(channel, hear).catch(() => {})
    return () => this.link.stopListening(channel, hear)
  }

  async hideStaleMarkers(): Promise<void> {
    this.mirror.dropUnwatched()
    if (!this.link.isUp) return
    for (const providerId of [...this.unshared]) await this.shareChange(providerId)
    const stale = await this.store.shownSince(this.context.clock.now() - TIMES.markerLifetime)
    for (const batch of inBatches(await this.store.read(stale))) {
      // A write that fails has lost to a ping or to another server's sweep, either of which settles the marker.
      await Promise.all(batch.map((stored) => this.write(stored, stored.state, stored.state?.track)))
    }
  }

  async forgetPositions(providerIds: string[], since: number): Promise<void> {
    const old = (await this.store.read(providerIds)).filter(({ state }) => (state?.track.fix?.at ?? since) < since)
    await Promise.all(old.map((stored) => this.write(stored, stored.state)))
  }

  async drainUnsaved(): Promise<UnsavedPositions> {
    const providers = this.link.isUp ? await this.store.read(await this.store.takeUnsaved()) : []
    return {
      moved: providers.flatMap(({ id, state }) =>
        state?.track.fix ? [{ providerId: id, orderId: state.orderId, ...state.track.fix }] : [],
      ),
      gone: providers.filter(({ state }) => !state?.track.fix).map(({ id }) => id),
    }
  }

  markUnsaved(providerIds: string[]): Promise<void> {
    return this.store.markUnsaved(providerIds)
  }

  async catchUp(): Promise<void> {
    const { db } = this.context
    const known = new Map((await this.store.readAll()).map((stored) => [stored.id, stored]))
    const fixes = await loadPositions(db)
    const availabilities = await loadAvailabilities(db)
    const mend = async (id: string): Promise<void> => {
      const stored = known.get(id) ?? { id, text: '', state: null }
      const { state } = stored
      const availability = presenceStateOf(availabilities.get(id))
      const track = state?.track.fix ? state.track : { ...EMPTY_TRACK, fix: fixes.get(id) ?? null }
      const isRight = availability
        ? isDeepStrictEqual(state, { ...state, ...availability, track })
        : !state && !track.fix
      if (!isRight && !(await this.write(stored, availability, track))) await this.shareAvailability(id)
    }
    for (const ids of inBatches([...new Set([...known.keys(), ...availabilities.keys(), ...fixes.keys()])])) {
      await Promise.all(ids.map(mend))
    }
  }

  private async shareChange(providerId: string): Promise<void> {
    this.unshared.delete(providerId)
    await this.shareAvailability(providerId).catch(() => this.unshared.add(providerId))
  }

  /** Commits on two servers can be announced in either order, so the database is asked again, after Valkey. */
  private async shareAvailability(providerId: string): Promise<void> {
    for (;;) {
      const [stored] = await this.store.read([providerId])
      const availability = presenceStateOf((await loadAvailabilities(this.context.db, providerId)).get(providerId))
      if (stored && (await this.write(stored, availability, stored.state?.track))) return
    }
  }

  private write(
    before: StoredProvider,
    availability: PresenceState | null,
    track: Track = EMPTY_TRACK,
  ): Promise<boolean> {
    if (!availability) return this.store.write(before, null)
    const { orderId, listing } = availability
    const state: ProviderState = { orderId, listing, track, marker: null }
    if (listing && isFresh(track.fix, this.context.clock.now())) {
      const position = blur(track.fix)
      const shown = before.state?.marker
      // A new id in each area keeps areas independent: a server may hear of one and not of the other.
      const id = shown && areaOf(shown) === areaOf(position) ? shown.id : newMarkerId()
      state.marker = { id, ownerId: before.id, ...listing, ...position }
    }
    return this.store.write(before, state)
  }
}
