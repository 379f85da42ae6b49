import type { Point } from '@cargo/domain'
import { GeoError } from '../GeoError'
import { isRing, joinRings, nestRings } from './multipolygon'
import { NodeStore } from './NodeStore'
import type { OsmFeature } from './osmFeature'
import type { Block, OsmObject, OsmRelation, OsmWay, PbfFile, Tags } from './PbfFile'
import type { ReportProgress } from './progress'

export interface FeatureSink {
  wants(tags: Tags): boolean
  add(feature: OsmFeature): void
}

export interface FileCounts {
  nodes: number
  ways: number
  /** Ways that name nodes which the file lacks, as clipped extracts do. */
  incompleteWays: number
}

/** Streams the file's wanted objects to `sink`. Ways are read in a second pass, once relations say which to keep. */
export async function readFeatures(file: PbfFile, sink: FeatureSink, report: ReportProgress): Promise<FileCounts> {
  const reader = new FeatureReader(sink)
  const wayBlocks: Block[] = []
  for (const [index, block] of file.dataBlocks.entries()) {
    report('nodes', index / file.dataBlocks.length)
    const objects = await file.objectsIn(block)
    for (const object of objects) reader.survey(object)
    if (objects.some(({ type }) => type === 'way')) wayBlocks.push(block)
  }
  for (const [index, block] of wayBlocks.entries()) {
    report('ways', index / wayBlocks.length)
    for (const object of await file.objectsIn(block)) if (object.type === 'way') reader.readWay(object)
  }
  reader.requireShapes()
  reader.readMultipolygons()
  return reader.counts
}

class FeatureReader {
  readonly counts: FileCounts = { nodes: 0, ways: 0, incompleteWays: 0 }
  private readonly nodes = new NodeStore()
  private readonly lastIds = { node: -Infinity, way: -Infinity, relation: -Infinity }
  private readonly multipolygons: { tags: Tags; outer: number[]; inner: number[] }[] = []
  private readonly memberWays = new Map<number, number[]>()
  private untaggedNodes = 0
  private wantedWays = 0

  constructor(private readonly sink: FeatureSink) {}

  survey(object: OsmObject): void {
    if (object.id < this.lastIds[object.type]) {
      throw new GeoError('The objects in the file are not in order of id. `osmium sort` puts them in order.')
    }
    this.lastIds[object.type] = object.id
    if (object.type === 'relation') this.keepMultipolygon(object)
    if (object.type !== 'node' || Math.abs(object.lat) > 90 || Math.abs(object.lon) > 180) return
    const { id, lat, lon: lng, tags } = object
    this.counts.nodes++
    if (!tags) this.untaggedNodes++
    this.nodes.add(id, lat, lng)
    if (tags && this.sink.wants(tags)) this.sink.add({ tags, shape: 'point', points: [{ lat, lng }] })
  }

  readWay({ id, refs, tags }: OsmWay): void {
    this.counts.ways++
    if (this.memberWays.has(id)) this.memberWays.set(id, refs)
    if (!tags || !this.sink.wants(tags)) return
    this.wantedWays++
    const runs = this.unbrokenRuns(refs)
    if (runs[0]?.length !== refs.length) this.counts.incompleteWays++
    if (isRing(refs) && isArea(tags)) {
      if (runs.length > 0) this.sink.add({ tags, shape: 'area', points: runs.flat() })
    } else {
      for (const points of runs) this.sink.add({ tags, shape: 'line', points })
    }
  }

  /**
   * A file with locations on its ways drops the untagged nodes, which are most of any extract, even a clipped one.
   * Valhalla reads only nodes, so it would fail or keep a few scraps of road.
   */
  requireShapes(): void {
    if (this.counts.incompleteWays <= this.wantedWays / 2 || this.untaggedNodes > this.counts.nodes / 2) return
    throw new GeoError(
      'Most ways in the file lack their nodes, as in a file with locations on ways. Import the original extract, ' +
        'or run `osmium add-locations-to-ways` on it with `--keep-untagged-nodes`.',
    )
  }

  readMultipolygons(): void {
    const ringsOf = (wayIds: number[]): Point[][] =>
      joinRings(wayIds.map((id) => this.memberWays.get(id) ?? []).filter((refs) => refs.length > 1))
        .map((ring) => this.unbrokenRuns(ring).flat())
        .filter((ring) => ring.length > 3)
    for (const { tags, outer, inner } of this.multipolygons) {
      const polygons = nestRings(ringsOf(outer), ringsOf(inner))
      const points = polygons[0]?.[0]
      if (points) this.sink.add({ tags, shape: 'area', points, polygons })
    }
  }

  private keepMultipolygon({ tags, members }: OsmRelation): void {
    if (tags?.type !== 'multipolygon' || !this.sink.wants(tags)) return
    const multipolygon = { tags, outer: [] as number[], inner: [] as number[] }
    for (const { type, ref, role } of members) {
      if (type !== 'way') continue
      multipolygon[role === 'inner' ? 'inner' : 'outer'].push(ref)
      this.memberWays.set(ref, [])
    }
    this.multipolygons.push(multipolygon)
  }

  /** A line breaks at a missing node, so that no road is drawn across the gap. */
  private unbrokenRuns(nodeIds: number[]): Point[][] {
    const runs: Point[][] = []
    let run: Point[] = []
    for (const id of nodeIds) {
      const point = this.nodes.get(id)
      if (!point) run = []
      else if (run.push(point) === 1) runs.push(run)
    }
    return runs
  }
}

/** Whether a closed way is a surface, rather than a loop such as a roundabout. */
function isArea(tags: Tags): boolean {
  if (tags.area) return tags.area !== 'no'
  if (tags.building || tags.waterway === 'riverbank') return true
  return !tags.highway && !tags.railway && !tags.waterway && tags.natural !== 'coastline'
}
