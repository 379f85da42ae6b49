import type { Role } from '@cargo/domain'
import { CommonActions } from '@react-navigation/native'
import { useEffect } from 'react'
import { switchRole } from '../session'
import { createStore, useStore } from '../state/store'
import { navigationRef, type Routes } from './routes'

const wanted = createStore<{ name: keyof Routes; params?: object } | null>(null)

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
