import { AxeBuilder } from '@axe-core/playwright'
import { DROPOFF } from '@cargo/server/testing'
import { expect, test } from './support'

const LONG_NAME = 'Northern Heavy Lifting and Long-Distance Haulage Partnership No. 12'

async function inspect(phone, screen, ready) {
  await expect(ready.first()).toBeVisible()
  const { violations } = await new AxeBuilder({ page: phone.page }).analyze()
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '')}`))
  expect.soft(serious, screen).toEqual([])
  await phone.page.screenshot({ path: test.info().outputPath(`${screen}.png`) })
}

async function visit(phone, screens) {
  for (const [screen, [path, ready]] of Object.entries(screens)) {
    await phone.open(path)
    await inspect(phone, screen, ready)
  }
}

// Each test loads many screens.
test.slow()

for (const colorScheme of ['light', 'dark']) {
  const small = { colorScheme, viewport: { width: 320, height: 640 } }

  test(`axe finds nothing serious on the way in and a moderator's screens, ${colorScheme}`, async ({
    market,
    phoneOf,
  }) => {
    const stranger = await phoneOf(null, small)
    await inspect(stranger, 'sign-in', stranger.button('Get code'))
    const number = market.newPhone()
    await stranger.field('Phone number').fill(number)
    await stranger.button('Get code').click()
    await inspect(stranger, 'code', stranger.field('Code'))
    await stranger.field('Code').fill(market.codeFor(number))
    await stranger.field('Your name').fill(LONG_NAME)
    await stranger.page.getByRole('radio', { name: /^Provider/ }).click()
    await inspect(stranger, 'welcome', stranger.field('Your name'))
    await stranger.button('Continue').click()
    await inspect(stranger, 'verification', stranger.page.getByRole('radio', { name: 'Crane' }))

    const applicant = await market.pendingProvider({ name: LONG_NAME })
    const { order } = await market.job()
    const phone = await phoneOf(await market.moderator(), small)
    await visit(phone, {
      queue: ['queue', phone.text(LONG_NAME)],
      application: [`applications/${applicant.id}`, phone.button('Approve')],
      jobs: ['jobs', phone.button(/Crane/)],
      job: [`orders/${order.id}`, phone.button('Complete job')],
      profile: ['profile', phone.button('Sign out')],
    })
  })

  test(`axe finds nothing serious on a client's and a provider's screens, ${colorScheme}`, async ({
    market,
    phoneOf,
  }) => {
    const client = await market.client({ name: LONG_NAME })
    const provider = await market.provider({ name: LONG_NAME })
    const done = await market.job({ client, provider, pricingMode: 'shift', shiftCount: 10, clientPrice: 10_000_000 })
    await provider.advance(done.order, 'enRoute', 'loading', 'completed')
    const open = await client.order()
    await provider.offer(open, 25_000)
    const running = await market.job({ client, vehicleKind: 'van', dropoff: DROPOFF })
    await running.provider.say(running.order, 'Which gate should I use?')

    const phone = await phoneOf(client, small)
    await visit(phone, {
      home: ['map', phone.button('New order')],
      'new-order': ['new-order', phone.button('Post order')],
      offers: [`orders/${open.id}`, phone.button(/^Accept/)],
      'active-order': [`orders/${running.order.id}`, phone.button('Call')],
      history: ['orders', phone.button(/Completed/)],
      'past-order': [`orders/${done.order.id}`, phone.button('Post again')],
      review: [`orders/${done.order.id}/review`, phone.button('Send review')],
      chat: [`orders/${running.order.id}/chat`, phone.text('Which gate')],
    })
    await phone.goOffline()
    await phone.button('I am coming out').click()
    await inspect(phone, 'chat-offline', phone.text('Waiting for signal'))

    const driver = await phoneOf(provider, small)
    await visit(driver, {
      feed: ['work', driver.button(/Industrial Street/)],
      'order-detail': [`orders/${open.id}`, driver.text(open.description)],
      earnings: ['earnings', driver.text('100,000,000')],
      'provider-profile': ['profile', driver.button('Edit name and photo')],
    })
    await driver.button('Edit name and photo').click()
    await inspect(driver, 'edit-profile', driver.button('Save'))
    const onJob = await phoneOf(running.provider, { ...small, path: `orders/${running.order.id}` })
    await inspect(onJob, 'active-job', onJob.button('Set off'))
  })
}
