import type * as screens from '../../navigation/moderatorScreens'

export type ModeratorScreens = typeof screens

export type ModeratorScreen = <Name extends keyof ModeratorScreens>(name: Name) => ModeratorScreens[Name]
