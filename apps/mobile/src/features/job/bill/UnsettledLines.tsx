import { type Unsettled, unsettledParts } from '@cargo/domain'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../../i18n'
import { type ColorName, Text } from '../../../ui'

/** "+₸36,000 to be confirmed", and the like. */
export function useUnsettledText(): (amounts: Unsettled, currency: string) => string[] {
  const { t } = useTranslation()
  const format = useFormat()
  return (amounts, currency) =>
    unsettledParts(amounts).map(({ state, amount }) => t(`price.${state}`, { amount: format.money(amount, currency) }))
}

interface UnsettledLinesProps {
  amounts: Unsettled
  currency: string
  color?: ColorName
}

/** The overtime that a total leaves out. It goes under every total. */
export function UnsettledLines({ amounts, currency, color }: UnsettledLinesProps): ReactElement | null {
  const lines = useUnsettledText()(amounts, currency)
  if (lines.length === 0) return null
  return (
    <Text variant="strong" color={color}>
      {lines.join('\n')}
    </Text>
  )
}
