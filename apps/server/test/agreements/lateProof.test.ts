import { DAY, HOUR, MINUTE, TIMES, toIso } from '@cargo/domain'
import { expect } from 'vitest'
import { outcome, test } from '../fixtures'
import { DROPOFF } from '../support'

async function jobAt(market, ...statuses) {
  const job = await market.job({ dropoff: DROPOFF })
  const { provider, order } = job
  await provider.advance(order, 'enRoute')
  const { at } = await provider.api.addProof({ params: order, body: { type: 'arrived' } })
  await provider.advance(order, ...statuses)
  const prove = async (type, addedAt?) =>
    provider.api.addProof({ params: order, body: { type, addedAt, photoUrl: await provider.upload() } })
  return { ...job, prove, start: Date.parse(at) }
}

test('a photo that arrives after its stage is marked late, with both of its times', async ({ market }) => {
  const { client, provider, order, prove, start } = await jobAt(market, 'loading')
  const addedAt = toIso(start)
  expect(await prove('loading', addedAt)).toMatchObject({ late: false })
  expect(await outcome(prove('handover'))).toBe('wrong_status')

  await provider.advance(order, 'inTransit')
  market.moveClock(HOUR)
  const late = await prove('loading', addedAt)
  expect(late).toMatchObject({ type: 'loading', late: true, addedAt })
  expect(Date.parse(late.at)).toBeGreaterThanOrEqual(start + HOUR)

  const body = { type: 'loading', photoUrl: late.photoUrl, addedAt }
  expect(await provider.api.addProof({ params: order, body })).toEqual(late)
  expect((await client.api.listProof({ params: order })).items.slice(2)).toEqual([late])
  expect(await outcome(client.api.download(late.photoUrl))).toBe('ok')
})

test('photos are taken for a week after the job', async ({ market }) => {
  const { prove } = await jobAt(market, 'loading', 'inTransit', 'completed')
  market.moveClock(TIMES.proofAfterEnd - HOUR)
  expect([await prove('loading'), await prove('handover')]).toMatchObject([{ late: true }, { late: true }])
  market.moveClock(HOUR)
  expect(await outcome(prove('handover'))).toBe('wrong_status')
})

test('a time before the job or in the future is recorded as unknown', async ({ market }) => {
  const { prove, start } = await jobAt(market, 'loading', 'inTransit')
  for (const claimed of [start - DAY, start + 30 * MINUTE]) {
    expect(await prove('loading', toIso(claimed))).toMatchObject({ late: true, addedAt: null })
  }
})

test('an arrival is never recorded late', async ({ market }) => {
  const { provider, order } = await market.job()
  await provider.advance(order, 'enRoute', 'loading', 'completed')
  expect(await outcome(provider.api.addProof({ params: order, body: { type: 'arrived' } }))).toBe('wrong_status')
})

test("a moderator's cancellation leaves room for late photos, but one before the work does not", async ({ market }) => {
  const moderator = await market.moderator()
  const stopped = await jobAt(market, 'loading')
  await moderator.api.cancelJob({ params: stopped.order, body: { reason: 'A dispute' } })
  expect(await stopped.prove('loading')).toMatchObject({ late: true })

  const calledOff = await jobAt(market)
  await calledOff.client.api.cancelOrder({ params: calledOff.order })
  expect(await outcome(calledOff.prove('loading'))).toBe('wrong_status')
})

test('no photo is added once the client has deleted their account', async ({ market }) => {
  const { client, prove } = await jobAt(market, 'loading', 'inTransit', 'completed')
  await client.api.deleteMe()
  expect(await outcome(prove('handover'))).toBe('wrong_status')
})
