import { type Offer, offerFormSchema, PRICE_RANGE, wholeNumber } from '@cargo/domain'
import type { UseFormReturn } from 'react-hook-form'
import { z } from 'zod'
import { useSchemaForm } from '../../../ui'
import type { PriceTerms } from '../../job/bill/OfferTerms'

const { includes, hourlyRate } = offerFormSchema.shape
export const ownOfferSchema = z.object({ price: wholeNumber(PRICE_RANGE), includes, hourlyRate })

export type OwnOfferForm = UseFormReturn<z.input<typeof ownOfferSchema>, unknown, z.output<typeof ownOfferSchema>>

/** The form lives outside its dialog, so that a typed price is still there when the dialog opens again. */
export const useOfferForm = (latest: Offer | undefined, terms: PriceTerms): OwnOfferForm =>
  useSchemaForm(ownOfferSchema, {
    values: {
      price: String(latest?.price ?? ''),
      includes: terms.includes,
      hourlyRate: String(terms.hourlyRate ?? ''),
    },
  })
