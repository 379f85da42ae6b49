import type { ReactElement } from 'react'
import { View } from 'react-native'
import type { ImageProps } from './types'

/** A browser decodes and scales photos itself, so expo-image would only add weight to the first load. */
export function Image({ source, alt, contentFit, style }: ImageProps): ReactElement {
  return (
    <View style={style}>
      <img
        src={source.uri}
        alt={alt}
        style={{ position: 'absolute', width: '100%', height: '100%', objectFit: contentFit }}
      />
    </View>
  )
}
