import { labelLayers } from './labelLayers'
import { PALETTES, type Palette, type Theme } from './palette'
import { roadLayers } from './roadLayers'
import { byKind, byZoom, kindIs, regionLayer, type StyleLayer } from './styleParts'
import { REGION_ZOOMS, WORLD_MAX_ZOOM } from './tileGrid'

const CREDIT =
  '<a href="https://www.openstreetmap.org/copyright" target="_blank" rel="noopener">© OpenStreetMap contributors</a>'

const TOWNS_CREDIT = '<a href="https://www.geonames.org" target="_blank" rel="noopener">GeoNames</a>'

/** The outline is too rough for a close look, where it would put a harbour town in the sea, so it fades out. */
const OUTLINE_FADES = { from: 7, to: 9 }

/** A MapLibre style. `version` goes into the tiles' address, so that they can be cached for good. */
export function mapStyle(theme: Theme, origin: string, version: string): object {
  const colours = PALETTES[theme]
  return {
    version: 8,
    name: theme,
    sources: {
      world: {
        type: 'vector',
        tiles: [`${origin}/geo/world/{z}/{x}/{y}.pbf?v=${version}`],
        maxzoom: WORLD_MAX_ZOOM,
        attribution: TOWNS_CREDIT,
      },
      regions: {
        type: 'vector',
        tiles: [`${origin}/geo/tiles/{z}/{x}/{y}.pbf?v=${version}`],
        minzoom: REGION_ZOOMS.min,
        maxzoom: REGION_ZOOMS.max,
        attribution: CREDIT,
      },
    },
    layers: [...worldLayers(colours), ...groundLayers(colours), ...roadLayers(colours), ...labelLayers(colours)],
  }
}

function worldLayers({ ground, water, border }: Palette): StyleLayer[] {
  const { from, to } = OUTLINE_FADES
  const outline = { source: 'world', maxzoom: to }
  const borderPaint = { 'line-color': border, 'line-opacity': byZoom({ [from - 1]: 1, [from]: 0 }) }
  return [
    { id: 'background', type: 'background', paint: { 'background-color': byZoom({ [from]: water, [to]: ground }) } },
    { id: 'land', type: 'fill', ...outline, 'source-layer': 'land', paint: { 'fill-color': ground } },
    { id: 'border', type: 'line', ...outline, 'source-layer': 'border', paint: borderPaint },
  ]
}

function groundLayers(colours: Palette): StyleLayer[] {
  const fill = (id: string, from: string, colour: unknown, where = {}): StyleLayer =>
    regionLayer(id, 'fill', from, { ...where, paint: { 'fill-color': colour } })
  const riverWidth = byZoom({ 8: 0.6, 13: byKind({ stream: 0.8 }, 2.5), 18: byKind({ stream: 4 }, 14) }, 1.4)
  return [
    fill('sea', 'coast', colours.water, { filter: kindIs('sea') }),
    regionLayer('shore', 'line', 'coast', {
      filter: kindIs('shore'),
      paint: { 'line-color': colours.water, 'line-width': riverWidth },
    }),
    fill('island', 'coast', colours.ground, { filter: kindIs('island') }),
    ...(['residential', 'industrial', 'green', 'wood'] as const).map((kind) =>
      fill(kind, 'landuse', colours[kind], { filter: kindIs(kind) }),
    ),
    regionLayer('waterway', 'line', 'waterway', {
      layout: { 'line-cap': 'round', 'line-join': 'round' },
      paint: { 'line-color': colours.water, 'line-width': riverWidth },
    }),
    fill('water', 'water', colours.water),
    regionLayer('building', 'fill', 'building', {
      paint: {
        'fill-color': colours.building,
        'fill-outline-color': byZoom({ 15: colours.building, 16: colours.buildingEdge }),
        'fill-opacity': byZoom({ 14: 0.6, 15: 1 }),
      },
    }),
  ]
}
