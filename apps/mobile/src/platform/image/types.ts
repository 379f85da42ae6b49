import type { ImageProps as PhoneProps } from 'expo-image'
import type { StyleProp, ViewStyle } from 'react-native'

/** A photo that is already on the device. The props taken from expo-image apply only on phones. */
export interface ImageProps extends Pick<PhoneProps, 'accessible' | 'cachePolicy' | 'allowDownscaling'> {
  source: { uri: string }
  /** Empty for decoration. */
  alt: string
  contentFit: 'cover' | 'contain'
  style: StyleProp<Pick<ViewStyle, 'flex' | 'position' | 'top' | 'right' | 'bottom' | 'left'>>
}
