import { useEffect, useImperativeHandle } from 'react'
import { View } from 'react-native'

export default function MapView({ ref, onMapReady, accessibilityLabel, children }) {
  useImperativeHandle(ref, () => ({ fitToCoordinates() {}, animateCamera() {}, animateToRegion() {} }))
  useEffect(() => onMapReady?.(), [onMapReady])
  return <View accessibilityLabel={accessibilityLabel}>{children}</View>
}

export function Marker({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ animateMarkerToCoordinate() {} }))
  return <View accessible {...props} />
}

export const Polyline = () => null
