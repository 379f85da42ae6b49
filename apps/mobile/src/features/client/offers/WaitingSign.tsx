import { type Order, SECOND } from '@cargo/domain'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../../i18n'
import { Banner, HazardStripe, Rule, Stack, space, Text, useNow, useTheme } from '../../../ui'
import { NoRoadNotice } from '../../shared/places/NoRoadNotice'

function Stopwatch({ since }: { since: string }): ReactElement {
  const { t } = useTranslation()
  const time = useFormat().stopwatch(useNow(SECOND) - Date.parse(since))
  return (
    <Text variant="figure" role="timer" aria-label={t('offers.waited', { time })}>
      {time}
    </Text>
  )
}

/** How long the order has been out, and who has heard of it. */
export function WaitingSign({ order, offerCount }: { order: Order; offerCount: number }): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const { colors } = useTheme()
  const isUnheard = order.alertedCount === 0 && offerCount === 0
  const expiry = { time: format.dateTime(order.expiresAt, order.timeZone) }
  return (
    <Stack style={{ backgroundColor: colors.surface }}>
      <HazardStripe />
      <Stack gap="sm" style={{ paddingHorizontal: space.lg, paddingVertical: space.sm }}>
        <Stack row gap="md" spread>
          <Stack grow>
            <Text variant="title" heading aria-live="polite">
              {offerCount === 0 ? t('offers.waiting') : t('offers.count', { count: offerCount })}
            </Text>
            {order.alertedCount > 0 && (
              <Text variant="caption">{t('offers.alerted', { count: order.alertedCount })}</Text>
            )}
          </Stack>
          <Stopwatch since={order.createdAt} />
        </Stack>
        <NoRoadNotice trip={order} />
        {isUnheard && <Banner title={t('offers.nobodyAlerted')} message={t('offers.nobodyAlertedHint')} />}
        {offerCount === 0 && (
          <Text variant="caption" color="inkMuted">
            {t('offers.openUntil', expiry)}
          </Text>
        )}
      </Stack>
      <Rule />
    </Stack>
  )
}
