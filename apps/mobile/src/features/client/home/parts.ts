import type { Point, VehicleKind } from '@cargo/domain'
import type { ReactNode } from 'react'
import type { Nearby } from './useNearby'

/** The parts of Home that its map and its list share. */
export interface HomeParts {
  center: Point | null
  nearby: Nearby
  currency: string | undefined
  chips: ReactNode
  locationHelp: ReactNode
  mainButton: ReactNode
  onOrder(kind: VehicleKind): void
}
