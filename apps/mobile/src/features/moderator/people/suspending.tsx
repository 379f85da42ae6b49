import { type Account, SUSPENSION_GROUNDS, type SuspensionGround } from '@cargo/domain'
import Ban from 'lucide-react-native/icons/ban'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useAction } from '../../../data'
import { showToast } from '../../../platform/toast/toast'
import { api } from '../../../session'
import { Button, type ButtonProps, confirm, Dialog, Section, Segmented, Text } from '../../../ui'
import { accountName } from '../accountName'

/** The grounds to choose from. A suspension that follows a report takes its ground from the report. */
const GROUNDS = SUSPENSION_GROUNDS.filter((ground) => ground !== 'report')

interface AccountButtonProps extends Pick<ButtonProps, 'style'> {
  account: Account
}

function SuspendDialog({ account, onClose }: { account: Account; onClose(): void }): ReactElement {
  const { t } = useTranslation()
  const [ground, setGround] = useState<SuspensionGround>()
  const suspend = useAction(async () => {
    await api.suspendUser({ params: { userId: account.id }, body: { ground } })
    showToast({ kind: 'done', title: t('moderation.verdict.suspend.done') })
    onClose()
  })
  const footer = (
    <Button
      variant="danger"
      label={t('moderation.verdict.suspend.confirm')}
      busy={suspend.busy}
      disabled={suspend.disabled || !ground}
      onPress={suspend.run}
    />
  )
  return (
    <Dialog title={t('moderation.verdict.suspend.title')} footer={footer} onClose={onClose}>
      <Text variant="strong">{accountName(account)}</Text>
      <Section title={t('moderation.person.ground')}>
        <Segmented
          label={t('moderation.person.ground')}
          value={ground}
          options={GROUNDS.map((value) => ({ value, label: t(`moderation.grounds.${value}`) }))}
          onChange={setGround}
        />
      </Section>
      <Text>{t('moderation.verdict.suspend.message')}</Text>
    </Dialog>
  )
}

export function SuspendButton({ account, style }: AccountButtonProps): ReactElement {
  const { t } = useTranslation()
  const [isAsking, setAsking] = useState(false)
  return (
    <>
      <Button
        compact
        variant="danger"
        icon={Ban}
        label={t('moderation.verdict.suspend.action')}
        style={style}
        onPress={() => setAsking(true)}
      />
      {isAsking && <SuspendDialog account={account} onClose={() => setAsking(false)} />}
    </>
  )
}

export function RestoreButton({ account, style }: AccountButtonProps): ReactElement {
  const { t } = useTranslation()
  const name = accountName(account)
  const restore = useAction(() => api.liftSuspension({ params: { userId: account.id } }))

  async function askToRestore(): Promise<void> {
    const confirmed = await confirm({
      title: t('moderation.suspensions.title'),
      message: t('moderation.suspensions.message', { name }),
      confirmLabel: t('moderation.suspensions.confirm'),
    })
    if (confirmed && (await restore.run())) showToast({ kind: 'done', title: t('moderation.suspensions.done') })
  }

  return (
    <Button
      compact
      variant="secondary"
      label={t('moderation.suspensions.restore')}
      accessibilityLabel={t('moderation.suspensions.restoreNamed', { name })}
      style={style}
      busy={restore.busy}
      disabled={restore.disabled}
      onPress={askToRestore}
    />
  )
}
