import { DAY } from '@cargo/domain'
import { expect } from 'vitest'
import { fieldErrors, outcome, test } from '../fixtures'

const review = ({ client, order }, stars, text) => client.api.saveReview({ params: order, body: { stars, text } })

async function completedJob(market, provider) {
  const job = await market.job({ provider })
  await job.provider.advance(job.order, 'enRoute', 'loading', 'completed')
  return job
}

test('only a completed order takes a review, of 1 to 5 stars and 1,000 characters', async ({ market }) => {
  const cancelled = await market.job()
  expect(await outcome(review(cancelled, 1))).toBe('wrong_status')
  await cancelled.provider.cancel(cancelled.order)
  expect(await outcome(review(cancelled, 1))).toBe('wrong_status')
  const job = await completedJob(market, cancelled.provider)
  for (const stars of [0, 6, 4.5, null]) expect(await fieldErrors(review(job, stars))).toHaveProperty('stars')
  expect(await fieldErrors(review(job, 4, 'ж'.repeat(1001)))).toHaveProperty('text')
  await review(job, 4, 'ж'.repeat(1000))
  expect((await job.provider.read(job.order)).review).toMatchObject({ stars: 4, editedAt: null })
})

test('the rating follows each review and edit, on the profile, the map and offers', async ({ market }) => {
  const provider = await market.provider()
  const jobs = [
    await completedJob(market, provider),
    await completedJob(market, provider),
    await completedJob(market, provider),
  ]
  await Promise.all([review(jobs[0], 5), review(jobs[1], 4), review(jobs[2], 4)])
  expect(await provider.api.getProfile()).toMatchObject({ ratingAvg: expect.closeTo(4.33), ratingCount: 3 })
  await review(jobs[0], 1)
  const { client } = jobs[0]
  const rating = { ratingAvg: 3, ratingCount: 3 }
  await provider.ping()
  expect(await client.nearby()).toMatchObject([rating])
  expect((await provider.offer(await client.order())).provider).toMatchObject(rating)
})

test('a review can be edited for 7 days, and an edit does not extend them', async ({ market }) => {
  const job = await completedJob(market)
  const { id } = await review(job, 2)
  market.moveClock(6.9 * DAY)
  expect(await review(job, 3, 'Better')).toMatchObject({ id, editedAt: expect.any(String) })
  market.moveClock(0.2 * DAY)
  expect(await outcome(review(job, 1))).toBe('review_closed')
  expect(await job.provider.api.getProfile()).toMatchObject({ ratingAvg: 3, ratingCount: 1 })
})
