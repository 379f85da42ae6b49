import type { ProviderProfile } from '@cargo/domain'
import { useIsFocused } from '@react-navigation/native'
import { type ReactElement, useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { drafts } from '../../../data'
import { useAppNavigation } from '../../../navigation/routes'
import { Banner, Stack } from '../../../ui'
import { APPLICATION_DRAFT } from '../../shared/documents/applicationDraft'
import { hasUnsentChanges } from './application'

/** Reminds a provider of an edit that they left without sending. */
export function UnsentChanges({ profile }: { profile: ProviderProfile }): ReactElement | null {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  // The draft changes only while its form covers this screen, so coming back reads it again.
  const isInView = useIsFocused()
  // A send whose reply was lost leaves a draft of what is now saved.
  useEffect(() => {
    if (!hasUnsentChanges(profile)) drafts.remove(APPLICATION_DRAFT)
  }, [profile.revision])
  if (!isInView || !hasUnsentChanges(profile)) return null
  return (
    <Stack pad>
      <Banner
        title={t('verification.unsent.title')}
        action={{ label: t('verification.unsent.action'), onPress: () => navigation.navigate('Verification') }}
      />
    </Stack>
  )
}
