import { NavigationContext } from '@react-navigation/native'
import { use, useEffect, useEffectEvent } from 'react'

/** Gives the browser's Back to a modal, as a phone does, where it would close the screen underneath. */
export function useBrowserBack(onBack: () => void): void {
  const navigation = use(NavigationContext)
  const goBack = useEffectEvent(onBack)
  useEffect(() => {
    if (navigation) {
      return navigation.addListener('beforeRemove', (event) => {
        // Navigation that the screen itself starts has a source, and is allowed.
        const { type, source } = event.data.action
        if (source || (type !== 'GO_BACK' && type !== 'RESET')) return
        event.preventDefault()
        goBack()
      })
    }
    // A dialog outside the navigator cannot block Back, so it closes when the screen changes.
    const close = (): void => goBack()
    window.addEventListener('popstate', close)
    return () => window.removeEventListener('popstate', close)
  }, [navigation])
}
