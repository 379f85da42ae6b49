import type { ReactElement, ReactNode } from 'react'
import { Modal } from 'react-native'
import { AboveKeyboard } from '../../ui'

interface PickerModalProps {
  title: string
  onBack(): void
  children: ReactNode
}

/** One window for all of a picker's pages: iOS drops a modal that opens while another closes. */
export function PickerModal({ title, onBack, children }: PickerModalProps): ReactElement {
  return (
    <Modal aria-label={title} statusBarTranslucent navigationBarTranslucent onRequestClose={onBack}>
      <AboveKeyboard>{children}</AboveKeyboard>
    </Modal>
  )
}
