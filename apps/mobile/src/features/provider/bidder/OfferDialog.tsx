import { amountIn, type Offer, type Order, type ProviderProfile } from '@cargo/domain'
import { type ReactElement, useState } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../../i18n'
import { Button, Chip, Dialog, DraftNotice, FormField, Stack, Text } from '../../../ui'
import { PriceGuideNote } from '../../job/priceGuide/PriceGuideNote'
import { suggestedPrices } from './suggestedPrices'
import { TermsFields, TermsSummary } from './TermsFields'
import type { OwnOfferForm } from './useOfferForm'
import type { Offering } from './useOffering'

interface OfferDialogProps {
  form: OwnOfferForm
  /** The part of the offer that the provider opened the dialog to change. */
  about: 'price' | 'terms'
  order: Order
  profile: ProviderProfile
  standing: Offer | null
  offer: Offering['offer']
  onClose(): void
}

export function OfferDialog({ form, about, order, profile, standing, offer, onClose }: OfferDialogProps): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const typed = useWatch({ control: form.control })
  const price = amountIn(order.currency, typed.price)
  const rate = amountIn(order.currency, typed.hourlyRate)
  const [showsTerms, setShowsTerms] = useState(about === 'terms' || (!rate && Boolean(typed.hourlyRate)))

  const send = form.handleSubmit((terms) => offer.run(terms))
  const money = (amount: number): string => format.money(amount, order.currency)
  function choose(amount: number): void {
    form.setValue('price', format.number(amount), { shouldValidate: true })
    form.draft.keep()
  }
  const footer = (
    <>
      <Stack row wrap spread gap="sm" aria-live="polite">
        <Text variant="label">{t('bidder.form.total')}</Text>
        <Text variant="figure">{price === undefined ? '—' : format.price(price, order)}</Text>
      </Stack>
      <Button label={t('bidder.form.send')} busy={offer.busy} disabled={offer.disabled} onPress={send} />
    </>
  )
  return (
    <Dialog title={t('bidder.form.title')} footer={footer} onClose={onClose}>
      <DraftNotice draft={form.draft} />
      <FormField
        autoFocus={about === 'price'}
        selectTextOnFocus
        control={form.control}
        name="price"
        keypad="number"
        label={t(`bidder.form.${order.pricingMode}`)}
        hint={
          order.clientPrice === null ? undefined : t('bidder.form.clientPrice', { price: money(order.clientPrice) })
        }
        suffix={format.currencySign(order.currency)}
        returnKeyType="send"
        onSubmitEditing={() => send()}
      />
      {about === 'price' && (
        <Stack row wrap gap="sm">
          {suggestedPrices(order, profile).map((amount) => (
            <Chip key={amount} grow label={money(amount)} onPress={() => choose(amount)} />
          ))}
        </Stack>
      )}
      <PriceGuideNote job={order} />
      {showsTerms ? (
        <TermsFields form={form} order={order} />
      ) : (
        <TermsSummary
          terms={{ includes: typed.includes ?? [], hourlyRate: rate ?? null }}
          order={order}
          onEdit={() => setShowsTerms(true)}
        />
      )}
      <Text variant="caption" color="inkMuted">
        {standing ? t('bidder.form.replaces', { price: money(standing.price) }) : t('bidder.form.noFee')}
      </Text>
    </Dialog>
  )
}
