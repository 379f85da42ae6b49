import { appendFileSync } from 'node:fs'
import { OsmPbfWriter } from './OsmPbfWriter'
import { type Block, type OsmNode, type OsmObject, type OsmRelation, type OsmWay, PbfFile, type Tags } from './PbfFile'
import { isLimitedNode, isLimitKey, limitsAtNode, limitsOf } from './roadLimits'

type Road = Required<OsmWay>

/** Ferries are `route`s. */
const isRoad = (object: OsmObject): object is Road =>
  object.type === 'way' && Boolean(object.tags?.highway ?? object.tags?.route)

/**
 * Copies an extract's roads for Valhalla, which obeys only a few tags for size limits, and only on ways. Every limit is
 * restated in those tags, and one on a node gets a way of its own, of no length, so that the road on each side stays open.
 */
export async function writeRoadFile(source: string, target: string, signal?: AbortSignal): Promise<void> {
  const file = await PbfFile.open(source)
  try {
    const writer = new OsmPbfWriter((bytes) => appendFileSync(target, bytes))
    const roads = new RoadRewriter(writer)
    const roadBlocks: Block[] = []
    for (const block of file.dataBlocks) {
      signal?.throwIfAborted()
      const objects = await file.objectsIn(block)
      for (const object of objects) roads.survey(object)
      if (objects.some(isRoad)) roadBlocks.push(block)
      const nodes = objects.filter((object) => object.type === 'node')
      if (nodes.length === objects.length) writer.copyBlock(await file.blobOf(block))
      else for (const { id, lat, lon: lng, tags } of nodes) writer.node(id, { lat, lng }, tags)
    }
    for (const block of roadBlocks) {
      signal?.throwIfAborted()
      for (const road of (await file.objectsIn(block)).filter(isRoad)) roads.write(road)
    }
    roads.finish()
  } finally {
    await file.close()
  }
}

class RoadRewriter {
  private readonly limitedNodes = new Map<number, OsmNode>()
  /** Limits at the mouth of a driveway or a car park, which do not bind the street that passes it. */
  private readonly entrances = new Set<number>()
  private readonly turnRules: OsmRelation[] = []
  private readonly addedNodes: OsmNode[] = []
  private readonly piecesByWay = new Map<number, Road[]>()
  private lastNodeId = 0
  private lastWayId = 0

  constructor(private readonly writer: OsmPbfWriter) {}

  survey(object: OsmObject): void {
    if (object.type === 'node') {
      this.lastNodeId = Math.max(this.lastNodeId, object.id)
      if (!object.tags || !isLimitedNode(object.tags)) return
      this.limitedNodes.set(object.id, object)
      if (object.tags.amenity === 'parking_entrance') this.entrances.add(object.id)
    } else if (object.type === 'relation') {
      if (object.tags?.type?.startsWith('restriction')) this.turnRules.push(object)
    } else if (isRoad(object)) {
      this.lastWayId = Math.max(this.lastWayId, object.id)
      for (const ref of object.refs) {
        // A clipped file names nodes that it lacks, and a new node must not take their ids.
        this.lastNodeId = Math.max(this.lastNodeId, ref)
        if (object.tags.highway === 'service' && this.limitedNodes.has(ref)) this.entrances.add(ref)
      }
    }
  }

  write(road: Road): void {
    const pieces = this.cutAtLimits(road)
    if (pieces.length > 1) this.piecesByWay.set(road.id, pieces)
    for (const { id, refs, tags } of pieces.slice(0, 1)) this.writer.way(id, refs, tags)
  }

  /** What is new comes last, since ids must rise. */
  finish(): void {
    for (const { id, lat, lon: lng } of this.addedNodes) this.writer.node(id, { lat, lng })
    for (const pieces of this.piecesByWay.values()) {
      for (const { id, refs, tags } of pieces.slice(1)) this.writer.way(id, refs, tags)
    }
    for (const rule of this.turnRules) this.writer.relation(rule.id, this.membersAfterCuts(rule), rule.tags ?? {})
    this.writer.flush()
  }

  /** The first piece keeps the road's id. */
  private cutAtLimits(road: Road): Road[] {
    const otherTags = Object.fromEntries(Object.entries(road.tags).filter(([key]) => !isLimitKey(key)))
    const pieces: Road[] = []
    const addPiece = (refs: number[], limits: Tags): void => {
      if (refs.length < 2) return
      const id = pieces.length === 0 ? road.id : ++this.lastWayId
      pieces.push({ type: 'way', id, refs, tags: { ...otherTags, ...limits } })
    }
    let run: number[] = []
    for (const [index, ref] of road.refs.entries()) {
      const node = this.limitedNodes.get(ref)
      if (!node?.tags || (this.entrances.has(ref) && road.tags.highway !== 'service')) {
        run.push(ref)
        continue
      }
      const before = index > 0 ? [this.twinOf(node)] : []
      const after = index < road.refs.length - 1 ? [this.twinOf(node)] : []
      addPiece([...run, ...before], limitsOf(road.tags))
      addPiece([...before, ref, ...after], limitsAtNode(node.tags, road.tags))
      run = after
    }
    addPiece(run, limitsOf(road.tags))
    return pieces
  }

  private twinOf(node: OsmNode): number {
    this.addedNodes.push({ ...node, id: ++this.lastNodeId })
    return this.lastNodeId
  }

  /** A rule about a turn passes to the piece of each road that reaches its junction. */
  private membersAfterCuts({ members }: OsmRelation): OsmRelation['members'] {
    const junction = members.find(({ type, role }) => type === 'node' && role === 'via')?.ref
    return members.map((member) => {
      const pieces = member.type === 'way' ? this.piecesByWay.get(member.ref) : undefined
      const piece = pieces?.find(({ refs }) => refs[0] === junction || refs.at(-1) === junction)
      return piece ? { ...member, ref: piece.id } : member
    })
  }
}
