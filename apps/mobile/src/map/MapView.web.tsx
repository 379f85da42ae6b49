import { type ReactElement, useCallback, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useTheme } from '../ui'
import { CameraContext } from './camera'
import { DEFAULT_ZOOM, FRAME_MARGIN, paddingFor } from './geometry'
import { toLngLat } from './latLng'
import { MapCredit } from './MapCredit.web'
import { createMap, loadMapLibre, type OpenMap, OpenMapContext, styleUrl } from './mapLibre.web'
import { NoStreets } from './NoStreets.web'
import type { Bounds, MapViewProps } from './types'

const FIT_MS = 500

export function MapView({ inset = {}, children, ...props }: MapViewProps): ReactElement {
  const { colors, dark } = useTheme()
  const container = useRef<HTMLDivElement>(null)
  const framed = useRef<Bounds | null>(null)
  const shownDark = useRef(dark)
  const [open, setOpen] = useState<OpenMap | null>(null)
  const [zoom, setZoom] = useState(props.zoom ?? DEFAULT_ZOOM)
  const [height, setHeight] = useState(0)
  const { top, bottom, left } = paddingFor(inset, height)

  const onUnavailable = useEffectEvent(props.onUnavailable)
  const onPress = useEffectEvent(() => props.onPress?.())
  const onMoveEnd = useEffectEvent(({ map }: OpenMap, byUser: boolean) => {
    const { lat, lng } = map.getCenter().wrap()
    if (byUser) framed.current = null
    setZoom(map.getZoom())
    props.onMoveEnd?.({ lat, lng }, byUser)
  })
  const create = useEffectEvent((library: OpenMap['library'], element: HTMLElement) => {
    shownDark.current = dark
    return createMap(library, { ...props, zoom, container: element, dark })
  })

  useEffect(() => {
    let opened: OpenMap | undefined
    let isMounted = true
    async function openMap(): Promise<void> {
      const library = await loadMapLibre()
      if (!isMounted || !container.current) return
      const map = create(library, container.current)
      const current = { library, map }
      let hasStyle = false
      opened = current
      map.once('style.load', () => {
        hasStyle = true
        setOpen(current)
      })
      // A tile that fails leaves a gap; without the style there is no map at all.
      map.on('error', () => hasStyle || onUnavailable())
      map.on('click', ({ originalEvent }) => originalEvent.target === map.getCanvas() && onPress())
      map.on('moveend', ({ originalEvent }) => onMoveEnd(current, originalEvent !== undefined))
    }
    openMap().catch(() => isMounted && onUnavailable())
    return () => {
      isMounted = false
      // Markers and lines take themselves off first.
      queueMicrotask(() => opened?.map.remove())
    }
  }, [])

  useEffect(() => {
    if (!open || shownDark.current === dark) return
    shownDark.current = dark
    open.map.setStyle(styleUrl(dark), { diff: false })
  }, [open, dark])

  const fit = useCallback(
    (bounds: Bounds) => {
      const duration = framed.current ? FIT_MS : 0
      framed.current = bounds
      // A screen under another has no size; it is framed when it shows again.
      if (!open?.map.getContainer().clientHeight) return
      open.map.fitBounds([toLngLat(bounds.southWest), toLngLat(bounds.northEast)], { padding: FRAME_MARGIN, duration })
    },
    [open],
  )
  useEffect(() => {
    if (!open || height === 0) return
    open.map.resize().setPadding({ top, bottom, left, right: 0 })
    if (framed.current) fit(framed.current)
  }, [open, height, top, bottom, left, fit])
  const camera = useMemo(() => ({ zoom, fit }), [zoom, fit])

  return (
    <View
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.sunken }]}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      <div ref={container} style={{ position: 'absolute', inset: 0, overflow: 'hidden', zIndex: 0 }} />
      {open && (
        <OpenMapContext value={open}>
          <CameraContext value={camera}>{children}</CameraContext>
          <NoStreets top={inset.top ?? 0} left={left} />
          <MapCredit bottom={inset.bottom ?? 0} left={left} />
        </OpenMapContext>
      )}
    </View>
  )
}
