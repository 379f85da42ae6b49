import { NavigationContext } from '@react-navigation/native'
import { use, useEffect, useEffectEvent } from 'react'

/** The navigator undoes a refused Back by going forward, and that step is not the user's. */
let undoingStep: PopStateEvent | undefined

function noteUndoingStep(step: PopStateEvent): void {
  undoingStep = step
}

/** Takes Escape, and the browser's Back where it would close the screen underneath. */
export function useBack(isActive: boolean, onBack: () => void): void {
  const navigation = use(NavigationContext)
  const goBack = useEffectEvent(onBack)

  useEffect(() => {
    if (!isActive) return
    const onKey = ({ key }: KeyboardEvent): void => {
      if (key === 'Escape') goBack()
    }
    document.addEventListener('keyup', onKey)
    return () => document.removeEventListener('keyup', onKey)
  }, [isActive])

  useEffect(() => {
    if (!navigation) return
    // A covered overlay holds its screen too, or Back on a question would drop the form beneath it.
    return navigation.addListener('beforeRemove', (event) => {
      // Navigation that the screen itself starts has a source, and is allowed.
      const { type, source } = event.data.action
      if (source || (type !== 'GO_BACK' && type !== 'RESET') || !navigation.isFocused()) return
      event.preventDefault()
      window.addEventListener('popstate', noteUndoingStep, { once: true, capture: true })
      if (isActive) goBack()
    })
  }, [navigation, isActive])

  useEffect(() => {
    if (navigation || !isActive) return
    // A dialog outside the navigator cannot block Back, so it closes when the screen changes.
    const close = (step: PopStateEvent): void => {
      if (step !== undoingStep) goBack()
    }
    window.addEventListener('popstate', close)
    return () => window.removeEventListener('popstate', close)
  }, [navigation, isActive])
}
