import RotateCw from 'lucide-react-native/icons/rotate-cw'
import ZoomIn from 'lucide-react-native/icons/zoom-in'
import ZoomOut from 'lucide-react-native/icons/zoom-out'
import { type ReactElement, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { type GestureResponderEvent, Platform, StyleSheet, View, type ViewStyle } from 'react-native'
import { Image } from '../../../platform/image/Image'
import { IconButton, space } from '../../../ui'
import { adjust, FITTED, follow, type Grip, gripOf, type Size } from './zoom'

const BUTTON_STEP = 2

/** Pinch and drag, with buttons for a mouse or a glove. Documents are often photographed sideways, so it also turns. */
export function ZoomablePhoto({ source, label }: { source: { uri: string }; label: string }): ReactElement {
  const { t } = useTranslation()
  const [frame, setFrame] = useState<Size>({ width: 0, height: 0 })
  const [zoom, setZoom] = useState(FITTED)
  const [turns, setTurns] = useState(0)
  const grip = useRef<Grip | null>(null)

  function move({ nativeEvent }: GestureResponderEvent): void {
    const from = grip.current
    const to = gripOf(nativeEvent.touches)
    grip.current = to
    if (from && to) setZoom((current) => follow(current, frame, [from, to]))
  }

  function take(event: GestureResponderEvent): boolean {
    grip.current = null
    move(event)
    // True keeps a native list around the photo from scrolling.
    return true
  }

  const box = turns % 2 === 0 ? frame : { width: frame.height, height: frame.width }
  const transform = [
    { translateX: zoom.x },
    { translateY: zoom.y },
    { scale: zoom.scale },
    { rotate: `${turns * 90}deg` },
  ]
  return (
    <View style={styles.fill}>
      <View
        style={[styles.fill, styles.frame, Platform.OS === 'web' && BROWSER_GESTURES_OFF]}
        onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={take}
        onResponderMove={move}
      >
        <View style={[styles.picture, { width: box.width, height: box.height, transform }]}>
          <Image
            source={source}
            accessible
            alt={label}
            contentFit="contain"
            cachePolicy="none"
            allowDownscaling={false}
            style={styles.fill}
          />
        </View>
      </View>
      <View style={styles.tools}>
        <IconButton
          variant="plate"
          icon={ZoomOut}
          label={t('uploads.viewer.zoomOut')}
          onPress={() => setZoom(adjust(zoom, frame, { by: 1 / BUTTON_STEP }))}
        />
        <IconButton
          variant="plate"
          icon={ZoomIn}
          label={t('uploads.viewer.zoomIn')}
          onPress={() => setZoom(adjust(zoom, frame, { by: BUTTON_STEP }))}
        />
        <IconButton
          variant="plate"
          icon={RotateCw}
          label={t('uploads.viewer.rotate')}
          onPress={() => setTurns(turns + 1)}
        />
      </View>
    </View>
  )
}

const BROWSER_GESTURES_OFF = { touchAction: 'none', userSelect: 'none' } as ViewStyle

const styles = StyleSheet.create({
  fill: { flex: 1 },
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  picture: { position: 'absolute', pointerEvents: 'none' },
  tools: { position: 'absolute', right: space.md, bottom: space.md, flexDirection: 'row', gap: space.sm },
})
