import NetInfo from '@react-native-community/netinfo'
import type { WatchNetwork } from './types'

// Left alone, NetInfo keeps calling one of Google's addresses.
NetInfo.configure({ reachabilityShouldRun: () => false })

export const watchNetwork: WatchNetwork = (listener) =>
  NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false))
