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

/** What a call was refused with. Fails if it went through. */
export const refusal = (call) =>
  call.then(
    (reply) => Promise.reject(new Error(`Expected a refusal, got ${JSON.stringify(reply)}`)),
    (error) => error,
  )

/** The fields that a call was refused for, each with its message. */
export async function fieldErrors(call) {
  return Object.fromEntries((await refusal(call)).errors.map(({ field, message }) => [field, message]))
}

export const times = (count, make) => Promise.all(Array.from({ length: count }, (_, index) => make(index)))

export const idsOf = (items) => items.map(({ id }) => id)

/** The types of the notifications that a socket has heard. */
export const alertsOn = async (socket) => (await socket.events('notification')).map(({ data }) => data.type)

/** The status of a provider's latest offer on an order. */
export const offerStatus = async (provider, order) => (await provider.offers(order)).at(-1).status

/** Like `times`, one after another. */
export async function inTurn(count, make) {
  const made = []
  for (let index = 0; index < count; index++) made.push(await make(index))
  return made
}
