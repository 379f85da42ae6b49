import { SECOND, TIMES } from '@cargo/domain'
import { AppState } from 'react-native'
import { watchNetwork } from '../platform/network/network'
import { tokens } from '../platform/tokens/tokens'
import { api, finishSignOut, getUser, reachable, realtime, refreshConfig, refreshUser, whileSignedIn } from '../session'
import { useStore } from '../state/store'
import { revalidateAll, revalidateChanged } from './freshness'

const PROBE_EVERY_MS = 5 * SECOND

export const useOnline = (): boolean => useStore(reachable)
export const isOnline = reachable.get

/** The app fetches little in the background, to save mobile data. It catches up when it returns. */
export const isInFront = (): boolean => AppState.currentState !== 'background'

const stopAll =
  (...stops: ((() => void) | undefined)[]) =>
  (): void => {
    for (const stop of stops) stop?.()
  }

function whileInFront(everyMs: number, action: () => void): () => void {
  const timer = setInterval(() => isInFront() && action(), everyMs)
  return () => clearInterval(timer)
}

let probing = false

/** Checks the connection. Like every call, it updates `reachable`. */
async function probe(): Promise<void> {
  if (probing) return
  probing = true
  await api.health().catch(() => {})
  probing = false
}

function catchUp(): void {
  if (!isInFront()) return
  void refreshUser()
  void revalidateAll()
}

function followUser(): () => void {
  realtime.start()
  return stopAll(
    realtime.onConnectionChange((connected) => (connected ? catchUp() : probe())),
    realtime.onUserEvent(({ name, data }) => {
      if (name !== 'changed') return
      if (data.orderId === null) void refreshUser()
      if (!data.onlyFeed || isInFront()) void revalidateChanged(data)
    }),
    whileInFront(TIMES.pollInterval, () => !realtime.connected && reachable.get() && catchUp()),
    () => realtime.stop(),
  )
}

function resume(): void {
  void refreshConfig()
  void finishSignOut()
  if (!getUser()) return
  realtime.start()
  catchUp()
}

/** Keeps the socket, the online state and everything on screen current, for as long as the app runs. */
export function stayConnected(): () => void {
  void refreshConfig()
  void finishSignOut()
  void refreshUser()
  const waking = AppState.addEventListener('change', (state) => state === 'active' && resume())
  return stopAll(
    whileSignedIn(followUser),
    watchNetwork((connected) => (connected ? probe() : reachable.set(false))),
    whileInFront(PROBE_EVERY_MS, () => !reachable.get() && probe()),
    reachable.subscribe(() => reachable.get() && resume()),
    tokens.onChangedElsewhere?.(refreshUser),
    () => waking.remove(),
  )
}
