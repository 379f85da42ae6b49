import { type Order, type Turn, viewerTurns } from '@cargo/domain'
import ClipboardList from 'lucide-react-native/icons/clipboard-list'
import Pencil from 'lucide-react-native/icons/pencil'
import type { ComponentProps, ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Badge } from '../../../ui'

/** A badge for each matter in which it is the viewer's turn. */
export function TurnBadges({ order }: { order: Order }): ReactElement[] {
  const { t } = useTranslation()
  const badges: Record<Turn, ComponentProps<typeof Badge>> = {
    questions: { tone: 'notice', label: t('questions.unanswered', { count: order.unansweredCount }) },
    change: { icon: Pencil, label: t('amendments.needsAnswer') },
    shiftsToConfirm: { icon: ClipboardList, label: t('shifts.toConfirm') },
    shiftsToCorrect: { icon: ClipboardList, label: t('shifts.toCorrect') },
    code: { label: t('proof.code.replace') },
  }
  return viewerTurns(order).map((turn) => <Badge key={turn} tone="stop" {...badges[turn]} />)
}
