import { gunzipSync } from 'node:zlib'
import { gazetteerCovers, gazetteerDataSchema } from '@cargo/domain'
import { createLocalGeocoder, Gazetteer } from '@cargo/domain/search'
import Fastify from 'fastify'
import { describe, expect, test } from 'vitest'
import { seeded } from '../../../../testkit/random'
import { makeUpCountry } from '../../../../testkit/search/madeUpCountry'
import { survey } from '../../../../testkit/search/survey'
import { runQueries, writeQueries } from '../../../../testkit/search/trial'
import { createPlaceSearch, isSearchable, sendCityFile } from '../../src/services/geo/search'
import { cutCity } from '../../src/services/geo/search/cityGazetteer'

/** Kilometres north and east of a point in the steppe, near enough. */
const at = (north, east) => ({ lat: 48 + north / 111, lng: 70 + east / 74 })
const node = (tags, north, east) => ({ tags, shape: 'point', points: [at(north, east)] })
const way = (name, north, from, to, tags = {}) => ({
  tags: { highway: 'residential', name, ...tags },
  shape: 'line',
  points: [at(north, from), at(north, to)],
})
const house = (street, number, north, east, tags = {}) =>
  node({ 'addr:street': street, 'addr:housenumber': number, ...tags }, north, east)

const FEATURES = [
  node({ place: 'town', name: 'Берёзовка', 'name:en': 'Birchtown' }, 0, 0),
  node({ place: 'town', name: 'Сосновка' }, 0, 8),
  way('ул. Мира', 0, 0, 0.5, { 'name:kk': 'Бейбітшілік көшесі' }),
  way('Мира', 0, 0.5, 1),
  way('ул. Мира', 0, 1.6, 2),
  way('проспект Мира (Ленина)', 0.6, 0, 1),
  way('ул. Мира', 0, 8, 9),
  house('Мира ул.', '1', 0.02, 0.1),
  house('улица Мира', '1', 0.02, 0.1),
  house('Мира', '3;5', 0.58, 0.1),
  house('Бейбітшілік көшесі', '7', 0.02, 0.7, { 'addr:city': 'Birchtown' }),
  house('ул. Мира', '1', 0.02, 8.1),
  house('ул. Мира', 'Corner shop', 0.02, 8.2),
  // One road through both towns, whose numbers start again in each.
  way('Степная улица', 2, 0, 4),
  way('Степная улица', 2, 4, 8),
  house('Степная улица', '2', 2, 3, { 'addr:city': 'Берёзовка' }),
  house('Степная улица', '2', 2, 5, { 'addr:city': 'г. Сосновка' }),
  node({ 'addr:place': 'мкр Восток-1', 'addr:housenumber': '4' }, -1, 0),
  node({ place: 'neighbourhood', name: 'Восток-1' }, -1.1, 0),
  node({ shop: 'trade', name: 'Стройбаза' }, 0.05, 0.3),
  { tags: { building: 'yes', name: 'СТРОЙБАЗА' }, shape: 'area', points: [at(0.05, 0.32), at(0.06, 0.33)] },
  node({ highway: 'bus_stop', name: 'ул. Мира' }, 0, 0.2),
]
const build = (features) => survey(async (add) => features.filter(({ tags }) => isSearchable(tags)).map(add))
const { gazetteer, summary } = await build(FEATURES)
const search = createPlaceSearch(() => [gazetteer])
const labels = async (text, near = at(0, 0)) => (await search.suggest(text, near)).map((place) => place.formatted)

