import type { Tokens } from '@cargo/domain'
import { saved } from '../cache/saved'
import type { DeviceTokens } from './types'

const inBrowser = (key: string): DeviceTokens => ({
  read: async () => saved.read<Tokens>(key) ?? null,
  write: async (next) => (next ? saved.write(key, next) : saved.remove(key)),
  onChangedElsewhere(listener) {
    const onStorage = (event: StorageEvent): void => {
      if (event.key === key || event.key === null) listener()
    }
    addEventListener('storage', onStorage)
    return () => removeEventListener('storage', onStorage)
  },
})

export const tokens = inBrowser('tokens')
export const endingTokens = inBrowser('endingTokens')
