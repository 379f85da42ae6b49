import LocateOff from 'lucide-react-native/icons/locate-off'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner } from '../../../ui'
import { LocationNotice } from '../../shared/location/LocationNotice'
import { useVehiclePosition } from './useVehiclePosition'

/** Warns an online provider who has no position, for want of access or of a fix. */
export function PositionNotice(): ReactElement {
  const { t } = useTranslation()
  const { access, position, isLocating } = useVehiclePosition()
  if (access !== 'granted' || position || isLocating) return <LocationNotice purpose="provider" />
  return <Banner tone="stop" icon={LocateOff} title={t('location.title.noFix')} message={t('feed.noFix')} />
}
