import type { Point, VehicleKind } from '@cargo/domain'
import type { ReactNode } from 'react'
import type { Nearby } from './useNearby'

/** What the map and the list both lay out. */
export interface HomeParts {
  center: Point | null
  nearby: Nearby
  currency: string | undefined
  chips: ReactNode
  locationHelp: ReactNode
  mainButton: ReactNode
  onOrder(kind: VehicleKind): void
}
