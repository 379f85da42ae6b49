/** @withServer */
import { readdirSync } from 'node:fs'
import { DAY, LIMITS } from '@cargo/domain'
import { viewDocument } from '@react-native-documents/viewer'
import { render, screen } from '@testing-library/react-native'
import { File } from 'expo-file-system'
import { useState } from 'react'
import { AttachmentField } from '../src/features/shared/uploads/AttachmentField'
import { sentUrl } from '../src/features/shared/uploads/attachments'
import { downloadFile } from '../src/features/shared/uploads/downloads'
import { api, signOut } from '../src/session'
import { DialogHost } from '../src/ui'
import { control, market, press, requestsTo, see, signInAs, until } from './support/app'
import { chooser, pdf, photo } from './support/chooser'
import { signal } from './support/signal'

const uploadsSent = () => requestsTo('/files').filter(({ method }) => method === 'POST')
const filesOnPhone = () =>
  [host.cacheDir, host.documentDir]
    .flatMap((folder) => readdirSync(folder, { recursive: true, withFileTypes: true }))
    .filter((entry) => entry.isFile() && !entry.parentPath.endsWith('SQLite'))

async function showField(props = {}) {
  const attached = []
  function Form() {
    const [files, setFiles] = useState([])
    function add(upload) {
      attached.push(upload)
      setFiles((held) => [...held, upload])
    }
    const remove = ({ url }) => setFiles(files.filter((file) => file.url !== url))
    return (
      <AttachmentField
        name="licence"
        label="Licence"
        files={files}
        max={2}
        allowPdf
        onAdd={add}
        onRemove={remove}
        {...props}
      />
    )
  }
  await signInAs(await market.client())
  render(<Form />, { wrapper: DialogHost })
  return attached
}

async function attach(origin, ...picked) {
  chooser.next = picked
  await press('Add: Licence')
  await press(origin)
}

test("a camera photo is shrunk, goes up in a form that Expo's fetch accepts, and shows as a thumbnail", async () => {
  const attached = await showField()
  await attach('Take a photo', await photo(4000, 3000))
  await control('View: Licence')
  await until(() => sentUrl(attached[0].url))

  const sent = uploadsSent()[0].body.get('file')
  expect(await host.sharp(sent.path).metadata()).toMatchObject({ format: 'jpeg', width: 2048, height: 1536 })

  await press('Remove: Licence')
  expect(screen.queryByRole('button', { name: 'View: Licence' })).toBeNull()
  expect(sent.exists).toBe(false)
})

test("React Native's own form of a file would be refused here, as on a phone", async () => {
  await signInAs(await market.client())
  await expect(api.upload({ uri: 'file:///photo.jpg', name: 'photo.jpg', type: 'image/jpeg' })).rejects.toMatchObject({
    cause: { message: 'Unsupported FormDataPart implementation' },
  })
})

test("a PDF goes up unchanged, and opens in the system's reader", async () => {
  await showField()
  await attach('Choose a file', pdf())
  await press('View: Licence')
  await press('Open PDF')
  const [{ uri }] = viewDocument.mock.lastCall
  expect(uri).toMatch(/\.pdf$/)
  expect(Buffer.from(await new File(uri).bytes())).toEqual(pdf())
})

test.each([
  ['a PDF over 10 MB', pdf(LIMITS.fileBytes), {}, 'This file is over 10 MB.'],
  ['a text file', Buffer.from('just words'), {}, /^Use a JPEG.* or a PDF/],
  ['an empty file', Buffer.alloc(0), {}, /^Use a JPEG.* or a PDF/],
  ['a PDF where a photo is wanted', pdf(), { allowPdf: false }, 'Use a JPEG, PNG or WebP photo.'],
])('%s is refused with the reason, without being sent', async (_, bytes, props, message) => {
  await showField(props)
  await attach('From gallery', bytes)
  await see(message)
  expect(uploadsSent()).toEqual([])
  expect(screen.queryByRole('button', { name: 'Retry upload' })).toBeNull()
})

test("a cut-off photo gets the server's reason, and can only be removed", async () => {
  await showField()
  await attach('From gallery', (await photo()).subarray(0, 200))
  await see('This file is damaged. Choose another.')
  expect(screen.queryByRole('button', { name: 'Retry upload' })).toBeNull()
  await press('Remove: Licence')
  expect(screen.queryByText(/damaged/)).toBeNull()
})

test('an upload without signal can be retried', async () => {
  const attached = await showField()
  signal.set(false)
  await attach('Take a photo', await photo())
  await see(/cannot be reached/)
  signal.set(true)
  await press('Retry upload')
  await until(() => sentUrl(attached[0].url))
})

test('files past the limit are left out, and the user is told', async () => {
  const attached = await showField()
  await attach('From gallery', await photo(), await photo(), await photo())
  await see('Only 2 files fit here, so the others were left out.')
  await control('View: Licence 2')
  expect(attached).toHaveLength(2)
  expect(screen.queryByRole('button', { name: 'Add: Licence' })).toBeNull()
})

test('a refused camera leads to the settings', async () => {
  await showField()
  chooser.isCameraAllowed = false
  await attach('Take a photo')
  await control('Open settings')
})

test('a private file loads after the token has expired, and nothing is left of it after sign-out', async () => {
  const attached = await showField()
  await attach('Take a photo', await photo())
  await until(() => attached.length === 1 && sentUrl(attached[0].url))
  market.moveClock(2 * DAY)

  const uri = await downloadFile(sentUrl(attached[0].url), {})
  expect(await host.sharp(new File(uri).path).metadata()).toMatchObject({ width: 800 })
  expect(requestsTo('/auth/refresh')).toHaveLength(1)

  await signOut()
  expect(filesOnPhone()).toEqual([])
})
