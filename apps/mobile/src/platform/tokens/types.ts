import type { TokenStore } from '@cargo/client'

export interface DeviceTokens extends TokenStore {
  /** Another tab signed in, signed out or refreshed the tokens. */
  onChangedElsewhere?(listener: () => void): () => void
}
