import LocateOff from 'lucide-react-native/icons/locate-off'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner } from '../../../ui'
import { isUsable, type LocationPurpose, useLocationAccess } from './locationAccess'
import { useLocationGate } from './useLocationGate'

/** Says why there is no position, and leads to the remedy. It draws nothing while location is usable. */
export function LocationNotice({ purpose }: { purpose: LocationPurpose }): ReactNode {
  const { t } = useTranslation()
  const access = useLocationAccess()
  const gate = useLocationGate(purpose)
  if (access === 'checking' || access === 'granted' || isUsable(access, purpose)) return null
  return (
    <>
      <Banner
        tone={purpose === 'provider' ? 'stop' : 'notice'}
        icon={LocateOff}
        title={t(`location.title.${access}`)}
        message={t(`location.loss.${purpose}`)}
        action={{ label: t('location.allow'), onPress: () => void gate.ensure() }}
      />
      {gate.prompt}
    </>
  )
}
