import { mkdir, readFile, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { expect, test } from './support'

test.use({ serverSettings: { CONTACT_EMAIL: 'help@example.org' } })

async function follow(phone, control) {
  const [page] = await Promise.all([phone.context.waitForEvent('page'), control.click()])
  return page
}

test('Profile downloads what is stored about its user', async ({ market, phoneOf }) => {
  const { client, order } = await market.job()
  await client.say(order, 'Ворота с севера')
  const phone = await phoneOf(client, { path: 'profile' })
  const [download] = await Promise.all([phone.page.waitForEvent('download'), phone.button(/^Export my data/).click()])

  expect(download.suggestedFilename()).toMatch(/^cargo-booking-\d{4}-\d\d-\d\d\.json$/)
  const json = await readFile(await download.path(), 'utf8')
  expect(JSON.parse(json)).toMatchObject({ orders: [{ id: order.id }], messages: [{ text: 'Ворота с севера' }] })
  expect(json).toContain(client.phone)
})

test("Sign-in and Profile open the operator's pages in the app's language", async ({ market, phoneOf }) => {
  await mkdir(join(market.dataDir, 'legal'))
  await writeFile(join(market.dataDir, 'legal/terms.txt'), 'Carry only <lawful> cargo.')
  const stranger = await phoneOf(null)
  const terms = await follow(stranger, stranger.page.getByRole('link', { name: 'Terms of use' }))
  await expect(terms).toHaveURL('/terms?lang=en')
  await expect(terms.getByText('Carry only <lawful> cargo.')).toBeVisible()

  const phone = await phoneOf(await market.client(), { path: 'profile' })
  const privacy = await follow(phone, phone.button('Privacy'))
  await expect(privacy.getByText('has not published this yet')).toBeVisible()
  const contact = await follow(phone, phone.button('Contact'))
  await expect(contact.getByRole('link', { name: 'help@example.org' })).toBeVisible()
})

test('the public page deletes an account with a code, and the app signs out', async ({ market, phoneOf }) => {
  const client = await market.client()
  const phone = await phoneOf(client, { path: 'profile' })
  await expect(phone.button('Sign out')).toBeVisible()
  const page = await phone.context.newPage()
  await page.goto('/delete-account')
  await page.getByLabel('Phone number').fill(client.phone)
  await page.getByRole('button', { name: 'Text me a code' }).click()
  const enter = async (code) => {
    await page.getByLabel('The code that we texted').fill(code)
    await page.getByRole('button', { name: 'Delete my account and data' }).click()
  }

  await page.getByLabel('The code that we texted').waitFor()
  const code = market.codeFor(client.phone)
  await enter(code === '000000' ? '111111' : '000000')
  await expect(page.getByRole('alert')).toHaveText('Code incorrect')
  await enter(code)
  await expect(page.getByRole('status')).toContainText('no longer has an account')
  await page.reload()
  await expect(page.getByRole('status')).toContainText('no longer has an account')
  await expect(phone.button('Get code')).toBeVisible()
})
