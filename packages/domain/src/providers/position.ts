import { z } from 'zod'
import { distanceKm, type Point, pointSchema } from '../geo/point'
import { isoTime } from '../input/common'
import { issue } from '../input/issue'
import { LIMITS } from '../limits'
import { DAY, HOUR, MINUTE } from '../time'

export const pingSchema = pointSchema.extend({ at: isoTime })
export type Ping = z.infer<typeof pingSchema>

export const pingBatchSchema = z.object({
  pings: z.array(pingSchema).max(LIMITS.pingsPerBatch, { error: issue('tooMany', { max: LIMITS.pingsPerBatch }) }),
  sentAt: isoTime.describe('By the same clock as the pings, so that the server can correct it.'),
})
export type PingBatch = z.infer<typeof pingBatchSchema>

/** A position dated by the server's clock. */
export interface Fix extends Point {
  at: number
}

export interface Track {
  fix: Fix | null
  /** Fixes that agree with each other but are an impossible jump away from `fix`. */
  dissent: Fix[]
  /** The timestamps of recent pings, by the phone's clock. */
  seen: number[]
}

export const EMPTY_TRACK: Track = { fix: null, dissent: [], seen: [] }

const FASTEST_KMH = 200
const GPS_SCATTER_KM = 0.3
const FIXES_TO_OVERRULE = 3
const PINGS_REMEMBERED = 8
/** The longest that a request can be delayed. A longer step back means that the phone's clock was changed. */
const LONGEST_DELAY = MINUTE

const isReachable = (from: Fix, to: Fix): boolean =>
  distanceKm(from, to) <= GPS_SCATTER_KM + (FASTEST_KMH * Math.abs(to.at - from.at)) / HOUR

/** A delayed request looks new after clock correction, so this compares the phone's own timestamps. */
function isRepeatedOrOvertaken({ seen }: Track, phoneTime: number): boolean {
  const behind = (seen.at(-1) ?? phoneTime) - phoneTime
  return seen.includes(phoneTime) || (behind > 0 && behind < LONGEST_DELAY)
}

function follow(track: Track, fix: Fix, phoneTime: number): Track {
  const lastDissent = track.dissent.at(-1)
  const latest = lastDissent ?? track.fix
  if (isRepeatedOrOvertaken(track, phoneTime) || (latest && fix.at < latest.at)) return track
  const seen = [...track.seen.slice(1 - PINGS_REMEMBERED), phoneTime]
  if (!track.fix || isReachable(track.fix, fix)) return { fix, dissent: [], seen }
  const dissent = lastDissent && isReachable(lastDissent, fix) ? [...track.dissent, fix] : [fix]
  return dissent.length >= FIXES_TO_OVERRULE ? { fix, dissent: [], seen } : { fix: track.fix, dissent, seen }
}

/** Adds a batch's plausible pings to a track, with their times corrected to the server's clock. */
export function applyPings(track: Track, batch: PingBatch, receivedAt: number): Track {
  const sentAt = Date.parse(batch.sentAt)
  return batch.pings
    .map(({ lat, lng, at }) => ({ lat, lng, phoneTime: Date.parse(at) }))
    .filter(({ lat, lng, phoneTime }) => phoneTime <= sentAt && phoneTime > sentAt - DAY && (lat !== 0 || lng !== 0))
    .sort((a, b) => a.phoneTime - b.phoneTime)
    .reduce(
      (moved, { lat, lng, phoneTime }) => follow(moved, { lat, lng, at: receivedAt - (sentAt - phoneTime) }, phoneTime),
      track,
    )
}
