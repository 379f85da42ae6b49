import type { AmendmentStatus, Order } from '@cargo/domain'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../../i18n'
import { Badge, Plate, Section, Stack, Text, type Tone } from '../../../ui'
import { AmendmentTerms } from './AmendmentTerms'
import { useAmendments } from './useAmendments'

const TONES: Partial<Record<AmendmentStatus, Tone>> = { accepted: 'go', refused: 'stop' }

export function ChangeHistory({ order }: { order: Order }): ReactElement | null {
  const { t } = useTranslation()
  const format = useFormat()
  const decided = useAmendments(order).flatMap((amendment) =>
    amendment.status === 'pending' ? [] : [{ ...amendment, status: amendment.status }],
  )
  if (decided.length === 0) return null
  return (
    <Section title={t('amendments.history')}>
      {decided.map((amendment) => (
        <Plate key={amendment.id} gap="sm">
          <Stack row wrap spread gap="xs">
            <Badge tone={TONES[amendment.status]} label={t(`amendments.status.${amendment.status}`)} />
            <Text variant="caption" color="inkMuted">
              {format.dateTime(amendment.decidedAt ?? amendment.createdAt, order.timeZone)}
            </Text>
          </Stack>
          <AmendmentTerms order={order} amendment={amendment} />
          <Text variant="caption" color="inkMuted">
            {t(`amendments.by.${amendment.proposedBy === order.viewer ? 'you' : amendment.proposedBy}`)}
          </Text>
        </Plate>
      ))}
    </Section>
  )
}
