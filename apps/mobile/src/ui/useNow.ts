import { MINUTE } from '@cargo/domain'
import { useEffect, useState } from 'react'
import { AppState } from 'react-native'
import { clockError, serverNow } from '../state/clock'

/** The server's time, read anew at each tick and on waking, so that what counts from it is right after a sleep. */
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
