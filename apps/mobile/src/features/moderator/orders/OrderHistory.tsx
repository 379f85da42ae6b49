import type { HistoryStep, Order, OrderDossier } from '@cargo/domain'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useFormat } from '../../../i18n'
import { makeStyles, Plate, Section, Stack, space, Text } from '../../../ui'
import { accountName } from '../accountName'

function Step({ step, order, isLast }: { step: HistoryStep; order: Order; isLast: boolean }): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const styles = useStyles()
  const { type, offer } = step
  const title =
    type === 'cancelled'
      ? t(`history.cancelledBy.${order.cancelledByRole ?? 'moderator'}`)
      : t(`moderation.order.steps.${type}`, { price: format.money(offer?.total ?? 0, order.currency) })
  // While the job runs, the reason for a call for help is in the page's banner.
  const note = offer
    ? accountName(offer.provider)
    : type === 'cancelled'
      ? order.cancelReason
      : type === 'help' && order.endedAt && order.helpReason
  return (
    <Stack row gap="md" role="listitem" style={styles.step}>
      <View style={styles.track}>
        <View style={[styles.dot, (type === 'help' || type === 'cancelled') && styles.alarm]} />
        {!isLast && <View style={styles.line} />}
      </View>
      <Stack grow style={!isLast && styles.spaced}>
        <Text variant="strong">{title}</Text>
        {note ? <Text variant="caption">{note}</Text> : null}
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
            key={`${step.type} ${step.at} ${step.offer?.provider.id}`}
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
