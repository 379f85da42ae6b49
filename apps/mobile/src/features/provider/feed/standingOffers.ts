import { type FeedOrder, LIMITS, lapsesOffline } from '@cargo/domain'
import { useTranslation } from 'react-i18next'
import type { Resource } from '../../../data'
import { useFormat } from '../../../i18n'
import { api } from '../../../session'
import { confirm } from '../../../ui'

async function fetchStandingOffers(cursor?: string): Promise<FeedOrder[]> {
  const { items, next } = await api.listStandingOffers({ query: { cursor, limit: LIMITS.pageSize } })
  return next ? [...items, ...(await fetchStandingOffers(next))] : items
}

/** Every order on which the provider's offer can be accepted, whether they are online or not. */
export const standingOffersResource: Resource<FeedOrder[]> = {
  key: ['standingOffers'],
  fetch: () => fetchStandingOffers(),
  refreshOn: 'anyChange',
  keep: true,
}

/** Asks before going offline, if that withdraws offers, and names each as the server has it now. */
export function useMayGoOffline(): () => Promise<boolean> {
  const { t } = useTranslation()
  const format = useFormat()
  return async () => {
    const lines = (await fetchStandingOffers())
      .filter(lapsesOffline)
      .flatMap(({ myOffer, pickup }) =>
        myOffer ? `${format.money(myOffer.total, myOffer.currency)} · ${pickup.address}` : [],
      )
    if (lines.length === 0) return true
    const message = [t('feed.leave.message', { count: lines.length }), ...lines].join('\n\n')
    return confirm({ title: t('feed.leave.title'), message, confirmLabel: t('feed.leave.confirm'), danger: true })
  }
}
