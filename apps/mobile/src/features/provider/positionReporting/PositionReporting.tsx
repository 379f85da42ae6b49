import { useEffect } from 'react'
import { AppState } from 'react-native'
import { useCached } from '../../../data'
import { useLanguage } from '../../../i18n'
import { realtime, useUser } from '../../../session'
import { useDemoDrive } from '../../shared/location/demo/useDemoDrive'
import { isUsable, useAccessChecks, useLocationAccess } from '../../shared/location/locationAccess'
import { dutyResource } from './duty'
import { sendWaitingPings, startReporting, stopReporting } from './reporting'

/** Reports the position for as long as the server says that the provider is on duty. */
export function PositionReporting(): null {
  const isProvider = useUser().roles.includes('provider')
  const { data: duty } = useCached(isProvider ? dutyResource : null)
  const access = useLocationAccess()
  const isKnown = duty !== undefined && access !== 'checking'
  const isWanted = duty?.isOn === true && isUsable(access, 'provider')
  const language = useLanguage()
  useAccessChecks()
  useDemoDrive(duty?.job)

  // Starting again also puts Android's notification into the new language.
  useEffect(() => {
    if (!isKnown) return
    if (!isWanted) return void stopReporting()
    void startReporting()
    // Android refuses a start in the background, and may have ended the service meanwhile.
    const returns = AppState.addEventListener('change', (state) => state === 'active' && void startReporting())
    const stopListening = realtime.onConnectionChange((isConnected) => isConnected && void sendWaitingPings())
    return () => {
      returns.remove()
      stopListening()
    }
  }, [isKnown, isWanted, language])

  return null
}
