import * as client from './chunks/clientScreens'
import * as moderator from './chunks/moderatorScreens'
import * as provider from './chunks/providerScreens'
import * as shared from './chunks/sharedScreens'
import type { Chunks, LazyScreen, UseScreenPrefetch } from './types'

const chunks: Chunks = { client, moderator, provider, shared }

export const lazyScreen: LazyScreen = (chunk, name) => chunks[chunk][name]

export const useScreenPrefetch: UseScreenPrefetch = () => {}
