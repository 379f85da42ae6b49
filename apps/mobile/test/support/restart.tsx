import { cleanupAsync, render } from '@testing-library/react-native'
import { restartPicker } from 'expo-image-picker'

/** The phone, with its keychain and its sensors, and the React that the tests' renderer uses. */
const SURVIVORS = [
  'react',
  'react-native/Libraries/AppState/AppState',
  'react-native/Libraries/Linking/Linking',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  'expo',
  'expo-image-picker',
  'expo-location',
  'expo-notifications',
  'expo-secure-store',
  'expo-task-manager',
].map((name) => [name, require(name)])

const signOuts = []

afterEach(async () => {
  for (const signOut of signOuts.splice(0)) await signOut()
})

/** Loads the app anew, so that it knows only what it has stored on the phone. */
export async function restartApp() {
  await cleanupAsync()
  jest.resetModules()
  for (const [name, loaded] of SURVIVORS) jest.doMock(name, () => loaded)
  restartPicker()
  require('../../src/shell/background')
  signOuts.push(require('../../src/session').signOut)
  const { App } = require('../../src/shell/App')
  render(<App />)
  return App
}