describe('a built gazetteer', () => {
  test('has one street for each name, type and town, and each house and place once', async () => {
    expect(summary).toEqual({ streets: 6, addresses: 8, places: 1, settlements: 2 })
    expect((await labels('мира')).slice(0, 3).sort()).toEqual([
      'проспект Мира, Берёзовка',
      'ул. Мира, Берёзовка',
      'ул. Мира, Сосновка',
    ])
  })

  test.each([
    ['мира 1', 'ул. Мира, 1, Берёзовка'],
    ['мира 1 сосновка', 'ул. Мира, 1, Сосновка'],
    ['мира 5', 'проспект Мира, 5, Берёзовка'],
    ['ленина 3', 'проспект Мира, 3, Берёзовка'],
    ['мира 7', 'ул. Мира, 7, Берёзовка'],
    ['бейбитшилик 1', 'ул. Мира, 1, Берёзовка'],
    ['Казахстан, Birchtown, Степная 2', 'Степная улица, 2, Берёзовка'],
    ['степная 2 сосновка', 'Степная улица, 2, Сосновка'],
    ['восток 1 4', 'мкр Восток-1, 4, Берёзовка'],
    ['стройбаза', 'Стройбаза, ул. Мира, Берёзовка'],
    ['Ladenburg', 'Ladenburg, Germany'],
  ])('answers "%s" with %s', async (text, expected) => expect((await labels(text))[0]).toBe(expected))

  test('takes towns and the order of an address from the world when the file names none', async () => {
    const tags = { 'addr:street': 'Hauptstraße', 'addr:housenumber': '5' }
    const points = [{ lat: 49.41, lng: 8.7 }]
    const region = await build([{ tags, shape: 'point', points }])
    const both = createPlaceSearch(() => [gazetteer, region.gazetteer])
    expect((await both.reverse(points[0])).formatted).toBe('Hauptstraße 5, Heidelberg')
  })

  test('lists an address once when two regions overlap', async () => {
    const again = await build(FEATURES)
    const found = await createPlaceSearch(() => [gazetteer, again.gazetteer]).suggest('мира 1', at(0, 0))
    expect(found.map((place) => place.formatted)).toEqual(await labels('мира 1'))
  })
})

describe('the offline file', () => {
  const serve = (regions) => {
    const places = createPlaceSearch(regions)
    const app = Fastify().get('/', async (_, reply) => sendCityFile(await places.cityFile(at(0, 0)), reply))
    return (headers = {}) => app.inject({ url: '/', headers })
  }

  test('lets the local geocoder answer as the server does', async () => {
    const response = await serve(() => [gazetteer])({ 'accept-encoding': 'gzip, br' })
    const data = gazetteerDataSchema.parse(JSON.parse(gunzipSync(response.rawPayload).toString()))
    const local = createLocalGeocoder(async () => [await Gazetteer.from(data)])
    expect((await local.suggest('мира 5'))[0]).toEqual((await search.suggest('мира 5'))[0])
    expect([gazetteerCovers(data, at(0, 0)), gazetteerCovers(data, at(20, 0))]).toEqual([true, false])
  })

  test('is not sent again until the regions change', async () => {
    let regions = []
    const get = serve(() => regions)
    const empty = await get()
    expect(empty.json().entries).toEqual([])
    expect((await get({ 'if-none-match': empty.headers.etag })).statusCode).toBe(304)
    regions = [gazetteer]
    expect((await get({ 'if-none-match': empty.headers.etag })).json().entries).toHaveLength(9)
  })
})

describe('a made-up country', async () => {
  const random = seeded(7)
  const country = await survey(async (add) => makeUpCountry(20_000, random, add))

  test('puts the right answer first for 97% of generated queries', async () => {
    const outcomes = await runQueries(country, writeQueries(country.targets, 40, random))
    expect(outcomes.length).toBeGreaterThan(500)
    expect(outcomes.filter(({ isFirst }) => isFirst).length / outcomes.length).toBeGreaterThanOrEqual(0.97)
  })

  test('gives up far houses, and no street, to fit an offline file within its limit', async () => {
    const centre = country.targets.houses[0]
    const [whole, cut] = await Promise.all([1e9, 20_000].map((bytes) => cutCity([country.gazetteer], centre, bytes)))
    expect(Buffer.byteLength(JSON.stringify(whole))).toBeGreaterThan(20_000)
    expect(Buffer.byteLength(JSON.stringify(cut))).toBeLessThanOrEqual(20_000)
    expect(cut.entries.map(({ names }) => names)).toEqual(whole.entries.map(({ names }) => names))
    expect(cut.entries[0].houses).toEqual(whole.entries[0].houses)
  })
})
