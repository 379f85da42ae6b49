import { useFocusEffect } from '@react-navigation/native'
import { useCallback } from 'react'
import { BackHandler, Platform } from 'react-native'
import { STEPS, type Step } from './application'

/** Android's Back goes to the step before, and leaves only from the first. */
export function useBackStep(step: Step, goTo: (step: Step) => void): void {
  useFocusEffect(
    useCallback(() => {
      const previous = STEPS[STEPS.indexOf(step) - 1]
      if (Platform.OS !== 'android' || !previous) return
      const listener = BackHandler.addEventListener('hardwareBackPress', () => {
        goTo(previous)
        return true
      })
      return () => listener.remove()
    }, [step, goTo]),
  )
}
