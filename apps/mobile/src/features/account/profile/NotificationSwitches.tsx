import type { NotificationSettings, User } from '@cargo/domain'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useAction } from '../../../data'
import { updateUser } from '../../../session'
import { Section, SwitchRow } from '../../../ui'
import { BrowserPushRow } from '../notifications/BrowserPush'

type Setting = keyof NotificationSettings

/** The switch moves at once, and moves back if the save fails. */
function SettingSwitch({ setting, saved }: { setting: Setting; saved: boolean }): ReactElement {
  const { t } = useTranslation()
  const [wanted, setWanted] = useState(saved)
  const save = useAction((value: boolean) => {
    setWanted(value)
    return updateUser({ notifications: { [setting]: value } })
  })
  return (
    <SwitchRow
      label={t(`profile.notifications.${setting}`)}
      value={save.busy ? wanted : saved}
      disabled={save.disabled}
      onChange={save.run}
    />
  )
}

export function NotificationSwitches({ user }: { user: User }): ReactElement {
  const { t } = useTranslation()
  const shared: Setting[] = ['offers', 'statuses', 'chat']
  const settings: Setting[] = user.roles.includes('provider') ? ['newOrders', ...shared] : shared
  return (
    <Section rows title={t('profile.notifications.title')}>
      <BrowserPushRow />
      {settings.map((setting) => (
        <SettingSwitch key={setting} setting={setting} saved={user.notifications[setting]} />
      ))}
    </Section>
  )
}
