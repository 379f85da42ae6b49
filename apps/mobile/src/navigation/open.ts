import type { Role } from '@cargo/domain'
import { CommonActions } from '@react-navigation/native'
import { useEffect } from 'react'
import { switchRole } from '../session'
import { createStore, useStore } from '../state/store'
import { navigationRef, type Routes } from './routes'

export interface OpenRoute {
  name: keyof Routes
  params?: Routes[keyof Routes]
}

const wanted = createStore<OpenRoute | null>(null)

/** The screen on top, as `openRoute` takes it. */
export function currentRoute(): OpenRoute | null {
  const route = navigationRef.isReady() && navigationRef.getCurrentRoute()
  if (!route) return null
  const isTab = navigationRef.getRootState()?.routes.at(-1)?.name === 'Tabs'
  return (isTab ? { name: 'Tabs', params: { screen: route.name } } : route) as OpenRoute
}

/** Opens a screen in a role, from outside React too. On a cold start it waits for the navigator. */
export async function openRoute<Name extends keyof Routes>(
  role: Role,
  name: Name,
  params?: Routes[Name],
): Promise<void> {
  // Without signal the role stays as it is; an order opens in any role.
  await switchRole(role).catch(() => {})
  wanted.set({ name, params })
}

/** An effect runs after the new role's tabs are in place. */
export function useWantedRoute(isReady: boolean): void {
  const route = useStore(wanted)
  useEffect(() => {
    if (!isReady || !route) return
    wanted.set(null)
    navigationRef.dispatch(CommonActions.navigate(route.name, route.params, { pop: true }))
  }, [isReady, route])
}
