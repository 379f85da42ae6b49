import { contract } from '@cargo/domain'
import { DONE, type Router } from '../../infra/http/router'
import type { Context } from '../../services/context'
import { addFavourite, listFavourites, removeFavourite } from './favourites'
import { listPlaces, removePlace, savePlace } from './places'

export function shortcutRoutes(route: Router, context: Context): void {
  route(contract.listPlaces, ({ caller, query }) => listPlaces(context, caller, query))
  route(contract.savePlace, ({ caller, body }) => savePlace(context, caller, body))
  route(contract.removePlace, ({ caller, params }) => removePlace(context, caller, params.id).then(DONE))
  route(contract.listFavourites, ({ caller, query }) => listFavourites(context, caller, query))
  route(contract.addFavourite, ({ caller, body }) => addFavourite(context, caller, body.providerId))
  route(contract.removeFavourite, ({ caller, params }) => removeFavourite(context, caller, params.userId).then(DONE))
}
