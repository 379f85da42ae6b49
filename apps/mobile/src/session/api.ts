import { createApi, Realtime } from '@cargo/client'
import { Platform } from 'react-native'
import { createStore } from '../data/store'
import { currentLanguage } from '../i18n/instance'
import { tokens } from '../platform/tokens/tokens'
import { setUser } from './state'

const LOCAL_SERVER = 'http://localhost:3000'

/** The web app belongs to the server that serves it. A phone, or Expo's development server, has to be told. */
const configuredUrl = process.env.EXPO_PUBLIC_SERVER_URL || LOCAL_SERVER
export const serverUrl = Platform.OS === 'web' && !__DEV__ ? location.origin : configuredUrl.replace(/\/$/, '')

/** Whether the server answered the last time that it was asked. */
export const reachable = createStore(true)

export const api = createApi({
  baseUrl: serverUrl,
  tokens,
  language: currentLanguage,
  onSignedOut: () => setUser(null),
  onReachability: reachable.set,
})

export const realtime = new Realtime(api, WebSocket)
