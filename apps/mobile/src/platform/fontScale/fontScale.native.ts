import { useWindowDimensions } from 'react-native'

/** The system enlarges text by itself. */
export const BROWSER_SCALE = 1

export const useFontScale = (): number => useWindowDimensions().fontScale
