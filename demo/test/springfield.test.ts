import { distanceKm } from '@cargo/domain'
import { Market } from '@cargo/server/testing'
import { expect, onTestFinished, test, vi } from 'vitest'
import { installSpringfield, SPRINGFIELD_CENTRE, springfieldAddresses, springfieldPbf } from '../src/springfield'

test('the town comes out the same every time', async () => {
  vi.resetModules()
  const again = await import('../src/springfield')
  expect(again.springfieldPbf().equals(springfieldPbf())).toBe(true)
})

test('its addresses start at the centre, and each is found where it stands', async () => {
  const addresses = springfieldAddresses()
  expect(addresses[0]).toEqual(SPRINGFIELD_CENTRE)
  expect(new Set(addresses.map(({ address }) => address)).size).toBe(addresses.length)

  const market = await Market.start()
  onTestFinished(() => market.stop())
  await installSpringfield(market.dataDir)
  const { api } = await market.client()
  for (const place of addresses.filter((_, index) => index % 60 === 0)) {
    const [found] = (await api.suggestPlaces({ query: { text: place.address } })).items
    expect(found).toMatchObject({ formatted: place.address, kind: 'house' })
    expect(distanceKm(found, place)).toBeLessThan(0.02)
  }
})
