import User from 'lucide-react-native/icons/user'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Image } from '../platform/image/Image'
import type { ImageProps } from '../platform/image/types'
import { Icon } from './Icon'
import { Text } from './Text'
import { makeStyles, radius } from './theme'

interface AvatarProps {
  name: string
  photo?: ImageProps['source']
  size?: number
}

const initialsOf = (name: string): string =>
  name
    .split(/\s+/)
    .slice(0, 2)
    .map(([first]) => first)
    .join('')

/** Initials stand in while there is no photo, and while it loads. */
export function Avatar({ name, photo, size = 48 }: AvatarProps): ReactElement {
  const styles = useStyles()
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      {name ? (
        <Text variant="title" allowFontScaling={false} style={{ fontSize: size * 0.42, lineHeight: size * 0.5 }}>
          {initialsOf(name)}
        </Text>
      ) : (
        <Icon as={User} size={size / 2} color="inkMuted" />
      )}
      {photo ? <Image source={photo} alt="" contentFit="cover" style={StyleSheet.absoluteFill} /> : null}
    </View>
  )
}

const useStyles = makeStyles((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius,
    backgroundColor: colors.sunken,
  },
}))
