import type { FastifyInstance, FastifyRequest } from 'fastify'
import { Refusal } from '../../../infra/refusal'
import { sendGzipped } from '../sendGzipped'
import type { BaseMap } from './baseMap'
import { PALETTES, type Theme } from './palette'
import { mapStyle } from './style'
import { REGION_ZOOMS, type Tile, WORLD_MAX_ZOOM } from './tileGrid'

type TileCall = { Params: Record<keyof Tile, string>; Querystring: { v?: string } }

const VECTOR = { ending: 'pbf', type: 'application/vnd.mapbox-vector-tile' }
const PICTURE = { ending: 'svg', type: 'image/svg+xml' }

const FOR_GOOD = 'public, max-age=31536000, immutable'
/** Short, because the style names the tiles' version, and a stale one would hide a new import. */
const STYLE_CACHING = 'public, max-age=60'

/**
 * The base map needs no sign-in: it is public data, and map libraries fetch it without the app's headers.
 * `styleUrl` names another MapLibre style, to show instead of both of ours.
 */
export function mapRoutes(app: FastifyInstance, map: BaseMap, styleUrl: string | undefined): void {
  const options = { schema: { hide: true }, config: { access: 'public' as const } }

  app.get<{ Params: { theme: string } }>('/geo/style/:theme.json', options, (request, reply) => {
    const { theme } = request.params
    if (!Object.hasOwn(PALETTES, theme)) throw new Refusal('not_found')
    if (styleUrl) return reply.redirect(styleUrl)
    return reply.header('cache-control', STYLE_CACHING).send(mapStyle(theme as Theme, originOf(request), map.version()))
  })

  function serveTiles(source: string, maxZoom: number, find: BaseMap['regionTile'], { ending, type } = VECTOR): void {
    app.get<TileCall>(`/geo/${source}/:z/:x/:y.${ending}`, options, async (request, reply) => {
      const tile = tileOf(request.params, maxZoom)
      if (!tile) throw new Refusal('not_found')
      const isCurrent = request.query.v === map.version()
      const gzipped = await find(tile)
      reply.header('cache-control', isCurrent ? FOR_GOOD : 'no-cache')
      return gzipped ? sendGzipped(reply, type, gzipped) : reply.code(204).send()
    })
  }
  serveTiles('tiles', REGION_ZOOMS.max, map.regionTile)
  serveTiles('sketch', REGION_ZOOMS.max, map.sketchTile, PICTURE)
  serveTiles('world', WORLD_MAX_ZOOM, map.worldTile)
}

const originOf = ({ protocol, host }: FastifyRequest): string => `${protocol}://${host}`

function tileOf(params: TileCall['Params'], maxZoom: number): Tile | undefined {
  if (!Object.values(params).every((part) => /^\d{1,6}$/.test(part))) return undefined
  const [z, x, y] = [Number(params.z), Number(params.x), Number(params.y)]
  return z <= maxZoom && x < 2 ** z && y < 2 ** z ? { z, x, y } : undefined
}
