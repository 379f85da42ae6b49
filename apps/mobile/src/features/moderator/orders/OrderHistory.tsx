import type { HistoryStep, Order, OrderDossier } from '@cargo/domain'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { type Format, i18n, useFormat } from '../../../i18n'
import { makeStyles, Plate, Section, Stack, space, Text } from '../../../ui'
import { accountName } from '../accountName'

const ALARMS: HistoryStep['type'][] = ['help', 'suspended', 'cancelled']

function titleOf({ type, offer, side, moderator }: HistoryStep, order: Order, format: Format): string {
  if (type === 'cancelled') return i18n.t(`history.cancelledBy.${order.cancelledByRole ?? 'moderator'}`)
  if (type === 'completed' && moderator) return i18n.t('history.completedByModerator')
  if (type === 'help' || type === 'suspended') return i18n.t(`moderation.order.steps.${type}.${side ?? 'client'}`)
  return i18n.t(`moderation.order.steps.${type}`, { price: format.money(offer?.total ?? 0, order.currency) })
}

function reasonOf({ type, side }: HistoryStep, order: Order): string | null | undefined {
  if (type === 'help') return order.helpCalls.find((call) => call.side === side)?.reason
  return type === 'cancelled' ? order.cancelReason : null
}

function Step({ step, order, isLast }: { step: HistoryStep; order: Order; isLast: boolean }): ReactElement {
  const format = useFormat()
  const styles = useStyles()
  const person = step.offer?.provider ?? step.moderator
  // While the job runs, the reason for a call for help is in the page's banner.
  const reason = order.endedAt && reasonOf(step, order)
  return (
    <Stack row gap="md" role="listitem" style={styles.step}>
      <View style={styles.track}>
        <View style={[styles.dot, ALARMS.includes(step.type) && styles.alarm]} />
        {!isLast && <View style={styles.line} />}
      </View>
      <Stack grow style={!isLast && styles.spaced}>
        <Text variant="strong">{titleOf(step, order, format)}</Text>
        {person && <Text variant="caption">{accountName(person)}</Text>}
        {reason ? <Text variant="caption">{reason}</Text> : null}
        <Text variant="caption" color="inkMuted">
          {format.dateTime(step.at, order.timeZone)}
        </Text>
      </Stack>
    </Stack>
  )
}

export function OrderHistory({ dossier: { order, history } }: { dossier: OrderDossier }): ReactElement {
  const { t } = useTranslation()
  return (
    <Section title={t('moderation.order.history')}>
      <Plate role="list" style={{ gap: 0 }}>
        {history.map((step) => (
          <Step
            key={`${step.type} ${step.at} ${step.offer?.provider.id ?? step.side}`}
            step={step}
            order={order}
            isLast={step === history.at(-1)}
          />
        ))}
      </Plate>
    </Section>
  )
}

const useStyles = makeStyles((colors) => ({
  step: { alignItems: 'stretch' },
  spaced: { paddingBottom: space.md },
  track: { alignItems: 'center', top: 6 },
  dot: { width: 10, height: 10, backgroundColor: colors.ink },
  alarm: { backgroundColor: colors.stop },
  line: { flex: 1, width: 2, backgroundColor: colors.rule },
}))
