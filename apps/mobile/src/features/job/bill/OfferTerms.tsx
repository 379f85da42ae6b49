import type { Offer } from '@cargo/domain'
import Check from 'lucide-react-native/icons/check'
import Clock from 'lucide-react-native/icons/clock'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../../i18n'
import { Icon, type IconShape, Stack, Text } from '../../../ui'

export type PriceTerms = Pick<Offer, 'includes' | 'hourlyRate'>
type Priced = PriceTerms & Pick<Offer, 'currency'>

/** What a price covers, null when nothing is listed, and what time beyond it costs. */
export function useTermsText(): (terms: Priced) => { included: string | null; extraTime: string } {
  const { t } = useTranslation()
  const format = useFormat()
  return ({ includes, hourlyRate, currency }) => {
    const list = includes.map((name) => t(`inclusion.${name}`).toLowerCase()).join(', ')
    return {
      included: list ? t('offers.includes', { list }) : null,
      extraTime:
        hourlyRate === null ? t('offers.noRate') : t('offers.rate', { rate: format.money(hourlyRate, currency) }),
    }
  }
}

function Term({ icon, text }: { icon: IconShape; text: string }): ReactElement {
  return (
    <Stack row gap="sm" style={{ alignItems: 'flex-start' }}>
      <Icon as={icon} size={18} color="inkMuted" />
      <Text variant="caption" style={{ flex: 1 }}>
        {text}
      </Text>
    </Stack>
  )
}

export function OfferTerms({ terms }: { terms: Priced }): ReactElement {
  const { included, extraTime } = useTermsText()(terms)
  return (
    <Stack style={{ gap: 2 }}>
      {included && <Term icon={Check} text={included} />}
      <Term icon={Clock} text={extraTime} />
    </Stack>
  )
}
