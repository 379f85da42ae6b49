import { useEffect, useEffectEvent } from 'react'
import { BackHandler } from 'react-native'

/** Takes Android's Back from the navigator. Of several takers, the latest to become active gets it. */
export function useBack(isActive: boolean, onBack: () => void): void {
  const goBack = useEffectEvent(onBack)
  useEffect(() => {
    if (!isActive) return
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      goBack()
      return true
    })
    return () => listener.remove()
  }, [isActive])
}
