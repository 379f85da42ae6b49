import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useCached, useOnline } from '../../../data'
import { openRoute } from '../../../navigation/open'
import { useUser } from '../../../session'
import { HazardStripe, Row } from '../../../ui'
import { isUsable, useLocationAccess } from '../../shared/location/locationAccess'
import { dutyResource } from './duty'

/** For someone in another role whose position is still being sent. It leads to Work, where they can go offline. */
export function StillOnDuty(): ReactElement | null {
  const { t } = useTranslation()
  const { data: duty } = useCached(useUser().roles.includes('provider') ? dutyResource : null)
  const isConnected = useOnline()
  const isSending = isUsable(useLocationAccess(), 'provider') && isConnected
  if (!duty?.isOn) return null
  return (
    <>
      <HazardStripe />
      <Row
        title={t(duty.job && !duty.job.offShift ? 'sharing.onJob' : 'sharing.online')}
        subtitle={isSending ? t('sharing.tracked') : undefined}
        disabled={!isConnected}
        onPress={() => void openRoute('provider', 'Tabs', { screen: 'Work' })}
      />
    </>
  )
}
