import { gunzipSync, gzipSync } from 'node:zlib'
import { VectorTile } from '@mapbox/vector-tile'
import escapeHtml from 'escape-html'
import { PbfReader } from 'pbf'
import { PALETTES, type Palette } from './palette'
import { SKETCH_PIXELS } from './tileGrid'

interface Pixel {
  x: number
  y: number
}

interface Shape {
  kind: string
  name: string
  lines: Pixel[][]
}

/** Widths in pixels. The narrowest come first, and are drawn first. */
const ROAD_WIDTHS = { service: 1.5, street: 4, tertiary: 6, secondary: 7, primary: 8, motorway: 9 }
const LETTER_PIXELS = 7
const LABEL_GAP = 14

function shapesOf(tile: VectorTile, layerName: string): Shape[] {
  const layer = tile.layers[layerName]
  if (!layer) return []
  const scale = (value: number): number => Math.round((value * SKETCH_PIXELS) / layer.extent)
  return Array.from({ length: layer.length }, (_, index) => {
    const feature = layer.feature(index)
    const { kind = '', name = '' } = feature.properties
    const lines = feature.loadGeometry().map((line) => line.map(({ x, y }) => ({ x: scale(x), y: scale(y) })))
    return { kind: String(kind), name: String(name), lines }
  })
}

const stepsOf = (line: Pixel[]): string =>
  line
    .map(({ x, y }, index) => {
      const from = line[index - 1]
      return from ? `l${x - from.x} ${y - from.y}` : `M${x} ${y}`
    })
    .join('')
    .replaceAll('l0 0', '')

const pathOf = (shapes: Shape[], kind?: string): string =>
  shapes.flatMap((shape) => (kind === undefined || shape.kind === kind ? shape.lines.map(stepsOf) : [])).join('')

/** Each name once, along a nearly straight stretch, where it fits the tile and touches no other. */
function streetNames(roads: Shape[]): string[] {
  const taken: Pixel[] = []
  const written = new Map<string, string>()
  const isFree = ({ x, y }: Pixel): boolean =>
    Math.min(x, y, SKETCH_PIXELS - x, SKETCH_PIXELS - y) > LABEL_GAP &&
    taken.every((other) => Math.hypot(other.x - x, other.y - y) > LABEL_GAP)
  const widestFirst = Object.keys(ROAD_WIDTHS)
    .reverse()
    .flatMap((kind) => roads.filter((road) => road.kind === kind && road.name))
  for (const { name, lines } of widestFirst) {
    for (const line of lines) {
      const [from, to] = [line[0], line.at(-1)]
      if (!from || !to || written.has(name)) continue
      const [dx, dy] = [to.x - from.x, to.y - from.y]
      const length = Math.hypot(dx, dy)
      const isStraight = line.every(({ x, y }) => Math.abs((x - from.x) * dy - (y - from.y) * dx) <= 4 * length)
      if (!isStraight || length < name.length * LETTER_PIXELS) continue
      const along = (offset: number): Pixel => ({
        x: Math.round(from.x + dx * (0.5 + offset / length)),
        y: Math.round(from.y + dy * (0.5 + offset / length)),
      })
      const letters = Array.from(name, (_, index) => along((index - name.length / 2) * LETTER_PIXELS))
      if (!letters.every(isFree)) continue
      taken.push(...letters)
      const { x, y } = along(0)
      const degrees = Math.round((Math.atan(dy / dx) * 180) / Math.PI)
      written.set(name, `<text transform="translate(${x} ${y})rotate(${degrees})" y="4">${escapeHtml(name)}</text>`)
    }
  }
  return [...written.values()]
}

const coloursOf = (palette: Palette): string =>
  `svg{${Object.entries(palette)
    .map(([name, colour]) => `--${name}:${colour}`)
    .join(';')}}`

const STYLE = `${coloursOf(PALETTES.light)}@media(prefers-color-scheme:dark){${coloursOf(PALETTES.dark)}}
path{fill:none;stroke-linejoin:round;stroke-linecap:round}
text{font:12px system-ui,sans-serif;text-anchor:middle;fill:var(--text);stroke:var(--halo);stroke-width:3;stroke-linejoin:round;paint-order:stroke}`

const area = (path: string, colour: keyof Palette): string =>
  path && `<path style="fill:var(--${colour})" d="${path}"/>`
const stroke = (path: string, colour: keyof Palette, width: number): string =>
  path && `<path style="stroke:var(--${colour})" stroke-width="${width}" d="${path}"/>`

/** A gzipped vector tile as a gzipped SVG, light or dark as its reader prefers. Buildings are left out for weight. */
export function sketchOf(gzipped: Buffer): Buffer {
  const tile = new VectorTile(new PbfReader(gunzipSync(gzipped)))
  const [landuse, roads] = [shapesOf(tile, 'landuse'), shapesOf(tile, 'road')]
  const widths = Object.entries(ROAD_WIDTHS).map(([kind, width]) => ({
    path: pathOf(roads, kind),
    width,
    isMain: width > ROAD_WIDTHS.tertiary,
  }))
  const parts = [
    ...(['residential', 'industrial', 'green', 'wood'] as const).map((kind) => area(pathOf(landuse, kind), kind)),
    area(pathOf(shapesOf(tile, 'water')), 'water'),
    stroke(pathOf(shapesOf(tile, 'waterway')), 'water', 3),
    stroke(pathOf(roads, 'rail'), 'rail', 1),
    ...widths.map(({ path, width, isMain }) => stroke(path, isMain ? 'mainRoadEdge' : 'streetEdge', width + 1.5)),
    ...widths.map(({ path, width, isMain }) => stroke(path, isMain ? 'mainRoad' : 'street', width)),
    ...streetNames(roads),
  ]
  return gzipSync(
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${SKETCH_PIXELS} ${SKETCH_PIXELS}"><style>${STYLE}</style>${parts.join('')}</svg>`,
  )
}
