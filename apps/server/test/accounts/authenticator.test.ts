import { expect, vi } from 'vitest'
import { createAuthenticator } from '../../src/market/accounts/authenticator'
import { test, times } from '../fixtures'

test('a session that was being read during a gap is not remembered', async ({ market }) => {
  const client = await market.client()
  const { sessionToken } = await client.tokens()
  const { context } = market.server
  const authenticate = createAuthenticator(context)
  const reading = authenticate(sessionToken)
  await context.bus.publish([{ type: 'gap' }])
  expect(await reading).toMatchObject({ id: client.id })
  await market.db.deleteFrom('sessions').where('userId', '=', client.id).execute()
  expect(await authenticate(sessionToken)).toBeNull()
})

test('sessions that are asked for together share a query, and each gets its own answer', async ({ market }) => {
  const clients = await times(3, () => market.client())
  const tokens = await Promise.all(clients.map(async (client) => (await client.tokens()).sessionToken))
  const db = { selectFrom: vi.fn((table) => market.db.selectFrom(table)) }
  const authenticate = createAuthenticator({ ...market.server.context, db })
  const callers = await Promise.all(['unknown', ...tokens].map(authenticate))
  expect(callers.map((caller) => caller?.id)).toEqual([undefined, ...clients.map(({ id }) => id)])
  expect(db.selectFrom).toHaveBeenCalledOnce()

  db.selectFrom.mockImplementationOnce(() => {
    throw new Error('Away')
  })
  await expect(authenticate('unknown')).rejects.toThrow('Away')
  expect(await authenticate('unknown')).toBeNull()
})
