import * as market from './chunks/marketScreens'
import * as moderator from './chunks/moderatorScreens'
import type { Chunks, LazyScreen, UseScreenPrefetch } from './types'

const chunks: Chunks = { market, moderator }

export const lazyScreen: LazyScreen = (chunk, name) => chunks[chunk][name]

export const useScreenPrefetch: UseScreenPrefetch = () => {}
