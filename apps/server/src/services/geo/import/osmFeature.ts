import type { Point } from '@cargo/domain'

/** A tagged OpenStreetMap object with its coordinates resolved. Missing nodes are left out. */
export interface OsmFeature {
  tags: Record<string, string>
  shape: 'point' | 'line' | 'area'
  /** One point, a line, or an area's outer ring. Never empty. */
  points: Point[]
  /** A multipolygon in full: each outer ring followed by its holes. `points` is then the longest outer ring. */
  polygons?: Point[][][]
}

/** Builds one part of a region, such as its search index, into the region's folder. */
export interface RegionPartBuilder<Summary> {
  add(feature: OsmFeature): void
  finish(): Promise<Summary>
}
