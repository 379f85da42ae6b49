import { fireEvent, render, screen } from '@testing-library/react-native'
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context'
import { CrashBoundary } from '../src/shell/CrashBoundary'
import '../src/shell/text/setUpText'
import { AboveKeyboard, CoveredEdges, Dialog, DialogHost, OfflineFrame, Text } from '../src/ui'

const NOTCHED = { frame: { x: 0, y: 0, width: 390, height: 844 }, insets: { top: 47, bottom: 34, left: 0, right: 0 } }

const onPhone = (children) =>
  render(
    <SafeAreaProvider initialMetrics={NOTCHED}>
      <AboveKeyboard>
        <OfflineFrame online>
          <DialogHost>{children}</DialogHost>
        </OfflineFrame>
      </AboveKeyboard>
    </SafeAreaProvider>,
  )

function Edges({ name }) {
  const { top, bottom } = useSafeAreaInsets()
  return <Text>{`${name} ${top} ${bottom}`}</Text>
}

test('a dialog opened from a tab keeps clear of the home bar, which the tab bar no longer covers', () => {
  onPhone(
    <CoveredEdges bottom>
      <Edges name="tab" />
      <Dialog title="Question" onClose={() => {}} footer={<Edges name="dialog" />} />
    </CoveredEdges>,
  )
  expect(screen.getByText('tab 0 0', { includeHiddenElements: true })).toBeTruthy()
  expect(screen.getByText('dialog 0 34')).toBeTruthy()
})

test('a screen that crashes offers a way back, and can be tried again', () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {})
  let isBroken = true
  function Fragile() {
    if (isBroken) throw new Error('broken')
    return <Text>Working again</Text>
  }
  onPhone(
    <CrashBoundary back>
      <Fragile />
    </CrashBoundary>,
  )
  logged.mockRestore()
  expect(screen.getByRole('button', { name: 'Back' })).toBeTruthy()

  isBroken = false
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }))
  expect(screen.getByText('Working again')).toBeTruthy()
})
