import { MINUTE } from '@cargo/domain'
import { TOWN } from '@cargo/server/testing'
import { expect, test } from './support'

test('a parked provider whose browser reports nothing new stays on the map', async ({ market, phoneOf }) => {
  const provider = await market.provider({ silent: true })
  const client = await market.client()
  await phoneOf(provider)
  await expect.poll(() => client.nearby()).toHaveLength(1)

  await market.pass(1.5 * MINUTE)
  const positionAge = async () => market.now() - Date.parse((await provider.api.getProfile()).lastLocationAt)
  await expect.poll(positionAge).toBeLessThan(MINUTE / 2)
  await market.pass(MINUTE)
  expect(await client.nearby()).toMatchObject([TOWN])
})

test('a provider who goes online with a map already following them reports at once', async ({ market, phoneOf }) => {
  const provider = await market.provider({ offline: true })
  await provider.api.updateMe({ body: { activeRole: 'client' } })
  const driver = await phoneOf(provider)
  await driver.page.getByRole('img', { name: 'You are here' }).waitFor()

  await provider.api.setOnline({ body: { online: true } })
  await expect.poll(async () => (await provider.api.getProfile()).lastLocation).toEqual(TOWN)
})
