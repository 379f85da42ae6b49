import { signal } from '../../signal'

const state = () => ({ isConnected: signal.isUp, isInternetReachable: signal.isUp })

export function addEventListener(listener) {
  const tell = () => listener(state())
  signal.listeners.add(tell)
  tell()
  return () => signal.listeners.delete(tell)
}

export default { addEventListener, configure() {}, fetch: async () => state() }
