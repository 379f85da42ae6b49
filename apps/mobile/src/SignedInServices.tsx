import type { ReactElement } from 'react'

/** What runs for as long as someone is signed in, whatever the screen. */
export function SignedInServices(): ReactElement {
  return <></>
}
