import { contract, readPasted } from '@cargo/domain'
import type { FastifyInstance } from 'fastify'
import { routerFor } from '../../infra/http/router'
import type { Context } from '../../services/context'
import { mapRoutes } from '../../services/geo/map/mapRoutes'
import { sendCityFile } from '../../services/geo/search'

export function geoRoutes(app: FastifyInstance, { geography, settings }: Context): void {
  const route = routerFor(app)
  route(contract.suggestPlaces, async ({ query: { text, lat, lng } }) => ({
    items: await geography.suggest(text, lat === undefined || lng === undefined ? undefined : { lat, lng }),
    unread: readPasted(text).unread,
  }))
  route(contract.reversePlace, ({ query }) => geography.reverse(query.lat, query.lng))
  route(contract.getLocality, ({ query }) => geography.localityAt(query))
  route(contract.getGazetteer, async ({ query }, reply) => sendCityFile(await geography.cityFile(query), reply))
  route(contract.getRoute, ({ caller, query: { fromLat, fromLng, toLat, toLng, vehicleKind } }) =>
    geography.eta({ lat: fromLat, lng: fromLng }, { lat: toLat, lng: toLng }, vehicleKind, caller.id),
  )
  mapRoutes(app, geography.map, settings.MAP_STYLE_URL)
}
