import type { ReactElement } from 'react'
import { AccountLanguage } from './features/language/AccountLanguage'
import { Notifications } from './features/notifications/Notifications'
import { SafetyDialog } from './features/safety/SafetyDialog'
import { Tracking } from './features/tracking/Tracking'

/** What runs for as long as someone is signed in, whatever the screen. */
export function SignedInServices(): ReactElement {
  return (
    <>
      <AccountLanguage />
      <Tracking />
      <Notifications />
      <SafetyDialog />
    </>
  )
}
