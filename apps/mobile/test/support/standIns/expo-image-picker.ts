import { chooser, writeToCache } from '../chooser'

async function launch() {
  const assets = chooser.next.splice(0).map((bytes) => ({ uri: writeToCache('ImagePicker', bytes) }))
  return assets.length > 0 ? { canceled: false, assets } : { canceled: true, assets: null }
}

export const launchImageLibraryAsync = launch
export const launchCameraAsync = launch
export const requestCameraPermissionsAsync = async () => ({ granted: chooser.isCameraAllowed })
