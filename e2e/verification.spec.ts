import { DAY } from '@cargo/domain'
import { PDF, photo } from '@cargo/server/testing'
import { expect, test } from './support'

const DESK = { width: 1280, height: 800 }

async function attach(phone, label, buffer, mimeType = 'image/png') {
  const chooser = phone.page.waitForEvent('filechooser')
  await phone.button(`Add: ${label}`).click()
  await (await chooser).setFiles({ name: `scan.${mimeType.split('/')[1]}`, mimeType, buffer })
  await expect(phone.button(`View: ${label}`)).toBeVisible()
}

test('a new provider applies with real uploads, and a restart loses nothing', async ({ market, phoneOf }) => {
  const provider = await market.newProvider()
  const driver = await phoneOf(provider)
  await driver.button('Next').click()
  await expect(driver.page.getByRole('alert')).toContainText(['Choose one', 'Fill this in', 'Fill this in'])
  await driver.page.getByRole('radio', { name: 'Tow truck' }).click()
  await driver.field('Number plate').fill('123 abc 01')
  await driver.field('Capacity').fill('3 500 kg')
  await expect(driver.text(/Choose one|Fill this in/)).toHaveCount(0)
  await driver.button('Next').click()

  await driver.button('Choose your city').click()
  await driver.page.getByRole('dialog').getByRole('textbox').fill('Almaty')
  await driver
    .button(/^Almaty/)
    .first()
    .click()
  await driver.page.getByRole('radio', { name: '50 km' }).click()
  await driver.field('Shift rate').fill('60,000')
  await driver.button('Next').click()

  await attach(driver, 'ID', await photo())
  await attach(driver, 'Driving licence', await photo())
  await attach(driver, 'Vehicle registration', PDF, 'application/pdf')
  await driver.page.reload()
  await driver.button('Send for review').click()
  await expect(driver.text('Add this document')).toHaveCount(1)
  await expect(driver.text('Still needed: Vehicle photos')).toBeInViewport()
  await attach(driver, 'Vehicle photos', await photo())
  await driver.button('Send for review').click()

  await expect(driver.text('A moderator is checking your documents')).toBeVisible()
  expect(await provider.api.getProfile()).toMatchObject({
    status: 'pending',
    vehicleKind: 'towTruck',
    plate: '123 ABC 01',
    capacityKg: 3500,
    shiftRate: 60_000,
    tripRateFrom: null,
    regionCity: 'Almaty',
    regionRadiusKm: 50,
    documents: [
      { type: 'id' },
      { type: 'licence' },
      { type: 'registration', contentType: 'application/pdf' },
      { type: 'vehiclePhoto' },
    ],
  })
})

test('acceptance 11: a rejected provider reads the reason and resubmits to pending', async ({ market, phoneOf }) => {
  const provider = await market.pendingProvider()
  const driver = await phoneOf(provider)
  const moderator = await phoneOf(await market.moderator())
  await moderator.button(/Test Provider/).click()
  await moderator.button('View: Driving licence').click()
  await expect(moderator.page.getByRole('img', { name: 'Driving licence' })).toBeVisible()
  await moderator.page.getByRole('dialog').getByRole('button', { name: 'Back' }).click()
  await moderator.button('Reject').click()
  await moderator.button('Reject application').click()
  await expect(moderator.text('Fill this in')).toBeVisible()
  await moderator.field('Reason').fill('The licence is cut off')
  await moderator.button('Reject application').click()
  await expect(moderator.text('Nobody is waiting')).toBeVisible()

  await expect(driver.text(/^Rejected$/)).toBeVisible()
  await expect(driver.text('Reason: The licence is cut off')).toBeVisible()
  await driver.button('Fix and resend').click()
  await driver.button('Remove: Driving licence').click()
  await attach(driver, 'Driving licence', await photo({ background: '#ffffff' }))
  await driver.button('Send again').click()

  await expect(driver.text('A moderator is checking your documents')).toBeVisible()
  await expect(moderator.button(/Test Provider/)).toBeVisible()
  const { status, documents } = await provider.api.getProfile()
  const isNew = ({ id }) => !provider.documents.some((old) => old.id === id)
  expect([status, documents.length]).toEqual(['pending', 4])
  expect(documents.filter(isNew)).toMatchObject([{ type: 'licence' }])
})

