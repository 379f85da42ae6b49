import { useIsFocused } from '@react-navigation/native'
import { Platform } from 'react-native'
import { useBack } from '../../../platform/back/useBack'
import { STEPS, type Step } from './application'

/** Android's Back goes to the step before, and leaves only from the first. */
export function useBackStep(step: Step, goTo: (step: Step) => void): void {
  const previous = STEPS[STEPS.indexOf(step) - 1]
  useBack(useIsFocused() && Platform.OS === 'android' && previous !== undefined, () => previous && goTo(previous))
}
