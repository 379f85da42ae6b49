import { applyMarkerFrame, channels } from '@cargo/domain'
import { expect } from 'vitest'
import { test } from '../fixtures'
import { north, TOWN } from '../support'

test('nobody is shown their own vehicle as nearby', async ({ market }) => {
  const owner = await market.provider({ shiftRate: 1000 })
  await market.provider({ shiftRate: 2000 })
  expect(await owner.nearby()).toMatchObject([{ shiftRate: 2000 }])

  const socket = await owner.connect()
  await socket.subscribe(channels.region('all', 'nearby'), TOWN)
  // Coming online again gives the marker a new id.
  for (const online of [false, true]) await owner.api.setOnline({ body: { online } })
  await owner.ping(north(0.2))
  await market.pass()
  await socket.settle()
  const shown = new Map()
  for (const frame of socket.markerFrames) applyMarkerFrame(shown, frame)
  expect([...shown.values()]).toMatchObject([{ shiftRate: 2000 }])
  expect(await (await market.client()).nearby()).toHaveLength(2)
})
