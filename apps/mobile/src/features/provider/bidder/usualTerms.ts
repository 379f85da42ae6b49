import type { Order } from '@cargo/domain'
import { drafts } from '../../../data'
import type { PriceTerms } from '../../job/bill/OfferTerms'

/** Terms are kept for each kind and currency, since inclusions differ by kind and rates by currency. */
const nameFor = ({ vehicleKind, currency }: Order): string => `offerTerms.${vehicleKind}.${currency}`

/** The inclusions and hourly rate of the provider's last offer from this device. */
export const usualTerms = {
  read: (order: Order): PriceTerms => drafts.read<PriceTerms>(nameFor(order)) ?? { includes: [], hourlyRate: null },
  keep: (order: Order, { includes, hourlyRate }: PriceTerms): void =>
    drafts.write(nameFor(order), { includes, hourlyRate }),
}
