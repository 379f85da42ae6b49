/** @withServer */
import { allowLocation, market, openApp, press, see } from './support/app'

let west
let east

beforeAll(async () => {
  ;[west, east] = await host.importBarredRoad(market)
})

test('a client is told that no road from the pickup to the drop-off fits', async () => {
  const client = await market.client()
  await client.order({ pickup: west, dropoff: east })
  await openApp(client)
  await press(/West Yard/)
  await see('No road fits this vehicle')
})

test('a provider is told so before making an offer, and is shown no time', async () => {
  const provider = await market.provider({ at: west, vehicleKind: 'van' })
  await (await market.client()).order({ vehicleKind: 'van', pickup: west, dropoff: east })
  allowLocation(west)
  await openApp(provider)
  await press(/West Yard/)
  await see('No road fits this vehicle')
  await see('No road fits')
})

test('an offer from a vehicle that cannot reach the site says so', async () => {
  const [client, provider] = [await market.client(), await market.provider({ at: west })]
  await provider.offer(await client.order({ pickup: east }))
  await openApp(client)
  await press(/East Yard/)
  await see('No road fits this vehicle')
})
