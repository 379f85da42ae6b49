import type { Point, VehicleKind } from '@cargo/domain'
import type { ReactNode } from 'react'
import type { Nearby } from './useNearby'

/** The parts of Home that its map and its list share. */
export interface HomeParts {
  center: Point | null
  /** Null while `center` is only the chosen city's, from which no distance is given. */
  position: Point | null
  nearby: Nearby
  chips: ReactNode
  locationHelp: ReactNode
  mainButton: ReactNode
  onOrder(kind: VehicleKind): void
}
