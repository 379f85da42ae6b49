import Bell from 'lucide-react-native/icons/bell'
import BellOff from 'lucide-react-native/icons/bell-off'
import BellRing from 'lucide-react-native/icons/bell-ring'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from '../../../state/store'
import { Banner, Icon, Row, Stack } from '../../../ui'
import { browserPushState, turnOnBrowserPush } from './registerForPush'

/** Says whether this browser gets pushes, and turns them on. A phone shows nothing here. */
export function BrowserPushRow(): ReactElement | null {
  const { t } = useTranslation()
  const state = useStore(browserPushState)
  if (!state) return null
  return (
    <Row
      leading={state === 'on' ? <Icon as={BellRing} color="go" /> : <Icon as={BellOff} />}
      title={t('notifications.browser.title')}
      subtitle={t(`notifications.browser.state.${state}`)}
      onPress={state === 'notAsked' || state === 'failed' ? turnOnBrowserPush : undefined}
    />
  )
}

/** For a screen on which someone waits for news. It shows until the browser's question has been answered. */
export function BrowserPushOffer({ awaiting }: { awaiting: 'orders' | 'offers' }): ReactElement | null {
  const { t } = useTranslation()
  if (useStore(browserPushState) !== 'notAsked') return null
  return (
    <Stack pad>
      <Banner
        icon={Bell}
        message={t(`notifications.browser.offer.${awaiting}`)}
        action={{ label: t('notifications.browser.turnOn'), onPress: turnOnBrowserPush }}
      />
    </Stack>
  )
}
