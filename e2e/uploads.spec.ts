import { LIMITS } from '@cargo/domain'
import { PDF, photo } from '@cargo/server/testing'
import sharp from 'sharp'
import { expect, test } from './support'

async function openPhotoField(market, phoneOf) {
  const client = await market.client()
  const phone = await phoneOf(client, { path: 'new-order' })
  await phone.button('Add weight or photos').click()
  async function attach(buffer, name = 'photo.jpg') {
    const chooser = phone.page.waitForEvent('filechooser')
    await phone.button(/^Add: Photos/).click()
    await (await chooser).setFiles({ name, mimeType: 'image/jpeg', buffer })
  }
  return { client, phone, attach }
}

test('a sideways camera photo of over 10 MB is shrunk in the browser and arrives upright', async ({
  market,
  phoneOf,
}) => {
  const { client, phone, attach } = await openPhotoField(market, phoneOf)
  const sideways = await sharp(await photo({ width: 4000, height: 3000 }))
    .jpeg()
    .withMetadata({ orientation: 6 })
    .toBuffer()
  const uploaded = phone.page.waitForResponse(/\/files$/)
  await attach(Buffer.concat([sideways, Buffer.alloc(LIMITS.fileBytes)]))

  const { url } = await (await uploaded).json()
  const stored = await sharp((await client.send('GET', url)).body).metadata()
  expect(stored).toMatchObject({ width: 1536, height: 2048 })
  await expect(phone.button(/^View: Photos/).locator('img')).toHaveAttribute('src', /^blob:/)
})

test('a file is judged by its bytes, and each refusal names its cause', async ({ market, phoneOf }) => {
  const { phone, attach } = await openPhotoField(market, phoneOf)
  const refusals = [
    [Buffer.alloc(LIMITS.fileBytes + 1), 'This file is over 10 MB.'],
    [PDF, 'Use a JPEG, PNG or WebP photo.'],
    [(await photo()).subarray(0, 60), 'This file is damaged. Choose another.'],
  ]
  for (const [bytes, message] of refusals) {
    await attach(bytes)
    await expect(phone.page.getByRole('alert')).toHaveText(message)
  }
  await phone.button(/^Remove: Photos/).click()
  await attach(await photo(), 'notes.txt')
  await expect(phone.button(/^View: Photos/)).toBeVisible()
  await expect(phone.page.getByRole('alert')).toHaveCount(0)
})

test('a photo that was picked without signal survives a reload, and goes up by itself', async ({ market, phoneOf }) => {
  const { phone, attach } = await openPhotoField(market, phoneOf)
  await phone.goOffline()
  await attach(await photo())
  await expect(phone.text(/^Waiting$/)).toBeVisible()
  await phone.page.reload()
  await expect(phone.button(/^View: Photos/).locator('img')).toHaveAttribute('src', /^blob:/)
  const uploaded = phone.page.waitForResponse(/\/files$/)
  await phone.goOnline()
  expect((await uploaded).ok()).toBe(true)
  await expect(phone.text(/^(Waiting|Sending…|Not sent)$/)).toHaveCount(0)
})

test('a photo whose bytes the browser dropped is explained in words, however late the text loads', async ({
  market,
  phoneOf,
}) => {
  const { phone, attach } = await openPhotoField(market, phoneOf)
  await phone.goOffline()
  await attach(await photo())
  await expect(phone.text(/^Waiting$/)).toBeVisible()
  await phone.context.addInitScript(() => indexedDB.deleteDatabase('unsent'))
  await phone.context.route(/\/en-\w+\.js$/, (route) => setTimeout(() => route.fallback(), 500))
  await phone.page.reload()
  await phone.goOnline()
  await expect(phone.page.getByRole('alert')).toHaveText('This file could not be read. Choose another.')
})

test('a moderator zooms and drags a document, and pages to the next', async ({ market, phoneOf }) => {
  const provider = await market.pendingProvider()
  const phone = await phoneOf(await market.moderator(), { path: `applications/${provider.id}` })
  await phone.button('View: ID').click()
  const picture = phone.page.getByRole('dialog').getByRole('img', { name: 'ID', exact: true })
  const box = async () => (await picture.boundingBox())!
  await expect.poll(async () => (await box()).width).toBe(360)

  await phone.button('Zoom in').click()
  expect(await box()).toMatchObject({ x: -180, width: 720 })
  await phone.page.mouse.move(100, 300)
  await phone.page.mouse.down()
  await phone.page.mouse.move(200, 300, { steps: 4 })
  await phone.page.mouse.up()
  await expect.poll(async () => (await box()).x).toBe(-80)

  await phone.button('Next file').click()
  await expect(phone.page.getByRole('dialog')).toContainText('2 of 4')
})
