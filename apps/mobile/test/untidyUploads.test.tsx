/** @withServer */
import { render, screen } from '@testing-library/react-native'
import { useState } from 'react'
import { AttachmentField } from '../src/features/shared/uploads/AttachmentField'
import { sentUrl } from '../src/features/shared/uploads/attachments'
import { market, press, see, signInAs, until } from './support/app'
import { chooser, pdf, photo } from './support/chooser'

/** The empty password does not give these hashes. */
const LOCKED = `%PDF-1.4
1 0 obj<</Type/Catalog/Pages 2 0 R>>endobj
2 0 obj<</Type/Pages/Kids[]/Count 0>>endobj
3 0 obj<</Filter/Standard/O<${'1'.repeat(64)}>/U<${'2'.repeat(64)}>/V 1/R 2/P -4>>endobj
trailer<</Root 1 0 R/Encrypt 3 0 R/ID[<00><00>]>>
%%EOF`

async function attach(bytes) {
  const attached = []
  function Form() {
    const [files, setFiles] = useState([])
    function add(file) {
      attached.push(file)
      setFiles([file])
    }
    return (
      <AttachmentField
        name="licence"
        label="Licence"
        files={files}
        max={2}
        allowPdf
        onAdd={add}
        onRemove={() => setFiles([])}
      />
    )
  }
  await signInAs(await market.client())
  render(<Form />)
  chooser.next = [bytes]
  await press('Add: Licence')
  await press('Choose a file')
  return attached
}

test.each([
  ['a PDF with bytes before its header', () => Buffer.from(`${'\r\n'.repeat(100)}${pdf()}`), 'application/pdf'],
  ['a JPEG without its end marker', async () => (await photo()).subarray(0, -2), 'image/jpeg'],
])('%s is sent', async (_, bytes, contentType) => {
  const attached = await attach(await bytes())
  await until(() => attached[0] && sentUrl(attached[0].url))
  expect(attached).toMatchObject([{ contentType }])
})

test('a PDF with a password says what to send instead, and offers no retry', async () => {
  await attach(Buffer.from(LOCKED))
  await see('This PDF needs a password. Use a copy without one, or a photo.')
  expect(screen.queryByRole('button', { name: 'Retry upload' })).toBeNull()
})
