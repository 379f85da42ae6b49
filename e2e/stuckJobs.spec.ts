import { expect, test } from './support'

test('a call for help goes to the top, and a moderator completes the job for both sides', async ({
  market,
  phoneOf,
}) => {
  await market.job({ clientPrice: 11_000 })
  const { client, provider, order } = await market.job({ clientPrice: 22_000 })
  await provider.advance(order, 'enRoute', 'loading')
  const moderator = await phoneOf(await market.moderator(), { path: 'jobs' })
  const rows = moderator.button(/Test Provider for Test Client/)
  await expect(rows).toHaveText([/₸11,000/, /₸22,000/])

  const driver = await phoneOf(provider, { path: `orders/${order.id}` })
  await expect(driver.button('Cancel order')).toHaveCount(0)
  await driver.button('Ask for help').click()
  await driver.field(/^What happened/).fill('The client locked the gate')
  await driver.button('Send request').click()
  await expect(rows).toHaveText([/₸22,000.*Help requested/, /₸11,000/])

  await rows.first().click()
  await expect(moderator.text('The client locked the gate')).toBeVisible()
  await expect(moderator.button(/^Call: /)).toHaveCount(2)
  await moderator.button('Complete job').click()
  await moderator.button('Yes, complete it').click()
  await expect(moderator.button('Complete job')).toHaveCount(0)
  await moderator.button('Back').click()
  await expect(rows).toHaveText([/₸11,000/])
  await expect(driver.text('Collect from the client')).toBeVisible()
  expect((await client.read(order)).status).toBe('completed')
})

test('a moderator cancels a stuck job, and the client reads why', async ({ market, phoneOf }) => {
  const { client, provider, order } = await market.job()
  await provider.advance(order, 'enRoute', 'loading')
  const phone = await phoneOf(client, { path: `orders/${order.id}` })
  const moderator = await phoneOf(await market.moderator(), { path: 'jobs' })
  await moderator.button(/Test Provider for Test Client/).click()
  await moderator.button('Cancel job').click()
  await moderator.field(/^Reason/).fill('The crane broke down on site')
  await moderator.button('Yes, cancel it').click()
  await expect(moderator.text('Cancelled by a moderator')).toBeVisible()
  await moderator.button('Back').click()

  await expect(moderator.text('No unfinished jobs')).toBeVisible()
  await expect(phone.text('The crane broke down on site')).toBeVisible()
  expect(await provider.read(order)).toMatchObject({ status: 'cancelled', cancelledByRole: 'moderator' })
})
