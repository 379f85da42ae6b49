import { DROPOFF, photo } from '@cargo/server/testing'
import { expect, test } from './support'

const storedFiles = (phone) =>
  phone.page.evaluate(async () => {
    const resultOf = (request) =>
      new Promise((resolve) => request.addEventListener('success', () => resolve(request.result)))
    const database = await resultOf(indexedDB.open('unsent'))
    return resultOf(database.transaction('files').objectStore('files').count())
  })

test('proof photos added without signal outlive a restart and the job', async ({ market, phoneOf }) => {
  const { client, provider, order } = await market.job({ vehicleKind: 'van', dropoff: DROPOFF })
  await provider.advance(order, 'enRoute', 'loading')
  const path = `orders/${order.id}`
  const driver = await phoneOf(provider, { path })
  await expect(driver.button('Add: Photos at loading')).toBeVisible()
  await driver.goOffline()
  const chooser = driver.page.waitForEvent('filechooser')
  await driver.button('Add: Photos at loading').click()
  const file = { name: 'load.jpg', mimeType: 'image/jpeg', buffer: await photo() }
  await (await chooser).setFiles([file, file])
  await expect(driver.button('Photos not sent: 2')).toBeInViewport()
  await expect.poll(() => storedFiles(driver)).toBe(2)

  await driver.page.reload()
  await expect(driver.button('Photos not sent: 2')).toBeInViewport()
  await provider.advance(order, 'inTransit', 'completed')
  await driver.goOnline()
  await expect.poll(() => storedFiles(driver)).toBe(0)
  await expect(driver.button(/^Photos not sent/)).toHaveCount(0)

  const customer = await phoneOf(client, { path })
  await expect(customer.button(/^View: Photos at loading/)).toHaveCount(2)
  await expect(customer.text(/^Received after this stage/).first()).toBeVisible()
})
