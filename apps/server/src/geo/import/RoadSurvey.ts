import type { Point } from '@cargo/domain'
import { boundsOf, emptyBounds, toPosition } from '../bounds'
import type { OsmFeature } from './osmFeature'
import type { Tags } from './PbfFile'

/** About 2 km. */
const CELLS_PER_DEGREE = 50

export const isRoad = ({ highway = '' }: Tags): boolean =>
  /^(motorway|trunk|primary|secondary|tertiary|unclassified|residential|living_street|service|road)(_link)?$/.test(
    highway,
  )

/** Finds how far a region's roads reach, and where they are thickest. */
export class RoadSurvey {
  readonly bounds = emptyBounds()
  readonly counts = { roads: 0, heightLimits: 0, weightLimits: 0 }
  centre: Point | undefined
  private readonly roadsByCell = new Map<number, number>()
  private mostInCell = 0

  add({ tags, shape, points }: OsmFeature): void {
    const [start, next] = points
    if (shape !== 'line' || !start || !next || !isRoad(tags)) return
    boundsOf(points.map(toPosition), this.bounds)
    this.counts.roads++
    if (/^\d/.test(tags.maxheight ?? '')) this.counts.heightLimits++
    if (/^\d/.test(tags.maxweight ?? '')) this.counts.weightLimits++

    const cell = Math.floor(start.lat * CELLS_PER_DEGREE) * 100_000 + Math.floor(start.lng * CELLS_PER_DEGREE)
    const inCell = (this.roadsByCell.get(cell) ?? 0) + 1
    this.roadsByCell.set(cell, inCell)
    if (inCell > this.mostInCell) {
      this.mostInCell = inCell
      this.centre = start
    }
  }
}
