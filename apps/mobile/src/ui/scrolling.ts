import { Platform, type ScrollViewProps } from 'react-native'

/** For whatever scrolls: a tap works at once while typing, and in a browser the arrow keys reach plain text too. */
export const scrolling: Pick<ScrollViewProps, 'keyboardShouldPersistTaps' | 'tabIndex'> = {
  keyboardShouldPersistTaps: 'handled',
  ...(Platform.OS === 'web' && { tabIndex: 0 }),
}
