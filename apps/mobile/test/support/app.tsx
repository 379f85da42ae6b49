import { cleanup, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native'
import { toast } from 'burnt'
import { gps } from 'expo-location'
import { tray } from 'expo-notifications'
import { AppState, Linking } from 'react-native'
import '../../index'
import { banners } from '../../src/platform/toast/banners'
import { signIn, signOut } from '../../src/session'
import { App } from '../../src/shell/App'
import { chooser } from './chooser'
import { signal } from './signal'

export const { market, TOWN, north, until } = host

configure({ asyncUtilTimeout: 40_000 })

const stateListeners = new Set()
AppState.addEventListener = (_event, listener) => {
  stateListeners.add(listener)
  return { remove: () => stateListeners.delete(listener) }
}

/** Puts the app behind another, or brings it back. */
export function moveApp(state) {
  AppState.currentState = state
  for (const listener of [...stateListeners]) listener(state)
}

let complaints

const bannersShown = new Set()
banners.subscribe(() => {
  for (const banner of Object.values(banners.get())) if (banner) bannersShown.add(banner)
})

beforeEach(() => {
  // Replies and socket events arrive when they like, as on a phone.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false
  AppState.currentState = 'active'
  Linking.openURL.mockReset().mockResolvedValue(true)
  Linking.openSettings.mockReset().mockResolvedValue()
  Linking.sendIntent.mockReset().mockResolvedValue()
  toast.mockClear()
  bannersShown.clear()
  gps.reset()
  tray.reset()
  signal.requests = []
  Object.assign(chooser, { next: [], isCameraAllowed: true })
  complaints = []
  for (const level of ['error', 'warn']) console[level] = (...words) => complaints.push(words.join(' '))
})

afterEach(async () => {
  cleanup()
  signal.set(true)
  await signOut()
  expect(complaints).toEqual([])
})

/** Gives the app a session of its own, so that the test's `person` outlives a sign-out. */
export async function signInAs({ phone }) {
  await market.anonymous.requestCode({ body: { phone } })
  await signIn(await market.anonymous.verifyCode({ body: { phone, code: market.codeFor(phone) } }))
}

/** Starts the whole app, signed in as `person` if one is given. */
export async function openApp(person) {
  if (person) await signInAs(person)
  render(<App />)
}

export const allowLocation = (position = TOWN) => Object.assign(gps, { permission: 'precise', position })

/** A failure lists the words on the screen, which say more than the tree of views. */
async function find(query) {
  try {
    return await waitFor(query, { interval: 100 })
  } catch (error) {
    const words = screen.queryAllByText(/./).map(({ props }) => props.children)
    throw new Error(`${error.message.split('\n')[0]}\nOn screen: ${words.join(' | ')}`)
  }
}

/** Of several with one name it takes the last, which is on top: a dialog lies over its screen. */
export const control = (name, role = 'button', state = {}) =>
  find(() => screen.getAllByRole(role, { name, ...state }).at(-1))

export const press = async (name, role) => void fireEvent.press(await control(name, role, { disabled: false }))

export const type = async (label, text) => fireEvent.changeText(await find(() => screen.getByLabelText(label)), text)

export const see = (text) => find(() => screen.getAllByText(text))

/** The title of each toast so far, and then of each banner. */
export const toastTitles = () => [...toast.mock.calls.flat(), ...bannersShown].map(({ title }) => title)

export const requestsTo = (start) => signal.requests.filter(({ path }) => path.startsWith(start))
