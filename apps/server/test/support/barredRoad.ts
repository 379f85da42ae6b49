import { appendFileSync } from 'node:fs'
import { join } from 'node:path'
import { importRegion, OsmPbfWriter } from '../../src/services/geo'

/** Imports one road with a low bar half way along. Gives a place on each side of the bar. */
export async function importBarredRoad({ dataDir }) {
  const at = (lng) => ({ lat: 48.5, lng })
  const source = join(dataDir, 'barred.osm.pbf')
  const writer = new OsmPbfWriter((bytes) => appendFileSync(source, bytes))
  writer.node(1, at(66.5))
  writer.node(2, at(66.51), { barrier: 'height_restrictor', maxheight: '2.5' })
  writer.node(3, at(66.52))
  writer.way(1, [1, 2, 3], { highway: 'residential' })
  writer.flush()
  await importRegion({ dataDir, source })
  return [
    { address: 'West Yard', ...at(66.502) },
    { address: 'East Yard', ...at(66.518) },
  ]
}
