import { distanceKm, isTrackable, type Order } from '@cargo/domain'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../i18n'
import { Stack, space, Text } from '../../ui'
import { routeTarget, useRouteText } from '../places'
import { useLiveJob } from './LiveJob'

const ARRIVED_KM = 0.1

/** The one thing that a waiting client wants to know: what is happening, and how long it will be. */
export function Headline({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const routeText = useRouteText()
  const { position, isStale, route, now } = useLiveJob()
  const target = routeTarget(order)

  function words(): [title: string, detail: string] {
    if (!isTrackable(order)) {
      return [format.dateTime(order.scheduledAt, order.timeZone), t('activeOrder.booked')]
    }
    if (position && isStale) {
      return [t('activeOrder.lastSeen', { ago: format.ago(position.at, now) }), t('activeOrder.noSignal')]
    }
    if (!target) return [t(order.dropoff ? 'activeOrder.loading' : 'activeOrder.working'), order.pickup.address]
    if (!position || !route) return [t('activeOrder.locating'), t('activeOrder.locatingHint')]
    const leg = order.status === 'inTransit' ? 'dropoff' : 'pickup'
    if (distanceKm(position, target) <= ARRIVED_KM) return [t('activeOrder.arriving'), t(`activeOrder.near.${leg}`)]
    return [routeText(route), t(order.status === 'assigned' ? 'activeOrder.notStarted' : `activeOrder.heading.${leg}`)]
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
