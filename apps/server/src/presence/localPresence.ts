import { applyPings, blur, EMPTY_TRACK, type Fix, type PingBatch, type Track } from '@cargo/domain'
import type { Context } from '../context'
import { MultiMap } from '../infra/multiMap'
import { type Availability, loadAvailabilities } from './availability'
import { MarkerMap } from './markerMap'
import { loadPositions } from './persistence'
import { type FixListener, isFresh, newMarkerId, type Presence, type UnsavedPositions } from './presence'

interface Provider extends Availability {
  track: Track
  markerId: string | null
}

/** Presence on one machine: all of it in this process's memory. */
export class LocalPresence implements Presence {
  readonly markers = new MarkerMap()
  private readonly providers = new Map<string, Provider>()
  private readonly followers = new MultiMap<string, FixListener>()
  private unsaved = new Set<string>()
  /** Whose availability changed after `catchUp` began to read. */
  private readonly overtaken = new Set<Set<string>>()

  constructor(private readonly context: Pick<Context, 'db' | 'bus' | 'clock'>) {
    context.bus.subscribe((event) => {
      if (event.type !== 'availability') return
      for (const ids of this.overtaken) ids.add(event.providerId)
      this.setAvailability(event.providerId, event.availability)
    })
  }

  cover(): void {}

  report(providerId: string, batch: PingBatch): boolean {
    const provider = this.providers.get(providerId)
    if (!provider) return false
    const before = provider.track.fix
    provider.track = applyPings(provider.track, batch, this.context.clock.now())
    const { fix } = provider.track
    if (fix && fix !== before) {
      this.placeMarker(provider)
      this.unsaved.add(providerId)
      for (const listener of this.followers.get(providerId)) listener(fix)
    }
    return true
  }

  fixOf(providerId: string): Fix | null {
    return this.providers.get(providerId)?.track.fix ?? null
  }

  fixesOf(providerIds: string[]): (Fix | null)[] {
    return providerIds.map((id) => this.fixOf(id))
  }

  follow(providerId: string, listener: FixListener): () => void {
    this.followers.add(providerId, listener)
    return () => this.followers.delete(providerId, listener)
  }

  hideStaleMarkers(): void {
    const now = this.context.clock.now()
    for (const provider of this.providers.values()) {
      if (provider.markerId && !isFresh(provider.track.fix, now)) this.placeMarker(provider)
    }
  }

  forgetPositions(providerIds: string[], since: number): void {
    for (const id of providerIds) {
      const provider = this.providers.get(id)
      if (provider?.track.fix && provider.track.fix.at < since) provider.track = EMPTY_TRACK
    }
  }

  drainUnsaved(): UnsavedPositions {
    const unsaved = [...this.unsaved]
    this.unsaved = new Set()
    return {
      moved: unsaved.flatMap((providerId) => {
        const provider = this.providers.get(providerId)
        return provider?.track.fix ? [{ providerId, orderId: provider.orderId, ...provider.track.fix }] : []
      }),
      gone: unsaved.filter((providerId) => !this.fixOf(providerId)),
    }
  }

  markUnsaved(providerIds: string[]): void {
    for (const id of providerIds) this.unsaved.add(id)
  }

  async catchUp(): Promise<void> {
    const { db } = this.context
    const overtaken = new Set<string>()
    this.overtaken.add(overtaken)
    try {
      const fixes = await loadPositions(db)
      const availabilities = await loadAvailabilities(db)
      for (const id of new Set([...this.providers.keys(), ...availabilities.keys(), ...fixes.keys()])) {
        if (!overtaken.has(id)) this.setAvailability(id, availabilities.get(id) ?? null, fixes.get(id))
      }
    } finally {
      this.overtaken.delete(overtaken)
    }
  }

  /** With null, the provider's position is forgotten. */
  private setAvailability(providerId: string, availability: Availability | null, savedFix: Fix | null = null): void {
    const known = this.providers.get(providerId) ?? { track: { ...EMPTY_TRACK, fix: savedFix }, markerId: null }
    const provider = { ...known, ...(availability ?? { orderId: null, listing: null }) }
    this.placeMarker(provider)
    if (availability) this.providers.set(providerId, provider)
    else if (this.providers.delete(providerId) || savedFix) this.unsaved.add(providerId)
  }

  private placeMarker(provider: Provider): void {
    const { listing, track, markerId } = provider
    if (listing && isFresh(track.fix, this.context.clock.now())) {
      provider.markerId ??= this.unusedMarkerId()
      this.markers.put({ id: provider.markerId, ...listing, ...blur(track.fix) })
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
