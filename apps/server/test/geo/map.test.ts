import { installSpringfield, SPRINGFIELD_CENTRE } from '@cargo/demo/springfield'
import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec'
import { expect } from 'vitest'
import { importRegion } from '../../src/services/geo'
import { PALETTES } from '../../src/services/geo/map/palette'
import { startMarket, test } from '../fixtures'
import { send } from '../support'
import { extract, fileOf, namesOf, spot, square, street, tileAt, tilePath, village } from './extracts'

const importInto = async ({ dataDir }, bytes) => importRegion({ dataDir, source: await fileOf(bytes) })

function covers(features = [], { lat, lng }) {
  const crossings = (ring) =>
    ring.slice(1).filter(([x, y], index) => {
      const [px, py] = ring[index]
      return y > lat !== py > lat && lng < x + ((lat - y) / (py - y)) * (px - x)
    }).length
  const ringsOf = ({ geometry }) => (geometry.type === 'Polygon' ? geometry.coordinates : geometry.coordinates.flat())
  return features.some((feature) => ringsOf(feature).reduce((sum, ring) => sum + crossings(ring), 0) % 2 === 1)
}
const ofKind = (features = [], kind) => features.filter(({ properties }) => properties.kind === kind)

test.for(['light', 'dark'])(
  'the %s style is public and valid, gives credit and needs no other server',
  async (theme, { market }) => {
    const { status, body: style } = await send(`${market.url}/geo/style/${theme}.json`)
    expect(status).toBe(200)
    expect(validateStyleMin(style)).toEqual([])
    expect(style.sources.regions.attribution).toContain('© OpenStreetMap contributors')
    expect([style.glyphs, style.sprite]).toEqual([undefined, undefined])
    for (const { tiles } of Object.values(style.sources)) expect(tiles[0]).toContain(`${market.url}/geo/`)
  },
)

test.for(['light', 'dark'])('labels in the %s style have a contrast of 4.5', (theme) => {
  function luminance(colour) {
    const [red, green, blue] = colour
      .match(/\w\w/g)
      .map((hex) => ((Number.parseInt(hex, 16) / 255 + 0.055) / 1.055) ** 2.4)
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05
  }
  const { halo, ground, text, placeText, waterText, limitText } = PALETTES[theme]
  for (const colour of [text, placeText, waterText, limitText]) {
    for (const ratio of [halo, ground].map((behind) => luminance(colour) / luminance(behind))) {
      expect(Math.max(ratio, 1 / ratio)).toBeGreaterThanOrEqual(4.5)
    }
  }
})

test('MAP_STYLE_URL names another style', async () => {
  const elsewhere = 'https://maps.example/style.json'
  const market = await startMarket({ settings: { MAP_STYLE_URL: elsewhere } })
  const { status, headers } = await send(`${market.url}/geo/style/dark.json`)
  expect([status, headers.get('location')]).toEqual([302, elsewhere])
})

test('tiles hold more the closer one looks', async ({ market }) => {
  await installSpringfield(market.dataDir)
  const near = await tileAt(market, SPRINGFIELD_CENTRE, 14)
  expect(namesOf(near.road)).toContain('Industrial Street')
  expect(covers(near.building, SPRINGFIELD_CENTRE)).toBe(true)
  expect(namesOf(ofKind(near.label, 'house'))).toContain('12')

  const far = await tileAt(market, SPRINGFIELD_CENTRE, 9)
  expect(Object.keys(far).sort()).toEqual(['landuse', 'place', 'road', 'water', 'waterway'])
  expect(new Set(far.road.map(({ properties }) => properties.kind))).toEqual(new Set(['primary', 'secondary']))
  expect(namesOf(far.place)).toEqual(['Springfield'])
})

