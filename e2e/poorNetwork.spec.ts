import { setTimeout as sleep } from 'node:timers/promises'
import { expect, test } from './support'
import { choice, ordersOf, searchPlace } from './support/ordering'
import { PoorNetwork } from './support/PoorNetwork'

const SEED = process.env.NETWORK_SEED ?? '1'

const PATIENCE_MS = 60_000
const patiently = expect.configure({ timeout: PATIENCE_MS })

/** Taps as a person does on a bad signal: again and again, until the screen shows that it worked. */
async function insist(taps, goal) {
  await patiently(async () => {
    for (const button of taps) {
      if (!(await goal.isVisible())) await button.click({ timeout: 1500 }).catch(() => {})
    }
    await expect(goal).toBeVisible({ timeout: 1500 })
  }).toPass({ timeout: PATIENCE_MS })
}

async function say(phone, text) {
  await phone.field('Message').fill(text)
  await phone.button('Send').click()
}

test(`a whole job on a bad signal ends with both sides agreeing and nothing doubled (seed ${SEED})`, async ({
  market,
  phoneOf,
}, testInfo) => {
  test.setTimeout(600_000)
  const [client, provider] = [await market.client(), await market.provider()]
  await Promise.all([client.registerDevice(), provider.registerDevice()])
  const networks = await Promise.all(
    ['client', 'provider'].map((side) => new PoorNetwork(new URL(market.url), `${SEED} ${side}`).start()),
  )
  try {
    const customer = await phoneOf(client, { path: 'new-order', through: networks[0].url })
    const driver = await phoneOf(provider, { through: networks[1].url })

    await test.step('the client posts an order', async () => {
      await choice(customer, 'Crane').click({ timeout: PATIENCE_MS })
      await searchPlace(customer, 'Drop-off', '45 Industrial Street')
      await customer.button(/^45 Industrial Street/).click({ timeout: PATIENCE_MS })
      await patiently(customer.button(/^Pickup: 12 Industrial Street/)).toBeVisible()
      await customer.field('Cargo or job').fill('Lift six roof slabs')
      await customer.field(/^Your price/).fill('20 000')
      await insist([customer.button('Post order')], customer.text('Waiting for providers'))
    })

    await test.step('the provider offers, and the client accepts', async () => {
      await driver.button(/12 Industrial Street/).click({ timeout: PATIENCE_MS })
      await driver.button('Offer your price').click({ timeout: PATIENCE_MS })
      await driver.field(/^Your price/).fill('23 000')
      await insist([driver.button('Send offer')], driver.text('Your offer: ₸23,000'))
      const stepper = customer.page.getByRole('progressbar', { name: 'Progress' })
      await insist([customer.button(/^Accept .* from /), customer.button('Accept offer')], stepper)
      await patiently(driver.button('Set off')).toBeVisible()
    })

    await test.step('they chat', async () => {
      for (const phone of [customer, driver]) await phone.button(/^Chat/).click()
      await say(customer, 'Use the north gate')
      await say(customer, 'The code is 4412')
      await patiently(driver.text('The code is 4412').first()).toBeVisible()
      await say(driver, 'On my way')
      for (const phone of [customer, driver]) {
        const bubbles = phone.page.getByRole('log').getByRole('article')
        await patiently(bubbles).toHaveText([/On my way/, /The code is 4412/, /Use the north gate/])
        await patiently(phone.text(/Waiting for signal|Sending/)).toHaveCount(0)
        await phone.button('Back').click()
      }
    })

    await test.step('the provider does the job', async () => {
      const stepper = customer.page.getByRole('progressbar', { name: 'Progress' })
      for (const [tap, next, seen] of [
        ['Set off', 'Start loading', 'On the way'],
        ['Start loading', 'Start delivery', 'Loading'],
        ['Start delivery', 'Complete job', 'In transit'],
      ]) {
        await insist([driver.button(tap)], driver.button(next))
        await patiently(stepper).toHaveAttribute('aria-valuetext', seen)
      }
      await insist(
        [driver.button('Complete job'), driver.button('Yes, it is done')],
        driver.text('Collect from the client'),
      )
      await expect(driver.text('Collect from the client').locator('..')).toContainText('₸23,000')
    })

    await test.step('the client reviews it', async () => {
      await choice(customer, '4 stars').click({ timeout: PATIENCE_MS })
      await expect(customer.text('₸23,000').first()).toBeVisible()
      // This waits for the order's page, since the toast can appear and vanish between two polls.
      await insist([customer.button(/^(Send|Save) review$/)], customer.button('Post again'))
      await driver.button('Back to work').click()
      await patiently(driver.text('1 review')).toBeVisible()
    })

    await Promise.all(networks.map((network) => network.settle()))
    await market.pass()
    const [order, ...others] = await ordersOf(client)
    expect(others).toEqual([])
    for (const person of [client, provider]) {
      expect(await person.read(order)).toMatchObject({ status: 'completed', agreedPrice: 23_000, review: { stars: 4 } })
      expect(await person.offers(order)).toMatchObject([{ status: 'accepted', price: 23_000 }])
      expect((await person.api.listMessages({ params: { id: order.id } })).items).toHaveLength(3)
    }
    const alerts = market.outside.pushes.map(({ to, title, body }) => `${to} ${title} ${body}`)
    expect(alerts.length).toBeGreaterThanOrEqual(10)
    expect(alerts).toEqual([...new Set(alerts)])
    // A repeat of something that had worked must not be reported as a failure.
    expect(networks.flatMap(({ refusals }) => refusals)).toEqual([])
    expect(networks.flatMap(({ harm }) => harm)).toContain('cut socket')
  } finally {
    await testInfo.attach('harm', { body: networks.map(({ harm }) => harm.join('\n')).join('\n\n') })
    for (const network of networks) network.stop()
  }
})

test('a pickup whose address comes slowly is not named after its city instead', async ({ market, phoneOf }) => {
  const phone = await phoneOf(await market.client(), { path: 'profile' })
  await phone.context.route(/\/geo\/gazetteer/, () => {})
  await phone.context.route(/\/geo\/reverse/, (route) => sleep(6000).then(() => route.fallback()))
  await phone.open('new-order')
  await expect(phone.button(/^Pickup: 12 Industrial Street/)).toBeVisible()
})
