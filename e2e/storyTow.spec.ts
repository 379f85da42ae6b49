import { readFile } from 'node:fs/promises'
import { TOWN } from '@cargo/server/testing'
import { extractText } from 'unpdf'
import { expect, test } from './support'
import { acceptOfferFrom, choice, ordersOf, searchPlace } from './support/ordering'

const DEPOT = { lat: TOWN.lat + 0.012, lng: TOWN.lng + 0.01 }

async function saved(phone, button) {
  const [download] = await Promise.all([phone.page.waitForEvent('download'), phone.button(button).click()])
  return readFile(await download.path())
}

test('a tow is followed by a link and closed with a code', async ({ market, phoneOf }) => {
  test.slow()
  const [client, provider] = [await market.client(), await market.provider({ vehicleKind: 'towTruck', at: DEPOT })]
  const owner = await phoneOf(client, { path: 'new-order' })
  const driver = await phoneOf(provider, { at: DEPOT })
  const garage = await phoneOf(null, { at: null })
  const headline = garage.page.getByRole('status')
  /** Lets the page's own timer fire, without waiting for it. */
  const onGaragePage = (check) =>
    expect(async () => {
      await garage.page.clock.fastForward(10_000)
      await check({ timeout: 2000 })
    }).toPass()

  await test.step('the owner orders a tow with a code, and takes an offer', async () => {
    await choice(owner, 'Tow truck').click()
    await expect(owner.button(/^Pickup: 12 Industrial Street/)).toBeVisible()
    await searchPlace(owner, 'Drop-off', '45 Industrial Street')
    await owner.button(/^45 Industrial Street/).click()
    await owner.field('Cargo or job').fill('It will not start after a flood')
    await owner.button(/^Vehicle to tow/).click()
    await choice(owner, 'Car').click()
    await owner.field('Make and model').fill('Lada Niva')
    await owner.button(/^Add weight or photos/).click()
    await owner.page.getByRole('switch', { name: /^Hand-over code/ }).click()
    await owner.button('Post order').click()
    await expect(owner.text('Waiting for providers')).toBeVisible()

    await driver.button(/12 Industrial Street/).click()
    await expect(driver.text('Lada Niva').first()).toBeVisible()
    await provider.offer((await ordersOf(client))[0], 15_000)
    await acceptOfferFrom(owner, provider.name)
    await driver.button('Set off').click()
  })

  await test.step('the garage follows it with no account, and learns nothing private', async () => {
    await owner.button('Share a tracking link').click()
    const link = await owner.page
      .getByRole('group', { name: 'Tracking link' })
      .getByText(/\/share\//)
      .innerText()
    await garage.page.clock.install()
    await garage.page.goto(link)
    await onGaragePage((soon) => expect(headline).toHaveText(/\d+\smin\s*To the pickup/, soon))
    const tile = garage.page.getByRole('img', { name: 'The vehicle on a map' }).locator('img').first()
    await expect(tile).not.toHaveJSProperty('naturalWidth', 0)
    await expect(garage.page.locator('body')).not.toContainText(/Test |Niva|flood|15,000|ABC|Industrial/)

    await driver.button('I have arrived').click()
    await onGaragePage((soon) => expect(headline).toHaveText('At the pickup', soon))
    await driver.button('Start loading').click()
    await driver.button('Start delivery').click()
    await onGaragePage((soon) => expect(headline).toContainText('To the drop-off', soon))

    await garage.goOffline()
    await onGaragePage((soon) => expect(garage.page.getByRole('alert')).toContainText('may be out of date', soon))
    await garage.goOnline()
    await onGaragePage((soon) => expect(garage.page.getByRole('alert')).toBeHidden(soon))
  })

  await test.step('only the right code ends the job, and the link ends with it', async () => {
    const { handoverCode } = (await ordersOf(client))[0]
    await expect(owner.page.getByRole('group', { name: 'Hand-over code' })).toContainText(
      new RegExp([...handoverCode].join('\\s*')),
    )
    await driver.button('Complete job').click()
    await driver.field('Code').fill(handoverCode === '0000' ? '1111' : '0000')
    await driver.button('Check and complete').click()
    await expect(driver.text('4 tries left')).toBeVisible()
    await driver.field('Code').fill(handoverCode)
    await driver.button('Check and complete').click()
    await expect(driver.text('Collect from the client')).toBeVisible()
    await onGaragePage((soon) => expect(garage.page.getByRole('heading')).toHaveText('This link has ended', soon))
  })

  await test.step('the receipt, the chart and the export show the agreed price', async () => {
    const { text } = await extractText(new Uint8Array(await saved(driver, 'Save receipt (PDF)')), { mergePages: true })
    expect(text).toMatch(/Service fee ₸0 TOTAL ₸15,000 .*Code accepted/)
    await driver.open('earnings')
    await expect(driver.page.getByRole('img', { name: /^Week of .*: ₸15,000$/ })).toBeVisible()
    await expect(driver.page.getByRole('img', { name: /^Week of .*: ₸0$/ })).toHaveCount(7)
    expect(String(await saved(driver, 'Export all jobs (CSV)'))).toMatch(
      /^\uFEFF"Completed".*\r\n.*"Tow truck".*,0,15000,"KZT"/,
    )
  })
})
