import { writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { nearestOnLine, VEHICLE_KINDS } from '@cargo/domain'
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest'
import { importRegion } from '../../src/services/geo'
import { Market } from '../support'
import { extract, routeFor, spot } from './extracts'

const ROAD = { highway: 'residential' }
const ALL = VEHICLE_KINDS
const LORRIES = ALL.filter((kind) => kind !== 'lightVan')
const LARGEST = ['crane', 'excavator']
const OVER_12_T = [...LARGEST, 'loader']

/** Tags, and the kinds that they stop. */
const LIMITS = [
  [{ maxheight: '1.9' }, ALL],
  [{ maxheight: '2.4' }, LORRIES],
  [{ maxheight: '3.1' }, OVER_12_T],
  [{ maxheight: '3.9' }, ['excavator']],
  ...[
    '3,6',
    '3.6 m',
    '3.6м',
    '360 cm',
    `12'`,
    `11' 10"`,
    '12 ft',
    '11ft 10in',
    '4.5;3.6',
    '3|3.6',
    'below_default',
  ].map((maxheight) => [{ maxheight }, LARGEST]),
  ...['none', 'default', 'no_sign', '0', '3|none'].map((maxheight) => [{ maxheight }, []]),
  [{ maxheight: '4.5', 'maxheight:physical': '3.6' }, LARGEST],
  [{ 'maxheight:forward': '3.6' }, LARGEST],
  [{ 'maxheight:backward': '3.6' }, []],
  ...['12', '12 t', '12,5 т', '12000', '12000 kg', '26,000 lbs', '15 st'].map((maxweight) => [
    { maxweight },
    OVER_12_T,
  ]),
  ...['maxweightrating', 'maxweight:hgv', 'maxweightrating:hgv', 'maxgcweight', 'maxweight:hgv:forward'].map((key) => [
    { [key]: '12' },
    OVER_12_T,
  ]),
  [{ maxweight: '2' }, ALL],
  [{ 'maxweight:hgv': '2' }, LORRIES],
  [{ 'maxweight:bus': '2' }, []],
  [{ 'hgv:conditional': 'no @ (weight > 12)' }, OVER_12_T],
  [{ maxweightrating: '12', 'maxweightrating:conditional': 'none @ delivery' }, []],
  [{ maxweight: '12', 'maxweight:destination': 'none' }, []],
  [{ maxaxleload: '8' }, ['crane']],
  [{ maxaxles: '3' }, ['excavator']],
  [{ maxwidth: '2.1' }, LORRIES],
  [{ maxwidth: '2.3' }, [...OVER_12_T, 'towTruck']],
  [{ 'maxwidth:physical': `6'` }, ALL],
  [{ maxlength: '12' }, ['excavator']],
]

const inTheMiddle = (wayTags, nodeTags) => (y) => [
  [ROAD, [0, y], [4, y]],
  [{ ...ROAD, ...wayTags }, [4, y], [5, y, nodeTags], [6, y]],
  [ROAD, [6, y], [10, y]],
]
const onOneRoad = (nodeTags) => (y) => [[ROAD, [0, y], [5, y, nodeTags], [10, y]]]
const BAR = { barrier: 'height_restrictor' }

const CASES = [
  ...LIMITS.flatMap(([tags, stopped]) => [
    { name: `a way with ${JSON.stringify(tags)}`, roads: inTheMiddle(tags), stopped },
    { name: `a node with ${JSON.stringify(tags)}`, roads: onOneRoad(tags), stopped },
  ]),
  { name: 'a bar of unknown height', roads: onOneRoad(BAR), stopped: ALL },
  { name: 'a high bar', roads: onOneRoad({ ...BAR, maxheight: '3.6' }), stopped: LARGEST },
  { name: "a bar at its road's height", roads: inTheMiddle({ maxheight: '3.6' }, BAR), stopped: LARGEST },
  { name: 'a gate with a height', roads: onOneRoad({ barrier: 'gate', maxheight: '3.6' }), stopped: LARGEST },
  {
    name: 'a car park beside the road',
    roads: onOneRoad({ amenity: 'parking_entrance', maxheight: '2' }),
    stopped: [],
  },
  {
    name: 'a bar over a side driveway',
    roads: (y) => [...onOneRoad(BAR)(y), [{ highway: 'service' }, [5, y], [5, y + 1]]],
    stopped: [],
  },
  {
    name: 'a low road that holds both ends',
    roads: (y) => [[{ ...ROAD, maxheight: '3.6' }, [0, y], [10, y]]],
    stopped: LARGEST,
  },
  {
    name: 'a low road that holds the start',
    roads: (y) => [
      [{ ...ROAD, maxheight: '3.6' }, [0, y], [4, y]],
      [ROAD, [4, y], [6, y]],
      [ROAD, [6, y], [10, y]],
    ],
    stopped: LARGEST,
  },
  {
    name: 'a low road that holds the end',
    roads: (y) => [
      [ROAD, [0, y], [4, y]],
      [ROAD, [4, y], [6, y]],
      [{ ...ROAD, maxheight: '3.6' }, [6, y], [10, y]],
    ],
    stopped: LARGEST,
  },
].map((each, index) => ({ ...each, y: index * 10 }))

const rowOf = (name) => CASES.find((each) => each.name === name).y
/** A bar with a way round it, and beyond the bar a left turn that is forbidden. */
const LOOP = [
  [ROAD, [0, -50], [2, -50]],
  [ROAD, [2, -50], [5, -50, { maxheight: '3.6' }], [8, -50]],
  [ROAD, [8, -50], [8, -45]],
  [ROAD, [2, -50], [2, -45], [8, -45]],
  [{ ...ROAD, oneway: 'yes' }, [8, -50], [10, -50]],
]
const NO_LEFT_TURN = [
  { type: 'restriction', restriction: 'no_left_turn' },
  { id: 2, role: 'from' },
  { type: 'node', id: 4, role: 'via' },
  { id: 3, role: 'to' },
]

let market
let client
let region

beforeAll(async () => {
  market = await Market.start()
  const source = join(market.dataDir, 'limits.osm.pbf')
  await writeFile(source, extract([...LOOP, ...CASES.flatMap(({ roads, y }) => roads(y))], [NO_LEFT_TURN]))
  region = await importRegion({ dataDir: market.dataDir, source })
  client = await market.client()
})
afterAll(() => market.stop())
beforeEach(({ skip }) => skip(Boolean(region.noRoutesBecause) && !process.env.CI, region.noRoutesBecause))

test.for(CASES.map((each) => [each.name, each]))('%s', async ([, { y, stopped }]) => {
  const asker = await market.client()
  const routes = await Promise.all(ALL.map((kind) => routeFor(asker, spot(1, y), spot(9, y), kind)))
  expect(ALL.filter((_, index) => routes[index].source !== 'road')).toEqual(stopped)
  expect(ALL.filter((_, index) => routes[index].noRoadFits)).toEqual(stopped)
})

test('the road on each side of a bar stays open', async () => {
  const y = rowOf('a bar of unknown height')
  expect((await routeFor(client, spot(1, y), spot(4, y), 'crane')).source).toBe('road')
  expect((await routeFor(client, spot(9, y), spot(6, y), 'crane')).source).toBe('road')
})

const goesRound = async (to, kind) =>
  nearestOnLine((await routeFor(client, spot(1, -50), to, kind)).line, spot(2, -45)).km < 0.02

test('a crane goes round a bar that a van passes', async () => {
  expect([await goesRound(spot(9, -50), 'van'), await goesRound(spot(9, -50), 'crane')]).toEqual([false, true])
})

test('a turn stays forbidden at the end of a road with a bar', async () => {
  expect(await goesRound(spot(8, -49), 'van')).toBe(true)
})

test('roads that do not meet are not blamed on the vehicle', async () => {
  const route = await routeFor(client, spot(1, -50), spot(1, 0), 'crane')
  expect([route.source, route.noRoadFits]).toEqual(['estimate', undefined])
})

test('an offer says that no road to the pickup fits, and gives no arrival time', async () => {
  const y = rowOf('a high bar')
  const [behindBar, beyondBar] = [await market.provider({ at: spot(1, y) }), await market.provider({ at: spot(7, y) })]
  const order = await client.order({ at: spot(9, y) })
  expect(await behindBar.offer(order)).toMatchObject({ noRoadFits: true, etaMin: null })
  expect(await beyondBar.offer(order)).toMatchObject({ noRoadFits: false, etaSource: 'road' })
})
