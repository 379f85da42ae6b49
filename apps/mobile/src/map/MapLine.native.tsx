import type { ReactElement } from 'react'
import { Polyline } from 'react-native-maps'
import { useTheme } from '../ui'
import { toLatLng } from './latLng'
import type { MapLineProps } from './types'

export function MapLine({ points, dashed }: MapLineProps): ReactElement {
  const { colors } = useTheme()
  const coordinates = points.map(toLatLng)
  if (dashed) {
    return <Polyline coordinates={coordinates} strokeColor={colors.ink} strokeWidth={3} lineDashPattern={[8, 8]} />
  }
  return (
    <>
      <Polyline coordinates={coordinates} strokeColor={colors.onSignal} strokeWidth={8} zIndex={0} />
      <Polyline coordinates={coordinates} strokeColor={colors.signal} strokeWidth={4} zIndex={1} />
    </>
  )
}
