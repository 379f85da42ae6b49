import type { Role } from '@cargo/domain'
import type * as client from './chunks/clientScreens'
import type * as moderator from './chunks/moderatorScreens'
import type * as provider from './chunks/providerScreens'
import type * as shared from './chunks/sharedScreens'

/** One chunk for each role, and one for the screens that roles share. */
export interface Chunks {
  client: typeof client
  moderator: typeof moderator
  provider: typeof provider
  shared: typeof shared
}

/** A screen that the web app fetches with its chunk. A phone has them all in its one bundle. */
export type LazyScreen = <Chunk extends keyof Chunks, Name extends keyof Chunks[Chunk]>(
  chunk: Chunk,
  name: Name,
) => Chunks[Chunk][Name]

/** Fetches the screens of these roles in the background, so that they open without signal later. */
export type UseScreenPrefetch = (roles: Role[]) => void
