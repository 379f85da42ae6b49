import { lapsesOffline } from '@cargo/domain'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../../i18n'
import { confirm } from '../../../ui'
import { fetchStandingOffers } from '../../job/orders/standingOffers'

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
