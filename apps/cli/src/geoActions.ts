import { writeFile } from 'node:fs/promises'
import { latInQuery, lngInQuery } from '@cargo/domain'
import {
  createPlaceSearch,
  GeoError,
  type ImportOptions,
  importRegion,
  loadGazetteer,
  type Region,
  readRegion,
  regionNameOf,
  removeRegion,
  servedFolders,
} from '@cargo/server/geo'
import { z } from 'zod'
import { progressPrinter } from './geoProgress'
import { interruptible } from './lifetime'
import { count } from './wording'

export async function importAndReport(options: ImportOptions): Promise<void> {
  const before = servedFolders(options.dataDir).map(regionNameOf)
  const progress = progressPrinter(process.stderr)
  const started = performance.now()
  const region = await interruptible((signal) =>
    importRegion({ ...options, onProgress: progress.report, signal }),
  ).finally(progress.end)
  const seconds = ((performance.now() - started) / 1000).toFixed(1)
  console.log(`${before.includes(region.name) ? 'Replaced' : 'Imported'} "${region.name}" in ${seconds} s.`)
  console.log(describe(region))
  console.log('A running server picks it up by itself. Map data © OpenStreetMap contributors, under the ODbL.')
}

export function list(dataDir: string): void {
  const folders = servedFolders(dataDir)
  if (folders.length === 0) console.log('No regions yet. Add one with `geo import FILE`.')
  for (const folder of folders) {
    try {
      const region = readRegion(folder)
      console.log(`${region.name}, imported ${region.importedAt.slice(0, 10)}\n${describe(region)}`)
    } catch (error) {
      console.log((error as Error).message)
    }
  }
}

export async function remove(dataDir: string, name: string): Promise<void> {
  await removeRegion(dataDir, name)
  console.log(`Removed "${name}".`)
}

export async function bundle(dataDir: string, pointText: string, file: string): Promise<void> {
  const parsed = z.tuple([latInQuery, lngInQuery]).safeParse(pointText.split(','))
  if (!parsed.success) throw new GeoError(`"${pointText}" is not a latitude and longitude, such as 43.24,76.89.`)
  const [lat, lng] = parsed.data
  const gazetteers = await Promise.all(servedFolders(dataDir).map(loadGazetteer))
  const city = await createPlaceSearch(() => gazetteers).cityGazetteer({ lat, lng })
  if (city.entries.length === 0) throw new GeoError(`No imported region has streets near ${pointText}.`)
  await writeFile(file, JSON.stringify(city))
  console.log(`Wrote ${count(city.entries.length, 'name')} to ${file}. ${city.credit}`)
}

function describe({ counts, bounds: [west, south, east, north], noRoutesBecause }: Region): string {
  const corner = (lat: number, lng: number): string => `${lat.toFixed(2)},${lng.toFixed(2)}`
  const clipped =
    counts.incompleteWays > 0
      ? ` (${counts.incompleteWays.toLocaleString('en')} with nodes missing, which is normal)`
      : ''
  const roads = [
    count(counts.roads, 'road section'),
    count(counts.heightLimits, 'height limit'),
    count(counts.weightLimits, 'weight limit'),
  ]
  const names = [
    count(counts.streets, 'street'),
    count(counts.addresses, 'address', 'addresses'),
    count(counts.places, 'place'),
    count(counts.settlements, 'settlement'),
  ]
  return [
    `  Area    ${corner(south, west)} to ${corner(north, east)}`,
    `  File    ${count(counts.nodes, 'node')}, ${count(counts.ways, 'way')}${clipped}`,
    `  Search  ${names.join(', ')}`,
    `  Routes  ${noRoutesBecause ? `estimates only, because ${noRoutesBecause}` : roads.join(', ')}`,
    `  Map     ${count(counts.tiles, 'tile')}, ${count(counts.buildings, 'building')}`,
  ].join('\n')
}
