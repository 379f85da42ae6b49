import type { Palette } from './palette'
import { byKind, byZoom, kindIs, regionLayer, type StyleLayer } from './styleParts'

/** With no glyph server, MapLibre draws with the device's own fonts, and reads the weight from the first name. */
const font = (weight: string): string[] => [`Roboto ${weight}`, 'Roboto', 'Helvetica Neue', 'Segoe UI', 'Arial']

/** Later layers win the space, so these rise in importance. */
export function labelLayers(colours: Palette): StyleLayer[] {
  const label = (id: string, from: string, where: object, layout: object, colour = colours.text): StyleLayer =>
    regionLayer(id, 'symbol', from, {
      ...where,
      layout: { 'text-field': ['get', 'name'], 'text-font': font('Regular'), 'text-max-width': 8, ...layout },
      paint: { 'text-color': colour, 'text-halo-color': colours.halo, 'text-halo-width': 1.4 },
    })
  const alongLine = { 'symbol-placement': 'line', 'symbol-spacing': 320, 'text-max-angle': 30 }
  const streetName = { ...alongLine, 'text-size': byZoom({ 13: 11, 18: 14 }) }
  const mainRoads = kindIs('motorway', 'primary', 'secondary')
  const district = {
    'text-font': font('Medium'),
    'text-transform': 'uppercase',
    'text-letter-spacing': 0.1,
    'text-size': byZoom({ 11: 10, 15: 13 }),
    'text-padding': 8,
  }
  const settlement = {
    'text-font': font('Bold'),
    'text-size': byZoom({ 6: byKind({ city: 13 }, 11), 12: byKind({ city: 20, town: 17 }, 13) }),
    'text-padding': 8,
    'symbol-sort-key': byKind({ city: 0, town: 1 }, 2),
  }
  const limit = { 'text-font': font('Bold'), 'text-size': 12, 'text-padding': 24 }
  const settlements = label(
    'settlement-label',
    'place',
    { maxzoom: 14, filter: kindIs('city', 'town', 'village') },
    settlement,
    colours.placeText,
  )
  return [
    label('road-label', 'road', { minzoom: 14.2, filter: ['!', mainRoads] }, streetName),
    label('house-label', 'label', { minzoom: 16.5, filter: kindIs('house') }, { 'text-size': 11 }),
    label(
      'river-label',
      'waterway',
      { minzoom: 12 },
      { ...alongLine, 'text-font': font('Italic'), 'text-size': 12 },
      colours.waterText,
    ),
    label(
      'landmark-label',
      'label',
      { minzoom: 14.5, filter: kindIs('landmark') },
      { 'text-font': font('Italic'), 'text-size': 12, 'text-padding': 12 },
    ),
    label('main-road-label', 'road', { minzoom: 12.5, filter: mainRoads }, streetName),
    label('limit-label', 'label', { minzoom: 14, filter: kindIs('limit') }, limit, colours.limitText),
    label('district-label', 'place', { maxzoom: 15.5, filter: kindIs('district', 'neighbourhood') }, district),
    { ...settlements, id: 'world-town-label', source: 'world' },
    settlements,
  ]
}
