import * as all from './moderatorScreens'
import type { ModeratorScreen, ModeratorScreens } from './types'

const screens: ModeratorScreens = all

export const moderatorScreen: ModeratorScreen = (name) => screens[name]
