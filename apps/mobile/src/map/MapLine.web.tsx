import type { GeoJSONSource, LineLayerSpecification } from 'maplibre-gl'
import { useEffect, useEffectEvent, useId } from 'react'
import { useTheme } from '../ui'
import { toLngLat } from './latLng'
import { useOpenMap } from './mapLibre.web'
import type { MapLineProps } from './types'

const lineOf = (points: MapLineProps['points']): GeoJSON.LineString => ({
  type: 'LineString',
  coordinates: points.map(toLngLat),
})

export function MapLine({ points, dashed }: MapLineProps): null {
  const { colors } = useTheme()
  const { map } = useOpenMap()
  const id = useId()
  const currentLine = useEffectEvent(() => lineOf(points))

  useEffect(() => {
    const strokes: LineLayerSpecification['paint'][] = dashed
      ? [{ 'line-color': colors.ink, 'line-width': 3, 'line-dasharray': [1.5, 2] }]
      : [
          { 'line-color': colors.onSignal, 'line-width': 8 },
          { 'line-color': colors.signal, 'line-width': 4 },
        ]
    function draw(): void {
      // Undefined while a style loads.
      if (!map.getStyle() || map.getSource(id)) return
      map.addSource(id, { type: 'geojson', data: currentLine() })
      const labels = map.getStyle().layers.filter(({ type }) => type === 'symbol')
      // Over street names, whose halos would chop the line up, but under signs and place names.
      const under = (labels.find((layer) => layer.id === 'limit-label') ?? labels[0])?.id
      for (const [index, paint] of strokes.entries()) {
        const layout = { 'line-cap': 'round', 'line-join': 'round' } as const
        map.addLayer({ id: `${id}${index}`, source: id, type: 'line', layout, paint }, under)
      }
    }
    draw()
    // A change of style takes every layer with it.
    const redrawing = map.on('style.load', draw)
    return () => {
      redrawing.unsubscribe()
      if (!map.getStyle() || !map.getSource(id)) return
      for (const index of strokes.keys()) map.removeLayer(`${id}${index}`)
      map.removeSource(id)
    }
  }, [map, id, dashed, colors])

  useEffect(() => {
    void map.getSource<GeoJSONSource>(id)?.setData(lineOf(points))
  }, [map, id, points])

  return null
}
