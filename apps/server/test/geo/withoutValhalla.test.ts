import { writeFile } from 'node:fs/promises'
import { estimateRoute } from '@cargo/domain'
import { expect, vi } from 'vitest'
import { importRegion } from '../../src/services/geo'
import { RoadGraph } from '../../src/services/geo/roads/RoadGraph'
import { findValhalla } from '../../src/services/geo/roads/valhalla'
import { test } from '../fixtures'
import { fileOf, namesOf, routeFor, spot, streetsFound, tileAt, village } from './extracts'

vi.mock('../../src/services/geo/roads/valhalla', async (original) => ({ ...(await original()), findValhalla: vi.fn() }))

const [from, to] = [spot(1, 0), spot(9, 0)]
const importVillage = async ({ dataDir }) => importRegion({ dataDir, source: await fileOf(village('Juniper Street')) })

test('with no region, the server knows cities and estimates routes', async ({ market }) => {
  const client = await market.client()
  expect((await client.api.suggestPlaces({ query: { text: 'almaty' } })).items[0]).toMatchObject({ kind: 'city' })
  expect(await client.api.getLocality({ query: from })).toMatchObject({ currency: 'KZT' })
  expect(await routeFor(client, from, to)).toEqual(estimateRoute(from, to))
})

test.for([
  ['is not installed', async () => undefined],
  ['has no build', () => fileOf('', 'index.js')],
])('where Valhalla %s, a region still gives search and a map', async ([reason, entry], { market }) => {
  vi.mocked(findValhalla).mockReturnValue(await entry())
  expect((await importVillage(market)).noRoutesBecause).toContain(reason)
  const client = await market.client()
  expect(await streetsFound(client, 'Juniper')).toEqual(['Juniper Street'])
  expect(namesOf((await tileAt(market, from, 14)).road)).toEqual(['Juniper Street'])
  expect(await routeFor(client, from, to)).toEqual(estimateRoute(from, to))
})

test('when the routing process dies, routes become estimates and the cause is logged once', async ({ market }) => {
  vi.mocked(findValhalla).mockReturnValue(undefined)
  await market.restart(async () => {
    const region = await importVillage(market)
    await writeFile(`${region.folder}.json`, JSON.stringify({ ...region, noRoutesBecause: undefined }))
  })
  const dying = 'exports.Actor = class { route() { console.error("out of memory"); process.exit(1) } }'
  vi.mocked(findValhalla).mockReturnValue(await fileOf(dying, 'index.cjs'))
  const client = await market.client()
  for (const kind of ['van', 'crane']) expect(await routeFor(client, from, to, kind)).toEqual(estimateRoute(from, to))
  expect(market.logs).toMatchObject([{ region: 'village', cause: expect.stringContaining('out of memory') }])
})

test('a routing process that hangs is ended, and whoever waited is told', async () => {
  vi.mocked(findValhalla).mockReturnValue(
    await fileOf('exports.Actor = class { route() { return new Promise(() => {}) } }', 'index.cjs'),
  )
  const log = { warn: vi.fn() }
  const graph = new RoadGraph('nowhere', log)
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] })
  const answers = Promise.all([graph.route({}), graph.route({})])
  vi.advanceTimersByTime(10_000)
  vi.useRealTimers()
  expect(await answers).toEqual([undefined, undefined])
  expect(log.warn.mock.calls).toMatchObject([[{ cause: 'it did not answer in time' }, expect.any(String)]])
})
