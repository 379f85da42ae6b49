import { Storage } from 'expo-sqlite/kv-store'
import type { Cache } from './types'

export const cache: Cache = {
  get: (key) => Storage.getItemSync(key),
  set: (key, value) => Storage.setItemSync(key, value),
  remove: (key) => void Storage.removeItemSync(key),
  keys: () => Storage.getAllKeysSync(),
}
