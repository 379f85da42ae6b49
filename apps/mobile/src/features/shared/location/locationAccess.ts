import { SECOND } from '@cargo/domain'
import { useEffect } from 'react'
import { AppState } from 'react-native'
import { deviceLocation } from '../../../platform/location/location'
import type { LocationAccess, LocationSource } from '../../../platform/location/types'
import { useConfig } from '../../../session'
import { createStore, useStore } from '../../../state/store'
import { demoLocation } from './demo/demoLocation'

export type LocationPurpose = 'client' | 'provider'

/** Access is polled, since location can be switched off in the quick settings with no event. */
const RECHECK_MS = 5 * SECOND

const accessStore = createStore<LocationAccess>('checking')

export const locationSource = (): LocationSource => demoLocation() ?? deviceLocation

/** An approximate position can centre a map, but a client cannot follow a vehicle by it. */
export const isUsable = (access: LocationAccess, purpose: LocationPurpose): boolean =>
  access === 'granted' || (access === 'approximate' && purpose === 'client')

async function remember(answer: Promise<LocationAccess>): Promise<LocationAccess> {
  const access = await answer.catch(() => 'switchedOff' as const)
  accessStore.set(access)
  return access
}

export const checkAccess = (): Promise<LocationAccess> => remember(locationSource().getAccess())
export const requestAccess = (): Promise<LocationAccess> => remember(locationSource().requestAccess())

export const useLocationAccess = (): LocationAccess => useStore(accessStore)

/** Keeps `useLocationAccess` current, without ever asking the user. One caller serves the whole app. */
export function useAccessChecks(): void {
  const source = useLocationSource()
  useEffect(() => {
    const check = (): void => void remember(source.getAccess())
    const timer = setInterval(check, RECHECK_MS)
    const returns = AppState.addEventListener('change', (state) => state === 'active' && check())
    check()
    return () => {
      clearInterval(timer)
      returns.remove()
    }
  }, [source])
}

/** The source is known only once the server has said whether it is the demo. */
export function useLocationSource(): LocationSource {
  useConfig()
  return locationSource()
}
