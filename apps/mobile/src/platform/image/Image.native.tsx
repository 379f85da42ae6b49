import { Image as ExpoImage } from 'expo-image'
import type { ReactElement } from 'react'
import type { ImageProps } from './types'

export const Image = (props: ImageProps): ReactElement => <ExpoImage {...props} />
