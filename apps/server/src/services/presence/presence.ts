import { randomInt } from 'node:crypto'
import { type Fix, type Ping, type PingBatch, type Point, TIMES, toIso } from '@cargo/domain'
import type { Tables } from '../../infra/database/tables'
import type { Soon } from '../../infra/soon'
import type { MarkerMap } from './markerMap'

export type FixListener = (fix: Fix) => void

/** What the database lacks. */
export interface UnsavedPositions {
  moved: Tables['locationPings'][]
  gone: string[]
}

/** Where each provider is, for as long as they are online or on a job. */
export interface Presence {
  /** Current only around points that are covered. */
  readonly markers: MarkerMap
  /** Makes the markers near a point current, and keeps them so for `COVER_MS`. */
  cover(center: Point): Soon<void>
  /** False when this provider's positions do not count just now. */
  report(providerId: string, batch: PingBatch): Soon<boolean>
  fixOf(providerId: string): Soon<Fix | null>
  /** In the order of the ids. */
  fixesOf(providerIds: string[]): Soon<(Fix | null)[]>
  /** Hears each move until the function that it gives is called. */
  follow(providerId: string, listener: FixListener): () => void
  hideStaleMarkers(): Soon<void>
  /** Drops the positions of these providers, unless they have one from `since` on. */
  forgetPositions(providerIds: string[], since: number): Soon<void>
  /** Some may be left for a later call, unless the server is stopping. */
  drainUnsaved(isLastChance: boolean): Soon<UnsavedPositions>
  /** Takes back what was drained but could not be written. */
  markUnsaved(providerIds: string[]): Soon<void>
  /** Takes from the database who is available, and a last position for those who lack one. */
  catchUp(): Promise<void>
}

export const COVER_MS = 60_000

export const pingOf = ({ lat, lng, at }: Fix): Ping => ({ lat, lng, at: toIso(at) })

export const isFresh = (fix: Fix | null, now: number): fix is Fix =>
  fix !== null && now - fix.at <= TIMES.markerLifetime

/** Each appearance on the map gets a new one, so that nobody can follow a provider from job to job. */
export const newMarkerId = (): string => String(randomInt(2 ** 32))
