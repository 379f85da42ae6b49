import Constants from 'expo-constants'
import { Platform } from 'react-native'

/** Without a Google key, Android's map crashes the app as soon as it is drawn. */
export const canDrawMap = (): boolean =>
  Platform.OS !== 'android' || Constants.expoConfig?.extra?.hasGoogleMapsKey === true
