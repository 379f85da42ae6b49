import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { banners } from '../src/platform/toast/banners'
import { showToast } from '../src/platform/toast/toast'
import '../src/shell/text/setUpText'
import { BannerHost, TapShield } from '../src/ui'

beforeEach(() => {
  jest.useFakeTimers()
  render(
    <>
      <BannerHost />
      <TapShield />
    </>,
  )
})

afterEach(() => {
  act(() => {
    banners.hide('broadcast')
    banners.hide('outcome')
  })
  jest.useRealTimers()
})

/** Shows an alert of this height, a second after the last, and says whether it cost the user a tap. */
function swallowsTaps(title, height) {
  act(() => jest.advanceTimersByTime(1000))
  act(() => banners.show('broadcast', { title, message: 'Nearby', open() {} }))
  fireEvent(screen.getByText(title), 'layout', { nativeEvent: { layout: { height } } })
  return screen.UNSAFE_getByType(TapShield).children.length > 0
}

test('in a run of alerts, taps are swallowed only when the screen moves', () => {
  expect(swallowsTaps('First', 60)).toBe(true)
  expect(swallowsTaps('As tall', 60.4)).toBe(false)
  expect(swallowsTaps('Taller', 80)).toBe(true)
  expect(swallowsTaps('Next', 80)).toBe(false)
})

test('even a short error stays, and the success of another action does not take its place', () => {
  act(() => showToast({ kind: 'error', title: 'Order taken' }))
  act(() => showToast({ kind: 'done', title: 'Link copied' }))
  act(() => showToast({ kind: 'done', title: 'Blocked. You can undo this in Profile.' }))
  act(() => jest.advanceTimersByTime(60_000))
  expect(screen.getByText('Order taken')).toBeTruthy()

  act(() => showToast({ kind: 'done', title: 'Link copied' }))
  expect(screen.queryByText('Order taken')).toBeNull()
})
