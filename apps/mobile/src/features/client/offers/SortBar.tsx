import { OFFER_ORDERS, type OfferOrder, type Order } from '@cargo/domain'
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Icon, Segmented, Stack, useLargeText } from '../../../ui'

interface SortBarProps {
  order: Order
  value: OfferOrder | null
  onChange(by: OfferOrder): void
}

export function SortBar({ order, value, onChange }: SortBarProps): ReactElement {
  const { t } = useTranslation()
  const isLarge = useLargeText()
  // A booking cannot be sorted by distance, since the vehicles will be elsewhere by then.
  const sorts = OFFER_ORDERS.filter((by) => by !== 'arrival' || !order.isBooking)
  return (
    <Stack row gap="md">
      {!isLarge && <Icon as={ArrowDownUp} color="inkMuted" />}
      <Stack grow>
        <Segmented
          label={t('offers.sort.label')}
          value={value}
          options={sorts.map((by) => ({ value: by, label: t(`offers.sort.${by}`) }))}
          onChange={(by) => by && onChange(by)}
        />
      </Stack>
    </Stack>
  )
}
