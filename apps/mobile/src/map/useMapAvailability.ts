import { useCallback, useEffect, useState } from 'react'
import { useOnline } from '../data'
import { canDrawMap } from './support'

export interface MapAvailability {
  available: boolean
  onUnavailable(): void
}

/** Whether to show a map or what stands in for it. A map that failed gets another try when the network returns. */
export function useMapAvailability(): MapAvailability {
  const online = useOnline()
  const [failed, setFailed] = useState(false)
  useEffect(() => {
    if (online) setFailed(false)
  }, [online])
  const onUnavailable = useCallback(() => setFailed(true), [])
  return { available: canDrawMap() && !failed, onUnavailable }
}
