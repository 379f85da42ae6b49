import { sql } from 'kysely'
import { expect } from 'vitest'
import { test } from '../fixtures'
import { until } from '../support'

test('an order is posted though a provider signs out while their push is being queued', async ({ market }) => {
  const [provider, client] = [await market.provider(), await market.client()]
  await provider.api.registerDevice({ body: { pushToken: 'ExponentPushToken[leaving]' } })
  const signingOut = await market.db.startTransaction().execute()
  await signingOut.deleteFrom('sessions').where('userId', '=', provider.id).execute()
  const posting = client.order()
  const waiting = sql`select 1 from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`
  await until(async () => (await waiting.execute(market.db)).rows.length > 0)
  await signingOut.commit().execute()
  expect(await posting).toMatchObject({ status: 'open' })
})

test('PostgreSQL probes the connections that transactions lock rows on', async ({ market }) => {
  const { rows } = await sql`show tcp_keepalives_idle`.execute(market.db)
  expect(rows).toEqual([{ tcp_keepalives_idle: '10' }])
})
