import type { Point } from '@cargo/domain'
import { boundsOf, emptyBounds, toPosition } from '../bounds'
import type { OsmFeature } from './osmFeature'
import type { Tags } from './PbfFile'
import { limitsOf } from './roadLimits'

/** About 2 km. */
const CELLS_PER_DEGREE = 50

const isRoad = ({ highway = '' }: Tags): boolean =>
  /^(motorway|trunk|primary|secondary|tertiary|unclassified|residential|living_street|service|road)(_link)?$/.test(
    highway,
  )

/** Finds how far a region's roads reach, and where its centre is. */
export class RoadSurvey {
  readonly bounds = emptyBounds()
  readonly counts = { roads: 0, heightLimits: 0, weightLimits: 0 }
  private thickest: Point | undefined
  private largestCity: { at: Point; people: number } | undefined
  private readonly roadsByCell = new Map<number, number>()
  private mostInCell = 0

  /** The largest city or, with none, where the roads are thickest. A file without roads has no centre. */
  get centre(): Point | undefined {
    return this.thickest && (this.largestCity?.at ?? this.thickest)
  }

  add({ tags, shape, points }: OsmFeature): void {
    const [start, next] = points
    if (shape === 'point' && start && tags.place === 'city') {
      const people = Number.parseInt(tags.population ?? '', 10) || 0
      if (people > (this.largestCity?.people ?? -1)) this.largestCity = { at: start, people }
    }
    if (shape !== 'line' || !start || !next || !isRoad(tags)) return
    boundsOf(points.map(toPosition), this.bounds)
    this.counts.roads++
    const limits = limitsOf(tags)
    if (limits.maxheight) this.counts.heightLimits++
    if (limits.maxweight) this.counts.weightLimits++

    const cell = Math.floor(start.lat * CELLS_PER_DEGREE) * 100_000 + Math.floor(start.lng * CELLS_PER_DEGREE)
    const inCell = (this.roadsByCell.get(cell) ?? 0) + 1
    this.roadsByCell.set(cell, inCell)
    if (inCell > this.mostInCell) {
      this.mostInCell = inCell
      this.thickest = start
    }
  }
}
