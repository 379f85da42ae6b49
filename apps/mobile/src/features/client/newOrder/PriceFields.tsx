import { HOUR, LIMITS, PRICING_MODES, type PricingMode, TIMES } from '@cargo/domain'
import type { ReactElement } from 'react'
import { useController, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../../i18n'
import { FormField, Segmented, Stack, Stepper, Text } from '../../../ui'
import { PriceGuideNote } from '../../job/priceGuide/PriceGuideNote'
import { detailsInView, type OrderFormState } from './orderValues'
import { ShiftTotal } from './ShiftTotal'

export function PriceFields({ form, currency }: { form: OrderFormState; currency: string | undefined }): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const { control } = form
  const { field: mode } = useController({ control, name: 'pricingMode' })
  const { field: shifts } = useController({ control, name: 'shiftCount' })
  const price = useWatch({ control, name: 'clientPrice' })
  const [vehicleKind, pickup, stops, dropoff, loaders] = useWatch({
    control,
    name: ['vehicleKind', 'pickup', 'stops', 'dropoff', 'details.loaders'],
  })
  const details = detailsInView({ vehicleKind, details: { loaders } })
  const shiftCount = mode.value === 'shift' ? Number(shifts.value ?? 1) : null

  function chooseMode(chosen: PricingMode): void {
    mode.onChange(chosen)
    shifts.onChange(chosen === 'shift' ? (shiftCount ?? 1) : null)
  }
  return (
    <Stack gap="md">
      <Stack gap="xs">
        <Text variant="label" aria-hidden>
          {t('newOrder.pricing')}
        </Text>
        <Segmented
          label={t('newOrder.pricing')}
          value={mode.value}
          options={PRICING_MODES.map((value) => ({ value, label: t(`newOrder.mode.${value}`) }))}
          onChange={chooseMode}
        />
      </Stack>
      {shiftCount !== null && (
        <Stepper
          label={t('newOrder.shifts', { hours: TIMES.shift / HOUR })}
          value={shiftCount}
          min={1}
          max={LIMITS.shifts}
          onChange={shifts.onChange}
        />
      )}
      <FormField
        control={control}
        name="clientPrice"
        keypad="number"
        label={t(`newOrder.price.${mode.value}`)}
        hint={price ? undefined : t('newOrder.priceHint')}
        suffix={currency && format.currencySign(currency)}
      />
      <PriceGuideNote job={{ vehicleKind, pickup, stops, dropoff, details, pricingMode: mode.value }} />
      {currency && <ShiftTotal typed={price} currency={currency} shiftCount={shiftCount} />}
    </Stack>
  )
}
