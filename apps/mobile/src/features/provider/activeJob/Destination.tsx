import { headingOf, type Order } from '@cargo/domain'
import Navigation from 'lucide-react-native/icons/navigation'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../../i18n'
import { openNavigation } from '../../../platform/links/links'
import { showToast } from '../../../platform/toast/toast'
import { Icon, makeStyles, radius, Stack, space, Tappable, Text } from '../../../ui'
import { useLiveJob } from '../../job/liveJob/LiveJob'
import { useRouteText } from '../../shared/places'

/** Where the driver has to be next, and the way there in their own navigator. */
export function Destination({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const format = useFormat()
  const routeText = useRouteText()
  const { route } = useLiveJob()
  // During loading, already show where the load goes next.
  const heading = headingOf(order.status === 'loading' ? { ...order, status: 'inTransit' } : order)
  const place = heading?.place ?? order.pickup
  const placeName =
    heading?.kind === 'stop'
      ? t('activeJob.stop.name', { number: heading.number, stops: order.stops.length })
      : t(heading && order.dropoff ? `orders.${heading.kind}` : 'orders.site')

  async function navigate(): Promise<void> {
    if (!(await openNavigation(place))) showToast({ kind: 'error', title: t('activeJob.noNavigator') })
  }

  return (
    <Stack row gap="md" style={styles.destination}>
      <Stack grow>
        <Text variant="label" color="inkMuted">
          {placeName}
        </Text>
        <Text variant="figure" heading numberOfLines={3}>
          {place.address}
        </Text>
        {order.status === 'assigned' && order.isBooking && (
          <Text variant="strong">
            {t('activeJob.booked', { time: format.dateTime(order.scheduledAt, order.timeZone) })}
          </Text>
        )}
        {route && <Text>{routeText(route)}</Text>}
      </Stack>
      {heading && (
        <Tappable label={t('activeJob.navigate')} style={styles.navigate} onPress={navigate}>
          <Icon as={Navigation} size={26} />
          <Text variant="label" maxFontSizeMultiplier={1.3}>
            {t('activeJob.navigate')}
          </Text>
        </Tappable>
      )}
    </Stack>
  )
}

const useStyles = makeStyles((colors) => ({
  destination: { paddingHorizontal: space.lg, paddingBottom: space.md },
  navigate: {
    minHeight: 68,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: space.sm,
    borderWidth: 2,
    borderRadius: radius,
    borderColor: colors.ink,
  },
}))
