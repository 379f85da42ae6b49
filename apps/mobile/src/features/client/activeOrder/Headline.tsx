import { distanceKm, headingOf, isTrackable, type Order } from '@cargo/domain'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../../i18n'
import { Stack, space, Text } from '../../../ui'
import { useLiveJob } from '../../job/liveJob/LiveJob'
import { useRouteText } from '../../shared/places'

const ARRIVED_KM = 0.1

/** The one thing that a waiting client wants to know: what is happening, and how long it will be. */
export function Headline({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const routeText = useRouteText()
  const { position, isStale, route, now } = useLiveJob()
  const heading = headingOf(order)

  function words(): [title: string, detail: string] {
    if (order.provider?.suspended) return [t('safety.interrupted.headline'), order.pickup.address]
    if (order.offShift) return [t('trackingPage.offShift'), t('trackingPage.offShiftHint')]
    if (!isTrackable(order)) {
      return [format.dateTime(order.scheduledAt, order.timeZone), t('activeOrder.booked')]
    }
    if (order.status === 'enRoute' && order.arrivedAt) {
      const time = format.time(order.arrivedAt, order.timeZone)
      return [t('activeOrder.arrived'), t('activeOrder.waitingSince', { time })]
    }
    if (position && isStale) {
      return [t('activeOrder.lastSeen', { ago: format.ago(position.at, now) }), t('activeOrder.noSignal')]
    }
    if (!heading) return [t(order.dropoff ? 'activeOrder.loading' : 'activeOrder.working'), order.pickup.address]
    const leg = heading.kind
    const stop = { number: leg === 'stop' ? heading.number : 0, stops: order.stops.length }
    const way = order.status === 'assigned' ? t('activeOrder.notStarted') : t(`activeOrder.heading.${leg}`, stop)
    if (!position) return [t('activeOrder.locating'), leg === 'stop' ? way : t('activeOrder.locatingHint')]
    if (order.status !== 'assigned' && distanceKm(position, heading.place) <= ARRIVED_KM)
      return [t('activeOrder.arriving'), t(`activeOrder.near.${leg}`, stop)]
    return [route ? routeText(route) : t('activeOrder.routing'), way]
  }
  const [title, detail] = words()
  return (
    <Stack style={{ paddingHorizontal: space.lg, paddingBottom: space.md }}>
      <Text variant="figure" heading>
        {title}
      </Text>
      <Text variant="caption" color="inkMuted">
        {detail}
      </Text>
    </Stack>
  )
}
