import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { IconButton } from '../../../ui'
import { openTarget, type SafetyTarget } from './target'

interface MoreButtonProps {
  target: SafetyTarget | null
  inHeader?: boolean
  /** Tells this button from the others in a list, for a screen reader. */
  label?: string
}

/** The one way in to reporting and blocking. */
export function MoreButton({ target, inHeader, label }: MoreButtonProps): ReactElement | null {
  const { t } = useTranslation()
  if (!target) return null
  return (
    <IconButton
      icon={EllipsisVertical}
      variant={inHeader ? 'bar' : 'muted'}
      label={label ?? t('safety.more')}
      onPress={() => openTarget.set(target)}
    />
  )
}
