import ImageOff from 'lucide-react-native/icons/image-off'
import type { ReactElement } from 'react'
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'
import { Image } from '../../../platform/image/Image'
import type { ImageProps } from '../../../platform/image/types'
import { Icon, makeStyles } from '../../../ui'
import { useFileSource } from './useFileSource'

interface Props {
  url: string
  thumb?: boolean
  /** Empty for decoration. */
  label: string
  style: StyleProp<ViewStyle>
  contentFit?: ImageProps['contentFit']
}

export function PrivateImage({ url, thumb, label, style, contentFit = 'cover' }: Props): ReactElement {
  const styles = useStyles()
  const { source, error } = useFileSource(url, { thumb })
  return (
    <View style={[styles.frame, style]}>
      {source && (
        <Image
          source={source}
          alt={label}
          contentFit={contentFit}
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      )}
      {error !== undefined && <Icon as={ImageOff} color="inkMuted" />}
    </View>
  )
}

const useStyles = makeStyles((colors) => ({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', backgroundColor: colors.sunken },
}))
