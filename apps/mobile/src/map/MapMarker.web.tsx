import { type ReactElement, useEffect, useState } from 'react'
import { createPortal } from 'react-dom'
import { Pressable, View } from 'react-native'
import { GLIDE_MS } from './geometry'
import { toLngLat } from './latLng'
import { useOpenMap } from './mapLibre.web'
import type { MapMarkerProps } from './types'

const prefersStillness = (): boolean => window.matchMedia('(prefers-reduced-motion: reduce)').matches

export function MapMarker({ point, label, anchor, level = 0, onPress, children }: MapMarkerProps): ReactElement {
  const { lat, lng } = point
  const { library, map } = useOpenMap()
  const [marker] = useState(() => {
    const element = document.createElement('div')
    Object.assign(element.style, { position: 'absolute', top: '0', left: '0', willChange: 'transform' })
    return new library.Marker({ element, anchor, subpixelPositioning: true }).setLngLat(toLngLat(point))
  })

  useEffect(() => {
    marker.addTo(map)
    return () => void marker.remove()
  }, [marker, map])

  const isButton = onPress !== undefined
  useEffect(() => {
    Object.assign(marker.getElement().style, { zIndex: String(level), pointerEvents: isButton ? 'auto' : 'none' })
  }, [marker, level, isButton])

  useEffect(() => {
    const from = marker.getLngLat()
    if (from.lat === lat && from.lng === lng) return
    const startedAt = performance.now()
    let frame = 0
    function step(): void {
      const share = prefersStillness() ? 1 : Math.min(1, (performance.now() - startedAt) / GLIDE_MS)
      marker.setLngLat([from.lng + (lng - from.lng) * share, from.lat + (lat - from.lat) * share])
      if (share < 1) frame = requestAnimationFrame(step)
    }
    step()
    return () => cancelAnimationFrame(frame)
  }, [marker, lat, lng])

  return createPortal(
    isButton ? (
      <Pressable
        role="button"
        aria-label={label}
        onPress={onPress}
        style={({ pressed }) => pressed && { opacity: 0.7 }}
      >
        {children}
      </Pressable>
    ) : (
      <View role="img" aria-label={label}>
        {children}
      </View>
    ),
    marker.getElement(),
  )
}
