import { installSpringfield, SPRINGFIELD_CENTRE } from '@cargo/demo/springfield'
import { afterAll, beforeAll, expect, test } from 'vitest'
import { Market } from '../support'

let market
let client

beforeAll(async () => {
  market = await Market.start()
  await installSpringfield(market.dataDir)
  client = await market.client()
})
afterAll(() => market.stop())

const { lat, lng } = SPRINGFIELD_CENTRE
const suggest = (text) => client.api.suggestPlaces({ query: { text, lat, lng } })
const HOUSE = { formatted: '12 Industrial Street, Springfield', approximate: false }
const VIEW = { kind: 'pin', lat: 51.13, lng: 71.44, approximate: true }

test("a link's words are searched for, and its view is offered as approximate", async () => {
  expect((await suggest('geo:0.0,0.0?q=12+Industrial+Street')).items[0]).toMatchObject(HOUSE)
  const inView = async (words) => (await suggest(`https://google.com/maps/search/${words}/@51.13,71.44,13z`)).items
  expect((await inView('12+Industrial+Street')).slice(0, 2)).toMatchObject([HOUSE, VIEW])
  expect((await inView('9999+Industrial+Street')).slice(0, 2)).toMatchObject([VIEW, { kind: 'street' }])
  expect(await inView('Paris')).toMatchObject([VIEW])
})

test('the reply names what it could not read', async () => {
  expect(await suggest('https://maps.app.goo.gl/Ab12')).toEqual({ items: [], unread: 'link' })
  expect(await suggest('51 74 12 N 71 25 48 E')).toEqual({ items: [], unread: 'coordinates' })
  const { items, unread } = await suggest('12 Industrial Street\nhttps://go.2gis.com/ab12c')
  expect([items[0], unread]).toMatchObject([HOUSE, 'link'])
})

test('coordinates that make sense only with the longitude first are also offered that way, as approximate', async () => {
  expect((await suggest('71.44, 51.13')).items).toMatchObject([VIEW, { lat: 71.44, lng: 51.13 }])
})

test('a long link to a route is read to its end', async () => {
  const name = encodeURIComponent('улица '.repeat(20))
  const data = '!2m2!1d71.5!2d51.2!1m5!2m2!1d71.43!2d51.12'
  const { items } = await suggest(`https://www.google.com/maps/dir/${name}/${name}/@51.13,71.44,13z/data=${data}`)
  expect(items).toMatchObject([{ lat: 51.12, lng: 71.43, approximate: false }])
})
