import { expect } from 'vitest'
import { createAuthenticator } from '../../src/market/accounts/authenticator'
import { test } from '../fixtures'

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
