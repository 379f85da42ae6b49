import { type ReactElement, type ReactNode, useEffect, useMemo, useState } from 'react'
import { Keyboard, KeyboardAvoidingView, Platform } from 'react-native'
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context'

interface CoveredEdgesProps {
  top?: boolean
  bottom?: boolean
  children: ReactNode
}

/** Tells its children that a banner, the tab bar or the keyboard already keeps them off an edge of the phone. */
export function CoveredEdges({ top, bottom, children }: CoveredEdgesProps): ReactElement {
  const insets = useSafeAreaInsets()
  const left = useMemo(
    () => ({ ...insets, top: top ? 0 : insets.top, bottom: bottom ? 0 : insets.bottom }),
    [insets, top, bottom],
  )
  return <SafeAreaInsetsContext value={left}>{children}</SafeAreaInsetsContext>
}

export function useKeyboardShown(): boolean {
  const [isShown, setShown] = useState(false)
  useEffect(() => {
    const ios = Platform.OS === 'ios'
    const shown = Keyboard.addListener(ios ? 'keyboardWillShow' : 'keyboardDidShow', () => setShown(true))
    const hidden = Keyboard.addListener(ios ? 'keyboardWillHide' : 'keyboardDidHide', () => setShown(false))
    return () => {
      shown.remove()
      hidden.remove()
    }
  }, [])
  return isShown
}

/** Wraps the whole window, dialogs included, and ends it where the keyboard starts. */
export function AboveKeyboard({ children }: { children: ReactNode }): ReactElement {
  const typing = useKeyboardShown()
  // Android draws edge to edge, so its window no longer shrinks by itself.
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <CoveredEdges bottom={typing}>{children}</CoveredEdges>
    </KeyboardAvoidingView>
  )
}
