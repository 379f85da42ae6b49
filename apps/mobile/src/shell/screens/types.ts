import type * as screens from './moderatorScreens'

export type ModeratorScreens = typeof screens

export type ModeratorScreen = <Name extends keyof ModeratorScreens>(name: Name) => ModeratorScreens[Name]
