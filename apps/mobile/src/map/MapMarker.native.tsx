import { type ReactElement, useEffect, useRef, useState } from 'react'
import { View } from 'react-native'
import { Marker, type MapMarker as NativeMarker } from 'react-native-maps'
import { useTheme } from '../ui'
import { GLIDE_MS } from './geometry'
import { toLatLng } from './latLng'
import type { MapMarkerProps } from './types'

const DRAWING_MS = 500

export function MapMarker({ point, label, anchor, look, level = 0, onPress, children }: MapMarkerProps): ReactElement {
  const { lat, lng } = point
  const marker = useRef<NativeMarker>(null)
  const [settled, setSettled] = useState(point)
  const [height, setHeight] = useState(0)
  const picture = `${look} ${useTheme().dark}`
  const [drawn, setDrawn] = useState<string | null>(null)

  // The map animates on its own thread; the prop follows once it has arrived.
  useEffect(() => {
    if (settled.lat === lat && settled.lng === lng) return
    marker.current?.animateMarkerToCoordinate(toLatLng({ lat, lng }), GLIDE_MS)
    const timer = setTimeout(() => setSettled({ lat, lng }), GLIDE_MS)
    return () => clearTimeout(timer)
  }, [lat, lng, settled])

  // A marker that tracks its view is redrawn on every frame, which cheap phones cannot afford.
  useEffect(() => {
    const timer = setTimeout(() => setDrawn(picture), DRAWING_MS)
    return () => clearTimeout(timer)
  }, [picture])

  const standsOnPoint = anchor === 'bottom'
  return (
    <Marker
      ref={marker}
      coordinate={toLatLng(settled)}
      anchor={{ x: 0.5, y: standsOnPoint ? 1 : 0.5 }}
      centerOffset={{ x: 0, y: standsOnPoint ? -height / 2 : 0 }}
      zIndex={level}
      tracksViewChanges={drawn !== picture}
      accessibilityLabel={label}
      accessibilityRole={onPress ? 'button' : 'image'}
      stopPropagation
      onPress={onPress}
    >
      <View collapsable={false} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
        {children}
      </View>
    </Marker>
  )
}
