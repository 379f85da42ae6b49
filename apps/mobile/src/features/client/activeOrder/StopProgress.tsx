import type { Order } from '@cargo/domain'
import Check from 'lucide-react-native/icons/check'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Badge, Stack, Text } from '../../../ui'

/** How many stops are ticked off, at a glance. The order's summary has their addresses and times. */
export function StopProgress({ order: { status, stops } }: { order: Order }): ReactElement | null {
  const { t } = useTranslation()
  if (status !== 'inTransit' || stops.length === 0) return null
  const done = stops.filter(({ doneAt }) => doneAt !== null).length
  const numbers = stops.map((_, index) => index + 1)
  return (
    <Stack row wrap spread gap="sm">
      <Text variant="strong" aria-live="polite">
        {t('activeOrder.stopsDone', { done, stops: stops.length })}
      </Text>
      <Stack row gap="xs" aria-hidden>
        {numbers.map((number) => (
          <Badge
            key={number}
            label={String(number)}
            icon={number <= done ? Check : undefined}
            tone={number <= done ? 'go' : number === done + 1 ? 'signal' : 'neutral'}
          />
        ))}
      </Stack>
    </Stack>
  )
}
