import { amountIn, type Offer, type Order, offerFormSchema, type Priced, pricedIn, priceField } from '@cargo/domain'
import { z } from 'zod'
import { type DraftForm, useDraftForm } from '../../../ui'
import type { PriceTerms } from '../../job/bill/OfferTerms'

const { includes, hourlyRate } = offerFormSchema.shape
const termsSchema = z.object({ includes, hourlyRate })
const ownOfferSchema = termsSchema.extend({ price: priceField })

export type OwnOfferForm = DraftForm<z.input<typeof ownOfferSchema>, Priced<z.output<typeof ownOfferSchema>>>

/** Whether the form says the same as `terms`, however it is spelt. */
export function holdsTerms(form: OwnOfferForm, terms: PriceTerms, currency: string): boolean {
  const typed = pricedIn(currency, termsSchema).safeParse(form.getValues()).data
  const listed = (names: string[] = []): string => [...names].sort().join()
  return (
    typed !== undefined &&
    (typed.hourlyRate ?? null) === terms.hourlyRate &&
    listed(typed.includes) === listed(terms.includes)
  )
}

/** The form lives outside its dialog, so that the page can say when it holds something unsent. */
export function useOfferForm(order: Order, latest: Offer | undefined, terms: PriceTerms): OwnOfferForm {
  const price = String(latest?.price ?? '')
  const base = { price, includes: terms.includes, hourlyRate: String(terms.hourlyRate ?? '') }
  const form: OwnOfferForm = useDraftForm(`offer.${order.id}`, pricedIn(order.currency, ownOfferSchema), base, {
    suggested: { price },
    isSaved: (values) =>
      latest !== undefined &&
      amountIn(order.currency, values.price) === latest.price &&
      holdsTerms(form, terms, order.currency),
  })
  return form
}
