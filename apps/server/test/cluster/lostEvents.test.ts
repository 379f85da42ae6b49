import { channels } from '@cargo/domain'
import { expect, onTestFinished, test } from 'vitest'
import { startValkey } from '../../../../scripts/services.mjs'
import { send, TOWN, until } from '../support'
import { addServer, startSharedMarket, valkeyOf } from './support'

const TRY_AGAIN = 1013
const isReady = async ({ url }) => (await send(`${url}/ready`)).status === 200

test('trade goes on without Valkey, and the map comes back when it returns empty', async () => {
  const valkey = await startValkey()
  onTestFinished(() => valkey.stop())
  const market = await startSharedMarket({ VALKEY_URL: valkey.url })
  const other = await addServer(market)
  const [stays, leaves] = [await market.provider({ shiftRate: 1000 }), await market.provider()]
  const client = await other.serve(await market.client())
  const signedOut = await market.client()
  const signedOutThere = await other.serve(signedOut)
  await signedOutThere.api.getMe()
  const socket = await client.connect()
  expect(await client.nearby()).toHaveLength(2)
  const savedPositions = () => market.db.selectFrom('locationPings').selectAll().execute()
  await until(async () => (await market.pass().then(savedPositions)).length === 2)

  await valkey.kill()
  const servers = [market.server, other]
  await until(() => servers.every(({ context }) => !context.bus.isHearing()))
  await until(async () => (await isReady(other)) && (await isReady(market)))
  await signedOut.api.signOut()
  expect((await signedOutThere.send('GET', '/me')).status).toBe(401)
  await leaves.api.setOnline({ body: { online: false } })
  expect(await stays.offer(await client.order())).toMatchObject({ status: 'pending' })
  expect((await client.send('GET', `/providers/nearby?lat=${TOWN.lat}&lng=${TOWN.lng}`)).status).toBe(503)
  expect(market.logs.splice(0).filter(({ err }) => err)).toMatchObject([{ err: { code: 'VALKEY_UNAVAILABLE' } }])

  await valkey.start()
  expect(await until(() => socket.closeCode)).toBe(TRY_AGAIN)
  await until(() => servers.every(({ context }) => context.bus.isHearing()))
  await until(async () => (await client.nearby()).length > 0)
  expect(await client.nearby()).toMatchObject([{ shiftRate: 1000 }])
  expect((await stays.ping()).onDuty).toBe(true)
  expect((await leaves.ping()).onDuty).toBe(false)
})

test('a server that alone has lost Valkey steps aside until it is back', async () => {
  const valkey = await startValkey()
  onTestFinished(() => valkey.stop())
  const market = await startSharedMarket({ VALKEY_URL: valkey.url })
  const { valkey: admin } = await valkeyOf(market)
  await admin.acl('SETUSER', 'other', 'on', '>secret', '~*', '&*', '+@all')
  const other = await addServer(market, { VALKEY_URL: valkey.url.replace('//', '//other:secret@') })

  await admin.acl('SETUSER', 'other', 'resetpass', '>changed')
  // Or a refused connection would carry on as the default user.
  await admin.acl('SETUSER', 'default', 'resetpass', '>admin')
  await admin.client('KILL', 'USER', 'other')
  await until(async () => (await send(`${other.url}/ready`)).body.obstacles?.includes('valkey'))
  expect(await isReady(market)).toBe(true)
  await admin.acl('SETUSER', 'other', '>secret')
  await until(() => isReady(other))
})

test('a server that falls silent after a commit makes the others read everything again', async () => {
  const market = await startSharedMarket()
  const provider = await market.provider()
  const client = await market.client()
  const socket = await client.connect()
  expect(await client.nearby()).toHaveLength(1)
  const { valkey, prefix } = await valkeyOf(market)
  await valkey.publish(`${prefix}events`, JSON.stringify({ from: 'doomed', number: 1, events: [] }))
  await market.db.updateTable('profiles').set({ online: 0 }).where('userId', '=', provider.id).execute()

  expect(await until(() => socket.closeCode)).toBe(TRY_AGAIN)
  await until(async () => (await client.nearby()).length === 0)
})

test('a message out of sequence is a gap, and a server that stops in good order is not', async () => {
  const market = await startSharedMarket()
  const other = await addServer(market)
  const client = await market.client()
  const socket = await client.connect(channels.order((await client.order()).id))
  await other.stop()
  expect(await socket.settle()).toBe('heartbeat')

  const { valkey, prefix } = await valkeyOf(market)
  for (const number of [1, 3])
    await valkey.publish(`${prefix}events`, JSON.stringify({ from: 'x', number, events: [] }))
  expect(await until(() => socket.closeCode, 'the gap', { withinMs: 4000 })).toBe(TRY_AGAIN)
})
