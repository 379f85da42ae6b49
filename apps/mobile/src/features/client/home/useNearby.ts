import { watchNearby } from '@cargo/client'
import type { KindFilter, Marker, Point } from '@cargo/domain'
import { useIsFocused } from '@react-navigation/native'
import { useEffect, useState } from 'react'
import { api, realtime } from '../../../session'
import { createStore, type Store } from '../../../state/store'

/** Nearest first; null until the first answer. */
export type Nearby = Store<Marker[] | null>

/** The free vehicles around a point, as a store: only the parts that read it re-render when one moves. */
export function useNearby(center: Point | null, kind: KindFilter): Nearby {
  const [nearby] = useState(() => createStore<Marker[] | null>(null))
  // Stop watching while Home is out of view, to save mobile data.
  const isFocused = useIsFocused()
  useEffect(() => {
    if (!center || !isFocused) return
    const isWanted = ({ vehicleKind }: Marker): boolean => kind === 'all' || vehicleKind === kind
    // A frame for the previous filter may still be on its way.
    return watchNearby({ api, realtime, kind, center, onMarkers: (markers) => nearby.set(markers.filter(isWanted)) })
  }, [nearby, center, kind, isFocused])
  return nearby
}
