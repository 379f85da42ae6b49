import { open, readdir, rm } from 'node:fs/promises'
import { join, resolve } from 'node:path'
import { GeoError } from '../GeoError'
import { createMapBuilder } from '../map/mapBuilder'
import { isDrawn } from '../map/mapFeatures'
import { checkedRegionName, regionNameFor } from '../regions/regionName'
import { publishRegion, type Region, type RegionFacts, reserveFolder } from '../regions/regionStore'
import { buildRoadGraph } from '../roads/buildRoadGraph'
import { createGazetteerBuilder, isSearchable } from '../search'
import { download, isUrl } from './download'
import { PbfFile } from './PbfFile'
import type { ReportProgress } from './progress'
import { RoadSurvey } from './RoadSurvey'
import { readFeatures } from './readFeatures'

export interface ImportOptions {
  dataDir: string
  /** The path or URL of an .osm.pbf file. */
  source: string
  /** A region of the same name is replaced. Taken from the file's name by default. */
  name?: string
  onProgress?: ReportProgress
  signal?: AbortSignal
}

/** Builds search, map and routes in a folder that nothing serves from, and publishes it only when all is done. */
export async function importRegion({ dataDir, source, name, onProgress, signal }: ImportOptions): Promise<Region> {
  const folder = await reserveFolder(dataDir, name === undefined ? regionNameFor(source) : checkedRegionName(name))
  const report: ReportProgress = (step, fraction) => {
    signal?.throwIfAborted()
    onProgress?.(step, fraction)
  }
  try {
    const downloaded = join(folder, 'download.osm.pbf')
    if (isUrl(source)) await download(source, downloaded, report, signal)
    const path = isUrl(source) ? downloaded : resolve(source)
    const facts = await buildSearchAndMap(path, folder, report)
    report('roads')
    const noRoutesBecause = await buildRoadGraph(path, folder, signal)
    await rm(downloaded, { force: true })
    await flushToDisk(folder)
    signal?.throwIfAborted()
    return await publishRegion(folder, { ...facts, noRoutesBecause })
  } catch (error) {
    await rm(folder, { recursive: true, force: true })
    throw signal?.aborted ? new GeoError('The import was stopped.') : error
  }
}

async function buildSearchAndMap(path: string, folder: string, report: ReportProgress): Promise<RegionFacts> {
  const file = await PbfFile.open(path)
  const gazetteer = createGazetteerBuilder(folder)
  const roads = new RoadSurvey()
  const map = createMapBuilder(folder, roads.bounds, report)
  const fileCounts = await readFeatures(
    file,
    {
      wants: (tags) => isDrawn(tags) || isSearchable(tags),
      add(feature) {
        roads.add(feature)
        map.add(feature)
        if (isSearchable(feature.tags)) gazetteer.add(feature)
      },
    },
    report,
  ).finally(() => file.close())
  if (!roads.centre) {
    const { nodes, ways } = fileCounts
    throw new GeoError(`The file holds no roads (${nodes} nodes, ${ways} ways). It may be cut off, or filtered.`)
  }
  report('search')
  const searchCounts = await gazetteer.finish()
  const mapCounts = await map.finish()
  return {
    bounds: roads.bounds,
    centre: roads.centre,
    counts: { ...fileCounts, ...roads.counts, ...searchCounts, ...mapCounts },
  }
}

/** Publishing deletes the old region, so the new one must first be safe from a power cut. */
async function flushToDisk(folder: string): Promise<void> {
  for (const entry of await readdir(folder, { recursive: true, withFileTypes: true })) {
    if (!entry.isFile()) continue
    const file = await open(join(entry.parentPath, entry.name), 'r+')
    await file.sync().finally(() => file.close())
  }
}
