import { Platform } from 'react-native'
import { chooser, writeToCache } from '../chooser'

let isPickerOpen = false
let unclaimed = null
let pending = null

/** A new process, or a reload. Only then does Android's module hand over what an interrupted pick gave. */
export function restartPicker() {
  pending = Platform.OS === 'android' ? unclaimed : null
  unclaimed = null
  isPickerOpen = false
}

async function launch() {
  const assets = chooser.next.splice(0).map((bytes) => ({ uri: writeToCache('ImagePicker', bytes) }))
  const result = assets.length > 0 && !isPickerOpen ? { canceled: false, assets } : null
  if (!chooser.closeScreens) return result ?? { canceled: true, assets: null }
  // With its activity destroyed, the call never ends, and the module takes each later one as cancelled.
  chooser.closeScreens()
  isPickerOpen = true
  unclaimed = result
  return new Promise(() => {})
}

export const launchImageLibraryAsync = launch
export const launchCameraAsync = launch
export const requestCameraPermissionsAsync = async () => ({ granted: chooser.isCameraAllowed })

export async function getPendingResultAsync() {
  const result = pending
  pending = null
  return result
}
