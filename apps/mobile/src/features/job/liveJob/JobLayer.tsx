import { headingOf, type Order } from '@cargo/domain'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../../i18n'
import { MapFrame, MapLine, PlacePin, VehicleMarker } from '../../../map'
import { useLiveJob } from './LiveJob'

export function OrderPins({ order: { pickup, stops, dropoff } }: { order: Order }): ReactElement {
  const { t } = useTranslation()
  return (
    <>
      <PlacePin kind="pickup" point={pickup} label={t('activeOrder.pickupPin', { address: pickup.address })} />
      {stops.map((stop, index) => {
        const label = t('vehicleDetails.stopAt', { number: index + 1, address: stop.address })
        return <PlacePin key={label} kind="stop" number={index + 1} point={stop} label={label} />
      })}
      {dropoff && (
        <PlacePin kind="dropoff" point={dropoff} label={t('activeOrder.dropoffPin', { address: dropoff.address })} />
      )}
    </>
  )
}

/** The pins, the vehicle and the way that it still has to go. */
export function JobLayer({ order, recentrings }: { order: Order; recentrings: number }): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const { position, isStale, route, now } = useLiveJob()
  const { pickup, dropoff } = order
  const vehicle = t(`vehicle.${order.vehicleKind}`)
  const target = headingOf(order)?.place
  const places = position && target ? [target] : [pickup, ...order.stops, dropoff ?? pickup]
  // The map zooms in each time the remaining distance halves.
  const closeness = route ? Math.floor(Math.log2(Math.max(0.5, route.distanceKm))) : 'no route'
  return (
    <>
      <MapFrame
        id={`${order.status} ${target?.address} ${position !== null} ${closeness} ${recentrings}`}
        points={[...places, ...(position ? [position] : []), ...(route?.line ?? [])]}
      />
      {route && <MapLine points={route.line} dashed={route.source === 'estimate'} />}
      <OrderPins order={order} />
      {position && (
        <VehicleMarker
          point={position}
          kind={order.vehicleKind}
          stale={isStale}
          label={t(isStale ? 'activeOrder.staleVehicle' : 'activeOrder.vehicle', {
            vehicle,
            ago: format.ago(position.at, now),
          })}
        />
      )}
    </>
  )
}
