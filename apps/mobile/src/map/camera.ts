import type { Point } from '@cargo/domain'
import { createContext, useContext, useEffect, useEffectEvent } from 'react'
import { boundsOf } from './geometry'
import type { Bounds } from './types'

export interface Camera {
  /** As of the end of the last move. */
  zoom: number
  fit(bounds: Bounds): void
}

export const CameraContext = createContext<Camera>({ zoom: 0, fit: () => {} })

interface MapFrameProps {
  /** The camera moves when this changes, not when the points do, so that it never fights the user's hand. */
  id: string
  points: Point[]
  /** The smallest radius to show around the centre. */
  radiusKm?: number
}

export function MapFrame({ id, points, radiusKm = 0.3 }: MapFrameProps): null {
  const { fit } = useContext(CameraContext)
  const frame = useEffectEvent(() => fit(boundsOf(points, radiusKm)))
  const framing = points.length > 0 ? id : null
  useEffect(() => {
    if (framing !== null) frame()
  }, [framing])
  return null
}
