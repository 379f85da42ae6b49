import * as screens from '../../navigation/moderatorScreens'
import type { ModeratorScreen } from './types'

export const moderatorScreen: ModeratorScreen = (name) => screens[name]
