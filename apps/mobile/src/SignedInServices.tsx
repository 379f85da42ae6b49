import type { ReactElement } from 'react'
import { Notifications } from './features/notifications/Notifications'
import { Tracking } from './features/tracking/Tracking'

/** What runs for as long as someone is signed in, whatever the screen. */
export function SignedInServices(): ReactElement {
  return (
    <>
      <Tracking />
      <Notifications />
    </>
  )
}
