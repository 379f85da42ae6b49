import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { useState } from 'react'
import { Keyboard, Modal, Platform } from 'react-native'
import { CrashBoundary } from '../src/shell/CrashBoundary'
import '../src/shell/text/setUpText'
import { AboveKeyboard, Button, confirm, Dialog, DialogHost, Text, TextField } from '../src/ui'
import { checkModals } from './support/modal'
import { clearanceBelow, goBack, layOut, scrolls, showKeyboard, turnsWithPhone } from './support/window'

// The real one writes its `value` back to the phone whenever the two differ.
jest.unmock('react-native/Libraries/Components/TextInput/TextInput')

const wrapper = ({ children }) => (
  <AboveKeyboard>
    <DialogHost>{children}</DialogHost>
  </AboveKeyboard>
)

const button = (name) => screen.getByRole('button', { name })
const press = (name) => act(async () => void fireEvent.press(button(name)))
const field = () => screen.getByLabelText('Price')

function PriceForm() {
  const [isOpen, setOpen] = useState(true)
  const [price, setPrice] = useState('')
  if (!isOpen) return <Text>Closed</Text>
  const close = () => setOpen(false)
  return (
    <Dialog title="Offer" unsaved={price !== ''} onClose={close} footer={<Button label="Send" onPress={close} />}>
      <TextField label="Price" value={price} onChangeText={(text) => setPrice(text.replace(/\D/g, ''))} />
    </Dialog>
  )
}

test.each([
  ['beside another', [<Modal key="first" />, <Modal key="second" />]],
  ['as another closes', [<Modal key="second" />]],
])('the stand-in fails a test that opens a Modal %s', (_, modals) => {
  render([<Modal key="first" />], { wrapper })
  checkModals()
  screen.rerender(modals)
  expect(checkModals).toThrow('Two Modals')
})

test('the question before closing lies over the dialog, gets Back first, and loses nothing', async () => {
  render(<PriceForm />, { wrapper })
  fireEvent.changeText(field(), '200')
  await goBack()
  expect(screen.getByText('Close without saving?')).toBeTruthy()
  expect(screen.queryByLabelText('Price')).toBeNull()
  // Even one would be refused while a picker or a share sheet is up.
  expect(screen.UNSAFE_queryAllByType(Modal).length).toBe(0)

  await goBack()
  expect(field().props.text).toBe('200')

  await press('Close')
  await press('Do not save')
  expect(screen.getByText('Closed')).toBeTruthy()
})

test('a dialog can open as another closes, and inside another', () => {
  const dialog = (title, children) => (
    <Dialog key={title} title={title} onClose={() => {}}>
      {children}
    </Dialog>
  )
  const headings = () => screen.getAllByRole('heading').map(({ props }) => props.children)
  render(dialog('First'), { wrapper })
  screen.rerender(dialog('Second'))
  expect(headings()).toEqual(['Second'])
  screen.rerender(dialog('Third', dialog('Inner')))
  expect(headings()).toEqual(['Inner'])
  screen.rerender(dialog('Third'))
  expect(headings()).toEqual(['Third'])
})

test("the keyboard does not cover a dialog's field", async () => {
  render(<PriceForm />, { wrapper })
  await layOut(field())
  await showKeyboard(field(), 300)
  expect(clearanceBelow(field())).toBe(300)
  expect(scrolls(button('Send'))).toBe(false)
})

test('a dialog turns with the phone, and its title and buttons then give way to the field', async () => {
  render(<PriceForm />, { wrapper })
  const upright = field()
  expect(turnsWithPhone(upright)).toBe(true)
  await layOut(upright, 170)
  expect(scrolls(button('Send'))).toBe(true)
  expect(scrolls(button('Close'))).toBe(true)
  // A field that was mounted anew would lose the keyboard.
  expect(field() === upright).toBe(true)
})

test('a dialog takes the keyboard from the field that it covers', () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss')
  render(<PriceForm />, { wrapper })
  expect(dismiss).toHaveBeenCalledTimes(1)
  fireEvent.changeText(field(), '2')
  expect(dismiss).toHaveBeenCalledTimes(1)
})

test('typing in a dialog is rewritten only when the form refuses it, so the cursor stays put', () => {
  const { Commands } =
    Platform.OS === 'ios'
      ? require('react-native/Libraries/Components/TextInput/RCTSingelineTextInputNativeComponent')
      : require('react-native/Libraries/Components/TextInput/AndroidTextInputNativeComponent')
  const rewritten = []
  jest.spyOn(Commands, 'setTextAndSelection').mockImplementation((_view, _count, text) => rewritten.push(text))
  render(<PriceForm />, { wrapper, createNodeMock: () => ({}) })

  fireEvent(field(), 'change', { nativeEvent: { text: '2', eventCount: 1 } })
  expect(rewritten).toEqual([])
  fireEvent(field(), 'change', { nativeEvent: { text: '2x', eventCount: 2 } })
  expect(rewritten).toEqual(['2'])
})

test('a crash in a dialog stops only the screen that opened it', () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {})
  function Broken() {
    throw new Error('broken')
  }
  render(
    <>
      <CrashBoundary>
        <Dialog title="Offer" onClose={() => {}} footer={<Broken />} />
      </CrashBoundary>
      <Text>Tabs</Text>
    </>,
    { wrapper },
  )
  logged.mockRestore()
  expect(screen.getByText('This screen stopped')).toBeTruthy()
  expect(screen.getByText('Tabs')).toBeTruthy()
})

test('a question that is open at sign-out is declined, and the next user does not see it', async () => {
  render(<Text>Home</Text>, { wrapper })
  let answer
  act(() => {
    answer = confirm({ title: 'Delete the account?', confirmLabel: 'Delete' })
  })
  screen.unmount()
  expect(await answer).toBe(false)
  render(<Text>Home</Text>, { wrapper })
  expect(screen.queryByText('Delete the account?')).toBeNull()
})
