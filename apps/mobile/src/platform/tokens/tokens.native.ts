import type { Tokens } from '@cargo/domain'
import * as SecureStore from 'expo-secure-store'
import type { DeviceTokens } from './types'

// Positions are sent while the phone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }

function inKeychain(key: string): DeviceTokens {
  /** Spares each request a trip to the keychain. A failed read throws and is not remembered: it signs nobody out. */
  let held: Tokens | null | undefined
  return {
    async read() {
      if (held !== undefined) return held
      const stored = await SecureStore.getItemAsync(key, OPTIONS)
      // A write may have come in meanwhile.
      if (held === undefined) held = stored ? (JSON.parse(stored) as Tokens) : null
      return held
    },
    async write(next) {
      held = next
      if (next) await SecureStore.setItemAsync(key, JSON.stringify(next), OPTIONS)
      else await SecureStore.deleteItemAsync(key, OPTIONS)
    },
  }
}

export const tokens = inKeychain('tokens')
export const endingTokens = inKeychain('endingTokens')