test('an approved provider changes a rate freely, and a plate only through moderation', async ({ market, phoneOf }) => {
  const provider = await market.provider()
  const driver = await phoneOf(provider)
  await driver.button('Change region').click()
  await driver.field('Shift rate').fill('95 000')
  await driver.button('Save changes').click()
  await expect(driver.text('No open orders')).toBeVisible()
  expect(await provider.api.getProfile()).toMatchObject({ status: 'approved', online: true, shiftRate: 95_000 })

  await driver.button(/Number plate/).click()
  await driver.field('Number plate').fill('777 NEW 01')
  await expect(driver.text('This needs moderation again')).toBeVisible()
  await driver.tab('Documents').click()
  await driver.button('Remove: Vehicle registration').click()
  await attach(driver, 'Vehicle registration', PDF, 'application/pdf')
  await driver.button('Send for review').click()
  await driver.page.getByRole('dialog').getByRole('button', { name: 'Send for review' }).click()

  await expect(driver.text('Orders are locked')).toBeVisible()
  const { documents, ...profile } = await provider.api.getProfile()
  expect(profile).toMatchObject({ status: 'pending', online: false, plate: '777 NEW 01' })
  expect(documents.filter(({ type }) => type === 'registration')).toMatchObject([{ contentType: 'application/pdf' }])
})

test('an upload that waited too long in a draft is asked for again, and nothing else is lost', async ({
  market,
  phoneOf,
}) => {
  const provider = await market.pendingProvider()
  const driver = await phoneOf(provider, { path: 'verification' })
  await driver.tab('Documents').click()
  await driver.button('Remove: ID').click()
  await attach(driver, 'ID', await photo())
  await expect(driver.text('Sending…')).toHaveCount(0)
  // The phone's clock stays behind, or it would upload the file again by itself.
  await market.pass(8 * DAY)
  await driver.button('Send again').click()
  await expect(driver.text('Upload this file again')).toBeVisible()
  expect(await provider.api.getProfile()).toMatchObject({ status: 'pending', documents: provider.documents })

  await attach(driver, 'ID', PDF, 'application/pdf')
  await driver.button('Send again').click()
  await expect(driver.text('Orders are locked')).toBeVisible()
  const { documents } = await provider.api.getProfile()
  expect(documents.filter(({ type }) => type === 'id')).toMatchObject([{ contentType: 'application/pdf' }])
})

test('at a desk the queue sits beside the documents, and nothing is approved unread', async ({ market, phoneOf }) => {
  const first = await market.pendingProvider({ name: 'First Applicant' })
  const second = await market.pendingProvider({ name: 'Second Applicant' })
  const moderator = await phoneOf(await market.moderator(), { viewport: DESK })
  const pane = moderator.page.getByRole('region', { name: 'Application' })
  await expect(pane.getByRole('img', { name: 'ID', exact: true })).toBeVisible()
  const [row, documents] = [await moderator.button(/Second Applicant/).boundingBox(), await pane.boundingBox()]
  expect(row.x + row.width).toBeLessThanOrEqual(documents.x)

  await first.api.saveProfile({ body: { ...first.profile, plate: '999 ZZZ 01' } })
  await expect(pane).toContainText('The provider changed this application')
  await expect(pane).toContainText('999 ZZZ 01')
  await moderator.button('I have checked it').click()
  await expect(moderator.button('Approve')).toBeEnabled()
  await moderator.whileTimeStands(async () => {
    await moderator.button('Approve').dblclick()
    await expect(pane).toContainText('Second Applicant')
    await expect(moderator.button('Approve')).toBeDisabled()
  })
  await expect(moderator.button('Approve')).toBeEnabled()
  expect((await first.api.getProfile()).status).toBe('approved')
  expect((await second.api.getProfile()).status).toBe('pending')
})
