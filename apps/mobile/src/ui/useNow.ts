import { MINUTE } from '@cargo/domain'
import { useEffect, useState } from 'react'
import { AppState } from 'react-native'

/** The time, read anew at each tick and on waking, so that whatever counts from it is right after the app has slept. */
export function useNow(everyMs: number = MINUTE): number {
  const [now, setNow] = useState(Date.now)
  useEffect(() => {
    const tick = (): void => setNow(Date.now())
    const timer = setInterval(tick, everyMs)
    const waking = AppState.addEventListener('change', tick)
    return () => {
      clearInterval(timer)
      waking.remove()
    }
  }, [everyMs])
  return now
}
