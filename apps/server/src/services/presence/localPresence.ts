import { applyPings, blur, EMPTY_TRACK, type Fix, MINUTE, type PingBatch, type Track } from '@cargo/domain'
import { inTurns } from '../../infra/batches'
import { MultiMap } from '../../infra/multiMap'
import { type Availability, loadAvailabilities } from '../../records/availability'
import type { Context } from '../context'
import { MarkerMap } from './markerMap'
import { loadPositions } from './persistence'
import { type FixListener, isFresh, type Locator, newMarkerId, type Presence, type UnsavedPositions } from './presence'
import { type PresenceState, presenceStateOf } from './presenceState'

interface Provider extends PresenceState {
  id: string
  track: Track
  markerId: string | null
  isUnsaved: boolean
  /** When the position next goes to the database, if it has changed. */
  saveAt: number
}

/** A millisecond or two of work. */
const PROVIDERS_PER_TURN = 2000

/** A free provider pings again within seconds of a crash, so saving 50,000 of them more often would buy little. */
const SAVE_EVERY_MS = 5 * MINUTE

const newProvider = (id: string, fix: Fix | null): Provider => ({
  id,
  orderId: null,
  listing: null,
  track: { ...EMPTY_TRACK, fix },
  markerId: null,
  isUnsaved: false,
  saveAt: fix ? fix.at + Math.random() * SAVE_EVERY_MS : 0,
})

/** Presence on one machine: all of it in this process's memory. */
export class LocalPresence implements Presence {
  readonly markers = new MarkerMap()
  private readonly providers = new Map<string, Provider>()
  private readonly locator: Locator = (providerId) => this.providers.get(providerId)?.track.fix ?? null
  private readonly followers = new MultiMap<string, FixListener>()
  /** The providers whose saved position is to be deleted. */
  private gone = new Set<string>()
  /** While `catchUp` reads: the providers whose availability has changed since it began. */
  private overtaken: Set<string> | null = null

  constructor(private readonly context: Pick<Context, 'db' | 'bus' | 'clock'>) {
    context.bus.subscribe((event) => {
      if (event.type !== 'availability') return
      this.overtaken?.add(event.providerId)
      this.setAvailability(event.providerId, event.availability)
    })
  }

  async cover(): Promise<void> {}

  async report(providerId: string, batch: PingBatch): Promise<boolean> {
    const provider = this.providers.get(providerId)
    if (!provider) return false
    const before = provider.track.fix
    provider.track = applyPings(provider.track, batch, this.context.clock.now())
    const { fix } = provider.track
    if (fix && fix !== before) {
      this.placeMarker(provider)
      provider.isUnsaved = true
      for (const listener of this.followers.get(providerId)) listener(fix)
    }
    return true
  }

  async fixOf(providerId: string): Promise<Fix | null> {
    return this.locator(providerId)
  }

  async locate(): Promise<Locator> {
    return this.locator
  }

  follow(providerId: string, listener: FixListener): () => void {
    this.followers.add(providerId, listener)
    return () => this.followers.delete(providerId, listener)
  }

  async hideStaleMarkers(): Promise<void> {
    const now = this.context.clock.now()
    await this.forEach((provider) => {
      if (provider.markerId && !isFresh(provider.track.fix, now)) this.placeMarker(provider)
    })
  }

  async forgetPositions(providerIds: string[], since: number): Promise<void> {
    for (const id of providerIds) {
      const provider = this.providers.get(id)
      if (provider?.track.fix && provider.track.fix.at < since) provider.track = EMPTY_TRACK
    }
  }

  /** Gives providers in the order of coming online. The table is in that order too, so a batch touches few pages. */
  async drainUnsaved(isLastChance: boolean): Promise<UnsavedPositions> {
    const now = this.context.clock.now()
    const unsaved: UnsavedPositions = { moved: [], gone: [...this.gone] }
    this.gone = new Set()
    await this.forEach((provider) => {
      const { id, orderId, track, isUnsaved } = provider
      if (!isUnsaved || !(isLastChance || orderId || now >= provider.saveAt)) return
      if (track.fix) unsaved.moved.push({ providerId: id, orderId, ...track.fix })
      provider.isUnsaved = false
      provider.saveAt = now + SAVE_EVERY_MS * (1 - Math.random() / 2)
    })
    return unsaved
  }

  async markUnsaved(providerIds: string[]): Promise<void> {
    for (const id of providerIds) {
      const provider = this.providers.get(id)
      if (provider?.track.fix) Object.assign(provider, { isUnsaved: true, saveAt: 0 })
      else this.gone.add(id)
    }
  }

  async catchUp(): Promise<void> {
    const { db } = this.context
    const overtaken = new Set<string>()
    this.overtaken = overtaken
    try {
      const fixes = await loadPositions(db)
      const availabilities = await loadAvailabilities(db)
      for (const id of new Set([...this.providers.keys(), ...fixes.keys(), ...availabilities.keys()])) {
        if (!overtaken.has(id)) this.setAvailability(id, availabilities.get(id) ?? null, fixes.get(id))
      }
    } finally {
      this.overtaken = null
    }
  }

  /** With null, the provider's position is forgotten. */
  private setAvailability(providerId: string, availability: Availability | null, savedFix: Fix | null = null): void {
    const provider = this.providers.get(providerId) ?? newProvider(providerId, savedFix)
    provider.orderId = availability?.orderId ?? null
    provider.listing = presenceStateOf(availability)?.listing ?? null
    this.placeMarker(provider)
    if (availability) this.providers.set(providerId, provider)
    else if (this.providers.delete(providerId) || savedFix) this.gone.add(providerId)
  }

  private async forEach(visit: (provider: Provider) => void): Promise<void> {
    for await (const providers of inTurns([...this.providers.values()], PROVIDERS_PER_TURN)) providers.forEach(visit)
  }

  private placeMarker(provider: Provider): void {
    const { listing, track, markerId } = provider
    if (listing && isFresh(track.fix, this.context.clock.now())) {
      provider.markerId ??= this.unusedMarkerId()
      // Field by field: spreading two objects is slow enough to show in a profile.
      const { vehicleKind, ratingAvg, ratingCount, shiftRate, currency } = listing
      const { lat, lng } = blur(track.fix)
      this.markers.put(
        { id: provider.markerId, vehicleKind, lat, lng, ratingAvg, ratingCount, shiftRate, currency },
        provider.id,
      )
    } else if (markerId) {
      this.markers.hide(markerId)
      provider.markerId = null
    }
  }

  private unusedMarkerId(): string {
    const id = newMarkerId()
    return this.markers.has(id) ? this.unusedMarkerId() : id
  }
}
