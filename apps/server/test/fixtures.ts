import { test as base, onTestFinished } from 'vitest'
import { Market } from './support'

/** For a test that needs its own settings. */
export async function startMarket(options) {
  const market = await Market.start(options)
  onTestFinished(() => market.stop())
  return market
}

export const test = base.extend({
  // biome-ignore lint/correctness/noEmptyPattern: Vitest reads a fixture's needs from this pattern
  market: async ({}, use) => {
    const market = await Market.start()
    await use(market)
    await market.stop()
  },
})

/** The problem code that a call was refused with, or 'ok'. */
export const outcome = (call) =>
  call.then(
    () => 'ok',
    (error) => error.code ?? Promise.reject(error),
  )
