import { DAY } from '@cargo/domain'
import { v7 as uuid } from 'uuid'
import type { Caller } from '../Caller'
import { HERE, ORDER } from '../cast'
import type { Kind } from '../fill/Filler'
import { tokenOf } from '../fill/people'
import { CROWDED_PER_ROUND } from '../fill/sizes'
import { many, pageOf, type Round } from './round'

/** Keeps cached query plans from suiting only the cast. It is not timed, since these lists grow with the history. */
export async function readAsOrdinaryPeople({ visitor, number }: Round): Promise<void> {
  const as = (kind: Kind): Caller => visitor.as(tokenOf(kind, number * CROWDED_PER_ROUND)).untimed()
  await as('provider').call('GET /provider/earnings')
  await as('provider').call('GET /orders', { query: { role: 'provider', state: 'past' } })
  await as('client').call('GET /orders')
}

export async function readLists({ client, provider, job, auction, size, number }: Round): Promise<void> {
  const jobs = { about: many(size.ownJobs, 'jobs') }
  const page = pageOf(size.ownJobs)
  await client.call('GET /me')
  await provider.call('GET /provider')
  await provider.list('GET /provider/feed', size.listed)
  await provider.call('GET /provider/offers')
  await provider.list('GET /provider/earnings', page, jobs)
  await provider.list('GET /provider/earnings/weeks', 1, jobs)
  await provider.list('GET /orders', page, { query: { role: 'provider', state: 'past' }, ...jobs })
  // Another page each round, so that it is not in the database's cache.
  const cursor = `${Date.now() - (1 + (number % 110)) * 6 * DAY}_${uuid()}`
  await provider.list('GET /orders', 1, { query: { role: 'provider', cursor }, about: `an old page of ${jobs.about}` })
  await client.list('GET /orders', page, { about: `either side of ${jobs.about}` })
  await client.list('GET /orders', 1, { query: { role: 'client', state: 'active' }, about: 'active, as client' })
  await provider.list('GET /orders', 0, { query: { role: 'provider', state: 'active' }, about: 'active, as provider' })
  await client.list('GET /orders/:id/offers', size.offers, {
    params: auction,
    query: { limit: size.offers },
    about: many(size.offers, 'offers'),
  })
  await client.list('GET /orders/:id/messages', pageOf(size.messages), {
    params: job,
    about: many(size.messages, 'messages'),
  })
  await client.download('GET /orders/:id/receipt', { params: job })
  await client.list('GET /providers/nearby', 1, { query: HERE })
  await client.call('GET /price-guide', { query: { ...HERE, vehicleKind: ORDER.vehicleKind } })
  await client.call('GET /price-guide', {
    query: { ...HERE, vehicleKind: ORDER.vehicleKind, pricingMode: 'shift' },
    about: 'from posted rates',
  })
  for (const name of ['places', 'favourites', 'blocks']) await client.list(`GET /${name}`, size.listed - 1)
}

const TILE = { z: 14, x: 11_692, y: 6005 }
const PAGES = ['health', 'ready', 'config', 'terms', 'privacy', 'contact', 'delete-account', 'openapi.json']

/** No street map is imported, so places come from the world's towns and street tiles are empty. */
export async function readPagesAndMaps({ visitor, client }: Round): Promise<void> {
  for (const page of PAGES) await visitor.download(`GET /${page}`)
  await client.list('GET /geo/suggest', 1, { query: { ...HERE, text: 'Alma' } })
  for (const name of ['reverse', 'locality', 'gazetteer']) await client.download(`GET /geo/${name}`, { query: HERE })
  await client.call('GET /geo/eta', { query: { fromLat: HERE.lat, fromLng: HERE.lng, toLat: 43.3, toLng: 77 } })
  await visitor.download('GET /geo/style/:theme.json', { params: { theme: 'light' } })
  await visitor.download('GET /geo/world/:z/:x/:y.pbf', { params: { z: 0, x: 0, y: 0 } })
  await visitor.download('GET /geo/tiles/:z/:x/:y.pbf', { params: TILE, status: 204 })
  await visitor.download('GET /geo/sketch/:z/:x/:y.svg', { params: TILE, status: 204 })
}