test('a tile is cached for good under its version, which an import changes', async ({ market }) => {
  const currentQuery = async () =>
    new URL((await send(`${market.url}/geo/style/light.json`)).body.sources.regions.tiles[0]).search
  const fetchTile = (query, headers) => send(market.url + tilePath(spot(1, 0), 14) + query, { headers })
  await importInto(market, village('Juniper Street'))
  const first = await currentQuery()
  const tile = await fetchTile(first)
  expect(Object.fromEntries(tile.headers)).toMatchObject({
    'cache-control': 'public, max-age=31536000, immutable',
    'content-type': 'application/vnd.mapbox-vector-tile',
    'content-encoding': 'gzip',
    vary: 'Accept-Encoding',
  })
  const plain = await fetchTile(first, { 'accept-encoding': 'identity' })
  expect([plain.headers.get('content-encoding'), plain.body]).toEqual([null, tile.body])

  await importInto(market, village('Saxaul Street'))
  expect(await currentQuery()).not.toBe(first)
  expect((await fetchTile(first)).headers.get('cache-control')).toBe('no-cache')
})

test('an empty tile has no content, and an address off the map is not found', async ({ market }) => {
  const statusOf = async (path) => (await send(`${market.url}/geo/${path}`)).status
  expect(await statusOf('tiles/14/0/0.pbf')).toBe(204)
  const wrong = [
    'tiles/15/0/0.pbf',
    'tiles/2/4/0.pbf',
    'tiles/2/-1/0.pbf',
    'tiles/a/b/c.pbf',
    'tiles/1e1/0/0.pbf',
    'world/8/0/0.pbf',
  ]
  for (const path of [...wrong, 'style/blue.json', 'style/constructor.json'])
    expect([path, await statusOf(path)]).toEqual([path, 404])
})

test('the world outline has land and towns, and leaves a region to label its own', async ({ market }) => {
  const world = await tileAt(market, { lat: 0, lng: 0 }, 0, 'world')
  const onLand = [SPRINGFIELD_CENTRE, { lat: -80, lng: 10 }, { lat: 68, lng: -35 }]
  const atSea = [
    { lat: 30, lng: -40 },
    { lat: 68, lng: 0 },
    { lat: -16.5, lng: -20 },
  ]
  expect([...onLand, ...atSea].map((point) => covers(world.land, point))).toEqual([
    true,
    true,
    true,
    false,
    false,
    false,
  ])

  const townsHere = async () => namesOf((await tileAt(market, SPRINGFIELD_CENTRE, 7, 'world')).place)
  expect(await townsHere()).toContain('Astana')
  await installSpringfield(market.dataDir)
  expect(await townsHere()).not.toContain('Astana')
})

test('a large lake made of several ways keeps its island and has no gaps', async ({ market }) => {
  const ways = [
    street('Shore Street'),
    [{}, [20, 20], [600, 20], [600, 400]],
    [{}, [20, 20], [20, 400], [600, 400]],
    [{}, ...square(200, 200, 60)],
  ]
  const members = [
    { id: 2, role: 'outer' },
    { id: 3, role: 'outer' },
    { id: 4, role: 'inner' },
  ]
  await importInto(market, extract(ways, [[{ type: 'multipolygon', natural: 'water' }, ...members]]))
  for (const z of [8, 11, 14]) {
    const isWater = async (point) => covers((await tileAt(market, point, z)).water, point)
    for (let east = 30; east < 600; east += 47) expect(await isWater(spot(east, east / 10 + 30))).toBe(true)
    expect([await isWater(spot(230, 230)), await isWater(spot(10, 100))]).toEqual([false, false])
  }
})

test('the sea lies to the right of the coastline, and a broken coastline floods nothing', async ({ market }) => {
  const coast = (...points) => [{ natural: 'coastline' }, ...points]
  const shore = [coast([12, 0], [13, 20]), coast([13, -20], [12, 0])]
  const coastAt = async (point, kind) => covers(ofKind((await tileAt(market, point, 12)).coast, kind), point)

  await importInto(market, extract([street('Harbour Street'), ...shore, coast(...square(18, 0, 3))]))
  expect([await coastAt(spot(16, 8), 'sea'), await coastAt(spot(5, 1), 'sea')]).toEqual([true, false])
  expect(await coastAt(spot(19, 1), 'island')).toBe(true)

  await importInto(market, extract([street('Harbour Street'), ...shore, coast([4, -20], [4, 20])]))
  expect((await tileAt(market, spot(5, 1), 12)).coast.map(({ properties }) => properties.kind)).toEqual(['shore'])
})
