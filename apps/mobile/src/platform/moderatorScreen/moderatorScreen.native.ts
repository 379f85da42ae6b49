import * as all from '../../navigation/moderatorScreens'
import type { ModeratorScreen, ModeratorScreens } from './types'

const screens: ModeratorScreens = all

export const moderatorScreen: ModeratorScreen = (name) => screens[name]
