import { formatPhone } from '@cargo/domain'
import UserX from 'lucide-react-native/icons/user-x'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button, EmptyState, Screen } from '../../../ui'
import { openPublicPage, useHasContact } from '../publicPages'

/** For someone who proved that a suspended number is theirs. They can still appeal, or have their data erased. */
export function SuspendedScreen({ phone, onBack }: { phone: string; onBack(): void }): ReactElement {
  const { t } = useTranslation()
  const hasContact = useHasContact()
  const footer = (
    <>
      {hasContact && <Button label={t('safety.suspended.contact')} onPress={() => openPublicPage('contact')} />}
      <Button variant="quiet" label={t('profile.delete.action')} onPress={() => openPublicPage('delete-account')} />
    </>
  )
  return (
    <Screen title={formatPhone(phone)} onBack={onBack} footer={footer}>
      <EmptyState icon={UserX} title={t('safety.suspended.title')} message={t('safety.suspended.message')} />
    </Screen>
  )
}
