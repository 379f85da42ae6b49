import { type Amendment, changeAnswers, type Order, totalAfter } from '@cargo/domain'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { revalidate, useAction } from '../../../data'
import { useFormat } from '../../../i18n'
import { api } from '../../../session'
import { Button, confirm, Plate, Stack, Text, useTheme } from '../../../ui'
import { AmendmentTerms } from './AmendmentTerms'
import { amendmentsResource, useAmendments } from './useAmendments'

function Answers({ order, amendment }: { order: Order; amendment: Amendment }): ReactElement | null {
  const { t } = useTranslation()
  const format = useFormat()
  const { id, price, scheduledAt } = amendment

  function isAgreed(): Promise<boolean> {
    const total = format.money(totalAfter(order, { price }), order.currency)
    return confirm({
      title: t('amendments.agreeing.title'),
      message: scheduledAt
        ? t('amendments.agreeing.time', { total, time: format.dateTime(scheduledAt, order.timeZone) })
        : t('amendments.agreeing.price', { total }),
      confirmLabel: t('amendments.agreeing.confirm'),
      cancelLabel: t('common.back'),
    })
  }
  const answer = useAction(async (way: 'accept' | 'refuse' | 'withdraw') => {
    if (way === 'accept' && !(await isAgreed())) return
    await api[`${way}Amendment`]({ params: { id } })
    await revalidate(amendmentsResource(order))
  })
  const ways = changeAnswers({ viewer: order.viewer, amendmentFrom: amendment.proposedBy })
  if (ways.length === 0) return null
  return (
    <Stack row gap="sm">
      {ways.map((way) => (
        <Button
          key={way}
          grow
          compact
          variant="secondary"
          label={t(`amendments.${way}`)}
          disabled={answer.disabled || answer.busy}
          onPress={() => answer.run(way)}
        />
      ))}
    </Stack>
  )
}

/** The proposal that waits for an answer, from either side. Agreeing and refusing look alike on purpose. */
export function PendingChange({ order }: { order: Order }): ReactElement | null {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const amendment = useAmendments(order).find(({ status }) => status === 'pending')
  if (!amendment) return null
  const title = t(`amendments.pending.${amendment.proposedBy === order.viewer ? 'you' : amendment.proposedBy}`)
  return (
    <Plate gap="sm" role="group" aria-label={title} style={{ backgroundColor: colors.noticeSoft }}>
      <Text variant="strong" heading aria-live="polite">
        {title}
      </Text>
      <AmendmentTerms order={order} amendment={amendment} />
      <Answers order={order} amendment={amendment} />
    </Plate>
  )
}
