import type { Cache } from './types'

// expo-sqlite locks its file in a browser, so a second tab could not open it.
export const cache: Cache = {
  get: (key) => localStorage.getItem(key),
  set: (key, value) => localStorage.setItem(key, value),
  remove: (key) => localStorage.removeItem(key),
  keys: () => Object.keys(localStorage),
}
