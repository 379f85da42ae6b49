import { LIMITS, MINUTE, type Order, PRICE_RANGE, TIMES, wholeNumber } from '@cargo/domain'
import TrendingUp from 'lucide-react-native/icons/trending-up'
import { type ReactElement, useState } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import { useAction } from '../../data'
import { useFormat } from '../../i18n'
import { showToast } from '../../platform/toast/toast'
import { api } from '../../session'
import { Banner, Button, Chip, Dialog, FormField, Stack, showFormErrors, useSchemaForm } from '../../ui'
import { ShiftTotal } from '../newOrder/ShiftTotal'
import { OrderExit, putOrder } from '../orders'

const newPriceSchema = z.object({ clientPrice: wholeNumber(PRICE_RANGE) })
const RAISES = [1.1, 1.25, 1.5]

/** Higher prices to offer, rounded as people round them. */
function raisesOn(price: number): number[] {
  const step = 10 ** Math.max(0, String(price).length - 2)
  const raised = RAISES.map((factor) => Math.min(LIMITS.price, Math.round((price * factor) / step) * step))
  return [...new Set(raised)].filter((amount) => amount > price)
}

function PriceDialog({ order, title, onClose }: { order: Order; title: string; onClose(): void }): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const raises = order.clientPrice === null ? [] : raisesOn(order.clientPrice)
  const form = useSchemaForm(newPriceSchema, { defaultValues: { clientPrice: String(raises[0] ?? '') } })
  const typed = useWatch({ control: form.control, name: 'clientPrice' })
  const save = useAction(
    async (body: z.output<typeof newPriceSchema>) => {
      putOrder(await api.editOrder({ params: { id: order.id }, body }))
      showToast({ title: t('offers.priceSaved', { price: format.price(body.clientPrice, order) }), kind: 'done' })
      onClose()
    },
    { onError: (error) => showFormErrors(form, error) },
  )
  const submit = form.handleSubmit((body) => save.run(body))
  return (
    <Dialog
      title={title}
      onClose={onClose}
      footer={<Button label={t('offers.savePrice')} busy={save.busy} disabled={save.disabled} onPress={submit} />}
    >
      <FormField
        control={form.control}
        name="clientPrice"
        keypad="number"
        label={t(`offers.newPrice.${order.pricingMode}`)}
        suffix={format.currencySign(order.currency)}
        onSubmitEditing={submit}
      />
      <Stack row wrap gap="sm">
        {raises.map((amount) => (
          <Chip
            key={amount}
            grow
            label={format.money(amount, order.currency)}
            selected={typed === String(amount)}
            onPress={() => form.setValue('clientPrice', String(amount), { shouldValidate: true })}
          />
        ))}
      </Stack>
      <ShiftTotal typed={typed} currency={order.currency} shiftCount={order.shiftCount} />
    </Dialog>
  )
}

export function NoOffersPrompt({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation()
  const [isPricing, setPricing] = useState(false)
  const remedy = order.clientPrice === null ? 'name' : 'raise'
  const action = t(`offers.${remedy}.action`)
  return (
    <Stack pad gap="sm">
      <Banner
        title={t('offers.overdue', { minutes: TIMES.noOfferPrompt / MINUTE })}
        message={t(`offers.${remedy}.hint`)}
      />
      <Button icon={TrendingUp} label={action} onPress={() => setPricing(true)} />
      <OrderExit order={order} />
      {isPricing && <PriceDialog order={order} title={action} onClose={() => setPricing(false)} />}
    </Stack>
  )
}
