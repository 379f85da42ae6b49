import type { PriceGuide } from '@cargo/domain'
import {
  needsDropoff,
  type Point,
  type PriceGuideQuery,
  type PricingMode,
  tripKmOf,
  type VehicleKind,
} from '@cargo/domain'
import Scale from 'lucide-react-native/icons/scale'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { type Resource, useCached, useOnline } from '../../../data'
import { useFormat } from '../../../i18n'
import { api } from '../../../session'
import { Icon, makeStyles, radius, Stack, Text } from '../../../ui'

/** An order, or as much of one as a form holds so far. */
interface Job {
  vehicleKind?: VehicleKind
  pricingMode: PricingMode
  pickup?: Point
  stops?: Point[]
  dropoff?: Point | null
  details?: { loaders?: number | string | null }
}

function queryOf({ vehicleKind, pricingMode, pickup, stops = [], dropoff, details }: Job): PriceGuideQuery | null {
  if (!vehicleKind || !pickup) return null
  if (pricingMode === 'trip' && needsDropoff(vehicleKind) && !dropoff) return null
  const tripKm = tripKmOf([pickup, ...stops, dropoff ?? pickup])
  return { vehicleKind, pricingMode, lat: pickup.lat, lng: pickup.lng, tripKm, loaders: Number(details?.loaders ?? 0) }
}

const priceGuideResource = (query: PriceGuideQuery): Resource<{ guide: PriceGuide | null }> => ({
  key: ['priceGuide', query],
  fetch: () => api.getPriceGuide({ query }),
  refreshOn: 'mount',
})

/** The usual price of like jobs, and where the figures come from. It is only advice, so a failure shows nothing. */
export function PriceGuideNote({ job }: { job: Job }): ReactElement | null {
  const { t } = useTranslation()
  const format = useFormat()
  const styles = useStyles()
  const query = useOnline() && queryOf(job)
  const { data } = useCached(query ? priceGuideResource(query) : null)
  if (!data?.guide) return null
  const { low, high, currency, source } = data.guide
  const range = [...new Set([low, high])].map((amount) => format.money(amount, currency)).join(' – ')
  return (
    <Stack row gap="md" pad="md" style={styles.note} aria-live="polite">
      <Icon as={Scale} size={20} />
      <Stack grow>
        <Text variant="strong">{t(`priceGuide.usually.${job.pricingMode}`, { range })}</Text>
        <Text variant="caption" color="inkMuted">
          {t(source === 'orders' ? 'priceGuide.fromOrders' : `priceGuide.fromRates.${job.pricingMode}`)}
        </Text>
      </Stack>
    </Stack>
  )
}

const useStyles = makeStyles((colors) => ({ note: { backgroundColor: colors.sunken, borderRadius: radius } }))
