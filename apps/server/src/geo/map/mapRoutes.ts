import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify'
import { sendGzipped } from '../sendGzipped'
import type { BaseMap } from './baseMap'
import { PALETTES, type Theme } from './palette'
import { mapStyle } from './style'
import { REGION_ZOOMS, type Tile, WORLD_MAX_ZOOM } from './tileGrid'

type TileCall = { Params: Record<keyof Tile, string>; Querystring: { v?: string } }

const FOR_GOOD = 'public, max-age=31536000, immutable'
const FOR_A_WEEK = 'public, max-age=604800'
/** A stale style still works, so the map can open on a poor signal while a fresh one is fetched. */
const STYLE_CACHING = 'public, max-age=60, stale-while-revalidate=604800'

/**
 * The base map needs no sign-in: it is public data, and map libraries fetch it without the app's headers.
 * `styleUrl` names another MapLibre style, to show instead of both of ours.
 */
export function mapRoutes(app: FastifyInstance, map: BaseMap, styleUrl: string | undefined): void {
  const options = { schema: { hide: true }, config: { access: 'public' as const } }

  app.get<{ Params: { theme: string } }>('/geo/style/:theme.json', options, (request, reply) => {
    const { theme } = request.params
    if (!Object.hasOwn(PALETTES, theme)) return reply.callNotFound()
    if (styleUrl) return reply.redirect(styleUrl)
    return reply.header('cache-control', STYLE_CACHING).send(mapStyle(theme as Theme, originOf(request), map.version()))
  })

  app.get<TileCall>('/geo/tiles/:z/:x/:y.pbf', options, async (request, reply) => {
    const tile = tileOf(request.params, REGION_ZOOMS.max)
    if (!tile) return reply.callNotFound()
    const caching = request.query.v === map.version() ? FOR_GOOD : 'no-cache'
    return sendTile(await map.regionTile(tile), caching, reply)
  })

  app.get<TileCall>('/geo/world/:z/:x/:y.pbf', options, async (request, reply) => {
    const tile = tileOf(request.params, WORLD_MAX_ZOOM)
    return tile ? sendTile(await map.worldTile(tile), FOR_A_WEEK, reply) : reply.callNotFound()
  })
}

const originOf = ({ protocol, host }: FastifyRequest): string => `${protocol}://${host}`

function tileOf(params: TileCall['Params'], maxZoom: number): Tile | undefined {
  if (!Object.values(params).every((part) => /^\d{1,6}$/.test(part))) return undefined
  const [z, x, y] = [Number(params.z), Number(params.x), Number(params.y)]
  return z <= maxZoom && x < 2 ** z && y < 2 ** z ? { z, x, y } : undefined
}

async function sendTile(gzipped: Buffer | undefined, caching: string, reply: FastifyReply): Promise<FastifyReply> {
  reply.header('cache-control', caching)
  return gzipped ? sendGzipped(reply, 'application/vnd.mapbox-vector-tile', gzipped) : reply.code(204).send()
}
