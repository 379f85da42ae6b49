import type { WatchNetwork } from './types'

export const watchNetwork: WatchNetwork = (listener) => {
  const watching = new AbortController()
  addEventListener('online', () => listener(true), { signal: watching.signal })
  addEventListener('offline', () => listener(false), { signal: watching.signal })
  return () => watching.abort()
}
