import { z } from 'zod'
import { gazetteerDataSchema } from '../geo/gazetteerData'
import { foundPlaceSchema, LONGEST_SEARCH, localitySchema, routeSchema, unreadSchema } from '../geo/geocoder'
import { latInQuery, lngInQuery } from '../geo/point'
import { choice } from '../input/common'
import { text } from '../input/text'
import { VEHICLE_KINDS } from '../vehicles/kinds'
import { type Endpoints, pageOf } from './endpoint'

const pointQuery = z.object({ lat: latInQuery, lng: lngInQuery })

export const geoEndpoints = {
  suggestPlaces: {
    method: 'GET',
    path: '/geo/suggest',
    summary: 'Find places as they are typed, nearer ones first',
    query: pointQuery.partial().extend({ text: text({ max: LONGEST_SEARCH }) }),
    reply: pageOf(foundPlaceSchema).extend({ unread: unreadSchema.optional() }),
  },
  reversePlace: {
    method: 'GET',
    path: '/geo/reverse',
    summary: 'Name a point',
    query: pointQuery,
    reply: foundPlaceSchema,
  },
  getLocality: {
    method: 'GET',
    path: '/geo/locality',
    summary: 'Read the city, currency and time zone of a point',
    query: pointQuery,
    reply: localitySchema,
  },
  getGazetteer: {
    method: 'GET',
    path: '/geo/gazetteer',
    summary: 'Download the streets and places around a point, to search them offline',
    query: pointQuery,
    reply: gazetteerDataSchema,
  },
  getRoute: {
    method: 'GET',
    path: '/geo/eta',
    summary: 'Find the way and the driving time between two points',
    query: z.object({
      fromLat: latInQuery,
      fromLng: lngInQuery,
      toLat: latInQuery,
      toLng: lngInQuery,
      vehicleKind: choice(VEHICLE_KINDS).optional(),
    }),
    reply: routeSchema,
  },
} as const satisfies Endpoints
