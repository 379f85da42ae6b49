import { randomInt } from 'node:crypto'
import { type Fix, type Ping, type PingBatch, type Point, TIMES, toIso } from '@cargo/domain'
import type { Tables } from '../../infra/database/tables'

import type { MarkerMap } from './markerMap'

export type FixListener = (fix: Fix) => void

/** Gives a position from memory, without waiting. */
export type Locator = (providerId: string) => Fix | null

/** Changes that have not been saved yet: new positions, and the providers whose saved one is to be deleted. */
export interface UnsavedPositions {
  moved: Tables['locationPings'][]
  gone: string[]
}

/** Where each provider is, for as long as they are online or on a job. */
export interface Presence {
  /** Up to date only around the points that `cover` was called for. */
  readonly markers: MarkerMap
  /** Makes the markers near a point current, and keeps them so for `COVER_MS`. */
  cover(center: Point): Promise<void>
  /** Gives false if the provider is neither online nor on a job, and the positions were ignored. */
  report(providerId: string, batch: PingBatch): Promise<boolean>
  fixOf(providerId: string): Promise<Fix | null>
  /** Fetches many positions ahead of a transaction. A lone server already holds them all, so it never calls `findIds`. */
  locate(findIds: () => Promise<string[]>): Promise<Locator>
  /** Hears each move until the function that it gives is called. */
  follow(providerId: string, listener: FixListener): () => void
  hideStaleMarkers(): Promise<void>
  /** Drops the positions of these providers, unless they have one from `since` on. */
  forgetPositions(providerIds: string[], since: number): Promise<void>
  /** Some may be left for a later call, unless the server is stopping. */
  drainUnsaved(isLastChance: boolean): Promise<UnsavedPositions>
  /** Undoes `drainUnsaved` for positions that could not be written. */
  markUnsaved(providerIds: string[]): Promise<void>
  /** Takes from the database who is available, and a last position for those who lack one. */
  catchUp(): Promise<void>
}

export const COVER_MS = 60_000

export const pingOf = ({ lat, lng, at }: Fix): Ping => ({ lat, lng, at: toIso(at) })

export const isFresh = (fix: Fix | null, now: number): fix is Fix =>
  fix !== null && now - fix.at <= TIMES.markerLifetime

/** Each appearance on the map gets a new one, so that nobody can follow a provider from job to job. */
export const newMarkerId = (): string => String(randomInt(2 ** 32))
