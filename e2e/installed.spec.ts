import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { Market, photo } from '@cargo/server/testing'
import { chromium } from '@playwright/test'
import { addServiceWorker } from '../scripts/serviceWorker.mjs'
import { expect, Phone, test, webDir } from './support'

test.use({ serviceWorkers: 'allow' })

const untilSaved = (page) => page.waitForFunction(() => navigator.serviceWorker.controller)

const savedPaths = (page) =>
  page.evaluate(async () => {
    const stores = await Promise.all((await caches.keys()).map((name) => caches.open(name)))
    const requests = await Promise.all(stores.map((store) => store.keys()))
    return requests.flat().map(({ url }) => new URL(url).pathname)
  })

test('Chromium finds the web app installable', async ({ market, launchOptions }, testInfo) => {
  // A private window, which is what other tests get, can install nothing.
  const context = await chromium.launchPersistentContext(testInfo.outputPath('profile'), launchOptions)
  const { page, errors } = await Phone.on(context)
  await page.goto(`${market.url}/app/`)
  const devTools = await context.newCDPSession(page)
  expect(await devTools.send('Page.getAppManifest')).toMatchObject({
    errors: [],
    url: expect.stringMatching(/manifest/),
  })
  expect(await devTools.send('Page.getInstallabilityErrors')).toEqual({ installabilityErrors: [] })
  expect(errors).toEqual([])
  await context.close()
})

test('with no server in reach the app starts cold on any screen, and the worker holds only its own files', async ({
  market,
  phoneOf,
}) => {
  const client = await market.client()
  const { order } = await market.job({ client, photoUrls: [await client.upload(await photo())] })
  const phone = await phoneOf(client, { path: 'orders' })
  await untilSaved(phone.page)
  const photoShown = phone.page.waitForResponse(/\/files\//)
  await phone.button(/Crane.*Assigned/).click()
  await photoShown
  expect((await savedPaths(phone.page)).filter((path) => !path.startsWith('/app/'))).toEqual([])

  phone.expectPoorSignal()
  await phone.page.goto('about:blank')
  const devTools = await phone.context.newCDPSession(phone.page)
  await devTools.send('Network.clearBrowserCache')
  await market.restart(async () => {
    await phone.open(`orders/${order.id}`)
    await expect(phone.text('No connection. Showing what was saved.')).toBeVisible()
    await expect(phone.text(order.provider.plate)).toBeVisible()
    await expect(phone.button('Call')).toBeEnabled()
  })
  await expect(phone.text('No connection. Showing what was saved.')).toBeHidden()
})

test('a language that was never shown can be chosen with no server in reach', async ({ market, phoneOf }) => {
  const phone = await phoneOf(null)
  await untilSaved(phone.page)
  phone.expectPoorSignal()
  const devTools = await phone.context.newCDPSession(phone.page)
  await devTools.send('Network.clearBrowserCache')
  await market.restart(async () => {
    await phone.radio('Қазақша').click()
    await expect(phone.button('Код алу')).toBeVisible()
  })
})

test('a new release shows at the next start, and replaces the saved one', async ({ browser }) => {
  const folder = await mkdtemp(join(tmpdir(), 'cargo-web-'))
  await cp(webDir, folder, { recursive: true, filter: (path) => !/\.(gz|br)$/.test(path) })
  const page = await readFile(join(folder, 'index.html'), 'utf8')
  async function release(name) {
    await writeFile(join(folder, 'index.html'), page.replace('<html', `<html data-release="${name}"`))
    await writeFile(join(folder, `${name}.txt`), name)
    await addServiceWorker(folder)
  }
  await release('first')
  const market = await Market.start({ webDir: folder })
  const phone = await Phone.on(await browser.newContext())
  phone.expectPoorSignal()
  const tab = phone.page
  await tab.goto(`${market.url}/app/`)
  await untilSaved(tab)
  expect(await savedPaths(tab)).toContain('/app/first.txt')

  await rm(join(folder, 'first.txt'))
  await release('second')
  await tab.reload()
  await expect(tab.locator('html')).toHaveAttribute('data-release', 'second')
  await expect.poll(() => savedPaths(tab)).not.toContain('/app/first.txt')

  await market.stop()
  await tab.reload()
  await expect(tab.locator('html')).toHaveAttribute('data-release', 'second')
  await expect(tab.getByRole('textbox', { name: 'Phone number' })).toBeVisible()
  expect(phone.errors).toEqual([])
  await phone.close()
  await rm(folder, { recursive: true })
})
