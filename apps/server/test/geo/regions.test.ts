import { readdir, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { gzipSync } from 'node:zlib'
import { installSpringfield } from '@cargo/demo/springfield'
import fc from 'fast-check'
import { describe, expect } from 'vitest'
import { GeoError, importRegion, OsmPbfWriter, servedFolders } from '../../src/services/geo'
import { NodeStore } from '../../src/services/geo/import/NodeStore'
import { regionNameFor } from '../../src/services/geo/regions/regionName'
import { removeRegion } from '../../src/services/geo/regions/regionStore'
import { test } from '../fixtures'
import { TOWN } from '../support'
import {
  downloadSite,
  extract,
  fileOf,
  namesOf,
  scratchFolder,
  spot,
  square,
  street,
  streetsFound,
  tileAt,
  village,
} from './extracts'

const importInto = async ({ dataDir }, bytes, options) =>
  importRegion({ dataDir, source: await fileOf(bytes), ...options })
const filesIn = ({ dataDir }) => readdir(join(dataDir, 'geo'))

describe('a running server', () => {
  test("names a point by an imported region's own town", async ({ market }) => {
    const { api } = await market.client()
    expect(await api.getLocality({ query: TOWN })).toMatchObject({ city: 'Astana', currency: 'KZT' })
    await installSpringfield(market.dataDir)
    await api.reversePlace({ query: TOWN })
    expect(await api.getLocality({ query: TOWN })).toMatchObject({ city: 'Springfield', currency: 'KZT' })
  })

  test('follows an import, a replacement and a removal', async ({ market }) => {
    const client = await market.client()
    expect(await streetsFound(client, 'Juniper Street')).toEqual([])

    await importInto(market, village('Juniper Street'))
    expect(await streetsFound(client, 'Juniper Street')).toEqual(['Juniper Street'])

    await importInto(market, village('Saxaul Street'))
    expect(await streetsFound(client, 'Juniper Street')).toEqual([])
    expect(await streetsFound(client, 'Saxaul Street')).toEqual(['Saxaul Street'])
    expect(namesOf((await tileAt(market, spot(1, 0), 14)).road)).toEqual(['Saxaul Street'])
    expect(await filesIn(market)).toHaveLength(2)

    await removeRegion(market.dataDir, 'village')
    expect(await streetsFound(client, 'Saxaul Street')).toEqual([])
    expect(await tileAt(market, spot(1, 0), 14)).toEqual({})
    expect(await filesIn(market)).toEqual([])
  })

  test('serves several regions, also in a tile that they share, and after a restart', async ({ market }) => {
    const client = await market.client()
    await importInto(market, village('Juniper Street'), { name: 'south' })
    await importInto(market, village('Saxaul Street', 1), { name: 'north' })
    await market.restart()
    expect(await streetsFound(client, 'Juniper')).toEqual(['Juniper Street'])
    expect(await streetsFound(client, 'Saxaul')).toEqual(['Saxaul Street'])
    expect(namesOf((await tileAt(market, spot(1, 0), 14)).road).sort()).toEqual(['Juniper Street', 'Saxaul Street'])
  })

  test('reports a damaged region once, and serves the others', async ({ market }) => {
    const client = await market.client()
    await market.restart(async () => {
      const { folder } = await importInto(market, village('Juniper Street'), { name: 'damaged' })
      await writeFile(`${folder}.json`, '{"format": 0}')
      await importInto(market, village('Saxaul Street'))
    })
    expect(await streetsFound(client, 'Saxaul')).toEqual(['Saxaul Street'])
    expect(market.logs.splice(0)).toMatchObject([{ err: { message: expect.stringContaining('Import it again') } }])
  })

  test.for(['nodes', 'ways', 'search', 'map', 'roads'])(
    'keeps the old data when an import stops at %s',
    async (at, { market }) => {
      const client = await market.client()
      await importInto(market, village('Juniper Street'))
      const before = await filesIn(market)
      const stopper = new AbortController()
      const onProgress = (step) => step === at && stopper.abort()
      await expect(
        importInto(market, village('Saxaul Street'), { onProgress, signal: stopper.signal }),
      ).rejects.toThrow('The import was stopped.')
      expect(await streetsFound(client, 'Juniper')).toEqual(['Juniper Street'])
      expect(await filesIn(market)).toEqual(before)
    },
  )
})

describe('a bad file', () => {
  const good = village('Juniper Street')
  const flipped = (index) => good.map((byte, at) => (at === index ? byte ^ 0xff : byte))
  function unsorted() {
    const chunks = []
    const writer = new OsmPbfWriter((bytes) => chunks.push(bytes))
    for (const id of [2, 1]) writer.node(id, spot(id, 0))
    writer.flush()
    return Buffer.concat(chunks)
  }

  test.for([
    ['empty', Buffer.alloc(0), /is empty/],
    ['cut off', good.subarray(0, -20), /is cut off after \d+ bytes/],
    ['damaged', flipped(good.length - 20), /is damaged near byte/],
    ['XML', '<?xml version="1.0"?>\n<osm version="0.6"></osm>', /OpenStreetMap XML/],
    ['a web page', '<!DOCTYPE html><html>Not found</html>', /a web page/],
    ['an archive', gzipSync('nodes'), /another type: GZ/],
    ['plain text', 'lat,lng\n1,2', /not OpenStreetMap data/],
    ['without roads', extract([[{ building: 'yes' }, ...square(0, 0, 1)]]), /holds no roads/],
    ['unsorted', unsorted(), /not in order of id/],
  ])('that is %s is named as such, and the old data keeps serving', async ([, bytes, message], { market }) => {
    await importInto(market, good)
    const before = await filesIn(market)
    const error = await importInto(market, bytes).catch((error) => error)
    expect(error).toBeInstanceOf(GeoError)
    expect(error.message).toMatch(message)
    expect(await filesIn(market)).toEqual(before)
    expect(await streetsFound(await market.client(), 'Juniper')).toEqual(['Juniper Street'])
  })

  test('is refused with a message wherever it is cut off', async () => {
    const dataDir = await scratchFolder()
    for (let length = 0; length < good.length; length += 3) {
      await expect(importInto({ dataDir }, good.subarray(0, length))).rejects.toBeInstanceOf(GeoError)
    }
    expect(servedFolders(dataDir)).toEqual([])
  })

  test('that is missing, or a folder, is named as such', async () => {
    const dataDir = await scratchFolder()
    await expect(importRegion({ dataDir, source: join(dataDir, 'gone.osm.pbf') })).rejects.toThrow(/no file at .*gone/)
    await expect(importRegion({ dataDir, source: dataDir })).rejects.toThrow(/a folder/)
  })
})

describe('a URL', () => {
  const bytes = village('Juniper Street')

  test('is downloaded through redirects, and the download is not kept', async () => {
    const site = await downloadSite(({ url }, response) =>
      url === '/file' ? response.end(bytes) : response.writeHead(302, { location: '/file' }).end(),
    )
    const region = await importRegion({
      dataDir: await scratchFolder(),
      source: `${site}/steppe-latest.osm.pbf?mirror=1`,
    })
    expect(region).toMatchObject({ name: 'steppe', counts: { streets: 1, roads: 1 } })
    expect((await readdir(region.folder)).filter((file) => /\.(pbf|tmp)$/.test(file))).toEqual([])
  })

  test('that is refused or cut off says so', async () => {
    const site = await downloadSite(({ url }, response) => {
      if (url === '/missing.osm.pbf') return response.writeHead(404).end()
      response
        .writeHead(200, { 'content-length': bytes.length })
        .write(bytes.subarray(0, 50), () => response.socket.end())
    })
    const dataDir = await scratchFolder()
    await expect(importRegion({ dataDir, source: `${site}/missing.osm.pbf` })).rejects.toThrow(/answered 404/)
    await expect(importRegion({ dataDir, source: `${site}/half.osm.pbf` })).rejects.toThrow(/download was cut off/)
    expect(await filesIn({ dataDir })).toEqual([])
  })
})

test('missing nodes break a road instead of the import', async ({ market }) => {
  const clipped = [{ highway: 'residential', name: 'Clipped Street' }, [0, 1], [1, 1], null, [3, 1], [4, 1]]
  const gone = [{ building: 'yes' }, null, null, null, null]
  const { counts } = await importInto(market, extract([street('Juniper Street'), clipped, gone]))
  expect(counts).toMatchObject({ incompleteWays: 2, streets: 2, buildings: 0 })
  const { road } = await tileAt(market, spot(1, 1), 14)
  expect(road.find(({ properties }) => properties.name === 'Clipped Street').geometry).toMatchObject({
    type: 'MultiLineString',
    coordinates: { length: 2 },
  })
})

test("a region's centre is its largest city, or else on its roads", async () => {
  const chunks = []
  const writer = new OsmPbfWriter((bytes) => chunks.push(bytes))
  writer.node(1, spot(0, 0), { place: 'city', name: 'Small', population: '90000' })
  writer.node(2, spot(50, 0), { place: 'city', name: 'Large', population: '800000' })
  writer.way(1, [1, 2], { highway: 'primary' })
  writer.flush()
  const dataDir = await scratchFolder()
  expect((await importInto({ dataDir }, Buffer.concat(chunks))).centre).toEqual(spot(50, 0))
  expect((await importInto({ dataDir }, village('Juniper Street'))).centre).toEqual(spot(0, 0))
})

test('a region is named after its file, and a name cannot leave the data folder', async () => {
  const sources = ['/maps/Kazakhstan-latest.osm.pbf', 'kazakhstan-270105.osm.pbf', 'C:\\maps\\Алматы 2012.pbf', '...']
  expect(sources.map(regionNameFor)).toEqual(['kazakhstan', 'kazakhstan', 'алматы-2012', 'region'])
  const dataDir = await scratchFolder()
  for (const name of ['../up', 'a@1', '', 'x'.repeat(61)]) {
    await expect(importInto({ dataDir }, village('Juniper Street'), { name })).rejects.toThrow(/A region's name/)
  }
})

test('the node store finds exactly the nodes that it was given, across its pages', () => {
  const store = new NodeStore(65_536)
  const [firstId, count] = [12_000_000_000, 200_000]
  for (let index = 0; index < count; index++) store.add(firstId + index * 2, index / 1e4, -index / 1e4 - 1)
  const offsets = fc.integer({ min: -10, max: count * 2 + 10 })
  const property = fc.property(offsets, (offset) => {
    const isStored = offset % 2 === 0 && offset >= 0 && offset < count * 2
    const position = { lat: expect.closeTo(offset / 2e4, 6), lng: expect.closeTo(-offset / 2e4 - 1, 6) }
    expect(store.get(firstId + offset)).toEqual(isStored ? position : undefined)
  })
  fc.assert(property, { seed: 1, numRuns: 500, examples: [[0], [131_070], [131_071], [131_072], [count * 2 - 2]] })
})
