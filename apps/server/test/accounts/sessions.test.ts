import { CLOSE_UNAUTHORIZED, DAY, HOUR, MINUTE } from '@cargo/domain'
import { expect } from 'vitest'
import { outcome, test, times } from '../fixtures'
import { MODERATOR_PHONE, send, TestSocket, until } from '../support'

const refresh = (market, { refreshToken }) => market.anonymous.refreshSession({ body: { refreshToken } })
const statusWith = async (market, { sessionToken }) => (await send(`${market.url}/me`, { token: sessionToken })).status

test('tokens rotate, are stored hashed and do not stand in for each other', async ({ market }) => {
  const first = await (await market.client()).tokens()
  const second = await refresh(market, first)
  const all = [...Object.values(first), ...Object.values(second)]
  expect(new Set(all).size).toBe(4)
  expect(await statusWith(market, second)).toBe(200)
  expect(await statusWith(market, { sessionToken: second.refreshToken })).toBe(401)
  expect(await outcome(refresh(market, { refreshToken: second.sessionToken }))).toBe('not_signed_in')
  const stored = JSON.stringify(await market.db.selectFrom('sessions').selectAll().execute())
  expect(all.filter((token) => stored.includes(token))).toEqual([])
})

test('a lost reply signs nobody out, however long the signal stays away', async ({ market }) => {
  const first = await (await market.client()).tokens()
  await refresh(market, first)
  market.moveClock(2 * DAY)
  const replies = await times(5, () => refresh(market, first))
  expect(await times(5, (index) => statusWith(market, replies[index]))).toEqual(Array(5).fill(200))
  expect(await outcome(refresh(market, replies[0]))).toBe('ok')
})

test('a refresh token replayed after the grace ends the session', async ({ market }) => {
  const first = await (await market.client()).tokens()
  const second = await refresh(market, first)
  await statusWith(market, second)
  expect(await outcome(refresh(market, first))).toBe('ok')
  market.moveClock(2 * MINUTE)
  expect(await outcome(refresh(market, first))).toBe('not_signed_in')
  expect(await statusWith(market, second)).toBe(401)
  expect(await outcome(refresh(market, second))).toBe('not_signed_in')
})

test('a session token lasts hours, and a refresh token months', async ({ market }) => {
  const client = await market.client()
  const tokens = await client.tokens()
  await market.restart()
  expect(await statusWith(market, tokens)).toBe(200)
  market.moveClock(7 * HOUR)
  expect(await statusWith(market, tokens)).toBe(401)
  expect(await (await TestSocket.open(market.url)).signIn(tokens.sessionToken)).toBe('closed')
  market.moveClock(90 * DAY)
  expect(await outcome(client.api.getMe())).toBe('ok')
  market.moveClock(365 * DAY)
  expect(await outcome(client.api.getMe())).toBe('not_signed_in')
})

test("signing out ends that device's tokens and sockets at once, and no other's", async ({ market }) => {
  const phone = await market.client()
  const tablet = await market.signIn(phone.phone)
  const [phoneSocket, tabletSocket, tokens] = [await phone.connect(), await tablet.connect(), await phone.tokens()]
  await phone.api.signOut()
  expect(await until(() => phoneSocket.closeCode)).toBe(CLOSE_UNAUTHORIZED)
  expect(await statusWith(market, tokens)).toBe(401)
  expect(await outcome(refresh(market, tokens))).toBe('not_signed_in')
  expect(await tabletSocket.settle()).toBe('heartbeat')
  expect(await statusWith(market, await tablet.tokens())).toBe(200)
})

test('a provider who signs out of their last device leaves the map', async ({ market }) => {
  const [client, provider] = [await market.client(), await market.provider()]
  expect(await client.nearby()).toHaveLength(1)
  await provider.api.signOut()
  expect(await client.nearby()).toEqual([])
})

test('one account holds both roles, and access follows them whichever is active', async ({ market }) => {
  const person = await market.provider()
  const changes = { activeRole: 'client', roles: ['moderator'] }
  expect(await person.api.updateMe({ body: changes })).toMatchObject({
    roles: ['client', 'provider'],
    activeRole: 'client',
  })
  expect(await outcome(person.feed())).toBe('ok')
  await person.api.updateMe({ body: { activeRole: 'provider' } })
  expect(await outcome(person.order())).toBe('ok')
})

test('a moderator who is taken off the list loses the role', async ({ market }) => {
  const moderator = await market.moderator()
  expect(await moderator.api.getMe()).toMatchObject({ phone: MODERATOR_PHONE, roles: ['moderator'] })
  await market.restart(() => Object.assign(market.settings, { MODERATOR_PHONES: '' }))
  expect(await moderator.api.getMe()).toMatchObject({ roles: [], activeRole: null })
  expect(await outcome(moderator.api.listApplications())).toBe('role_required')
})
