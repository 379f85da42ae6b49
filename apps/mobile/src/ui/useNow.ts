import { MINUTE } from '@cargo/domain'
import { useEffect, useState } from 'react'
import { AppState } from 'react-native'
import { clockError, serverNow } from '../state/clock'

/** The server's time. It updates at each tick and when the app wakes, so timers are right after a sleep. */
export function useNow(everyMs: number = MINUTE): number {
  const [now, setNow] = useState(serverNow)
  useEffect(() => {
    const tick = (): void => setNow(serverNow())
    const timer = setInterval(tick, everyMs)
    const waking = AppState.addEventListener('change', tick)
    const unsubscribe = clockError.subscribe(tick)
    return () => {
      unsubscribe()
      clearInterval(timer)
      waking.remove()
    }
  }, [everyMs])
  return now
}
