import { createContext, type ReactElement, type ReactNode, use, useEffect, useMemo, useState } from 'react'
import { Keyboard, KeyboardAvoidingView, Platform } from 'react-native'
import { type EdgeInsets, SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context'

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

const WindowInsets = createContext<EdgeInsets | null>(null)

/** Resets the covered edges inside a modal, which lies over the banner and the tab bar. */
export function useWindowInsets(): EdgeInsets {
  const nearest = useSafeAreaInsets()
  return use(WindowInsets) ?? nearest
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

/** Wraps a whole window, the app's or a modal's, and ends it where the keyboard starts. */
export function AboveKeyboard({ children }: { children: ReactNode }): ReactElement {
  const insets = useWindowInsets()
  const typing = useKeyboardShown()
  // Android draws edge to edge, so its window no longer shrinks by itself.
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <WindowInsets value={insets}>
        <SafeAreaInsetsContext value={insets}>
          <CoveredEdges bottom={typing}>{children}</CoveredEdges>
        </SafeAreaInsetsContext>
      </WindowInsets>
    </KeyboardAvoidingView>
  )
}
