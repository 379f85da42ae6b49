import type { Order, Route } from '@cargo/domain'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useFormat } from '../../../i18n'
import { MapFrame, MapLine, MapView, OwnPosition, useMapAvailability } from '../../../map'
import { Rule, Screen, Stack, space, Text, useNow } from '../../../ui'
import { OrderPins } from '../../job/liveJob/JobLayer'
import { OrderPrice, OrderSummary } from '../../job/orders'
import { Questions } from '../../job/questions/Questions'
import { ClientRating } from '../../job/review/ClientRating'
import { MoreButton, targetOn } from '../../job/safety'
import { useLiveRoute, useRouteText, useTripRoute } from '../../shared/places'
import { NoRoadNotice } from '../../shared/places/NoRoadNotice'
import { PositionNotice } from '../feed/PositionNotice'
import { useVehiclePosition } from '../feed/useVehiclePosition'
import { useProviderProfile } from '../useProviderProfile'
import { OfferPanel } from './OfferPanel'

const MAP_HEIGHT = 168
/** More pins need more room between them. */
const MAP_HEIGHT_WITH_STOPS = 248

function Leg({ label, route, blank = '—' }: { label: string; route: Route | null; blank?: string }): ReactElement {
  const routeText = useRouteText()
  return (
    <Stack style={{ flexGrow: 1, flexBasis: 140 }}>
      <Text variant="label" color="inkMuted">
        {label}
      </Text>
      <Text variant="strong">{route ? routeText(route) : blank}</Text>
    </Stack>
  )
}

/** The distances that a provider weighs against the price: the way to the pickup, then the trip itself. */
function Journey({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation()
  const map = useMapAvailability()
  const { position: from, isLocating } = useVehiclePosition()
  const { pickup, dropoff, vehicleKind } = order
  const approach = useLiveRoute({ from, to: pickup, vehicleKind })
  const trip = useTripRoute(order)
  const points = [from, pickup, ...order.stops, dropoff].filter((point) => point !== null)
  return (
    <>
      {map.available && (
        // The map ignores touches, so that a drag across it scrolls the page.
        <View style={{ height: order.stops.length > 0 ? MAP_HEIGHT_WITH_STOPS : MAP_HEIGHT, pointerEvents: 'none' }}>
          <MapView label={t('bidder.map')} center={pickup} onUnavailable={map.onUnavailable}>
            <MapFrame id={`${order.revision} ${points.length}`} points={points} />
            {approach && <MapLine points={approach.line} dashed={trip !== null || approach.source === 'estimate'} />}
            {trip && <MapLine points={trip.line} dashed={trip.source === 'estimate'} />}
            {from && <OwnPosition point={from} />}
            <OrderPins order={order} />
          </MapView>
        </View>
      )}
      <Stack gap="md" style={{ paddingHorizontal: space.lg, paddingTop: map.available ? 0 : space.lg }}>
        <OrderPrice order={order} />
        <ClientRating order={order} />
        <Stack row wrap gap="sm" style={{ alignItems: 'flex-start' }}>
          <Leg
            label={t('bidder.toPickup')}
            route={approach}
            blank={from || isLocating ? undefined : t('bidder.unknown')}
          />
          {dropoff && <Leg label={t('bidder.trip')} route={trip} />}
        </Stack>
        <NoRoadNotice trip={order} />
        <Rule />
      </Stack>
    </>
  )
}

export function BidderScreen({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const now = useNow()
  const { profile } = useProviderProfile()
  return (
    <Screen
      back
      padded={false}
      title={t(`vehicle.${order.vehicleKind}`)}
      subtitle={t('bidder.posted', { ago: format.ago(order.createdAt, now) })}
      actions={<MoreButton inHeader target={targetOn(order)} />}
      footer={profile && <OfferPanel order={order} profile={profile} />}
    >
      <Journey order={order} />
      <Stack pad gap="lg" style={{ paddingTop: 0 }}>
        {profile?.online && <PositionNotice />}
        <OrderSummary order={order} hidePrice />
        <Questions order={order} />
      </Stack>
    </Screen>
  )
}
