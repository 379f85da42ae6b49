import { File } from 'expo-file-system'
import { Platform } from 'react-native'
import { chooser, writeToCache } from '../chooser'

let isPickerOpen = false
let unclaimed = null
let pending = null
let cameraFile = null

/** A new process, or a reload. Only then may Android's module hand over what an interrupted pick gave. */
export function restartPicker() {
  pending = Platform.OS === 'android' ? unclaimed : null
  unclaimed = null
  isPickerOpen = false
}

/** A reload cancels the camera's call, which deletes its file on the way out. */
export function cancelCamera() {
  if (cameraFile?.exists) cameraFile.delete()
}

const resultOf = (picked) =>
  picked?.length > 0
    ? { canceled: false, assets: picked.map((bytes) => ({ uri: writeToCache('ImagePicker', bytes) })) }
    : null

async function launch(onInterrupted) {
  const picked = chooser.next.splice(0)
  if (!chooser.closeScreens) return resultOf(isPickerOpen ? [] : picked) ?? { canceled: true, assets: null }
  // Picking takes longer than a tick of the clock that dates files.
  await new Promise((resolve) => setTimeout(resolve, 50))
  onInterrupted(picked)
  // With its activity destroyed, the call never ends, and the module takes each later one as cancelled.
  chooser.closeScreens()
  isPickerOpen = true
  return new Promise(() => {})
}

export const launchImageLibraryAsync = () =>
  launch((picked) => {
    unclaimed = picked
  })

/** The worse case: the module keeps no result, and only the file that Android's camera wrote is left. */
export const launchCameraAsync = () =>
  launch(([bytes = '']) => {
    if (Platform.OS === 'android') cameraFile = new File(writeToCache('ImagePicker', bytes))
  })

export const requestCameraPermissionsAsync = async () => ({ granted: chooser.isCameraAllowed })

export async function getPendingResultAsync() {
  const result = resultOf(pending)
  pending = null
  return result
}
