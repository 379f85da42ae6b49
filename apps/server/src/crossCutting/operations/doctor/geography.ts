import { existsSync } from 'node:fs'
import type { Settings } from '../../../infra/settings'
import { TileArchive } from '../../../services/geo/map/TileArchive'
import { readRegion, regionNameOf, servedFolders } from '../../../services/geo/regions/regionStore'
import { findValhalla, graphFolderOf } from '../../../services/geo/roads/valhalla'
import { loadGazetteer } from '../../../services/geo/search'
import { type Finding, fault, note, ok, reasonOf } from './finding'

async function checkRegion(folder: string): Promise<Finding> {
  const name = regionNameOf(folder)
  try {
    const { importedAt, noRoutesBecause } = readRegion(folder)
    new TileArchive(folder).close()
    await loadGazetteer(folder)
    if (!noRoutesBecause && !existsSync(graphFolderOf(folder))) throw new Error('its roads are missing')
    const because = noRoutesBecause ?? (findValhalla() ? undefined : '@valhallajs/valhallajs is not installed')
    if (!because) return ok(`${name}, imported ${importedAt.slice(0, 10)}`)
    return note(`${name} only estimates routes, because ${because}`, 'Mend that, and import the region again.')
  } catch (error) {
    return fault(`${name} cannot be read (${reasonOf(error)})`, `Run "geo import FILE --name ${name}" again.`)
  }
}

export async function checkGeography({ DATA_DIR }: Settings): Promise<Finding[]> {
  const findings: Finding[] = []
  for (const folder of servedFolders(DATA_DIR)) findings.push(await checkRegion(folder))
  if (findings.length > 0) return findings
  return [note('no streets, so search knows only towns and routes are estimates', 'Run "geo import FILE.osm.pbf".')]
}
