import { type ReactElement, useCallback, useEffect, useMemo, useRef, useState } from 'react'
import { Platform, StyleSheet, useWindowDimensions } from 'react-native'
import NativeMap, { type Details, type Region } from 'react-native-maps'
import { useTheme } from '../ui'
import { CameraContext } from './camera'
import { DEFAULT_ZOOM, degreesAcross, FRAME_MARGIN, paddingFor, zoomShowing } from './geometry'
import { toLatLng } from './latLng'
import type { Bounds, MapViewProps } from './types'

const edgePadding = { top: FRAME_MARGIN, right: FRAME_MARGIN, bottom: FRAME_MARGIN, left: FRAME_MARGIN }
/** The map rounds its centre to a pixel, so a shift this small is not a move. */
const NOTICEABLE_DP = 3
/** Android runs a frame's commands before its new props, and new padding stops the camera. So a fit waits this long. */
const PADDING_SETTLES_MS = 100

export function MapView({ label, center, inset = {}, children, ...props }: MapViewProps): ReactElement {
  const { dark } = useTheme()
  const { width, height } = useWindowDimensions()
  const map = useRef<NativeMap>(null)
  const framed = useRef<Bounds | null>(null)
  const fitTimer = useRef<ReturnType<typeof setTimeout>>(undefined)
  // Apple's map does not say who moved it.
  const dragged = useRef(false)
  const rested = useRef(center)
  const [isReady, setReady] = useState(false)
  const [zoom, setZoom] = useState(props.zoom ?? DEFAULT_ZOOM)
  const { top, bottom, left } = paddingFor(inset, height)
  const padding = useMemo(() => ({ top, bottom, left, right: 0 }), [top, bottom, left])

  const fit = useCallback((bounds: Bounds) => {
    framed.current = bounds
    clearTimeout(fitTimer.current)
    fitTimer.current = setTimeout(() => {
      map.current?.fitToCoordinates([bounds.southWest, bounds.northEast].map(toLatLng), { edgePadding, animated: true })
    }, PADDING_SETTLES_MS)
  }, [])
  useEffect(() => {
    if (padding && framed.current) fit(framed.current)
  }, [padding, fit])
  const camera = useMemo(() => ({ zoom, fit }), [zoom, fit])

  function onMoveEnd(region: Region, details?: Details): void {
    const point = { lat: region.latitude, lng: region.longitude }
    const noticeable = (region.longitudeDelta / width) * NOTICEABLE_DP
    const hasShifted = Math.hypot(point.lat - rested.current.lat, point.lng - rested.current.lng) > noticeable
    // A double tap shifts Apple's map without a drag. While nothing is framed, only the user moves it.
    const wasTapped = Platform.OS === 'ios' && isReady && !framed.current && hasShifted
    const byUser = dragged.current || wasTapped || details?.isGesture === true
    rested.current = point
    dragged.current = false
    if (byUser) framed.current = null
    setZoom(zoomShowing(region.longitudeDelta, width))
    props.onMoveEnd?.(point, byUser)
  }

  const span = degreesAcross(width, zoom)
  return (
    <CameraContext value={camera}>
      <NativeMap
        ref={map}
        style={StyleSheet.absoluteFill}
        accessibilityLabel={label}
        initialRegion={{ ...toLatLng(center), latitudeDelta: span / 2, longitudeDelta: span }}
        mapPadding={isReady ? padding : undefined}
        userInterfaceStyle={dark ? 'dark' : 'light'}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onMapReady={() => setReady(true)}
        onPanDrag={() => {
          dragged.current = true
        }}
        onPress={({ nativeEvent }) => nativeEvent.action !== 'marker-press' && props.onPress?.()}
        onRegionChangeComplete={onMoveEnd}
      >
        {isReady && children}
      </NativeMap>
    </CameraContext>
  )
}
