import { channels } from '@cargo/domain'
import { expect } from 'vitest'
import { test } from '../fixtures'
import { until } from '../support'

const ALMATY = { lat: 43.2389, lng: 76.8897 }
const BISHKEK = { lat: 42.8746, lng: 74.5698 }
const RATES = ['15000 KGS', '80000 KZT', '90000 KZT']

const ratesOf = (markers) => markers.map(({ shiftRate, currency }) => `${shiftRate} ${currency}`).sort()

async function meetInBishkek(market) {
  await market.provider({ at: BISHKEK, regionCenter: ALMATY, shiftRate: 80_000 })
  await market.provider({ at: BISHKEK, shiftRate: 15_000 })
  await market.provider({ at: BISHKEK, regionCenter: ALMATY, shiftRate: 90_000 })
  return market.client()
}

async function snapshot(client, options) {
  const watcher = await client.connect()
  let bytes
  watcher.socket.on('message', (data, isBinary) => {
    if (isBinary) bytes ??= data.byteLength
  })
  await watcher.subscribe(channels.region('all', 'Bishkek'), { ...BISHKEK, ...options })
  await until(() => bytes)
  return { bytes, markers: watcher.markerFrames[0].changes.map(({ marker }) => marker) }
}

test('a rate keeps its region’s currency across a border, polled, live and after a restart', async ({ market }) => {
  const client = await meetInBishkek(market)
  expect(ratesOf(await client.nearby(BISHKEK))).toEqual(RATES)
  expect(ratesOf((await snapshot(client, { currencies: true })).markers)).toEqual(RATES)
  await market.restart()
  expect(ratesOf(await client.nearby(BISHKEK))).toEqual(RATES)
})

test('a program that does not ask for currencies gets only the records that it knows', async ({ market }) => {
  expect((await snapshot(await meetInBishkek(market), { currencies: undefined })).bytes).toBe(1 + 3 * 23)
})
