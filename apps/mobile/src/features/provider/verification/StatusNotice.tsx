import type { ProviderProfile } from '@cargo/domain'
import Hourglass from 'lucide-react-native/icons/hourglass'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner } from '../../../ui'

const LOOKS = {
  draft: { tone: 'neutral' },
  pending: { tone: 'notice', icon: Hourglass },
  approved: { tone: 'go' },
  rejected: { tone: 'stop' },
} as const

export function StatusNotice({ profile }: { profile: ProviderProfile | null }): ReactElement {
  const { t } = useTranslation()
  const status = profile?.status ?? 'draft'
  const message =
    status === 'rejected'
      ? t('verification.reason', { reason: profile?.rejectReason ?? '' })
      : t(`verification.notice.${status}`)
  return <Banner {...LOOKS[status]} title={t(`verification.status.${status}`)} message={message} />
}
