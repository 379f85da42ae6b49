import { useEffect, useImperativeHandle, useState } from 'react'
import { View } from 'react-native'

const FRAME_MS = 16

/** The fits that no change of padding cancelled, each with the padding that it allowed for. */
export const fits = []

/** As on Android, a frame runs its commands before its new props, and new padding stops the camera. */
function nativeMap() {
  let padding
  let frame = null
  function draw() {
    if (frame.padding) padding = frame.padding
    else if (frame.coordinates) fits.push({ coordinates: frame.coordinates, padding })
    frame = null
  }
  function queue(change) {
    if (!frame) setTimeout(draw, FRAME_MS)
    frame = { ...frame, ...change }
  }
  return { queue, fitToCoordinates: (coordinates) => queue({ coordinates }) }
}

export default function MapView({ ref, onMapReady, mapPadding, accessibilityLabel, children }) {
  const [map] = useState(nativeMap)
  useImperativeHandle(ref, () => map)
  useEffect(() => map.queue({ padding: mapPadding }), [map, mapPadding])
  useEffect(() => onMapReady?.(), [onMapReady])
  return <View accessibilityLabel={accessibilityLabel}>{children}</View>
}

export function Marker({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ animateMarkerToCoordinate() {} }))
  return <View accessible {...props} />
}

export const Polyline = () => null
