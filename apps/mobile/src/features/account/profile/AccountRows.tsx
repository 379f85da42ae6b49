import { hasCode } from '@cargo/client'
import { lapsesOffline } from '@cargo/domain'
import LogOut from 'lucide-react-native/icons/log-out'
import Trash from 'lucide-react-native/icons/trash'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { readCached, useAction } from '../../../data'
import { countUnsent } from '../../../data/Outbox'
import { showToast } from '../../../platform/toast/toast'
import { deleteAccount, signOut } from '../../../session'
import { confirm, Dialog, Icon, Row, Section, Text } from '../../../ui'
import { standingOffersResource } from '../../job/orders/standingOffers'

export function AccountRows(): ReactElement {
  const { t } = useTranslation()
  const [blockedBy, setBlockedBy] = useState<string | null>(null)
  const erase = useAction(deleteAccount, {
    onError(error) {
      const blocked = hasCode(error, 'has_active_order')
      if (blocked) setBlockedBy(error.message)
      return blocked
    },
  })

  async function askToSignOut(): Promise<void> {
    const { title, message, action } = t('profile.signOut', { returnObjects: true })
    const total = countUnsent()
    const warning = total > 0 && {
      message: t('uploads.signOut.message', { total }),
      confirmLabel: t('uploads.signOut.confirm'),
      danger: true,
    }
    const question = { title, message, confirmLabel: action, ...warning }
    const offers = readCached(standingOffersResource)?.some(lapsesOffline) ? `\n\n${t('profile.signOut.offers')}` : ''
    if (await confirm({ ...question, message: question.message + offers })) await signOut()
  }

  async function askToDelete(): Promise<void> {
    const { title, message, confirm: confirmLabel, done } = t('profile.delete', { returnObjects: true })
    if (!(await confirm({ title, message, confirmLabel, danger: true }))) return
    if (await erase.run()) showToast({ kind: 'done', title: done })
  }

  return (
    <Section rows title={t('profile.account')}>
      <Row title={t('profile.signOut.action')} leading={<Icon as={LogOut} />} trailing={null} onPress={askToSignOut} />
      <Row
        title={t('profile.delete.action')}
        color="stop"
        leading={<Icon as={Trash} color={erase.disabled ? 'inkMuted' : 'stop'} />}
        trailing={null}
        disabled={erase.disabled || erase.busy}
        onPress={askToDelete}
      />
      {blockedBy ? (
        <Dialog title={t('profile.delete.blocked')} onClose={() => setBlockedBy(null)}>
          <Text>{blockedBy}</Text>
        </Dialog>
      ) : null}
    </Section>
  )
}
