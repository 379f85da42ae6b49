import type { Tokens } from '@cargo/domain'
import { saved } from '../cache/saved'
import type { DeviceTokens } from './types'

const KEY = 'tokens'

export const tokens: DeviceTokens = {
  read: async () => saved.read<Tokens>(KEY) ?? null,
  write: async (next) => (next ? saved.write(KEY, next) : saved.remove(KEY)),
  onChangedElsewhere(listener) {
    const onStorage = ({ key }: StorageEvent): void => {
      if (key === KEY || key === null) listener()
    }
    addEventListener('storage', onStorage)
    return () => removeEventListener('storage', onStorage)
  },
}
