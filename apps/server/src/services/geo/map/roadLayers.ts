import type { Palette } from './palette'
import { byKind, byZoom, type Expression, kindIs, regionLayer, type StyleLayer } from './styleParts'

const MAIN_ROADS = ['motorway', 'primary', 'secondary']
const SIDE_ROADS = ['tertiary', 'street', 'service']

/** Widths in pixels, by zoom. */
const WIDTHS = {
  6: { motorway: 0.8, primary: 0.4, secondary: 0.3, tertiary: 0, street: 0, service: 0 },
  11: { motorway: 2.4, primary: 1.8, secondary: 1.4, tertiary: 0.8, street: 0.3, service: 0 },
  14: { motorway: 7.5, primary: 6.5, secondary: 5.5, tertiary: 4.2, street: 2.8, service: 1 },
  18: { motorway: 38, primary: 34, secondary: 30, tertiary: 26, street: 20, service: 9 },
}
const EDGES: Record<string, number> = { 6: 0.6, 11: 1.1, 14: 1.7, 18: 2.6 }

function width(edges: number): Expression {
  const stops = Object.entries(WIDTHS).map(([zoom, widths]) => [
    zoom,
    ['+', byKind(widths, 0), (EDGES[zoom] ?? 0) * edges],
  ])
  return byZoom(Object.fromEntries(stops), 1.5)
}

export function roadLayers(colours: Palette): StyleLayer[] {
  const isBridge = ['==', ['get', 'level'], 'bridge']
  const fadedInTunnels = ['match', ['get', 'level'], 'tunnel', 0.35, 1]
  const line = (id: string, filter: Expression, paint: object, cap = 'round'): StyleLayer =>
    regionLayer(id, 'line', 'road', {
      filter,
      layout: { 'line-cap': cap, 'line-join': 'round' },
      paint: { 'line-opacity': fadedInTunnels, ...paint },
    })
  const surfaceColour = (mainRoad: string): Expression => ['case', kindIs(...MAIN_ROADS), mainRoad, colours.street]
  const surface = (id: string, filter: Expression): StyleLayer =>
    line(id, filter, {
      'line-color': byZoom({ 10: surfaceColour(colours.distantRoad), 11: surfaceColour(colours.mainRoad) }),
      'line-width': width(0),
    })
  const edge = (id: string, filter: Expression, colour: string, edges = 1): StyleLayer =>
    line(id, filter, { 'line-color': colour, 'line-width': width(edges) }, 'butt')
  const bridges = ['all', isBridge, kindIs(...MAIN_ROADS, ...SIDE_ROADS)]
  const rail = { 'line-color': colours.rail, 'line-width': byZoom({ 10: 0.6, 18: 2 }) }
  const sleepers = { 'line-color': colours.rail, 'line-width': byZoom({ 13: 3, 18: 8 }), 'line-dasharray': [0.15, 2.5] }
  const track = { 'line-color': colours.street, 'line-width': byZoom({ 14: 1, 18: 5 }), 'line-dasharray': [2, 1] }
  return [
    line('track', kindIs('track'), track, 'butt'),
    { ...edge('street-edge', kindIs(...SIDE_ROADS), colours.streetEdge), minzoom: 13 },
    { ...edge('main-road-edge', kindIs(...MAIN_ROADS), colours.mainRoadEdge), minzoom: 10.5 },
    surface('street', kindIs(...SIDE_ROADS)),
    surface('main-road', kindIs(...MAIN_ROADS)),
    line('rail', kindIs('rail'), rail),
    { ...line('rail-sleepers', kindIs('rail'), sleepers, 'butt'), minzoom: 13 },
    { ...edge('bridge-edge', bridges, colours.mainRoadEdge, 1.8), minzoom: 13 },
    { ...surface('bridge', bridges), minzoom: 13 },
  ]
}
