import {
  applyPings,
  blur,
  EMPTY_TRACK,
  type Fix,
  type Ping,
  type PingBatch,
  TIMES,
  type Track,
  toIso,
} from '@cargo/domain'
import type { Clock } from '../infra/clock'
import type { Tables } from '../infra/database/tables'
import type { Availability } from './availability'
import { MarkerMap } from './markerMap'

interface Provider extends Availability {
  track: Track
  markerId: string | null
}

export const pingOf = ({ lat, lng, at }: Fix): Ping => ({ lat, lng, at: toIso(at) })

/** Where each provider is, for as long as they are online or on a job. Lives in memory. */
export class Presence {
  readonly markers = new MarkerMap()
  private readonly providers = new Map<string, Provider>()
  private readonly moveListeners: ((providerId: string, fix: Fix) => void)[] = []
  private unsaved = new Set<string>()

  constructor(private readonly clock: Clock) {}

  onMove(listener: (providerId: string, fix: Fix) => void): void {
    this.moveListeners.push(listener)
  }

  /** With null, the provider's position is forgotten. `savedFix` restores one after a restart. */
  setAvailability(providerId: string, availability: Availability | null, savedFix: Fix | null = null): void {
    const known = this.providers.get(providerId) ?? { track: { ...EMPTY_TRACK, fix: savedFix }, markerId: null }
    const provider = { ...known, ...(availability ?? { orderId: null, listing: null }) }
    this.placeMarker(provider)
    if (availability) this.providers.set(providerId, provider)
    else if (this.providers.delete(providerId)) this.unsaved.add(providerId)
  }

  /** False when this provider's positions do not count just now. */
  report(providerId: string, batch: PingBatch): boolean {
    const provider = this.providers.get(providerId)
    if (!provider) return false
    const before = provider.track.fix
    provider.track = applyPings(provider.track, batch, this.clock.now())
    const { fix } = provider.track
    if (fix && fix !== before) {
      this.placeMarker(provider)
      this.unsaved.add(providerId)
      for (const listener of this.moveListeners) listener(providerId, fix)
    }
    return true
  }

  fixOf(providerId: string): Fix | null {
    return this.providers.get(providerId)?.track.fix ?? null
  }

  hideStaleMarkers(): void {
    const now = this.clock.now()
    for (const provider of this.providers.values()) {
      if (provider.markerId && !isFresh(provider.track.fix, now)) this.placeMarker(provider)
    }
  }

  /** What the database lacks since the last call. */
  drainUnsaved(): { moved: Tables['locationPings'][]; gone: string[] } {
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

  private placeMarker(provider: Provider): void {
    const { listing, track, markerId } = provider
    if (listing && isFresh(track.fix, this.clock.now())) {
      if (markerId) this.markers.update(markerId, listing, blur(track.fix))
      else provider.markerId = this.markers.show(listing, blur(track.fix))
    } else if (markerId) {
      this.markers.hide(markerId)
      provider.markerId = null
    }
  }
}

const isFresh = (fix: Fix | null, now: number): fix is Fix => fix !== null && now - fix.at <= TIMES.markerLifetime
