import type { ReactElement } from 'react'
import { OwnPosition } from '../../../map'
import { useLocation } from './useLocation'

export function OwnMarker(): ReactElement | null {
  const { position } = useLocation()
  return position && <OwnPosition point={position} />
}
