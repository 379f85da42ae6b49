import { open, readdir, rm } from 'node:fs/promises'
import { join, resolve } from 'node:path'

import { GeoError } from '../GeoError'
import { createMapBuilder } from '../map/mapBuilder'
import { isDrawn } from '../map/mapFeatures'
import { checkedRegionName, regionNameFor } from '../regions/regionName'
import { publishRegion, type Region, type RegionFacts, reserveFolder } from '../regions/regionStore'
import { buildRoadGraph } from '../roads/buildRoadGraph'
import { createGazetteerBuilder, type GazetteerSummary, isSearchable } from '../search'
import { download, isUrl } from './download'
import { PbfFile } from './PbfFile'
import type { ReportProgress } from './progress'
import { RoadSurvey } from './RoadSurvey'
import { type FeatureSink, type FileCounts, readFeatures } from './readFeatures'
import { writeRoadFile } from './writeRoadFile'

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
    const noRoutesBecause = await buildRoadGraph((target) => writeRoadFile(path, target, signal), folder, signal)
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
  const roads = new RoadSurvey()
  const map = createMapBuilder(folder, roads.bounds, report)
  const counts = await readAndIndex(path, folder, [roads, map], report)
  if (!roads.centre) {
    throw new GeoError(
      `The file holds no roads (${counts.nodes} nodes, ${counts.ways} ways). It may be cut off, or filtered.`,
    )
  }
  return {
    bounds: roads.bounds,
    centre: roads.centre,
    counts: { ...counts, ...roads.counts, ...(await map.finish()) },
  }
}

/** A function of its own, so that the addresses leave memory before the map is cut. */
async function readAndIndex(
  path: string,
  folder: string,
  others: Pick<FeatureSink, 'add'>[],
  report: ReportProgress,
): Promise<FileCounts & GazetteerSummary> {
  const file = await PbfFile.open(path)
  const gazetteer = createGazetteerBuilder(folder)
  const sink: FeatureSink = {
    wants: (tags) => isDrawn(tags) || isSearchable(tags),
    add(feature) {
      for (const other of others) other.add(feature)
      if (isSearchable(feature.tags)) gazetteer.add(feature)
    },
  }
  const fileCounts = await readFeatures(file, sink, report).finally(() => file.close())
  report('search')
  return { ...fileCounts, ...(await gazetteer.finish()) }
}

/** Publishing deletes the old region, so the new one must first be safe from a power cut. */
async function flushToDisk(folder: string): Promise<void> {
  for (const entry of await readdir(folder, { recursive: true, withFileTypes: true })) {
    if (!entry.isFile()) continue
    const file = await open(join(entry.parentPath, entry.name), 'r+')
    await file.sync().finally(() => file.close())
  }
}
