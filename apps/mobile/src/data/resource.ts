import type { Page } from '@cargo/domain'

/** A name, then what tells one copy from another. It is also the key on the device, so it has to be JSON. */
export type ResourceKey = readonly [name: string, ...details: unknown[]]

/**
 * When a resource that is on screen is fetched again. The first two also follow the user's own writes, a reconnect, and
 * the polls that stand in for a broken socket.
 */
export type RefreshOn =
  /** Any change that the server reports to this user. */
  | 'anyChange'
  /** A change to this order. */
  | { order: string }
  /** Only when a screen starts to show it. */
  | 'mount'
  /** One answer serves until the app closes. */
  | 'never'

export interface Freshness {
  key: ResourceKey
  refreshOn: RefreshOn
  /** Milliseconds between polls, for what changes with no event. */
  refreshEvery?: number
}

export interface Keeping<Data> {
  key: ResourceKey
  /**
   * Whether the device may keep a copy, so that it opens offline. The default is no. What a moderator sees of other
   * people is never kept.
   */
  keep?: boolean | ((data: Data) => boolean)
}

/** Server data that screens read through the cache: its key, what refreshes it, and whether the device may keep it. */
export interface Resource<Data> extends Freshness, Keeping<Data> {
  fetch(): Promise<Data>
}

/** A list that comes a page at a time. */
export interface PagedResource<Reply extends Page<unknown>> extends Freshness, Keeping<Reply[]> {
  fetchPage(cursor: string | undefined): Promise<Reply>
}

export const idOf = ({ key }: { key: ResourceKey }): string => JSON.stringify(key)
