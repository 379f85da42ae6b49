import type * as MapLibre from 'maplibre-gl'
import { createContext, useContext } from 'react'
import { serverUrl } from '../session'
import { toLngLat } from './latLng'
import type { MapViewProps } from './types'

export interface OpenMap {
  library: typeof MapLibre
  map: MapLibre.Map
}

export const OpenMapContext = createContext<OpenMap | null>(null)

export function useOpenMap(): OpenMap {
  const open = useContext(OpenMapContext)
  if (!open) throw new Error('Markers and lines belong inside a MapView')
  return open
}

export const styleUrl = (dark: boolean): string => `${serverUrl}/geo/style/${dark ? 'dark' : 'light'}.json`

/** The library is a third of the web app, so it is fetched only when a map is shown. */
export async function loadMapLibre(): Promise<typeof MapLibre> {
  const library = await import('maplibre-gl')
  // metro.config.js puts the worker among the exported files.
  library.setWorkerUrl(`${process.env.EXPO_BASE_URL ?? ''}/maplibre-gl-worker.mjs?v=${library.getVersion()}`)
  return library
}

type Opening = Pick<MapViewProps, 'label' | 'center' | 'zoom'> & { container: HTMLElement; dark: boolean }

/** A flat, north-up map. Its few styles are set here, which spares the library's 70 KB style sheet. */
export function createMap(library: typeof MapLibre, { label, center, zoom, container, dark }: Opening): MapLibre.Map {
  const map = new library.Map({
    container,
    style: styleUrl(dark),
    center: toLngLat(center),
    zoom,
    maxZoom: 18,
    maxPitch: 0,
    dragRotate: false,
    attributionControl: false,
    locale: { 'Map.Title': label },
  })
  map.touchZoomRotate.disableRotation()
  map.keyboard.disableRotation()
  Object.assign(map.getCanvasContainer().style, { cursor: 'grab', touchAction: 'none', userSelect: 'none' })
  Object.assign(map.getCanvas().style, { position: 'absolute', top: '0', left: '0' })
  return map
}

/** What the style's sources ask to be credited as, in plain text. */
export function creditsOf(map: MapLibre.Map): string[] {
  const credits = Object.keys(map.getStyle()?.sources ?? {})
    .map((id) => map.getSource(id)?.attribution ?? '')
    .map((html) => new DOMParser().parseFromString(html, 'text/html').body.textContent?.trim() ?? '')
  return [...new Set(credits)].filter(Boolean)
}
