import { writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest'
import { importRegion } from '../../src/services/geo'
import { Market } from '../support'
import { extract, routeFor, spot } from './extracts'

const LOW = { highway: 'service', maxheight: '2' }
/** Valhalla prefers roads from which many junctions can be reached, so the street has many. */
const STREET = Array.from({ length: 60 }, (_, x) => [{ highway: 'residential' }, [x, 0], [x + 1, 0]])
const CAR_PARK = [{ ...LOW, tunnel: 'yes' }, [10, 0], [10, 1]]
const BACK_LANE = [
  [LOW, [20, 0], [20, 0.5]],
  [{ highway: 'service' }, [20, 0.5], [24, 0.5], [24, 3]],
]

let market
let region

beforeAll(async () => {
  market = await Market.start()
  const source = join(market.dataDir, 'block.osm.pbf')
  await writeFile(source, extract([...STREET, CAR_PARK, ...BACK_LANE]))
  region = await importRegion({ dataDir: market.dataDir, source })
})
afterAll(() => market.stop())
beforeEach(({ skip }) => skip(Boolean(region.noRoutesBecause) && !process.env.CI, region.noRoutesBecause))

test.for([
  ['over an underground car park', spot(10, 0.8), []],
  ['between the street and a barred lane', spot(22.5, 0.3), ['crane']],
  ['far up a barred lane', spot(24, 2.5), ['lightVan', 'van', 'crane']],
])('the kinds that cannot reach a building %s', async ([, building, stopped]) => {
  const client = await market.client()
  for (const kind of ['lightVan', 'van', 'crane']) {
    const { source, noRoadFits } = await routeFor(client, spot(1, 0), building, kind)
    expect([source, noRoadFits], kind).toEqual(stopped.includes(kind) ? ['estimate', true] : ['road', undefined])
  }
})
