import { expect } from 'vitest'
import { startServer } from '../../src'
import { startMarket } from '../fixtures'
import { Person, send } from '../support'
import { replyTo } from './smallMarket'

/** A new installation whose data `prepare(settings)` puts in place, at the time of a record. */
export const startOn = (record, prepare, settings) =>
  startMarket({
    settings,
    startAt: record.at,
    launch: async (settings, options) => {
      await prepare(settings)
      return startServer(settings, options)
    },
  })

/** The recorded people see what they saw, in the sessions that they had, and can carry on. Replies may gain fields. */
export async function expectWhole(market, { people, webPushKey, runningJob }) {
  const as = (role) => new Person(market, people[role])
  for (const [role, { replies }] of Object.entries(people)) {
    for (const [path, reply] of Object.entries(replies)) {
      // Earlier releases listed orders as they were posted.
      if (path === '/orders') reply.items.sort((a, b) => b.scheduledAt.localeCompare(a.scheduledAt))
      expect({ reply: await replyTo(as(role), path) }, `${path} for the ${role}`).toMatchObject({ reply })
    }
  }
  expect(webPushKey).toMatch(/^[\w-]{87}$/)
  expect(await market.anonymous.getConfig()).toMatchObject({ webPushKey })
  expect(String((await send(`${market.url}/terms`)).body)).toContain('<p>Шарттар</p>')

  market.moveClock(120_000)
  const client = await market.signIn(people.client.user.phone)
  expect(client.id).toBe(people.client.user.id)
  await as('provider').say({ id: runningJob }, 'Still here')
  expect(await client.read({ id: runningJob })).toMatchObject({ status: 'loading', unreadCount: 1 })
  expect(await client.order({ photoUrls: [await client.upload()] })).toMatchObject({ status: 'open' })
  await market.pass()
}
