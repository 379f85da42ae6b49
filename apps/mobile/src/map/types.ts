import type { Point } from '@cargo/domain'
import type { ReactNode } from 'react'

/** The edges of the map that other views cover, in dp. */
export interface MapInset {
  top?: number
  bottom?: number
  left?: number
}

export interface MapViewProps {
  label: string
  /** Where the map opens. `MapFrame` moves it afterwards. */
  center: Point
  zoom?: number
  inset?: MapInset
  /** The map cannot be shown here, so the screen has to work without it. */
  onUnavailable(): void
  onPress?(): void
  onMoveEnd?(center: Point, byUser: boolean): void
  children?: ReactNode
}

export interface MapMarkerProps {
  point: Point
  label: string
  /** The part of the drawing that stands on the point. */
  anchor?: 'center' | 'bottom'
  /** Changes whenever the drawing does: phones keep a marker as a picture, and need to know when to retake it. */
  look: string
  /** Higher ones are drawn over lower ones. */
  level?: number
  onPress?(): void
  children: ReactNode
}

export interface MapLineProps {
  points: Point[]
  /** For a straight line that stands in for an unknown road. */
  dashed?: boolean
}

export interface Bounds {
  southWest: Point
  northEast: Point
}
