import type { Offer } from '@cargo/domain'
import ShieldAlert from 'lucide-react-native/icons/shield-alert'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Icon, Stack, Text } from '../../../ui'

/** Below this share of "yes", the score is a warning. */
const RELIABLE = 0.8

export function PriceVerdict({ isKept, text }: { isKept: boolean; text: string }): ReactElement {
  const color = isKept ? 'go' : 'stop'
  return (
    <Stack row gap="sm" style={{ alignItems: 'flex-start' }}>
      <Icon as={isKept ? ShieldCheck : ShieldAlert} size={18} color={color} />
      <Text variant="caption" color={color} style={{ flex: 1, fontWeight: '600' }}>
        {text}
      </Text>
    </Stack>
  )
}

/** Shows counts, since a percentage would make a single answer look like a track record. */
export function PriceKept({ score }: { score: Offer['provider']['priceKept'] }): ReactElement | null {
  const { t } = useTranslation()
  if (score.answers === 0) return null
  return <PriceVerdict isKept={score.yes / score.answers >= RELIABLE} text={t('offers.priceKept', score)} />
}
