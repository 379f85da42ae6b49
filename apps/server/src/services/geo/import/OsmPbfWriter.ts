import { deflateSync } from 'node:zlib'
import type { Point } from '@cargo/domain'
import { PbfWriter } from 'pbf'
import type { Member, Tags } from './PbfFile'

type OsmNode = Point & { id: number; tags: Tags }
type OsmWay = { id: number; refs: number[]; tags: Tags }
type OsmRelation = { id: number; members: Member[]; tags: Tags }
type StringId = (text: string) => number

const OBJECTS_PER_BLOCK = 8000
const UNITS_PER_DEGREE = 1e7
const MEMBER_TYPES = { node: 0, way: 1, relation: 2 }

/** Writes an .osm.pbf a block at a time. Give it nodes, ways and relations, each in rising order of id. */
export class OsmPbfWriter {
  private nodes: OsmNode[] = []
  private ways: OsmWay[] = []
  private relations: OsmRelation[] = []

  constructor(private readonly write: (bytes: Uint8Array) => void) {
    this.writeBlock('OSMHeader', (header) => {
      for (const feature of ['OsmSchema-V0.6', 'DenseNodes']) header.writeStringField(4, feature)
    })
  }

  node(id: number, { lat, lng }: Point, tags: Tags = {}): void {
    if (this.nodes.push({ id, lat, lng, tags }) === OBJECTS_PER_BLOCK) this.flush()
  }

  way(id: number, refs: number[], tags: Tags = {}): void {
    if (this.ways.push({ id, refs, tags }) === OBJECTS_PER_BLOCK) this.flush()
  }

  relation(id: number, members: Member[], tags: Tags): void {
    if (this.relations.push({ id, members, tags }) === OBJECTS_PER_BLOCK) this.flush()
  }

  /** Takes a block of another file as it is, still compressed. */
  copyBlock(blob: Uint8Array): void {
    this.flush()
    this.writeBlob('OSMData', blob)
  }

  /** Call it once more at the end. */
  flush(): void {
    this.writeGroup(2, this.nodes.length > 0 ? [this.nodes] : [], writeDenseNodes)
    this.writeGroup(3, this.ways, writeWay)
    this.writeGroup(4, this.relations, writeRelation)
    this.nodes = []
    this.ways = []
    this.relations = []
  }

  private writeGroup<Item>(
    field: number,
    items: Item[],
    encode: (pbf: PbfWriter, item: Item, id: StringId) => void,
  ): void {
    if (items.length === 0) return
    const strings = new Map([['', 0]])
    const stringId: StringId = (text) => strings.get(text) ?? strings.set(text, strings.size).size - 1
    const group = message((pbf) => {
      for (const item of items) pbf.writeMessage(field, () => encode(pbf, item, stringId), null)
    })
    const table = message((pbf) => {
      for (const text of strings.keys()) pbf.writeStringField(1, text)
    })
    this.writeBlock('OSMData', (block) => {
      block.writeBytesField(1, table)
      block.writeBytesField(2, group)
    })
  }

  private writeBlock(type: string, fill: (pbf: PbfWriter) => void): void {
    const content = message(fill)
    const blob = message((pbf) => {
      pbf.writeVarintField(2, content.length)
      pbf.writeBytesField(3, deflateSync(content))
    })
    this.writeBlob(type, blob)
  }

  private writeBlob(type: string, blob: Uint8Array): void {
    const header = message((pbf) => {
      pbf.writeStringField(1, type)
      pbf.writeVarintField(3, blob.length)
    })
    const headerSize = Buffer.alloc(4)
    headerSize.writeUInt32BE(header.length)
    this.write(Buffer.concat([headerSize, header, blob]))
  }
}

function message(fill: (pbf: PbfWriter) => void): Uint8Array {
  const pbf = new PbfWriter()
  fill(pbf)
  return pbf.finish()
}

const deltas = (values: number[]): number[] => values.map((value, index) => value - (values[index - 1] ?? 0))

function writeDenseNodes(pbf: PbfWriter, nodes: OsmNode[], stringId: StringId): void {
  const ids = nodes.map(({ id }) => id)
  const units = (axis: keyof Point): number[] => nodes.map((node) => Math.round(node[axis] * UNITS_PER_DEGREE))
  const keysAndValues = nodes.flatMap(({ tags }) => [...Object.entries(tags).flat().map(stringId), 0])
  pbf.writePackedSVarint(1, deltas(ids))
  pbf.writePackedSVarint(8, deltas(units('lat')))
  pbf.writePackedSVarint(9, deltas(units('lng')))
  pbf.writePackedVarint(10, keysAndValues)
}

function writeIdAndTags(pbf: PbfWriter, { id, tags }: OsmWay | OsmRelation, stringId: StringId): void {
  pbf.writeVarintField(1, id)
  pbf.writePackedVarint(2, Object.keys(tags).map(stringId))
  pbf.writePackedVarint(3, Object.values(tags).map(stringId))
}

function writeWay(pbf: PbfWriter, way: OsmWay, stringId: StringId): void {
  writeIdAndTags(pbf, way, stringId)
  pbf.writePackedSVarint(8, deltas(way.refs))
}

function writeRelation(pbf: PbfWriter, relation: OsmRelation, stringId: StringId): void {
  const roles = relation.members.map(({ role }) => stringId(role))
  writeIdAndTags(pbf, relation, stringId)
  pbf.writePackedVarint(8, roles)
  pbf.writePackedSVarint(9, deltas(relation.members.map(({ ref }) => ref)))
  pbf.writePackedVarint(
    10,
    relation.members.map(({ type }) => MEMBER_TYPES[type]),
  )
}
