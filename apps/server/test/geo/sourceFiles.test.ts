import { expect, test } from 'vitest'
import { importRegion, OsmPbfWriter, servedFolders } from '../../src/services/geo'
import { regionNameFor } from '../../src/services/geo/regions/regionName'
import { fileOf, scratchFolder, spot, village } from './extracts'

test.for([
  'kazakhstan-latest (1).osm.pbf',
  'kazakhstan-latest.osm (12).pbf',
  'kazakhstan-latest.osm(1).pbf',
  'kazakhstan-latest.osm-2.pbf',
  'kazakhstan-latest-2.osm.pbf',
  'kazakhstan-latest.osm.pbf.1',
  'kazakhstan-latest.osm - Copy (2).pbf',
  'kazakhstan-latest.osm — копия.pbf',
  'kazakhstan-latest copy 2.osm.pbf',
  'kazakhstan-270105 (copy).OSM.PBF',
  'kazakhstan_2027-01-05.osm.pbf',
  '/maps #2/kazakhstan (1).pbf',
])('%s is Kazakhstan', (source) => {
  expect(regionNameFor(source)).toBe('kazakhstan')
})

test.for([
  ['zone-2.osm.pbf', 'zone-2'],
  ['kazakhstan-latest-almaty.osm.pbf', 'kazakhstan-latest-almaty'],
  ['Almaty (north).osm.pbf', 'almaty-north'],
  ['Семей.osm.pbf'.normalize('NFD'), 'семей'],
  [encodeURI('http://127.0.0.1/Семей (1).osm.pbf?from=a/b'), 'семей'],
])('%s is %s', ([source, name]) => {
  expect(regionNameFor(source)).toBe(name)
})

test('a second download replaces its region, but a file that kept only tagged nodes does not', async () => {
  const dataDir = await scratchFolder()
  const importFile = async (bytes, name) => importRegion({ dataDir, source: await fileOf(bytes, name) })
  await importFile(village('Juniper Street'), 'steppe-latest.osm.pbf')
  const { folder } = await importFile(village('Aspen Street'), 'steppe-latest (1).osm.pbf')

  // As `osmium add-locations-to-ways` leaves it: two crossings are all that remains of the street's nodes.
  const chunks = []
  const writer = new OsmPbfWriter((bytes) => chunks.push(bytes))
  for (const id of [2, 3]) writer.node(id, spot(id, 0), { highway: 'crossing' })
  writer.way(1, [1, 2, 3, 4, 5], { highway: 'residential' })
  writer.flush()
  await expect(importFile(Buffer.concat(chunks), 'steppe.osm.pbf')).rejects.toThrow(
    /locations on ways.*--keep-untagged-nodes/,
  )
  expect(servedFolders(dataDir)).toEqual([folder])
})
