import type { Role } from '@cargo/domain'
import type * as market from './chunks/marketScreens'
import type * as moderator from './chunks/moderatorScreens'

/** One chunk for the screens that clients and providers use, and one for those that only moderators use. */
export interface Chunks {
  market: typeof market
  moderator: typeof moderator
}

/** A screen that the web app fetches with its chunk. A phone has them all in its one bundle. */
export type LazyScreen = <Chunk extends keyof Chunks, Name extends keyof Chunks[Chunk]>(
  chunk: Chunk,
  name: Name,
) => Chunks[Chunk][Name]

/** Fetches the screens of these roles in the background, so that they open without signal later. */
export type UseScreenPrefetch = (roles: Role[]) => void
