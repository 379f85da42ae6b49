import { isTrackable, type Order } from '@cargo/domain'
import Navigation from 'lucide-react-native/icons/navigation'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../i18n'
import { openNavigation } from '../../platform/links/links'
import { showToast } from '../../platform/toast/toast'
import { Button, Stack, space, Text } from '../../ui'
import { useLiveJob } from '../activeOrder/LiveJob'
import { useRouteText } from '../places'

/** Where the driver has to be next, and the way there in their own navigator. */
export function Destination({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const routeText = useRouteText()
  const { route } = useLiveJob()
  const isPastPickup = order.status === 'loading' || order.status === 'inTransit'
  const dropoff = isPastPickup ? order.dropoff : null
  const place = dropoff ?? order.pickup
  const placeName = t(dropoff ? 'orders.dropoff' : order.dropoff ? 'orders.pickup' : 'orders.site')

  async function navigate(): Promise<void> {
    if (!(await openNavigation(place))) showToast({ kind: 'error', title: t('activeJob.noNavigator') })
  }

  return (
    <Stack row wrap gap="sm" style={{ paddingHorizontal: space.lg, paddingBottom: space.md }}>
      <Stack grow style={{ minWidth: 160 }}>
        <Text variant="label" color="inkMuted">
          {placeName}
        </Text>
        <Text variant="figure" heading numberOfLines={3}>
          {place.address}
        </Text>
        {!isTrackable(order) && (
          <Text variant="strong">
            {t('activeJob.booked', { time: format.dateTime(order.scheduledAt, order.timeZone) })}
          </Text>
        )}
        {route && <Text>{routeText(route)}</Text>}
      </Stack>
      {(dropoff || !isPastPickup) && (
        <Button compact variant="secondary" icon={Navigation} label={t('activeJob.navigate')} onPress={navigate} />
      )}
    </Stack>
  )
}
