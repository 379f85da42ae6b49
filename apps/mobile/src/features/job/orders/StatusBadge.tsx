import { type OrderStatus, statusWord } from '@cargo/domain'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Badge, type Tone } from '../../../ui'

const TONES: Record<OrderStatus, Tone> = {
  open: 'notice',
  assigned: 'signal',
  enRoute: 'signal',
  loading: 'signal',
  inTransit: 'signal',
  completed: 'go',
  cancelled: 'stop',
  expired: 'neutral',
}

export function StatusBadge({ order }: { order: Parameters<typeof statusWord>[0] }): ReactElement {
  const { t } = useTranslation()
  return <Badge tone={TONES[order.status]} label={t(`status.${statusWord(order)}`)} />
}
