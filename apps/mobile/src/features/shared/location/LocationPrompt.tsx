import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform } from 'react-native'
import { Button, Dialog, Text } from '../../../ui'
import { checkAccess, type LocationPurpose, locationSource } from './locationAccess'

export type Obstacle = 'notAsked' | 'denied' | 'approximate' | 'switchedOff' | 'noFix'

interface Props {
  obstacle: Obstacle
  purpose: LocationPurpose
  onAsk(): void
  onClose(): void
}

/** Says why the app wants the position before the system asks, and what to do after a refusal. */
export function LocationPrompt({ obstacle, purpose, onAsk, onClose }: Props): ReactElement {
  const { t } = useTranslation()
  const { openSettings } = locationSource()

  function remedy(): { text: string; label: string; onPress(): void } {
    if (obstacle === 'notAsked') return { text: '', label: t('location.continue'), onPress: onAsk }
    if (obstacle === 'noFix') return { text: t('location.remedy.noFix'), label: t('common.close'), onPress: onClose }
    if (!openSettings) return { text: t('location.remedy.browser'), label: t('location.checkAgain'), onPress: onAsk }
    return {
      text: t(`location.remedy.${obstacle}`),
      label: t('location.openSettings'),
      onPress: () => void openSettings(obstacle).catch(checkAccess),
    }
  }

  const { text, label, onPress } = remedy()
  const reason = purpose === 'provider' && Platform.OS === 'web' ? 'providerInBrowser' : purpose
  const isAboutAccess = obstacle !== 'noFix'
  return (
    <Dialog
      title={t(`location.title.${obstacle}`)}
      onClose={onClose}
      footer={
        <>
          <Button label={label} onPress={onPress} />
          {isAboutAccess && <Button variant="quiet" label={t('location.notNow')} onPress={onClose} />}
        </>
      }
    >
      {isAboutAccess && <Text>{t(`location.why.${reason}`)}</Text>}
      {obstacle === 'notAsked' && purpose === 'provider' && <Text color="inkMuted">{t('location.whoSees')}</Text>}
      {text !== '' && <Text variant="strong">{text}</Text>}
    </Dialog>
  )
}
