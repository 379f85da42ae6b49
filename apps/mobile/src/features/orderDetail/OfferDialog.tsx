import { type Offer, type Order, PRICE_RANGE, type ProviderProfile, wholeNumber } from '@cargo/domain'
import type { ReactElement } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import { useFormat } from '../../i18n'
import { Button, Chip, Dialog, FormField, Stack, Text, useSchemaForm } from '../../ui'
import { suggestedPrices } from './suggestedPrices'
import type { Offering } from './useOffering'

const priceSchema = z.object({ price: wholeNumber(PRICE_RANGE) })

interface OfferDialogProps {
  visible: boolean
  order: Order
  profile: ProviderProfile
  pending: Offer | undefined
  offer: Offering['offer']
  onClose(): void
}

/** Stays mounted while it is closed, so that a typed price survives another look at the order. */
export function OfferDialog({
  visible,
  order,
  profile,
  pending,
  offer,
  onClose,
}: OfferDialogProps): ReactElement | null {
  const { t } = useTranslation()
  const format = useFormat()
  const form = useSchemaForm(priceSchema, { defaultValues: { price: '' } })
  const price = priceSchema.safeParse(useWatch({ control: form.control })).data?.price
  if (!visible) return null

  const send = form.handleSubmit((terms) => offer.run(terms))
  const money = (amount: number): string => format.money(amount, order.currency)
  const footer = (
    <>
      <Stack row wrap spread gap="sm" aria-live="polite">
        <Text variant="label">{t('orderDetail.form.total')}</Text>
        <Text variant="figure">{price === undefined ? '—' : format.price(price, order)}</Text>
      </Stack>
      <Button label={t('orderDetail.form.send')} busy={offer.busy} disabled={offer.disabled} onPress={send} />
    </>
  )
  return (
    <Dialog title={t('orderDetail.form.title')} footer={footer} onClose={onClose}>
      <FormField
        autoFocus
        control={form.control}
        name="price"
        keypad="number"
        label={t(`orderDetail.form.${order.pricingMode}`)}
        hint={
          order.clientPrice === null
            ? undefined
            : t('orderDetail.form.clientPrice', { price: money(order.clientPrice) })
        }
        suffix={format.currencySign(order.currency)}
        returnKeyType="send"
        onSubmitEditing={() => send()}
      />
      <Stack row wrap gap="sm">
        {suggestedPrices(order, profile).map((amount) => (
          <Chip
            key={amount}
            grow
            label={money(amount)}
            onPress={() => form.setValue('price', format.number(amount), { shouldValidate: true })}
          />
        ))}
      </Stack>
      <Text variant="caption" color="inkMuted">
        {pending ? t('orderDetail.form.replaces', { price: money(pending.price) }) : t('orderDetail.form.noFee')}
      </Text>
    </Dialog>
  )
}
