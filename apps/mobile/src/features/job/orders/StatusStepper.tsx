import { jobSteps, nextStatus, type Order, type OrderStatus, statusWord } from '@cargo/domain'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { makeStyles, Stack, Text } from '../../../ui'

/** Names only this step and the next: five labels in a row would not fit a small phone, or a longer language. */
export function StatusStepper({ order }: { order: Order }): ReactElement {
  const styles = useStyles()
  const { t } = useTranslation()
  const steps = jobSteps(order)
  const reached = steps.indexOf(order.status)
  const next = nextStatus(order)
  const wordFor = (status: OrderStatus): string => t(`status.${statusWord({ ...order, status })}`)
  return (
    <Stack
      gap="sm"
      accessible
      role="progressbar"
      aria-label={t('orders.progress')}
      aria-live="polite"
      aria-valuemin={0}
      aria-valuemax={steps.length}
      aria-valuenow={reached + 1}
      aria-valuetext={wordFor(order.status)}
    >
      <Stack row wrap spread gap="xs">
        <Text variant="title">{wordFor(order.status)}</Text>
        {next && (
          <Text variant="caption" color="inkMuted">
            {t('orders.next', { status: wordFor(next) })}
          </Text>
        )}
      </Stack>
      <Stack row gap="xs">
        {steps.map((step, index) => (
          <View key={step} style={[styles.step, index < reached && styles.done, index === reached && styles.current]} />
        ))}
      </Stack>
    </Stack>
  )
}

const useStyles = makeStyles((colors) => ({
  step: { flex: 1, height: 12, borderWidth: 1, borderColor: colors.outline, backgroundColor: colors.sunken },
  done: { borderColor: colors.ink, backgroundColor: colors.ink },
  current: { borderWidth: 2, borderColor: colors.ink, backgroundColor: colors.signal },
}))
