import type { ReactElement } from 'react'
import { AccountLanguage } from '../features/account/language/AccountLanguage'
import { Notifications } from '../features/account/notifications/Notifications'
import { SafetyDialog } from '../features/job/safety/SafetyDialog'
import { PositionReporting } from '../features/provider/positionReporting/PositionReporting'
import { InterruptedPick } from '../features/shared/uploads/interruptedPick'

/** What runs for as long as someone is signed in, whatever the screen. */
export function SignedInServices(): ReactElement {
  return (
    <>
      <AccountLanguage />
      <PositionReporting />
      <InterruptedPick />
      <Notifications />
      <SafetyDialog />
    </>
  )
}
