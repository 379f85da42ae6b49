import type { WebPushSubscription } from '@cargo/domain'

/** A push as the system hands it over. Its data is not yet checked. */
export interface PushMessage {
  title: string
  body: string
  data: unknown
}

export interface PushListener {
  /** A push arrived while the app is in front, where the system shows nothing. Returns whether to sound. */
  onReceived(message: PushMessage): boolean
  /** The user tapped a push, perhaps the one that started the app. */
  onOpened(message: PushMessage): void
}

export interface PushSetup {
  /** What Android's settings call the channels that the server names. */
  channelNames: { orders: string; default: string }
  /** Whether the system's question may be shown. */
  mayAsk: boolean
  /** The server's public key, to which a browser subscribes. */
  webPushKey?: string
}

export type PushPermission = 'unsupported' | 'notAsked' | 'denied' | 'granted'

export interface Push {
  /** The token to give the server, or null without permission. Rejects when the push service cannot be reached. */
  getToken(setup: PushSetup): Promise<string | WebPushSubscription | null>
  /** Only in a browser, which may ask for permission only after a tap, never from `getToken`. */
  browser?: { readPermission(): Promise<PushPermission>; ask(): Promise<unknown> }
  listen(listener: PushListener): () => void
  /** Takes this app's notifications off the screen, and ends a browser's subscription. */
  leave(): Promise<void>
}
