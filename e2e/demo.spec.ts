import { startDemo } from '@cargo/demo'
import { test as base, expect, webDir } from './support'
import { choice, searchPlace } from './support/ordering'

const test = base.extend({
  /** The demo stands in for the usual server. At three times the pace, a job takes 40 s. */
  market: async ({ serverSettings }, use) => {
    const faults = []
    const demo = await startDemo({
      environment: { ...serverSettings, PORT: '0' },
      webDir,
      pace: 3,
      onText: () => {},
      onFault: (error) => faults.push(error),
    })
    await use(demo)
    await demo.stop()
    expect(faults).toEqual([])
  },
})

test('a newcomer tries each role of the demo, in a browser that gives no location', async ({ phoneOf }) => {
  test.slow()
  async function enterAs(role) {
    const phone = await phoneOf(null, { at: null })
    await phone.button(`Sign in as ${role}`).click()
    return phone
  }

  const client = await enterAs('Client')
  await client.button('New order').click()
  await choice(client, 'Light van').click()
  await expect(client.button(/^Pickup: 12 Industrial Street/)).toBeVisible()
  await searchPlace(client, 'Drop-off', '45 industrial')
  await client.button(/^45 Industrial Street/).click()
  await client.field('Cargo or job').fill('A sofa and ten boxes')
  await client.button('Post order').click()
  await client
    .button(/^Accept .* from Demo Light van \d$/)
    .first()
    .click()
  await client.button('Accept offer').click()
  await choice(client, '5 stars').click({ timeout: 120_000 })
  await client.button('Send review').click()
  await expect(client.button('Send review')).toBeHidden()
  await client.page.close()

  const provider = await enterAs('Provider')
  await provider.page.getByRole('switch', { name: 'Online' }).click()
  await provider
    .button(/, Springfield/)
    .filter({ hasNotText: 'Assigned' })
    .first()
    .click()
  await provider.button('Offer your price').click()
  await provider.field(/^Your price/).fill('30 000')
  await provider.button('Send offer').click()
  await expect(provider.button('Set off')).toBeVisible()
  await provider.page.close()

  const moderator = await enterAs('Moderator')
  await moderator.button(/Demo Applicant 1\b/).click()
  await moderator.button('Approve').click()
  await expect(moderator.text(/Demo Applicant 2\b/).first()).toBeVisible()
  await expect(moderator.button(/Demo Applicant 1\b/)).toHaveCount(0)
})
