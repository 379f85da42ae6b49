import { contract, type Language, namedLanguage, readPasted } from '@cargo/domain'
import type { FastifyInstance, FastifyReply } from 'fastify'
import { routerFor } from '../../infra/http/router'
import type { Context } from '../../services/context'
import { mapRoutes } from '../../services/geo/map/mapRoutes'
import { sendCityFile } from '../../services/geo/search'

/** A caller that names no language gets towns as the map names them. */
const languageFor = ({ request }: FastifyReply): Language | undefined =>
  namedLanguage(request.headers['accept-language'])

export function geoRoutes(app: FastifyInstance, { geography, settings }: Context): void {
  const route = routerFor(app)
  route(contract.suggestPlaces, async ({ query: { text, lat, lng } }, reply) => ({
    items: await geography.suggest(
      text,
      lat === undefined || lng === undefined ? undefined : { lat, lng },
      languageFor(reply),
    ),
    unread: readPasted(text).unread,
  }))
  route(contract.reversePlace, ({ query }, reply) => geography.reverse(query.lat, query.lng, languageFor(reply)))
  route(contract.getLocality, ({ query }, reply) => geography.localityAt(query, languageFor(reply)))
  route(contract.getGazetteer, async ({ query }, reply) => sendCityFile(await geography.cityFile(query), reply))
  route(contract.getRoute, ({ caller, query: { fromLat, fromLng, toLat, toLng, vehicleKind } }) =>
    geography.eta({ lat: fromLat, lng: fromLng }, { lat: toLat, lng: toLng }, vehicleKind, caller.id),
  )
  mapRoutes(app, geography.map, settings.MAP_STYLE_URL)
}
