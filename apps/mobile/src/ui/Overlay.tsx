import { type ReactElement, type ReactNode, useLayoutEffect } from 'react'
import { Modal } from 'react-native'
import { useBrowserBack } from '../platform/back/useBrowserBack'
import { AboveKeyboard } from './Insets'
import { raiseTapShield, TapShield } from './TapShield'
import { PinnedText } from './textScale'

interface OverlayProps {
  title: string | undefined
  transparent?: boolean
  /** Android's Back, the browser's, and Escape. */
  onBack(): void
  children: ReactNode
}

/** A window over the screen. Keep all the pages of a task in one: iOS drops a modal that opens while another closes. */
export function Overlay({ title, transparent, onBack, children }: OverlayProps): ReactElement {
  useBrowserBack(onBack)
  // A new title is a new page under the finger.
  useLayoutEffect(() => {
    raiseTapShield()
    return raiseTapShield
  }, [title])
  return (
    <Modal
      aria-label={title}
      transparent={transparent}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onBack}
    >
      <AboveKeyboard>
        <PinnedText off>{children}</PinnedText>
      </AboveKeyboard>
      <TapShield />
    </Modal>
  )
}
