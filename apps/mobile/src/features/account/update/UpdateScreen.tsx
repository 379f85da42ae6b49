import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform } from 'react-native'
import { useAction } from '../../../data'
import { api, appVersion, outdated } from '../../../session'
import { Button, EmptyState, Screen, Text } from '../../../ui'
import { visit } from '../publicPages'

/** Asks the server again, since an operator who raised the minimum version too early may lower it. */
async function checkAgain(): Promise<void> {
  await api.getConfig()
  outdated.set(false)
}

/** Takes the place of the whole app once the server has refused its version. */
export function UpdateScreen(): ReactElement {
  const { t } = useTranslation()
  const check = useAction(checkAgain)
  const storeUrl = Platform.select({
    ios: process.env.EXPO_PUBLIC_APP_STORE_URL,
    android: process.env.EXPO_PUBLIC_PLAY_STORE_URL,
  })
  const footer = (
    <>
      {storeUrl ? <Button label={t('update.open')} onPress={() => visit(storeUrl)} /> : null}
      <Button
        variant={storeUrl ? 'quiet' : 'secondary'}
        label={t('common.retry')}
        busy={check.busy}
        onPress={check.run}
      />
    </>
  )
  return (
    <Screen title={t('common.appName')} footer={footer}>
      <EmptyState icon={CircleArrowUp} title={t('update.title')} message={t('update.message')}>
        {appVersion && (
          <Text variant="caption" color="inkMuted">
            {t('update.version', { version: appVersion })}
          </Text>
        )}
      </EmptyState>
    </Screen>
  )
}
