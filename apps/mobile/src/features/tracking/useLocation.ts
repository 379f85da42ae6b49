import { distanceKm, type Point, SECOND } from '@cargo/domain'
import { useEffect, useState } from 'react'
import type { LocationAccess } from '../../platform/location/types'
import { isUsable, useLocationAccess, useLocationSource } from './locationAccess'

export interface OwnLocation {
  access: LocationAccess
  position: Point | null
  /** A position is still expected. Once this is false, a screen without one uses its fallback. */
  isLocating: boolean
}

const PATIENCE_MS = 8 * SECOND
/** A smaller move is the receiver's noise, and not worth drawing a screen again. */
const NOISE_KM = 0.01

/** Follows the device's position while the screen is mounted. It never asks for permission. */
export function useLocation(): OwnLocation {
  const source = useLocationSource()
  const access = useLocationAccess()
  const isAllowed = isUsable(access, 'client')
  const [position, setPosition] = useState<Point | null>(null)
  const [hasWaited, setHasWaited] = useState(false)

  useEffect(() => {
    if (!isAllowed) return
    const timer = setTimeout(() => setHasWaited(true), PATIENCE_MS)
    const stop = source.watch(({ lat, lng }) => {
      clearTimeout(timer)
      setPosition((known) => (known && distanceKm(known, { lat, lng }) < NOISE_KM ? known : { lat, lng }))
    })
    return () => {
      clearTimeout(timer)
      stop()
      setPosition(null)
      setHasWaited(false)
    }
  }, [source, isAllowed])

  return { access, position, isLocating: access === 'checking' || (isAllowed && !position && !hasWaited) }
}
