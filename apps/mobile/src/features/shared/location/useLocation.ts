import { distanceKm, type Point, SECOND } from '@cargo/domain'
import { useEffect } from 'react'
import type { LocationAccess, LocationSource } from '../../../platform/location/types'
import { createStore, useStore } from '../../../state/store'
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

/** One watch serves every screen: a second one would wait for the next fix, which a phone at rest is slow to give. */
const latest = createStore<Point | null>(null)
const hasWaited = createStore(false)
const watches = new Map<LocationSource, { users: number; stop(): void }>()

function take({ lat, lng }: Point): void {
  const known = latest.get()
  if (!known || distanceKm(known, { lat, lng }) >= NOISE_KM) latest.set({ lat, lng })
}

function startWatch(source: LocationSource): () => void {
  const timer = setTimeout(() => hasWaited.set(latest.get() === null), PATIENCE_MS)
  const stop = source.watch(take)
  return () => {
    clearTimeout(timer)
    stop()
    latest.set(null)
    hasWaited.set(false)
  }
}

function joinWatch(source: LocationSource): () => void {
  const watch = watches.get(source) ?? { users: 0, stop: startWatch(source) }
  watches.set(source, watch)
  watch.users++
  return () => {
    if (--watch.users > 0) return
    watch.stop()
    watches.delete(source)
  }
}

/** Follows the device's position while the screen is mounted. It never asks for permission. */
export function useLocation(): OwnLocation {
  const source = useLocationSource()
  const access = useLocationAccess()
  const isAllowed = isUsable(access, 'client')
  const position = useStore(latest)
  const isOverdue = useStore(hasWaited)

  useEffect(() => (isAllowed ? joinWatch(source) : undefined), [source, isAllowed])

  return { access, position, isLocating: access === 'checking' || (isAllowed && !position && !isOverdue) }
}
