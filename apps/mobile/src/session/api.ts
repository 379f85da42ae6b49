import { createApi, Realtime } from '@cargo/client'
import Constants from 'expo-constants'
import { Platform } from 'react-native'
import { currentLanguage } from '../i18n/instance'
import { tokens } from '../platform/tokens/tokens'
import { createStore } from '../state/store'
import { setUser } from './state'

const LOCAL_SERVER = 'http://localhost:3000'

/** The web app belongs to the server that serves it. A phone has to be told. */
const configuredUrl = process.env.EXPO_PUBLIC_SERVER_URL || LOCAL_SERVER
export const serverUrl = Platform.OS === 'web' ? location.origin : configuredUrl.replace(/\/$/, '')

/** Whether the server answered the last time that it was asked. */
export const reachable = createStore(true)

/** The web app names no version, since it is always the server's own. */
export const appVersion = Platform.OS === 'web' ? undefined : Constants.expoConfig?.version

/** Whether the server has refused this version. */
export const outdated = createStore(false)

export const api = createApi({
  baseUrl: serverUrl,
  tokens,
  language: currentLanguage,
  appVersion,
  onOutdated: () => outdated.set(true),
  onSignedOut: () => setUser(null),
  onReachability: reachable.set,
})

export const realtime = new Realtime(api, WebSocket)
