import { headingOf, type Order, type Ping, type Route, TIMES } from '@cargo/domain'
import { createContext, type ReactElement, type ReactNode, useContext } from 'react'
import { useNow } from '../../../ui'
import { useLiveRoute } from '../../shared/places'
import { useProviderPosition } from './useProviderPosition'

interface Live {
  position: Ping | null
  /** The position is too old to say where the vehicle is, or when it will come. */
  isStale: boolean
  route: Route | null
  now: number
}

const LiveContext = createContext<Live>({ position: null, isStale: false, route: null, now: 0 })

export const useLiveJob = (): Live => useContext(LiveContext)

interface LiveJobProps {
  order: Order
  children: ReactNode
}

/** Holds what changes with every ping, so that only the parts that show it re-render. */
export function LiveJobAt({ order, position, children }: LiveJobProps & { position: Ping | null }): ReactElement {
  const now = useNow(TIMES.pingInterval)
  const isStale = position !== null && now - Date.parse(position.at) > TIMES.markerLifetime
  const route = useLiveRoute({
    from: isStale ? null : position,
    to: headingOf(order)?.place ?? null,
    vehicleKind: order.vehicleKind,
  })
  return <LiveContext value={{ position, isStale, route, now }}>{children}</LiveContext>
}

export function LiveJob(props: LiveJobProps): ReactElement {
  return <LiveJobAt {...props} position={useProviderPosition(props.order)} />
}
